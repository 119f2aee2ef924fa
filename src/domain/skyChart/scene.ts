import type { ChartLayers, MilkyWayBlobs, PointLayer, StarField } from './layers';
import { convertHorizontalToVector } from './orientation';
import { computeSkyLight, type SkyLight } from './skyLight';
import { getStarStyle, STAR_STYLES, type StarStyle } from './starStyles';
import { getSectorAzimuthDegrees } from './townGlow';
import { RADIANS_PER_DEGREE } from '../geo/angle';
import type { SkyCatalog } from '../sky/catalog';
import {
  computeHorizonRotation,
  computeSeparationDegrees,
  convertEquatorialToVector,
  type Matrix3,
  rotateVector,
  type Vector3,
} from '../sky/coordinates';
import { getPlanetMagnitude, PLANET_NAMES } from '../sky/planets';
import { getTargetPosition } from '../sky/targets';
import type { PlanetName, SkyPlace, TargetId } from '../sky/types';

/** A soft round light. */
export interface SceneGlow {
  direction: Vector3;
  radiusDegrees: number;
  opacity: number;
}

export interface SceneObject {
  targetId: TargetId;
  kind: 'body' | 'star' | 'constellation';
  direction: Vector3;
}

/** The sky at one place and time, in the horizon frame. Number arrays hold x, y and z of each point. */
export interface ChartScene {
  light: SkyLight;
  starsByStyle: ReadonlyMap<StarStyle, readonly number[]>;
  constellationSegments: readonly number[];
  /** The most prominent first. */
  milkyWay: readonly SceneGlow[];
  townGlows: readonly SceneGlow[];
  sun: Vector3;
  moon: { direction: Vector3; illumination: number };
  planets: readonly { name: PlanetName; direction: Vector3; magnitude: number }[];
  /** What is above the horizon and has a name, the most important first. */
  namedObjects: readonly SceneObject[];
}

export interface SceneRequest {
  place: SkyPlace;
  timeMs: number;
  layers: ChartLayers;
  catalog: SkyCatalog;
  /** From `computeTownGlow`. Empty while the grid is being read. */
  townGlow: readonly number[];
}

/** The altitude, as a sine, at which haze stops dimming the Milky Way. */
const CLEAR_AIR_SINE = 0.2;
const MIN_TOWN_GLOW = 0.02;
const TOWN_GLOW_RADIUS_DEGREES = { min: 20, growth: 22 };
/** Below the horizon, so that the visible part is wider than it is high. */
const TOWN_GLOW_ALTITUDE_DEGREES = -4;

function rotatePoint(rotation: Matrix3, { directions }: PointLayer, index: number): Vector3 {
  return rotateVector(rotation, [
    directions[3 * index]!,
    directions[3 * index + 1]!,
    directions[3 * index + 2]!,
  ]);
}

function groupStars(stars: StarField, rotation: Matrix3, limitingMag: number): ChartScene['starsByStyle'] {
  const starsByStyle = new Map(STAR_STYLES.map((style) => [style, [] as number[]]));
  for (let index = 0; index < stars.count && stars.magnitudes[index]! <= limitingMag; index++) {
    const direction = rotatePoint(rotation, stars, index);
    if (direction[2] <= 0) continue;
    const style = getStarStyle(stars.magnitudes[index]!, stars.colorIndexes[index]!);
    starsByStyle.get(style)!.push(direction[0], direction[1], direction[2]);
  }
  return starsByStyle;
}

function listSegments(segments: PointLayer, rotation: Matrix3): number[] {
  const coordinates: number[] = [];
  for (let index = 0; index < segments.count; index += 2) {
    const start = rotatePoint(rotation, segments, index);
    const end = rotatePoint(rotation, segments, index + 1);
    if (start[2] > 0 || end[2] > 0) coordinates.push(...start, ...end);
  }
  return coordinates;
}

