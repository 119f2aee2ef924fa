import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Night } from '@/domain/astronomy/types';
import type { Place } from '@/domain/place';
import type { AltitudeSample, Viewing } from '@/domain/sky/types';
import { containsTime } from '@/domain/time/interval';
import type { Interval } from '@/domain/time/types';
import { useLocalizer, useNowMs } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { MoonShape } from '../score/MoonPhase';
import { Text } from '../Text';
import { HourAxis } from './HourAxis';
import { getAxisPercent } from './timeAxis';

const WIDTH = 320;
const HEIGHT = 84;
const MOON_SIZE = 14;
const MOON_DASHES = '3 3';
/** The scale grows beyond this to fit the higher of the two curves. */
const MIN_SCALE_DEGREES = 30;

interface AltitudeChartProps {
  samples: AltitudeSample[];
  viewing: Viewing;
  window: Interval;
  night: Night;
  place: Place;
}

function LegendItem({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <View style={styles.legendItem}>
      <Svg width={15} height={10}>
        {children}
      </Svg>
      <Text variant="micro" tone="textMuted" maxScale={1.5}>
        {label}
      </Text>
    </View>
  );
}

/** The altitudes of the core and the Moon through the night, shaded under the core while it can be seen. */
export function AltitudeChart({ samples, viewing, window, night, place }: AltitudeChartProps): ReactElement {
  const { t } = useLocalizer();
  const { colors, isNightVision } = useTheme();
  const nowMs = useNowMs();
  const id = useId().replace(/\W/g, '');

  const scaleDegrees = Math.max(
    MIN_SCALE_DEGREES,
    ...samples.flatMap(({ coreDegrees, moonDegrees }) => [coreDegrees, moonDegrees]),
  );
  const getX = (timeMs: number): number => (WIDTH * getAxisPercent(window, timeMs)) / 100;
  const getY = (degrees: number): number => HEIGHT - ((HEIGHT - MOON_SIZE) * degrees) / scaleDegrees;
  const getBand = ({ startMs, endMs }: Interval): { x: number; width: number; height: number } => ({
    x: getX(startMs),
    width: getX(endMs) - getX(startMs),
    height: HEIGHT,
  });
  const buildCurvePath = (key: 'coreDegrees' | 'moonDegrees'): string =>
    `M${samples.map((sample) => `${getX(sample.timeMs).toFixed(1)} ${getY(sample[key]).toFixed(1)}`).join('L')}`;
  const corePath = buildCurvePath('coreDegrees');
  // The first and last samples are skipped, so that the Moon's disc is not cut by an edge.
  const moonSample = samples
    .slice(2, -2)
    .reduce((highest, sample) => (sample.moonDegrees > highest.moonDegrees ? sample : highest));
  const darknessFill = isNightVision ? colors.twilight : colors.background;

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id={`${id}Fill`} x1={0} y1={0} x2={0} y2={HEIGHT} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.65} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0.1} />
            </LinearGradient>
            <ClipPath id={`${id}Clip`}>
              {viewing.visibleIntervals.map((interval) => (
                <Rect key={interval.startMs} {...getBand(interval)} />
              ))}
            </ClipPath>
          </Defs>
          {night.darkness && <Rect {...getBand(night.darkness)} rx={4} fill={darknessFill} />}
          <Path d={`${corePath}V${HEIGHT}H0Z`} fill={`url(#${id}Fill)`} clipPath={`url(#${id}Clip)`} />
          <Path
            d={buildCurvePath('moonDegrees')}
            fill="none"
            stroke={colors.moonlight}
            strokeDasharray={MOON_DASHES}
          />
          <Path d={corePath} fill="none" stroke={colors.accentBright} strokeWidth={2} />
          {getY(moonSample.moonDegrees) < HEIGHT - MOON_SIZE / 2 && (
            <G transform={`translate(${getX(moonSample.timeMs)} ${getY(moonSample.moonDegrees)})`}>
              <MoonShape night={night} lat={place.lat} size={MOON_SIZE} />
            </G>
          )}
          {containsTime(window, nowMs) && (
            <Rect x={getX(nowMs)} width={1} height={HEIGHT} fill={colors.accent} />
          )}
          <Rect y={HEIGHT - 1} width={WIDTH} height={1} fill={colors.cloud} />
        </Svg>
      </View>
      <HourAxis window={window} timeZone={place.timeZone} />
      <View style={styles.legend}>
        <LegendItem label={t('sky.core.legendCore')}>
          <Line x2={15} y1={5} y2={5} stroke={colors.accentBright} strokeWidth={2} />
        </LegendItem>
        <LegendItem label={t('sky.target.moon')}>
          <Line x2={15} y1={5} y2={5} stroke={colors.moonlight} strokeDasharray={MOON_DASHES} />
        </LegendItem>
        <LegendItem label={t('sky.core.legendDarkness')}>
          <Rect width={15} height={10} rx={2} fill={darknessFill} stroke={colors.cloud} />
        </LegendItem>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: SPACING.xs, gap: SPACING.xs },
  plot: { aspectRatio: WIDTH / HEIGHT, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
