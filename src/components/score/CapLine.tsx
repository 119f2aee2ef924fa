import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/domain/place';
import type { NightScore, ScorePart } from '@/domain/scoring/types';
import { joinFacts } from '@/i18n/joinText';
import {
  describeCap,
  describeDarknessReturn,
  describeUnknownFeeds,
  describeWeakPart,
  describeWeather,
} from '@/i18n/scoreText';
import { useForecastState } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';
import { useScorer } from '@/state/useScores';
import { SPACING } from '@/theme/metrics';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export const PART_ICONS: Record<ScorePart, IconName> = {
  moon: 'moon',
  cloud: 'cloud',
  glow: 'business',
  darkHours: 'partly-sunny',
};

interface CapLineProps {
  place: Place;
  score: NightScore;
  isCentered?: boolean;
}

/** What caps or limits the score, the weather to expect, and which feeds are unknown. */
export function CapLine({ place, score, isCentered }: CapLineProps): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const scorer = useScorer();
  const { isLoading } = useForecastState(place);
  const bestHours = scorer.getBestHours(place, score.nightDate);

  const cap = describeCap(localizer, score);
  const limit = cap ?? describeWeakPart(localizer, score);
  const limitingPart = score.capPart ?? (score.smokeCapped ? null : score.weakPart);
  const notes = [
    describeDarknessReturn(localizer, place, score),
    bestHours?.isMoonlit && t('score.brightMoon'),
    !bestHours && score.night.darkness && t('score.tooCloudy'),
    joinFacts(
      describeWeather(localizer, score),
      !isLoading && describeUnknownFeeds(localizer, scorer.getForecast(place)),
    ),
  ].filter((note): note is string => Boolean(note));
  if (!limit && notes.length === 0) return null;

  return (
    <View testID="cap-line" accessible style={isCentered && styles.centered}>
      {limit && (
        <View style={styles.limit}>
          <Icon
            name={limitingPart ? PART_ICONS[limitingPart] : 'flame'}
            size={16}
            tone={cap ? 'warning' : 'text'}
          />
          <Text tone={cap ? 'warning' : 'text'} style={styles.limitText}>
            {limit}
          </Text>
        </View>
      )}
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="textMuted" isCentered={isCentered}>
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  limit: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  limitText: { flexShrink: 1 },
});
