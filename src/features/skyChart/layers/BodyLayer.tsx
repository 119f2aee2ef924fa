import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TexturedMoon } from '@/components/score/TexturedMoon';
import { clamp } from '@/domain/clamp';
import type { ChartScene } from '@/domain/skyChart/scene';
import { useTheme } from '@/theme/theme';

import { useSkyChartPalette } from '../useSkyChartPalette';
import { FrameSprite } from './FrameSprite';
import { Glow } from './Glow';

/** The Sun and Moon are drawn about eight times their size, so that the phase can be read. */
export const DISC_SIZE = 32;

const HALO_SCALE = 5;

function Disc({ spriteId, size, color }: { spriteId: string; size: number; color: string }): ReactElement {
  return (
    <FrameSprite spriteId={spriteId} width={HALO_SCALE * size}>
      <Glow size={HALO_SCALE * size} color={color} opacity={0.5} />
      <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
    </FrameSprite>
  );
}

/** The planets, the Sun and the Moon. */
export function BodyLayer({
  scene,
  isMoonWaxing,
}: {
  scene: ChartScene;
  isMoonWaxing: boolean;
}): ReactElement {
  const palette = useSkyChartPalette();
  const { colors } = useTheme();
  const moonIllumination = scene.moon.illumination;
  return (
    <>
      {scene.planets.map(({ name, magnitude }) => (
        <Disc
          key={name}
          spriteId={name}
          size={clamp(Math.round(7.5 - magnitude), 5, 12)}
          color={palette.planet[name]}
        />
      ))}
      <Disc spriteId="sun" size={DISC_SIZE} color={palette.sun} />
      <FrameSprite spriteId="moon" width={HALO_SCALE * DISC_SIZE}>
        <Glow size={HALO_SCALE * DISC_SIZE} color={colors.moonlight} opacity={0.6 * moonIllumination} />
        {/* The sprite's right side faces the Sun, so this takes the hemisphere in which the right side is lit. */}
        <TexturedMoon
          night={{ moonIllumination, isMoonWaxing }}
          lat={isMoonWaxing ? 45 : -45}
          size={DISC_SIZE}
        />
      </FrameSprite>
    </>
  );
}
