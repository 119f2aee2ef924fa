import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scrubber } from '@/components/Scrubber';
import { Text } from '@/components/Text';
import { getScoreBand } from '@/domain/scoring/rating';
import type { NightDate } from '@/domain/time/types';
import { useLocalizer } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import type { ScoredCandidate } from './ranking';

interface NightStripProps {
  nightDates: readonly NightDate[];
  darkestByNight: ReadonlyMap<NightDate, ScoredCandidate>;
  index: number;
  onChange(index: number): void;
}

const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 26;

/** One bar per night for the best score in reach. Screen readers use the dial, which holds the same values. */
export function NightStrip({ nightDates, darkestByNight, index, onChange }: NightStripProps): ReactElement {
  const { formatDate } = useLocalizer();
  const { colors } = useTheme();
  return (
    <View aria-hidden testID="night-strip" style={styles.container}>
      <Scrubber count={nightDates.length} onScrub={onChange} style={styles.strip}>
        {nightDates.map((nightDate, nightIndex) => {
          const total = darkestByNight.get(nightDate)?.score.total ?? 0;
          const isSelected = nightIndex === index;
          const bar = {
            height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * total) / 100,
            backgroundColor: colors.score[getScoreBand(total)],
          };
          return (
            <View key={nightDate} style={styles.night}>
              <View style={[styles.bar, bar, isSelected && styles.selectedBar]} />
              <Text
                variant={isSelected ? 'captionStrong' : 'micro'}
                tone={isSelected ? 'accentBright' : 'textMuted'}
                maxScale={1.2}
                style={styles.weekday}
              >
                {formatDate(nightDate, 'weekdayNarrow')}
              </Text>
            </View>
          );
        })}
      </Scrubber>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.sm },
  strip: { height: MIN_TOUCH_SIZE + SPACING.xs, flexDirection: 'row' },
  night: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  bar: { width: 5, borderRadius: 4, opacity: 0.6 },
  selectedBar: { width: 8, opacity: 1 },
  weekday: { lineHeight: 18 },
});
