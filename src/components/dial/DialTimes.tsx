import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Night } from '@/domain/astronomy/types';
import type { BestHours } from '@/domain/scoring/types';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Text, type TextTone } from '../Text';

function TimeLabel({ label, value, tone }: { label: string; value: string; tone?: TextTone }): ReactElement {
  return (
    <View style={styles.label}>
      <Text variant="micro" tone="textMuted" isCentered>
        {label}
      </Text>
      <Text variant="captionStrong" tone={tone} isCentered>
        {value}
      </Text>
    </View>
  );
}

interface DialTimesProps {
  night: Night;
  bestHours: BestHours | null;
  timeZone: string;
  scale: number;
}

/** How far the best hours reach up into the dial's opening, in dial units. */
const OPENING_OVERLAP = 24;
const END_LABEL_WIDTH = 270;

/** The best hours in the dial's opening, and sunset and sunrise under its two ends. */
export function DialTimes({ night, bestHours, timeZone, scale }: DialTimesProps): ReactElement {
  const { t, formatTime, formatTimeRange } = useLocalizer();
  const { isLargeText } = useTheme();
  const formatEvent = (timeMs: number | null): string =>
    timeMs === null ? '–' : formatTime(timeMs, timeZone);
  return (
    <View style={[styles.times, !isLargeText && { marginTop: -OPENING_OVERLAP * scale }]}>
      <TimeLabel
        label={t('score.dial.bestHours')}
        value={bestHours ? formatTimeRange(bestHours, timeZone) : t('score.dial.noBestHours')}
        tone="accentBright"
      />
      {night.polarState ? (
        <Text variant="caption" isCentered style={styles.polarState}>
          {t(`score.dial.${night.polarState}`)}
        </Text>
      ) : (
        <View
          style={[
            styles.ends,
            !isLargeText && { width: END_LABEL_WIDTH * Math.max(1, scale), marginTop: -SPACING.md },
          ]}
        >
          <TimeLabel label={t('score.dial.sunset')} value={formatEvent(night.sunsetMs)} />
          <TimeLabel label={t('score.dial.sunrise')} value={formatEvent(night.sunriseMs)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { marginBottom: SPACING.xs },
  label: { flexShrink: 1 },
  ends: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    gap: SPACING.md,
  },
  polarState: { marginTop: SPACING.xs },
});
