import type { Vector3 } from '../sky/coordinates';
import { type Camera, projectDirection, type ScreenPoint } from './projection';

export interface ChartLabel {
  id: string;
  direction: Vector3;
  width: number;
  height: number;
  /** The radius of the marker that the label must clear. With 0 the label is centred on `direction`. */
  markerRadius: number;
}

/** `x` and `y` are the label's centre. */
export interface PlacedLabel extends ScreenPoint {
  label: ChartLabel;
}

const LABEL_GAP = 4;

function isInsideViewport({ viewport }: Camera, { x, y, label }: PlacedLabel): boolean {
  return (
    x >= label.width / 2 &&
    x <= viewport.width - label.width / 2 &&
    y >= viewport.top + label.height / 2 &&
    y <= viewport.bottom - label.height / 2
  );
}

function areOverlapping(first: PlacedLabel, second: PlacedLabel): boolean {
  return (
    Math.abs(first.x - second.x) < (first.label.width + second.label.width) / 2 + LABEL_GAP &&
    Math.abs(first.y - second.y) < (first.label.height + second.label.height) / 2
  );
}

/** Places each label above or else below its marker. A label that would overlap an earlier one is omitted. */
export function layOutLabels(camera: Camera, labels: readonly ChartLabel[]): PlacedLabel[] {
  const placedLabels: PlacedLabel[] = [];
  const isFree = (candidate: PlacedLabel): boolean =>
    isInsideViewport(camera, candidate) && !placedLabels.some((placed) => areOverlapping(placed, candidate));

  for (const label of labels) {
    const anchor = projectDirection(camera, label.direction);
    if (!anchor) continue;
    const offset = label.markerRadius && label.markerRadius + label.height / 2;
    const placement = [
      { label, x: anchor.x, y: anchor.y - offset },
      { label, x: anchor.x, y: anchor.y + offset },
    ].find(isFree);
    if (placement) placedLabels.push(placement);
  }
  return placedLabels;
}
