/** The calendar date of a night's evening at the place, as `YYYY-MM-DD`. */
export type NightDate = string;

/** A span of time in Unix milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}
