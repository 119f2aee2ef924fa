import { buildTestScene, DEATH_VALLEY } from '@test/support/skyChart';

import type { ChartScene } from './scene';
import { getStarStyle } from './starStyles';

const countStars = (scene: ChartScene) => [...scene.starsByStyle.values()].flat().length / 3;
const listNames = (scene: ChartScene) => scene.namedObjects.map(({ targetId }) => targetId);

test('the darkest sky has about half of all stars, and the Milky Way', () => {
  const scene = buildTestScene();

  expect(countStars(scene)).toBeGreaterThan(2200);
  expect(scene.milkyWay.length).toBeGreaterThan(100);
});

test('a city sky has a few stars and no Milky Way', () => {
  const scene = buildTestScene({ place: { ...DEATH_VALLEY, glowMag: 18.5 } });

  expect(countStars(scene)).toBeLessThan(60);
  expect(scene.milkyWay).toEqual([]);
});

test('a full Moon above the horizon costs 1.5 magnitudes', () => {
  expect(buildTestScene({ timeMs: Date.parse('2027-04-21T08:00:00Z') }).light.limitingMag).toBeCloseTo(
    4.5,
    1,
  );
});

test('by day only the brightest stars remain, and towns do not glow', () => {
  const scene = buildTestScene({ timeMs: Date.parse('2027-04-09T20:00:00Z'), townGlow: [1] });

  expect(scene.light).toMatchObject({ limitingMag: 2, daylight: 1 });
  expect(scene.townGlows).toEqual([]);
});

test('each hemisphere has its own pole’s constellations', () => {
  const southernNames = listNames(buildTestScene({ place: { ...DEATH_VALLEY, lat: -44 } }));

  expect(listNames(buildTestScene())).not.toContain('constellation:Cru');
  expect(southernNames).toContain('constellation:Cru');
  expect(southernNames).not.toContain('constellation:UMi');
});

test.each([
  ['Rigel', 0.18, -0.03, 'blue'],
  ['Capella', 0.08, 0.8, 'neutral'],
  ['Antares', 1.06, 1.86, 'orange'],
  ['a faint red star', 5, 1.8, 'neutral'],
])('%s has the right tint', (_name, magnitude, colorIndex, expectedTint) => {
  expect(getStarStyle(magnitude, colorIndex).tint).toBe(expectedTint);
});