function listMilkyWayGlows(blobs: MilkyWayBlobs, rotation: Matrix3, visibility: number): SceneGlow[] {
  return Array.from({ length: blobs.count }, (_, index) => {
    const direction = rotatePoint(rotation, blobs, index);
    const transparency = Math.min(1, 0.5 + (0.5 * direction[2]) / CLEAR_AIR_SINE);
    const opacity = Math.min(1, blobs.intensities[index]!) * visibility * Math.max(0, transparency);
    return { direction, radiusDegrees: blobs.radiiDegrees[index]!, opacity };
  })
    .filter(({ opacity }) => opacity > 0)
    .sort((first, second) => second.opacity * second.radiusDegrees - first.opacity * first.radiusDegrees);
}

function listTownGlows(townGlow: readonly number[], { twilight }: SkyLight): SceneGlow[] {
  return townGlow
    .map((strength, sectorIndex) => ({
      direction: convertHorizontalToVector({
        altitudeDegrees: TOWN_GLOW_ALTITUDE_DEGREES,
        azimuthDegrees: getSectorAzimuthDegrees(sectorIndex),
      }),
      radiusDegrees: TOWN_GLOW_RADIUS_DEGREES.min + TOWN_GLOW_RADIUS_DEGREES.growth * strength,
      opacity: strength * (1 - twilight),
    }))
    .filter(({ opacity }) => opacity >= MIN_TOWN_GLOW);
}

function listCatalogObjects(catalog: SkyCatalog, rotation: Matrix3, limitingMag: number): SceneObject[] {
  const stars = catalog.namedStars.filter(({ magnitude }) => magnitude <= limitingMag);
  const constellations = [...catalog.constellations].sort((first, second) => first.rank - second.rank);
  return [
    ...stars.map((entry) => ({ entry, kind: 'star' as const })),
    ...constellations.map((entry) => ({ entry, kind: 'constellation' as const })),
  ].map(({ entry, kind }) => ({
    targetId: `${kind}:${entry.id}`,
    kind,
    direction: rotateVector(rotation, convertEquatorialToVector(entry)),
  }));
}

/** Does the work that depends on the time but not on where the phone points. */
export function buildScene({ place, timeMs, layers, catalog, townGlow }: SceneRequest): ChartScene {
  const rotation = computeHorizonRotation(place, timeMs);
  const getDirection = (targetId: TargetId): Vector3 =>
    convertHorizontalToVector(getTargetPosition(targetId, place, timeMs, catalog)!);

  const sun = getDirection('sun');
  const moon = getDirection('moon');
  const illumination = (1 - Math.cos(computeSeparationDegrees(sun, moon) * RADIANS_PER_DEGREE)) / 2;
  const sunAltitudeDegrees = Math.asin(sun[2]) / RADIANS_PER_DEGREE;
  const light = computeSkyLight(place.glowMag, sunAltitudeDegrees, moon[2] > 0 ? illumination : 0);
  const planets = PLANET_NAMES.map((name) => ({
    name,
    direction: getDirection(`planet:${name}`),
    magnitude: getPlanetMagnitude(name, timeMs),
  }));
  const bodies: SceneObject[] = [
    { targetId: 'sun', kind: 'body', direction: sun },
    { targetId: 'moon', kind: 'body', direction: moon },
    ...planets.map(({ name, direction }): SceneObject => ({
      targetId: `planet:${name}`,
      kind: 'body',
      direction,
    })),
  ];

  return {
    light,
    starsByStyle: groupStars(layers.stars, rotation, light.limitingMag),
    constellationSegments: listSegments(layers.constellationSegments, rotation),
    milkyWay: listMilkyWayGlows(layers.milkyWay, rotation, light.milkyWayVisibility),
    townGlows: listTownGlows(townGlow, light),
    sun,
    moon: { direction: moon, illumination },
    planets,
    namedObjects: [...bodies, ...listCatalogObjects(catalog, rotation, light.limitingMag)].filter(
      ({ direction }) => direction[2] > 0,
    ),
  };
}
