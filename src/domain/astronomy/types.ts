import type { Place } from '../place';
import type { Interval, NightDate } from '../time/types';

export type NightLocation = Pick<Place, 'lat' | 'lon' | 'timeZone'>;

/** The Sun and Moon events of one night at one place. Times are Unix milliseconds. */
export interface Night {
  nightDate: NightDate;
  /** 24 hours from mean solar noon. */
  span: Interval;
  sunsetMs: number | null;
  sunriseMs: number | null;
  /** Set when the span has neither a sunset nor a sunrise. */
  polarState: 'sunStaysUp' | 'sunStaysDown' | null;
  /** The Sun is below −18°. */
  darkness: Interval | null;
  darknessHours: number;
  /** `darkness`, or without it the two hours around solar midnight. */
  scoringWindow: Interval;
  /** The times within `span` when the Moon is above the horizon. */
  moonUpIntervals: Interval[];
  /** Illuminated fraction at the midpoint of `scoringWindow`, from 0 to 1. */
  moonIllumination: number;
  isMoonWaxing: boolean;
  /** The fraction of `scoringWindow` with the Moon above the horizon. */
  moonUpFraction: number;
}
