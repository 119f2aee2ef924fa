import type { Vector3 } from '@/domain/sky/coordinates';
import type { ChartScene } from '@/domain/skyChart/scene';
import type { SkyLight } from '@/domain/skyChart/skyLight';
import { getStarStyle } from '@/domain/skyChart/starStyles';
import { DEFAULT_PALETTE } from '@/theme/palettes';
import { DEFAULT_CHART_PALETTE as COLORS } from '@/theme/skyChartPalette';

import { mixColor, parseColor } from './color';
import { buildCube, buildGround, buildMoonStrips, buildSprite, DOME_RADIUS_M } from './geometry';
import type { DomeColor, DomeLayer } from './schema';

/** Turns the chart's star diameters, in points, into radii. The faintest star is about three pixels wide. */
const STAR_RADIUS_DEGREES_PER_POINT = 0.045;
const PLANET_SCALE = 1.2;
/** Three times the true size, so that the phase can be read. */
const MOON_RADIUS_DEGREES = 0.78;
const MOON_HALO_RADIUS_DEGREES = 6;
const TWILIGHT_RADIUS_DEGREES = 50;
/** Low, and squared as a glow fades: the headset blends in linear light, where a faint layer looks far brighter. */
const GLOW_OPACITY = { milkyWay: 0.07, moonHalo: 0.06, twilight: 0.5 };
/** Each level is one draw call. */
const MILKY_WAY_LEVEL_COUNT = 24;

/** Whatever hides the Milky Way (twilight, moonlight or town lights) also brightens the sky. */
function getSkyColor({ milkyWayVisibility, daylight }: SkyLight): DomeColor {
  const night = mixColor(parseColor(COLORS.nightSky), COLORS.twilightSky, 1 - milkyWayVisibility);
  return mixColor(night, COLORS.daySky, daylight);
}

function createGlowLayer(hexColor: string, opacity: number, corners: number[]): DomeLayer {
  return { texture: 'glow', color: parseColor(hexColor), opacity, corners };
}

function listMilkyWayLayers({ milkyWay, light }: ChartScene): DomeLayer[] {
  return Array.from({ length: MILKY_WAY_LEVEL_COUNT + 1 }, (_, level) =>
    createGlowLayer(
      COLORS.milkyWay,
      (GLOW_OPACITY.milkyWay * light.milkyWayVisibility * level) / MILKY_WAY_LEVEL_COUNT,
      milkyWay
        .filter(({ opacity }) => Math.round(opacity * MILKY_WAY_LEVEL_COUNT) === level)
        .flatMap(({ direction, radiusDegrees }) => buildSprite(direction, radiusDegrees)),
    ),
  );
}

function listStarLayers({ starsByStyle }: ChartScene): DomeLayer[] {
  return [...starsByStyle].map(([{ tint, diameter, opacity }, coordinates]) => {
    const corners: number[] = [];
    for (let index = 0; index < coordinates.length; index += 3) {
      const direction: Vector3 = [coordinates[index]!, coordinates[index + 1]!, coordinates[index + 2]!];
      corners.push(...buildSprite(direction, diameter * STAR_RADIUS_DEGREES_PER_POINT));
    }
    return { texture: 'disc', color: parseColor(COLORS.star[tint]), opacity, corners };
  });
}

export function listPlanetsInSight({ planets, light }: ChartScene): ChartScene['planets'] {
  return planets.filter(({ direction, magnitude }) => direction[2] > 0 && magnitude <= light.limitingMag);
}

function listPlanetLayers(scene: ChartScene): DomeLayer[] {
  return listPlanetsInSight(scene).map(({ name, direction, magnitude }) => ({
    texture: 'disc',
    color: parseColor(COLORS.planet[name]),
    opacity: 1,
    corners: buildSprite(
      direction,
      PLANET_SCALE * getStarStyle(magnitude, 0).diameter * STAR_RADIUS_DEGREES_PER_POINT,
    ),
  }));
}

function listMoonLayers({ moon, sun, light }: ChartScene): DomeLayer[] {
  if (moon.direction[2] <= 0) return [];
  const shape = { ...moon, sun, radiusDegrees: MOON_RADIUS_DEGREES };
  const halo = buildSprite(moon.direction, MOON_HALO_RADIUS_DEGREES);
  // The unlit disc hides the stars behind it. Each part is nearer than the last, so that their depths differ.
  const disc = buildMoonStrips({ ...shape, illumination: 1, distanceM: 0.95 * DOME_RADIUS_M });
  const litPart = buildMoonStrips({ ...shape, distanceM: 0.9 * DOME_RADIUS_M });
  return [
    createGlowLayer(DEFAULT_PALETTE.moonLit, GLOW_OPACITY.moonHalo * moon.illumination, halo),
    { color: mixColor(getSkyColor(light), DEFAULT_PALETTE.moonShadow, 0.5), opacity: 1, corners: disc },
    { color: parseColor(DEFAULT_PALETTE.moonLit), opacity: 1, corners: litPart },
  ];
}

/** Turns the sky chart's scene into quads, farthest first. */
export function listDomeLayers(scene: ChartScene): DomeLayer[] {
  const { light, sun } = scene;
  const extentM = 2.5 * DOME_RADIUS_M;
  return [
    { color: getSkyColor(light), opacity: 1, corners: buildCube(extentM) },
    createGlowLayer(
      COLORS.twilightGlow,
      GLOW_OPACITY.twilight * light.twilight ** 2,
      buildSprite(sun, TWILIGHT_RADIUS_DEGREES),
    ),
    ...listMilkyWayLayers(scene),
    ...listStarLayers(scene),
    ...listPlanetLayers(scene),
    ...listMoonLayers(scene),
    { color: parseColor(COLORS.ground), opacity: 1, corners: buildGround(extentM) },
  ].filter(({ corners, opacity }) => corners.length > 0 && opacity > 0);
}
