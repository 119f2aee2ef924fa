import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Divider, Panel } from '@/components/Panel';
import { ScoreRing } from '@/components/score/ScoreRing';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ScoredPeriod } from '@/domain/planning/yearPlan';
import type { NightDate } from '@/domain/time/types';
import { HOUR_MS } from '@/domain/time/units';
import { joinFacts, joinSpoken } from '@/i18n/joinText';
import { describeCap, describeScore } from '@/i18n/scoreText';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { SkyEventRow } from './SkyEventRow';

interface PeriodCardProps {
  period: ScoredPeriod;
  onOpen(nightDate: NightDate): void;
}

export function PeriodCard({ period, onOpen }: PeriodCardProps): ReactElement {
  const { score, coreHours, isBest, hasLongestCore } = period;
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatDate, formatDuration, formatPercent } = localizer;
  const formatHours = (hours: number): string =>
    hours > 0 ? formatDuration(hours * HOUR_MS) : t('place.year.none');

  // No-break spaces make a narrow card wrap between the two dates.
  const [start = '', end] = period.weekendDates.map((date) =>
    formatDate(date, 'short').replaceAll(' ', '\u00a0'),
  );
  const weekend = end ? t('format.range', { start, end }) : start;
  const newMoon = t('place.year.newMoon', { date: formatDate(period.newMoonDate, 'dayMonth') });
  const isHighlighted = isBest || hasLongestCore;
  const note = joinFacts(
    isBest && t('place.year.best'),
    hasLongestCore && t('place.year.longestCore'),
    describeCap(localizer, score),
  );
  const facts = [
    { label: t('place.year.darkness'), value: formatHours(score.night.darknessHours) },
    ...(coreHours === null ? [] : [{ label: t('place.year.core'), value: formatHours(coreHours) }]),
    { label: t(`place.year.cloud.${score.cloudSource}`), value: formatPercent(score.cloudPct) },
  ];

  return (
    <Panel isPrimary={isHighlighted} testID="new-moon-period" style={styles.card}>
      <Touchable
        aria-label={joinSpoken(
          newMoon,
          weekend,
          describeScore(localizer, score),
          note,
          ...facts.flatMap(({ label, value }) => [label, value]),
        )}
        onPress={() => onOpen(score.nightDate)}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <ScoreRing total={score.total} size={54} />
          <View style={styles.title}>
            <Text variant="overline">{newMoon}</Text>
            <Text variant="name">{weekend}</Text>
            <Text variant="caption" tone={isHighlighted ? 'accentBright' : 'textMuted'}>
              {note || t(`score.rating.${score.rating}`)}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} />
        </View>
        <View style={styles.facts}>
          {facts.map(({ label, value }) => (
            <View key={label} style={styles.fact}>
              <Text variant="bodyStrong">{value}</Text>
              <Text variant="micro" tone="textMuted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Touchable>
      {period.events.length > 0 && <Divider />}
      {period.events.map((event) => (
        <SkyEventRow key={`${event.nightDate} ${event.item.id}`} event={event} onOpen={onOpen} />
      ))}
    </Panel>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  card: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, gap: 0 },
  summary: { gap: SPACING.sm, paddingBottom: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 76 * fontScale },
}));
