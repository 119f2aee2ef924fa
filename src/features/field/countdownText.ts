import type { Countdown } from '@/domain/sky/countdown';
import { getMidpointMs } from '@/domain/time/interval';
import { MINUTE_MS } from '@/domain/time/units';
import { joinSpoken } from '@/i18n/joinText';
import type { Localizer } from '@/i18n/localizer';

import { SECOND_MS } from './useSecondClock';

export interface CountdownText {
  heading: string;
  /** Null when there is nothing to count down to. */
  digits: string | null;
  detail: string;
  /** Changes at most once a minute. */
  spoken: string;
}

/** "41:08" or "5:02:17". */
function formatDigits(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const digits = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${digits}` : digits;
}

export function describeCountdown(
  { t, formatTime, formatDuration }: Localizer,
  { kind, interval, night }: Countdown,
  timeZone: string,
  nowMs: number,
): CountdownText {
  if (interval === null) {
    const heading = t(kind === 'noDarkness' ? 'score.cap.noDarkness' : 'field.continuousDarkness');
    const detail = night.polarState
      ? t(`score.dial.${night.polarState}`)
      : t('field.darkestAt', { time: formatTime(getMidpointMs(night.scoringWindow), timeZone) });
    return { heading, digits: null, detail, spoken: joinSpoken(heading, detail) };
  }
  const remainingMs = interval.endMs - nowMs;
  const time = formatTime(interval.endMs, timeZone);
  const duration = formatDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
  return {
    heading: t(`field.countdown.${kind}`),
    digits: formatDigits(remainingMs),
    detail: t(`field.countdownTime.${kind}`, { time }),
    spoken: t(`field.countdownSpoken.${kind}`, { duration, time }),
  };
}
