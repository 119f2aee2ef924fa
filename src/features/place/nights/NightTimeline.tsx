import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Adjustable } from '@/components/Adjustable';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { TexturedMoon } from '@/components/score/TexturedMoon';
import { Scrubber } from '@/components/Scrubber';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Place } from '@/domain/place';
import type { Outlook } from '@/domain/planning/outlook';
import { getScoreBand } from '@/domain/scoring/rating';
import type { NightScore } from '@/domain/scoring/types';
import type { NightDate } from '@/domain/time/types';
import { joinSpoken } from '@/i18n/joinText';
import { describeMoonPhase, describeMoonStatus } from '@/i18n/nightText';
import { describeScore } from '@/i18n/scoreText';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { SourceLegend } from './SourceLegend';
import { TimelineBar } from './TimelineBar';
import { describeNightSpoken, describeOutlook } from './timelineText';
import { useAudioGraph } from './useAudioGraph';

interface NightTimelineProps {
  place: Place;
  scores: readonly NightScore[];
  outlook: Outlook;
  /** It may lie beyond `scores`, when chosen on the calendar. */
  selected: NightScore;
  onSelect(nightDate: NightDate): void;
  onOpen(nightDate: NightDate): void;
}

const MOON_SIZE = 58;

function NightSummary({
  place,
  score,
  onOpen,
}: Pick<NightTimelineProps, 'place' | 'onOpen'> & { score: NightScore }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { colors } = useTheme();
  const moonPhase = describeMoonPhase(localizer, score.night);
  const moonStatus = describeMoonStatus(localizer, score.night, place.timeZone);
  return (
    <Touchable
      testID="timeline-night"
      aria-label={joinSpoken(
        formatDate(score.nightDate, 'long'),
        describeScore(localizer, score),
        moonPhase,
        moonStatus,
      )}
      accessibilityHint={t('place.calendar.openHint')}
      onPress={() => onOpen(score.nightDate)}
      style={styles.summary}
    >
      <TexturedMoon night={score.night} lat={place.lat} size={MOON_SIZE} />
      <View style={styles.fill}>
        <Text variant="name">{formatDate(score.nightDate, 'short')}</Text>
        <Text variant="caption" tone="textMuted">
          {moonPhase}
        </Text>
        <Text variant="caption" tone="textMuted">
          {moonStatus}
        </Text>
      </View>
      <View style={styles.total}>
        <Text
          variant="numeral"
          testID="timeline-total"
          style={{ color: colors.scoreText[getScoreBand(score.total)] }}
        >
          {score.total}
        </Text>
        <Icon name="chevron-forward" size={18} tone="accent" />
      </View>
    </Touchable>
  );
}

/** The next 30 totals as bars to scrub through, step through or listen to. */
export function NightTimeline({
  place,
  scores,
  outlook,
  selected,
  onSelect,
  onOpen,
}: NightTimelineProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { best } = outlook;
  const { playingIndex, togglePlayback } = useAudioGraph(scores, best);
  const isPlaying = playingIndex !== null;
  const current = (isPlaying && scores[playingIndex]) || selected;
  const selectedIndex = scores.findIndex((score) => score.nightDate === selected.nightDate);
  const getDateAt = (index: number): NightDate => (scores.at(index) ?? selected).nightDate;

  return (
    <Panel>
      <NightSummary place={place} score={current} onOpen={onOpen} />
      <Adjustable
        label={t('place.timeline.label')}
        valueText={describeNightSpoken(localizer, selected, selected.nightDate === best.nightDate)}
        index={selectedIndex < 0 ? scores.length - 1 : selectedIndex}
        count={scores.length}
        onChange={(index) => onSelect(getDateAt(index))}
      >
        <Scrubber
          count={scores.length}
          onScrub={(index) => onSelect(getDateAt(index))}
          onTap={(index) => (index === selectedIndex ? onOpen : onSelect)(getDateAt(index))}
          style={styles.bars}
        >
          {scores.map((score) => (
            <TimelineBar
              key={score.nightDate}
              score={score}
              isCurrent={score.nightDate === current.nightDate}
              isBest={score === best}
            />
          ))}
        </Scrubber>
      </Adjustable>
      <View style={styles.axis} aria-hidden>
        <SourceLegend />
        <Text variant="micro" tone="textMuted" style={styles.lastDate}>
          {formatDate(getDateAt(-1), 'dayMonth')}
        </Text>
      </View>
      <View style={styles.audio}>
        <Text variant="caption" tone="textMuted" style={styles.fill}>
          {isPlaying ? t('place.timeline.soundGuide') : describeOutlook(localizer, outlook)}
        </Text>
        <IconButton
          icon={isPlaying ? 'stop-circle-outline' : 'volume-medium-outline'}
          tone="accent"
          label={t(isPlaying ? 'place.timeline.stop' : 'place.timeline.play')}
          accessibilityHint={isPlaying ? undefined : t('place.timeline.soundGuide')}
          onPress={togglePlayback}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  total: { flexDirection: 'row', alignItems: 'center' },
  bars: { flexDirection: 'row', marginTop: SPACING.sm },
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  lastDate: { marginLeft: 'auto' },
  audio: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
});
