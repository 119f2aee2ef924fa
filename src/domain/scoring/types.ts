import type { Night } from '../astronomy/types';
import type { Place } from '../place';
import type { Interval, NightDate } from '../time/types';

/** Hourly samples in columns. Index 0 is at `startMs`, and null means that the value is unknown. */
export interface HourlyForecast {
  startMs: number;
  /** When the cloud forecast was fetched from the provider; null if the record holds only smoke. */
  fetchedAtMs: number | null;
  cloudPct: readonly (number | null)[];
  weatherCode: readonly (number | null)[];
  pm25: readonly (number | null)[];
}

export type ScorablePlace = Pick<Place, 'id' | 'lat' | 'lon' | 'timeZone' | 'glowMag' | 'usualCloudByMonth'>;

export type ScorePart = 'moon' | 'cloud' | 'glow' | 'darkHours';
export type CloudSource = 'forecast' | 'blended' | 'usual';
export type WeatherFlag = 'storm' | 'snow' | 'rain' | 'fog';
export type Rating = 'excellent' | 'good' | 'fair' | 'poor';

export interface NightScore {
  placeId: string;
  nightDate: NightDate;
  /** The four parts, each an integer from 0 to 25. */
  moon: number;
  cloud: number;
  glow: number;
  darkHours: number;
  total: number;
  capPart: ScorePart | null;
  /** The weakest part when it is from 10 to 14: too strong to cap, but it limits the rating to "fair". */
  weakPart: ScorePart | null;
  rating: Rating;
  cloudSource: CloudSource;
  /** The forecast's share of `cloudPct`, from 0 to 1. */
  forecastWeight: number;
  /** Mean cloud cover over the scoring window, after blending. */
  cloudPct: number;
  /** Mean PM2.5 over the scoring window in µg/m³; null when unknown. */
  pm25: number | null;
  smokeCapped: boolean;
  weatherFlags: WeatherFlag[];
  /** Faintest magnitude visible under a clear sky, after the Moon penalty. */
  limitingMag: number;
  dipperStars: number;
  night: Night;
}

export interface BestHours extends Interval {
  /** True when the interval overlaps a Moon that is up and more than half lit. */
  isMoonlit: boolean;
}
