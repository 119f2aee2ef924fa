import type { NightScore } from '@/domain/scoring/types';
import type { NightDate } from '@/domain/time/types';
import { joinFacts } from '@/i18n/joinText';
import type { Localizer } from '@/i18n/localizer';
import { describeMoonPhase } from '@/i18n/nightText';
import { describeLimit, describeNight } from '@/i18n/scoreText';

/** "You’re going · Tonight", or after the night "Your trip · Fri, Apr 9". */
export function describeTripHeading(
  localizer: Localizer,
  nightDate: NightDate,
  tonightDate: NightDate,
): string {
  return localizer.t(nightDate < tonightDate ? 'saved.trip.past' : 'saved.trip.upcoming', {
    night: describeNight(localizer, nightDate, tonightDate),
  });
}

/** What limits the night, or else the Moon's phase, and the source of its clouds. */
export function describeTripOutlook(localizer: Localizer, score: NightScore): string {
  const { t } = localizer;
  return joinFacts(
    describeLimit(localizer, score) ?? describeMoonPhase(localizer, score.night),
    t(`score.source.${score.cloudSource}`),
  );
}
