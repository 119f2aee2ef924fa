import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDurationMs } from '@/domain/time/interval';
import { getUtcOffsetMs, listLocalHours } from '@/domain/time/timeZone';
import type { Interval } from '@/domain/time/types';
import { HOUR_MS } from '@/domain/time/units';
import { useLocalizer } from '@/state/RuntimeContext';

import { Text } from '../Text';
import { getAxisPercent } from './timeAxis';

const MAX_LABEL_COUNT = 6;
const LABEL_WIDTH = 40;

/** Labels whole local hours along `window`. Screen readers skip it, because each item speaks its own times. */
export function HourAxis({ window, timeZone }: { window: Interval; timeZone: string }): ReactElement {
  const { formatHour } = useLocalizer();
  const stepMs = Math.ceil(getDurationMs(window) / HOUR_MS / MAX_LABEL_COUNT) * HOUR_MS;
  const hours = listLocalHours(timeZone, window).filter(
    (timeMs) => (timeMs + getUtcOffsetMs(timeZone, timeMs)) % stepMs === 0,
  );
  return (
    <View style={styles.axis} aria-hidden>
      {hours.map((timeMs) => (
        <Text
          key={timeMs}
          variant="micro"
          tone="textMuted"
          maxScale={1.3}
          isCentered
          style={[styles.label, { left: `${getAxisPercent(window, timeMs)}%` }]}
        >
          {formatHour(timeMs, timeZone)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 20 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
