import { type ComponentProps, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, Image, Mask, Path } from 'react-native-svg';

import { isMoonLitOnRight } from '@/domain/astronomy/moon';
import { useTheme } from '@/theme/theme';

import { buildMoonLitPath, type MoonIcon } from './MoonPhase';

const EARTHSHINE_OPACITY = 0.1;

/**
 * The Moon's surface in its phase, upside down south of the equator. The picture is a luminance mask over the
 * theme's Moon colour, so night vision tints it.
 */
export function TexturedMoon({ night, lat, size }: ComponentProps<typeof MoonIcon>): ReactElement {
  const { colors } = useTheme();
  const maskId = useId();
  const radius = size / 2;
  const box = { x: -radius, y: -radius, width: size, height: size };
  const litPath = buildMoonLitPath(radius, night.moonIllumination, isMoonLitOnRight(night.isMoonWaxing, lat));
  return (
    <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`} aria-hidden>
      <Defs>
        <Mask id={maskId} maskUnits="userSpaceOnUse" {...box}>
          <Image
            testID="moon-texture"
            href={require('@assets/data/sky/moon.png')}
            transform={`rotate(${lat < 0 ? 180 : 0})`}
            {...box}
          />
        </Mask>
      </Defs>
      <Circle r={radius} fill={colors.moonShadow} />
      <G mask={`url(#${maskId})`} fill={colors.moonLit}>
        <Circle r={radius} opacity={EARTHSHINE_OPACITY} />
        <Path testID="moon-lit-part" d={litPath} />
      </G>
    </Svg>
  );
}
