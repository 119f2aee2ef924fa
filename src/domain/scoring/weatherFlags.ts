import type { HourlyForecast, WeatherFlag } from './types';
import type { Interval } from '../time/types';
import { HOUR_MS } from '../time/units';

const FLAGS_BY_SEVERITY: readonly WeatherFlag[] = ['storm', 'snow', 'rain', 'fog'];
/** Lower WMO codes describe cloud cover only. */
const FIRST_FLAGGED_CODE = 45;

/** The flag for a WMO 4677 weather code. Drizzle, showers and freezing rain count as rain. */
export function getWeatherFlag(code: number | null): WeatherFlag | null {
  if (code === null || code < FIRST_FLAGGED_CODE) return null;
  if (code <= 49) return 'fog';
  if (code <= 69) return 'rain';
  if (code <= 79) return 'snow';
  if (code <= 82) return 'rain';
  if (code <= 86) return 'snow';
  return code >= 95 && code <= 99 ? 'storm' : null;
}

/** The flags of the hourly samples nearest to any time in `window`, most severe first. */
export function listWeatherFlags({ startMs, weatherCode }: HourlyForecast, window: Interval): WeatherFlag[] {
  const flags: WeatherFlag[] = [];
  const lastIndex = Math.round((window.endMs - startMs) / HOUR_MS);
  for (let index = Math.round((window.startMs - startMs) / HOUR_MS); index <= lastIndex; index++) {
    const code = weatherCode[index] ?? 0;
    if (code < FIRST_FLAGGED_CODE) continue;
    const flag = getWeatherFlag(code);
    if (flag !== null && !flags.includes(flag)) flags.push(flag);
  }
  return flags.length > 1 ? FLAGS_BY_SEVERITY.filter((flag) => flags.includes(flag)) : flags;
}
