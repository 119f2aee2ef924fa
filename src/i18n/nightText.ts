import { getMoonPhaseName } from '@/domain/astronomy/moon';
import { getMoonStatus } from '@/domain/astronomy/nightSchedule';
import type { Night } from '@/domain/astronomy/types';
import type { Place } from '@/domain/place';
import { HEAVY_SMOKE_MAX_TOTAL } from '@/domain/scoring/nightScore';
import { estimateBortleClass } from '@/domain/scoring/skyBrightness';
import type { NightScore, ScorePart } from '@/domain/scoring/types';
import { getUtcOffsetMs } from '@/domain/time/timeZone';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';

import { joinFacts } from './joinText';
import type { Localizer } from './localizer';

export function describeMoonPhase({ t }: Localizer, night: Night): string {
  return t(`score.moonPhase.${getMoonPhaseName(night.moonIllumination, night.isMoonWaxing)}`);
}

/** "Sets 2:31 AM" or "Up all night". */
export function describeMoonStatus({ t, formatTime }: Localizer, night: Night, timeZone: string): string {
  const status = getMoonStatus(night);
  return 'timeMs' in status
    ? t(`night.moonStatus.${status.name}`, { time: formatTime(status.timeMs, timeZone) })
    : t(`night.moonStatus.${status.name}`);
}

/** "First quarter · Sets 2:31 AM". */
export function describeMoon(localizer: Localizer, night: Night, timeZone: string): string {
  return joinFacts(describeMoonPhase(localizer, night), describeMoonStatus(localizer, night, timeZone));
}

function formatUtcOffset(offsetMs: number): string {
  const hours = Math.floor(Math.abs(offsetMs) / HOUR_MS);
  const minutes = (Math.abs(offsetMs) % HOUR_MS) / MINUTE_MS;
  return `UTC${offsetMs < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** "UTC−7", or both offsets when the clocks change during `night`. */
export function formatNightOffset(night: Night, timeZone: string): string {
  const offsetsMs = [night.span.startMs, night.span.endMs].map((timeMs) => getUtcOffsetMs(timeZone, timeMs));
  return [...new Set(offsetsMs)].map(formatUtcOffset).join(' → ');
}

export function describeTimeZone({ t }: Localizer, night: Night, timeZone: string): string {
  return t('night.times.zone', { offset: formatNightOffset(night, timeZone) });
}

function explainMoon({ t, formatPercent }: Localizer, { moonIllumination, moonUpFraction }: Night): string {
  const lit = formatPercent(100 * moonIllumination);
  if (moonUpFraction === 0) return t('night.parts.moonDown', { lit });
  if (moonUpFraction === 1) return t('night.parts.moonUp', { lit });
  return t('night.parts.moonPartly', { lit, share: formatPercent(100 * moonUpFraction) });
}

/** One or two sentences with the numbers behind a part. */
export function explainPart(localizer: Localizer, place: Place, score: NightScore, part: ScorePart): string {
  const { t, formatPercent, formatNumber, formatDuration } = localizer;
  switch (part) {
    case 'moon':
      return explainMoon(localizer, score.night);
    case 'cloud':
      return t(`night.parts.cloud.${score.cloudSource}`, {
        cloud: formatPercent(score.cloudPct),
        weight: formatPercent(100 * score.forecastWeight),
      });
    case 'glow':
      return t(place.isGlowAssumed ? 'night.parts.glowAssumed' : 'night.parts.glow', {
        magnitude: formatNumber(place.glowMag, 1),
        bortleClass: estimateBortleClass(place.glowMag),
      });
    case 'darkHours':
      return score.night.darkness
        ? t('night.parts.darkness', { duration: formatDuration(score.night.darknessHours * HOUR_MS) })
        : t('night.parts.noDarkness');
  }
}

/** Says how the parts give the total. */
export function explainTotal({ t }: Localizer, score: NightScore): string {
  const { total } = score;
  const sum = score.moon + score.cloud + score.glow + score.darkHours;
  if (sum === total) return t('night.parts.sum', { total });
  const isSmokeLowest = score.smokeCapped && total === HEAVY_SMOKE_MAX_TOTAL;
  return t(isSmokeLowest ? 'night.parts.smokeCapped' : 'night.parts.capped', { sum, total });
}
