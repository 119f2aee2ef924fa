export type StarTint = 'blue' | 'neutral' | 'orange';

/** All stars of one style are drawn by one path. */
export interface StarStyle {
  pathId: string;
  tint: StarTint;
  diameter: number;
  opacity: number;
  hasHalo: boolean;
}

/** The eye sees colour only in bright stars. */
const MAGNITUDE_CLASSES = [
  { maxMagnitude: 0.5, diameter: 6.4, opacity: 1, isTinted: true, hasHalo: true },
  { maxMagnitude: 1.6, diameter: 5.4, opacity: 1, isTinted: true, hasHalo: true },
  { maxMagnitude: 2.5, diameter: 4.3, opacity: 1, isTinted: true, hasHalo: false },
  { maxMagnitude: 3.3, diameter: 3.4, opacity: 1, isTinted: true, hasHalo: false },
  { maxMagnitude: 4.1, diameter: 2.6, opacity: 0.95, isTinted: false, hasHalo: false },
  { maxMagnitude: 4.8, diameter: 2, opacity: 0.8, isTinted: false, hasHalo: false },
  { maxMagnitude: 5.4, diameter: 1.5, opacity: 0.65, isTinted: false, hasHalo: false },
  { maxMagnitude: Infinity, diameter: 1.2, opacity: 0.5, isTinted: false, hasHalo: false },
];
const TINTS: readonly StarTint[] = ['blue', 'neutral', 'orange'];
const MAX_BLUE_COLOR_INDEX = 0.05;
const MIN_ORANGE_COLOR_INDEX = 1.1;

const STYLES_BY_CLASS = MAGNITUDE_CLASSES.map(({ diameter, opacity, isTinted, hasHalo }, classIndex) =>
  TINTS.filter((tint) => isTinted || tint === 'neutral').map((tint): StarStyle => ({
    pathId: `stars:${classIndex}:${tint}`,
    tint,
    diameter,
    opacity,
    hasHalo,
  })),
);

export const STAR_STYLES: readonly StarStyle[] = STYLES_BY_CLASS.flat();

export function getStarStyle(magnitude: number, colorIndex: number): StarStyle {
  let classIndex = 0;
  while (magnitude > MAGNITUDE_CLASSES[classIndex]!.maxMagnitude) classIndex++;
  const styles = STYLES_BY_CLASS[classIndex]!;
  if (styles.length === 1 || colorIndex < MAX_BLUE_COLOR_INDEX) return styles[0]!;
  return styles[colorIndex < MIN_ORANGE_COLOR_INDEX ? 1 : 2]!;
}
