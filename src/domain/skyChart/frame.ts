import { type ChartLabel, layOutLabels } from './labelLayout';
import { convertHorizontalToVector } from './orientation';
import {
  buildDotPath,
  buildSegmentPath,
  type Camera,
  getScreenAngle,
  isOnScreen,
  projectDirection,
  projectHorizon,
  type ScreenPoint,
} from './projection';
import type { ChartScene, SceneGlow, SceneObject } from './scene';
import { GLOW_SECTOR_COUNT } from './townGlow';
import type { Vector3 } from '../sky/coordinates';

/** Where to draw a fixed picture: its centre, scale, clockwise rotation in radians, and opacity. */
export interface Sprite extends ScreenPoint {
  scale: number;
  rotation: number;
  opacity: number;
}

/** Everything that moves with the view. An id without an entry is not drawn. */
export interface ChartFrame {
  paths: Partial<Record<string, string>>;
  sprites: Partial<Record<string, Sprite>>;
}

export interface ChartContent {
  scene: ChartScene;
  /** The most important first. A label's sprite has the label's id. */
  labels: readonly ChartLabel[];
  target: Vector3 | null;
}

const listSpriteIds = (prefix: string, length: number): string[] =>
  Array.from({ length }, (_, index) => `${prefix}:${index}`);

/** Pools of sprites, which the glows on the screen fill in order. */
export const MILKY_WAY_SPRITE_IDS = listSpriteIds('milkyWay', 96);
export const TOWN_GLOW_SPRITE_IDS = listSpriteIds('townGlow', GLOW_SECTOR_COUNT / 2 + 4);
/** The size at scale 1 of a glow and of the haze, in points. */
export const SOFT_SPRITE_SIZE = 64;

const BODY_MARGIN = 120;
const TWILIGHT_RADIUS_DEGREES = 70;
const HAZE_SIZE_PER_SCALE = 2;
/** The arrow replaces the reticle when the target is this near to the edge of the uncovered sky. */
const TARGET_MARGIN = 12;
const ARROW_DISTANCE = 72;
const TAP_RADIUS = 36;

export const COMPASS_AZIMUTHS = Array.from({ length: 16 }, (_, index) => 22.5 * index);
/** A short vertical line below the horizon at each compass point. */
const COMPASS_TICKS = COMPASS_AZIMUTHS.flatMap((azimuthDegrees) =>
  [0, -0.7].flatMap((altitudeDegrees) => convertHorizontalToVector({ altitudeDegrees, azimuthDegrees })),
);

function createSprite({ x, y }: ScreenPoint, rotation = 0, scale = 1, opacity = 1): Sprite {
  return { x, y, rotation, scale, opacity };
}

function projectGlows(
  camera: Camera,
  glows: readonly SceneGlow[],
  spriteIds: readonly string[],
): ChartFrame['sprites'] {
  const sprites: ChartFrame['sprites'] = {};
  let spriteCount = 0;
  for (const { direction, radiusDegrees, opacity } of glows) {
    const point = projectDirection(camera, direction);
    if (!point) continue;
    const radius = radiusDegrees * point.pointsPerDegree;
    if (!isOnScreen(camera, point, radius)) continue;
    sprites[spriteIds[spriteCount++]!] = createSprite(point, 0, (2 * radius) / SOFT_SPRITE_SIZE, opacity);
    if (spriteCount === spriteIds.length) break;
  }
  return sprites;
}

function projectBody(camera: Camera, direction: Vector3): Sprite | undefined {
  const point = projectDirection(camera, direction);
  return point && isOnScreen(camera, point, BODY_MARGIN) ? createSprite(point) : undefined;
}

/** Rotated so that the sprite's right side faces the Sun. */
function projectMoon(camera: Camera, { moon: { direction }, sun }: ChartScene): Sprite | undefined {
  const sprite = projectBody(camera, direction);
  const stepTowardsSun = (axis: 0 | 1 | 2): number => direction[axis] + sun[axis] / 100;
  const [x, y, z] = [stepTowardsSun(0), stepTowardsSun(1), stepTowardsSun(2)];
  const length = Math.hypot(x, y, z);
  const sunward = projectDirection(camera, [x / length, y / length, z / length]);
  if (!sprite || !sunward) return undefined;
  return createSprite(sprite, Math.atan2(sunward.y - sprite.y, sunward.x - sprite.x));
}

/** A reticle on the target, or an arrow that points to it while it is out of view. */
function projectTarget(camera: Camera, target: Vector3): ChartFrame['sprites'] {
  const { center, viewport } = camera;
  const point = projectDirection(camera, target);
  const isInView =
    point &&
    Math.abs(point.x - center.x) < center.x - TARGET_MARGIN &&
    Math.abs(point.y - center.y) < center.y - viewport.top - TARGET_MARGIN;
  if (isInView) return { reticle: createSprite(point) };

  const angle = getScreenAngle(camera, target);
  const position = {
    x: center.x + ARROW_DISTANCE * Math.cos(angle),
    y: center.y + ARROW_DISTANCE * Math.sin(angle),
  };
  return { arrow: createSprite(position, angle) };
}

/** Projects every layer for one view. This runs on each animation frame while the view moves. */
export function projectFrame(camera: Camera, { scene, labels, target }: ChartContent): ChartFrame {
  const horizon = projectHorizon(camera);
  const paths: ChartFrame['paths'] = {
    constellations: buildSegmentPath(camera, scene.constellationSegments),
    ground: horizon.groundPath,
    horizon: horizon.linePath + buildSegmentPath(camera, COMPASS_TICKS),
  };
  for (const [{ pathId }, coordinates] of scene.starsByStyle)
    paths[pathId] = buildDotPath(camera, coordinates);

  const twilight = {
    direction: scene.sun,
    radiusDegrees: TWILIGHT_RADIUS_DEGREES,
    opacity: scene.light.twilight * (1 - scene.light.daylight),
  };
  const hazeScale = (HAZE_SIZE_PER_SCALE * camera.scale) / SOFT_SPRITE_SIZE;
  // The haze is straight, so it fades as the view rises and the horizon curves.
  const hazeOpacity = 1 - camera.axes[2][2] ** 2;
  const sprites: ChartFrame['sprites'] = {
    ...projectGlows(camera, scene.milkyWay, MILKY_WAY_SPRITE_IDS),
    ...projectGlows(camera, scene.townGlows, TOWN_GLOW_SPRITE_IDS),
    ...projectGlows(camera, twilight.opacity > 0 ? [twilight] : [], ['twilight']),
    ...(target && projectTarget(camera, target)),
    haze: createSprite(horizon.nearestPoint, horizon.zenithAngle + Math.PI / 2, hazeScale, hazeOpacity),
    crosshair: createSprite(camera.center),
    sun: projectBody(camera, scene.sun),
    moon: projectMoon(camera, scene),
  };
  for (const { name, direction } of scene.planets) sprites[name] = projectBody(camera, direction);
  for (const placed of layOutLabels(camera, labels)) sprites[placed.id] = createSprite(placed);
  return { paths, sprites };
}

/** The named object nearest to a tap, or null if none is within a fingertip of it. */
export function findObjectAt(camera: Camera, scene: ChartScene, tap: ScreenPoint): SceneObject | null {
  let nearest: SceneObject | null = null;
  let minDistance = TAP_RADIUS;
  for (const object of scene.namedObjects) {
    const point = projectDirection(camera, object.direction);
    const distance = point ? Math.hypot(point.x - tap.x, point.y - tap.y) : Infinity;
    if (distance < minDistance) [nearest, minDistance] = [object, distance];
  }
  return nearest;
}
