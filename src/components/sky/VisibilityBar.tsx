import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Viewing } from '@/domain/sky/types';
import { containsTime } from '@/domain/time/interval';
import type { Interval } from '@/domain/time/types';
import { useNowMs } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { getAxisPercent } from './timeAxis';

const BAR_HEIGHT = 4;
const MARKER_SIZE = 10;

interface VisibilityBarProps {
  viewing: Viewing;
  window: Interval;
  isHighlighted: boolean;
}

/** The visible times within `window`, with a dot at the best time and a tick at the current time. */
export function VisibilityBar({ viewing, window, isHighlighted }: VisibilityBarProps): ReactElement {
  const styles = useStyles();
  const nowMs = useNowMs();
  const fillStyle = isHighlighted ? styles.highlighted : styles.plain;
  const getLeft = (timeMs: number): `${number}%` => `${getAxisPercent(window, timeMs)}%`;
  return (
    <View style={styles.track}>
      {viewing.visibleIntervals.map(({ startMs, endMs }) => (
        <View
          key={startMs}
          style={[
            styles.segment,
            fillStyle,
            { left: getLeft(startMs), right: `${100 - getAxisPercent(window, endMs)}%` },
          ]}
        />
      ))}
      <View style={[styles.marker, styles.bestTime, fillStyle, { left: getLeft(viewing.bestTimeMs) }]} />
      {containsTime(window, nowMs) && <View style={[styles.marker, styles.now, { left: getLeft(nowMs) }]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: BAR_HEIGHT,
    marginTop: SPACING.sm,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.track,
  },
  segment: { position: 'absolute', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  plain: { backgroundColor: colors.moonlight },
  highlighted: { backgroundColor: colors.accentBright },
  marker: { position: 'absolute', height: MARKER_SIZE, top: (BAR_HEIGHT - MARKER_SIZE) / 2 },
  bestTime: { width: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2, borderRadius: MARKER_SIZE / 2 },
  now: { width: 2, marginLeft: -1, backgroundColor: colors.accent },
}));
