/** The nights that Tonight, the map, reminders and the watch look ahead, counting tonight. */
export const UPCOMING_NIGHT_COUNT = 14;
