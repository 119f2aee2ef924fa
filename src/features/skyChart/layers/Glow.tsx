import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

const GAUSSIAN_STOPS = [0, 0.15, 0.3, 0.45, 0.6, 0.8, 1].map((offset) => ({
  offset,
  opacity: offset === 1 ? 0 : Math.exp(-4.5 * offset ** 2),
}));

interface GlowProps {
  size: number;
  color: string;
  /** At the centre. */
  opacity: number;
}

/** A round light with a Gaussian profile, behind the other children of its sprite. */
export function Glow({ size, color, opacity }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} style={styles.glow}>
      <Defs>
        <RadialGradient id={gradientId}>
          {GAUSSIAN_STOPS.map((stop) => (
            <Stop
              key={stop.offset}
              offset={stop.offset}
              stopColor={color}
              stopOpacity={stop.opacity * opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute' } });
