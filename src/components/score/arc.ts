/** Every gauge sweeps 270° clockwise, from the lower left to the lower right. */
const START_RADIANS = 0.75 * Math.PI;
const SWEEP_RADIANS = 1.5 * Math.PI;

export interface Point {
  x: number;
  y: number;
}

/** The point at `fraction` (0 to 1) of the sweep, relative to the centre. */
export function getArcPoint(radius: number, fraction: number): Point {
  'worklet';
  const angle = START_RADIANS + SWEEP_RADIANS * fraction;
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
}

/** SVG path data of an arc around the origin. */
export function buildArcPath(radius: number, startFraction: number, endFraction: number): string {
  'worklet';
  const start = getArcPoint(radius, startFraction);
  const end = getArcPoint(radius, endFraction);
  const largeArcFlag = (endFraction - startFraction) * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
}

/** SVG path data of a radial line. */
export function buildSpokePath(fraction: number, innerRadius: number, outerRadius: number): string {
  const inner = getArcPoint(innerRadius, fraction);
  const outer = getArcPoint(outerRadius, fraction);
  return `M${inner.x.toFixed(2)} ${inner.y.toFixed(2)}L${outer.x.toFixed(2)} ${outer.y.toFixed(2)}`;
}
