const OFFSET_PATTERN = /(Z|[+-]\d{2}:\d{2})$/;

/** Parses an ISO 8601 date and time to Unix milliseconds. A value without an offset is read as UTC. */
export function parseUtcTime(time: string): number {
  return Date.parse(OFFSET_PATTERN.test(time) ? time : `${time}Z`);
}
