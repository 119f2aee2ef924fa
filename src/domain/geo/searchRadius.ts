export const MIN_RADIUS_KM = 25;
export const MAX_RADIUS_KM = 500;
