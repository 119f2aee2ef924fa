import type { Outlook } from '@/domain/planning/outlook';
import type { NightScore } from '@/domain/scoring/types';
import { joinSpoken } from '@/i18n/joinText';
import type { Localizer } from '@/i18n/localizer';
import { describeMoonPhase } from '@/i18n/nightText';
import { describeLimit, describeScore } from '@/i18n/scoreText';

/** What a screen reader says for one night of the timeline or the calendar. */
export function describeNightSpoken(localizer: Localizer, score: NightScore, isBest: boolean): string {
  const { t, formatDate } = localizer;
  return joinSpoken(
    formatDate(score.nightDate, 'long'),
    describeScore(localizer, score),
    isBest && t('place.timeline.best'),
    describeLimit(localizer, score),
    describeMoonPhase(localizer, score.night),
    t(`score.source.${score.cloudSource}`),
  );
}

/** The text equivalent of the timeline and its audio graph. */
export function describeOutlook(
  { t, formatDate }: Localizer,
  { best, worst, goodNightCount }: Outlook,
): string {
  if (best.total === worst.total) return t('place.timeline.summaryEqual', { total: best.total });
  return t('place.timeline.summary', {
    count: goodNightCount,
    best: best.total,
    bestDate: formatDate(best.nightDate, 'dayMonth'),
    worst: worst.total,
    worstDate: formatDate(worst.nightDate, 'dayMonth'),
  });
}
