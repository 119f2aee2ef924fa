import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

import { FrameSprite } from './FrameSprite';

export const RETICLE_SIZE = 56;

const RETICLE_RADIUS = RETICLE_SIZE / 2 - 2;
const QUARTER_LENGTH = (Math.PI * RETICLE_RADIUS) / 2;
const RETICLE_GAP = 10;

function Marker({ spriteId, children }: { spriteId: string; children: ReactElement }): ReactElement {
  const viewBox = `${-RETICLE_SIZE / 2} ${-RETICLE_SIZE / 2} ${RETICLE_SIZE} ${RETICLE_SIZE}`;
  return (
    <FrameSprite spriteId={spriteId} width={RETICLE_SIZE} testID={spriteId}>
      <Svg width={RETICLE_SIZE} height={RETICLE_SIZE} viewBox={viewBox}>
        {children}
      </Svg>
    </FrameSprite>
  );
}

/** The reticle on the target, the arrow towards it, and a crosshair where the phone points. */
export function TargetLayer({ hasCrosshair }: { hasCrosshair: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {hasCrosshair && (
        <Marker spriteId="crosshair">
          <Path
            d="M-12 0h7M5 0h7M0-12v7M0 5v7"
            stroke={colors.text}
            strokeOpacity={0.7}
            strokeLinecap="round"
          />
        </Marker>
      )}
      <Marker spriteId="reticle">
        <Circle
          r={RETICLE_RADIUS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.6}
          strokeDasharray={[QUARTER_LENGTH - RETICLE_GAP, RETICLE_GAP]}
          strokeDashoffset={-RETICLE_GAP / 2}
        />
      </Marker>
      <Marker spriteId="arrow">
        <Path
          d="M20 0L-14 15L-6 0L-14-15Z"
          fill={colors.accent}
          stroke={colors.background}
          strokeLinejoin="round"
        />
      </Marker>
    </>
  );
}
