import { type ReactElement, useId } from 'react';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Night } from '@/domain/astronomy/types';
import { containsTime } from '@/domain/time/interval';
import { useTheme } from '@/theme/theme';

import { AnimatedArc } from './AnimatedArc';
import { type DialArc, type DialModel, getDialFraction } from './dialModel';
import { buildArcPath, buildSpokePath, getArcPoint } from '../score/arc';
import { MoonShape } from '../score/MoonPhase';

/** The drawing's size and centre in its own units, which equal points on a 390 pt screen. */
export const DIAL_BOX = { width: 358, height: 274, centerY: 166 };

export const DIAL_VIEW_BOX = `${-DIAL_BOX.width / 2} ${-DIAL_BOX.centerY} ${DIAL_BOX.width} ${DIAL_BOX.height}`;

export const TICK_RADIUS = 141;
export const BAND_RADIUS = 120;
export const BAND_WIDTH = 14;
const MOON_RADIUS = 104;
const CLOUD_RADIUS = 96;
const MAX_CLOUD_BAR_LENGTH = 15;
const CENTER_RADIUS = 76;
const HATCH_PATTERN = [1.4, 3.2];
const BRIGHT_HATCH_PATTERN = [2.6, 2];
const HALO_WIDTHS = [34, 28, 23, 19];
/** Neighbouring segments overlap by this fraction, which hides antialiasing seams. */
const SEGMENT_OVERLAP = 0.002;
/** The fraction of the sweep that a round line cap adds at each end. */
const CAP_FRACTION = BAND_WIDTH / 2 / (1.5 * Math.PI * BAND_RADIUS);
const SUN_ALTITUDE_STOPS_DEGREES = [-15, -2, 10];

interface DialFaceProps {
  model: DialModel;
  night: Night;
  lat: number;
  areBestHoursMoonlit: boolean;
  nowMs: number;
  scale: number;
}

function Ticks({ ticks }: Pick<DialModel, 'ticks'>): ReactElement {
  const { colors } = useTheme();
  const buildPath = (isHour: boolean, length: number): string =>
    ticks
      .map((tick) =>
        tick.isHour === isHour ? buildSpokePath(tick.fraction, TICK_RADIUS - length, TICK_RADIUS) : '',
      )
      .join('');
  return (
    <G stroke={colors.accent}>
      <Path
        d={buildArcPath(TICK_RADIUS, 0, 1) + buildPath(false, 3.5)}
        strokeWidth={0.8}
        strokeOpacity={0.55}
      />
      <Path d={buildPath(true, 8)} strokeWidth={1.1} />
    </G>
  );
}

function BestHoursArc({ arc, isMoonlit }: { arc: DialArc; isMoonlit: boolean }): ReactElement {
  const { colors } = useTheme();
  if (isMoonlit) {
    const band = { radius: BAND_RADIUS, arc, strokeWidth: BAND_WIDTH };
    return (
      <G key="moonlit">
        <AnimatedArc {...band} stroke={colors.moonlightBand} />
        <AnimatedArc {...band} stroke={colors.moonLit} strokeDasharray={BRIGHT_HATCH_PATTERN} />
      </G>
    );
  }
  const inset = Math.min(CAP_FRACTION, (arc.end - arc.start) / 2.1);
  const band = {
    radius: BAND_RADIUS,
    arc: { start: arc.start + inset, end: arc.end - inset },
    strokeLinecap: 'round',
  } as const;
  return (
    <G key="dark">
      {HALO_WIDTHS.map((width) => (
        <AnimatedArc key={width} {...band} stroke={colors.accent} strokeWidth={width} strokeOpacity={0.07} />
      ))}
      <AnimatedArc {...band} stroke={colors.accentBright} strokeWidth={BAND_WIDTH + 1} />
    </G>
  );
}

