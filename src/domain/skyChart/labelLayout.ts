import { type Camera, isOnScreen, projectDirection, type ScreenPoint } from './projection';
import type { Vector3 } from '../sky/coordinates';

export interface ChartLabel {
  id: string;
  direction: Vector3;
  width: number;
  height: number;
  /** The radius of the marker that the label must clear. With 0 the label is centred on `direction`. */
  markerRadius: number;
}

/** `x` and `y` are the centre. */
interface Box extends ScreenPoint {
  width: number;
  height: number;
}

export interface PlacedLabel extends Box {
  id: string;
}

const SIDE_GAP = 3;

function isInsideViewport({ viewport }: Camera, { x, y, width, height }: Box): boolean {
  const isInsideWidth = x >= width / 2 && x <= viewport.width - width / 2;
  return isInsideWidth && y >= viewport.top + height / 2 && y <= viewport.bottom - height / 2;
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Above, below, right and left of the marker, in order of preference. */
function listPlacements(
  { id, width, height, markerRadius }: ChartLabel,
  { x, y }: ScreenPoint,
): PlacedLabel[] {
  const placeAt = (offsetX: number, offsetY: number): PlacedLabel => ({
    id,
    width,
    height,
    x: x + offsetX,
    y: y + offsetY,
  });
  if (markerRadius === 0) return [placeAt(0, 0)];
  const offsetX = markerRadius + width / 2 + SIDE_GAP;
  const offsetY = markerRadius + height / 2 + 1;
  return [placeAt(0, -offsetY), placeAt(0, offsetY), placeAt(offsetX, 0), placeAt(-offsetX, 0)];
}

/** Omits a label whose every placement would cover a marker or an earlier label, or leave the uncovered sky. */
export function layOutLabels(camera: Camera, labels: readonly ChartLabel[]): PlacedLabel[] {
  const anchoredLabels: { label: ChartLabel; anchor: ScreenPoint }[] = [];
  const occupiedBoxes: Box[] = [];
  for (const label of labels) {
    const anchor = projectDirection(camera, label.direction);
    if (!anchor || !isOnScreen(camera, anchor, 0)) continue;
    anchoredLabels.push({ label, anchor });
    const markerSize = 2 * label.markerRadius;
    if (markerSize > 0)
      occupiedBoxes.push({ x: anchor.x, y: anchor.y, width: markerSize, height: markerSize });
  }

  const isFree = (box: Box): boolean =>
    isInsideViewport(camera, box) && !occupiedBoxes.some((occupied) => areOverlapping(occupied, box));
  const placedLabels: PlacedLabel[] = [];
  for (const { label, anchor } of anchoredLabels) {
    const placement = listPlacements(label, anchor).find(isFree);
    if (!placement) continue;
    placedLabels.push(placement);
    occupiedBoxes.push(placement);
  }
  return placedLabels;
}
