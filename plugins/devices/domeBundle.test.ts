import { createContext, runInContext } from 'node:vm';

import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { computeSeparationDegrees, convertVectorToHorizontal, type Vector3 } from '@/domain/sky/coordinates';
import { getTargetPosition } from '@/domain/sky/targets';
import { convertHorizontalToVector } from '@/domain/skyChart/orientation';
import { type DomeLayer, type DomeRequest, type DomeScene, domeSchema } from '@/features/headset/schema';
import { openCatalog } from '@test/support/openCatalog';

import { buildDomeBundle } from './domeBundle';

const NEW_MOON_REQUEST: DomeRequest = {
  parkId: 'us-deva',
  dateMs: Date.parse('2027-07-03T20:00:00Z'),
  deviceTimeZone: 'America/Los_Angeles',
  languageTags: ['en-US'],
};

/** Like JavaScriptCore's, this context has the language's built-ins and nothing else. */
const context = createContext({ console: undefined });

beforeAll(async () => {
  runInContext(await buildDomeBundle(process.cwd()), context);
});

function listParks(languageTag: string) {
  return domeSchema.shape.parks.parse(
    JSON.parse(context.domeScript.listParks(JSON.stringify([languageTag]))),
  );
}

function buildScene(changes: Partial<DomeRequest> = {}): DomeScene {
  const json = context.domeScript.buildScene(JSON.stringify({ ...NEW_MOON_REQUEST, ...changes }));
  return domeSchema.shape.scene.parse(JSON.parse(json));
}

/** The direction of each quad's centre, as east, north and up. */
function listDirections({ corners }: DomeLayer): Vector3[] {
  return Array.from({ length: corners.length / 12 }, (_, quadIndex) => {
    const sum = (axis: number) =>
      [0, 3, 6, 9].reduce((total, offset) => total + corners[12 * quadIndex + offset + axis]!, 0);
    return [-sum(0), sum(2), sum(1)];
  });
}

function listStars({ layers }: DomeScene): Vector3[] {
  return layers.filter(({ texture }) => texture === 'disc').flatMap(listDirections);
}

it("lists the catalog's US national parks by name", async () => {
  const catalogParks = (await (await openCatalog()).listParks()).filter(({ usParkCode }) => usParkCode);

  const parks = listParks('en-US');

  expect(parks.map(({ id }) => id).sort()).toEqual(catalogParks.map(({ id }) => id).sort());
  expect(parks.slice(0, 2).map(({ name }) => name)).toEqual(['Acadia', 'American Samoa']);
});

it.each(['2027-06-21', '2027-12-21'])('builds a valid scene for every park on %s', (date) => {
  const scenes = listParks('en').map(({ id }) =>
    buildScene({ parkId: id, dateMs: Date.parse(`${date}T20:00:00Z`) }),
  );

  expect(scenes.filter(({ layers }) => layers.some(({ corners }) => corners.length % 12 !== 0))).toEqual([]);
  expect(scenes.filter(({ stepIndex, lastStepIndex }) => stepIndex > lastStepIndex)).toEqual([]);
});

it('opens at the start of true darkness, in the time of the park', () => {
  expect(buildScene().timeLabel).toMatch(/^10:00\sPM$/);
});

it('reads the chosen day in the time zone of the device', () => {
  const dateMs = Date.parse('2027-07-02T16:00:00Z');

  expect(buildScene({ dateMs, deviceTimeZone: 'Asia/Tokyo' })).toEqual(buildScene());
});

it('keeps the time within the night', () => {
  const { stepIndex, lastStepIndex, timeLabel } = buildScene({ stepIndex: 1000 });

  expect(stepIndex).toBe(lastStepIndex);
  expect(timeLabel).toMatch(/^5:40\sAM$/);
});

it("draws Antares where the phone's sky chart has it", async () => {
  const park = (await (await openCatalog()).getPlace('us-deva'))!;
  const antares = getTargetPosition('star:80763', park, Date.parse('2027-07-04T05:00:00Z'), getSkyCatalog())!;

  const separations = listStars(buildScene()).map((star) =>
    computeSeparationDegrees(star, convertHorizontalToVector(antares)),
  );

  expect(Math.min(...separations)).toBeLessThan(0.02);
});

it('draws no star below the horizon', () => {
  const altitudes = listStars(buildScene()).map((star) => convertVectorToHorizontal(star).altitudeDegrees);

  expect(Math.min(...altitudes)).toBeGreaterThanOrEqual(0);
});

it.each([
  ['in a city', { parkId: 'us-jeff' }],
  ['under a full Moon', { dateMs: Date.parse('2027-07-18T20:00:00Z'), stepIndex: 30 }],
  ['at sunset', { stepIndex: 0 }],
])('draws far fewer stars %s', (_description, changes) => {
  expect(listStars(buildScene(changes)).length).toBeLessThan(listStars(buildScene()).length / 3);
});

it('draws the Milky Way in a dark sky and not in a city', () => {
  const countGlows = ({ layers }: DomeScene) =>
    layers.filter(({ texture }) => texture === 'glow').flatMap(listDirections).length;

  expect(countGlows(buildScene())).toBeGreaterThan(100);
  expect(countGlows(buildScene({ parkId: 'us-jeff' }))).toBe(0);
});

it('labels the compass points, with south straight ahead, and the Moon', () => {
  const { labels, summary } = buildScene({ dateMs: Date.parse('2027-07-18T20:00:00Z'), stepIndex: 30 });

  expect(labels.slice(0, 5).map(({ text }) => text)).toEqual(['N', 'E', 'S', 'W', 'Moon']);
  expect(labels[2]!.position[2]).toBeCloseTo(-100, 0);
  expect(labels[1]!.position[0]).toBeCloseTo(-100, 0);
  expect(summary).toMatch(/^Stars to magnitude 4\.\d · Moon/);
});

it('formats for the language of the device', () => {
  expect(buildScene({ languageTags: ['pt-BR', 'de-DE'] }).timeLabel).toBe('22:00');
});

it('refuses an unknown park', () => {
  expect(() => buildScene({ parkId: 'de-eifel' })).toThrow(
    'parkId must be the id of a US national park, got "de-eifel"',
  );
});