function Band({
  model,
  areBestHoursMoonlit,
}: Pick<DialFaceProps, 'model' | 'areBestHoursMoonlit'>): ReactElement {
  const { colors } = useTheme();
  const skyColors = [colors.twilight, colors.sunset, colors.daylight];
  return (
    <G strokeWidth={BAND_WIDTH}>
      <Path d={buildArcPath(BAND_RADIUS, 0, 1)} stroke={colors.twilight} />
      {model.twilightSegments.map(({ start, end, sunAltitudeDegrees }) => (
        <Path
          key={start}
          d={buildArcPath(BAND_RADIUS, start, Math.min(1, end + SEGMENT_OVERLAP))}
          stroke={interpolateColor(sunAltitudeDegrees, SUN_ALTITUDE_STOPS_DEGREES, skyColors)}
        />
      ))}
      {model.darkness && <AnimatedArc radius={BAND_RADIUS} arc={model.darkness} stroke={colors.darkness} />}
      {model.moonlitDarkness.map((arc, index) => (
        <G key={index}>
          <AnimatedArc radius={BAND_RADIUS} arc={arc} stroke={colors.moonlightBand} />
          <AnimatedArc
            radius={BAND_RADIUS}
            arc={arc}
            stroke={colors.moonlight}
            strokeDasharray={HATCH_PATTERN}
          />
        </G>
      ))}
      {model.bestHours && <BestHoursArc arc={model.bestHours} isMoonlit={areBestHoursMoonlit} />}
    </G>
  );
}

function MoonTrack({ model, night, lat }: Pick<DialFaceProps, 'model' | 'night' | 'lat'>): ReactElement {
  const { colors } = useTheme();
  const [longestArc] = [...model.moonUp].sort(
    (first, second) => second.end - second.start - (first.end - first.start),
  );
  const center = longestArc && getArcPoint(MOON_RADIUS, (longestArc.start + longestArc.end) / 2);
  return (
    <G>
      {model.moonUp.map((arc, index) => (
        <AnimatedArc
          key={index}
          radius={MOON_RADIUS}
          arc={arc}
          stroke={colors.moonLit}
          strokeWidth={1.3}
          strokeOpacity={0.85}
        />
      ))}
      {center && (
        <G transform={`translate(${center.x} ${center.y})`}>
          <Circle r={9} fill={colors.background} />
          <MoonShape night={night} lat={lat} size={14} />
        </G>
      )}
    </G>
  );
}

function NowMarker({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const path = buildSpokePath(fraction, BAND_RADIUS - BAND_WIDTH + 3, TICK_RADIUS);
  const { x, y } = getArcPoint(TICK_RADIUS, fraction);
  return (
    <G strokeLinecap="round" testID="dial-now-marker">
      <Path d={path} stroke={colors.background} strokeWidth={5} />
      <Path d={path} stroke={colors.text} strokeWidth={1.6} />
      <Circle cx={x} cy={y} r={3.5} fill={colors.text} />
    </G>
  );
}

/** From the outside in: hour ticks, the band of twilight and darkness, the Moon's time up, and cloud bars. */
export function DialFace(props: DialFaceProps): ReactElement {
  const { model, nowMs, scale } = props;
  const { colors } = useTheme();
  const glowId = useId();
  const cloudPath = model.cloudBars
    .map(({ fraction, cloudPct }) =>
      buildSpokePath(fraction, CLOUD_RADIUS - (MAX_CLOUD_BAR_LENGTH * cloudPct) / 100 - 0.1, CLOUD_RADIUS),
    )
    .join('');

  return (
    <Svg width={DIAL_BOX.width * scale} height={DIAL_BOX.height * scale} viewBox={DIAL_VIEW_BOX} fill="none">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.dialGlow} />
          <Stop offset={1} stopColor={colors.dialGlow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={MOON_RADIUS} fill={`url(#${glowId})`} />
      <Circle r={CENTER_RADIUS} stroke={colors.accent} strokeOpacity={0.22} strokeDasharray={[1, 5]} />
      <Ticks ticks={model.ticks} />
      <Band {...props} />
      <Path d={cloudPath} stroke={colors.cloud} strokeWidth={2.6} strokeLinecap="round" />
      <MoonTrack {...props} />
      {containsTime(model.interval, nowMs) && <NowMarker fraction={getDialFraction(model.interval, nowMs)} />}
    </Svg>
  );
}
