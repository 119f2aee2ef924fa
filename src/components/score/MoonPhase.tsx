import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { isMoonLitOnRight } from '@/domain/astronomy/moon';
import type { Night } from '@/domain/astronomy/types';
import { useTheme } from '@/theme/theme';

/** SVG path data of the lit part of a Moon centred on the origin: one limb and the elliptical terminator. */
export function buildMoonLitPath(radius: number, illumination: number, isLitOnRight: boolean): string {
  const terminatorRadius = (radius * Math.abs(1 - 2 * illumination)).toFixed(2);
  const limbSweep = Number(isLitOnRight);
  const terminatorSweep = Number(isLitOnRight === illumination > 0.5);
  return `M0 ${-radius}A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}Z`;
}

interface MoonProps {
  night: Pick<Night, 'moonIllumination' | 'isMoonWaxing'>;
  /** The observer's latitude, which decides the lit side. */
  lat: number;
  size: number;
}

/** The Moon's phase as SVG elements centred on the origin. */
export function MoonShape({ night, lat, size }: MoonProps): ReactElement {
  const { colors } = useTheme();
  const litPath = buildMoonLitPath(
    size / 2,
    night.moonIllumination,
    isMoonLitOnRight(night.isMoonWaxing, lat),
  );
  return (
    <G>
      <Circle r={size / 2} fill={colors.moonShadow} />
      <Path d={litPath} fill={colors.moonLit} />
    </G>
  );
}

export function MoonIcon(props: MoonProps): ReactElement {
  const { size } = props;
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`} aria-hidden>
      <MoonShape {...props} />
    </Svg>
  );
}
