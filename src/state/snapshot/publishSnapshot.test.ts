import { createPointPlace } from '@/data/pointPlace';
import { getRolloverMs } from '@/domain/astronomy/tonight';
import { type Outlook, snapshotSchema } from '@/domain/snapshot/schema';
import { findCurrentStep } from '@/domain/snapshot/timeline';
import { listNightDates } from '@/domain/time/nightDate';
import { DAY_MS, HOUR_MS } from '@/domain/time/units';
import { captureSnapshot, savePlaces } from '@test/support/snapshot';
import { openTestRuntime, type TestRuntime } from '@test/support/testRuntime';

const TONIGHT = '2027-04-09';
const PLACE_IDS = ['us-deva', 'us-jotr', 'us-grba'];

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await openTestRuntime();
});

function getEntryAt({ timeline }: Outlook, timeMs: number) {
  return findCurrentStep(timeline, timeMs)!;
}

async function getScore(placeId: string, nightDate: string) {
  return runtime.scorer.getState().getScore(await runtime.getPlace(placeId), nightDate);
}

describe('with saved places', () => {
  beforeEach(() => savePlaces(runtime, PLACE_IDS));

  it('hands one snapshot that matches the schema to the widgets and the watch', async () => {
    const snapshot = await captureSnapshot(runtime);

    expect(snapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
    expect(runtime.services.watch.publish).toHaveBeenCalledWith(snapshot);
  });

  it("holds the screens' scores for 14 nights at the home place", async () => {
    const scores = await Promise.all(listNightDates(TONIGHT, 14).map((date) => getScore('us-deva', date)));

    const { home } = await captureSnapshot(runtime);

    expect(
      home.nights.map(({ nightDate, total, parts }) => [
        nightDate,
        total,
        ...parts.map(({ value }) => value),
      ]),
    ).toEqual(scores.map((s) => [s.nightDate, s.total, s.moon, s.cloud, s.glow, s.darkHours]));
  });

  it("holds the highest of the screens' scores among the saved places for each night", async () => {
    const expected = await Promise.all(
      listNightDates(TONIGHT, 14).map(async (nightDate) => {
        const scores = await Promise.all(PLACE_IDS.map((id) => getScore(id, nightDate)));
        return { nightDate, total: Math.max(...scores.map(({ total }) => total)) };
      }),
    );

    expect((await captureSnapshot(runtime)).bestSaved.nights).toMatchObject(expected);
  });

  it('links a night to its place and date', async () => {
    const { home } = await captureSnapshot(runtime);

    expect(home.nights[1]!.url).toBe('duskline://place/us-deva?nightDate=2027-04-10');
  });

  it('rolls over to the next night at sunrise', async () => {
    const sunriseMs = Math.ceil(getRolloverMs((await getScore('us-deva', TONIGHT)).night));

    const { home } = await captureSnapshot(runtime);

    expect(getEntryAt(home, sunriseMs - 1000).tonightIndex).toBe(0);
    expect(getEntryAt(home, sunriseMs).tonightIndex).toBe(1);
  });

  it('falls back to a request to open the app after the last night', async () => {
    const { bestSaved } = await captureSnapshot(runtime);

    expect(getEntryAt(bestSaved, runtime.world.nowMs + 15 * DAY_MS).tonightIndex).toBeNull();
    expect(bestSaved.fallback.title).toBe('Scores out of date');
  });

  it.each([
    [11, null],
    [13, 'Forecast over 12 h old'],
    [25, 'Forecast over 1 day old'],
    [73, 'Forecast over 3 days old'],
  ])('gives the age of a forecast that is %d hours old as %p', async (hours, expected) => {
    const fetchedAtMs = runtime.scorer
      .getState()
      .getForecast(await runtime.getPlace('us-deva'))!.fetchedAtMs!;

    const { home } = await captureSnapshot(runtime);

    expect(getEntryAt(home, fetchedAtMs + hours * HOUR_MS).staleNotice).toBe(expected);
  });

  it('names a switched-off forecast as unknown, and gives it no age', async () => {
    await runtime.settings.update({ feeds: { ...runtime.settings.store.getState().feeds, forecast: false } });

    const { home } = await captureSnapshot(runtime);

    expect(home.nights[0]!.source).toBe('Forecast unknown');
    expect(home.timeline.filter(({ staleNotice }) => staleNotice !== null)).toEqual([]);
  });

  it('credits the forecast while it counts, and names usual clouds beyond it', async () => {
    const { home } = await captureSnapshot(runtime);

    expect(home.nights[0]!.source).toBe('Weather: Open-Meteo');
    expect(home.nights[12]!.source).toBe('Usual clouds only');
  });

  it('turns automatic night vision on for the night and off for the day', async () => {
    await runtime.settings.update({ nightVision: 'auto' });

    const { bestSaved } = await captureSnapshot(runtime);

    expect(getEntryAt(bestSaved, Date.parse('2027-04-12T08:00Z')).isNightVision).toBe(true);
    expect(getEntryAt(bestSaved, Date.parse('2027-04-12T20:00Z')).isNightVision).toBe(false);
  });

  it('follows the language setting', async () => {
    await runtime.settings.update({ language: 'de' });

    expect((await captureSnapshot(runtime)).home.nights[0]!.dateLabel).toBe('Fr., 9. Apr.');
  });

  it('places the best hours inside true darkness on the dial', async () => {
    runtime.world.weather = 'clear';
    await runtime.feeds.forecasts.load([(await runtime.getPlace('us-deva')).regionId], { isForced: true });

    const { darknessArc, bestHoursArc } = (await captureSnapshot(runtime)).home.nights[0]!;

    const edges = [0, darknessArc!.start, bestHoursArc!.start, bestHoursArc!.end, darknessArc!.end, 1];
    expect(edges).toEqual([...edges].sort((first, second) => first - second));
    expect(darknessArc!.end - darknessArc!.start).toBeCloseTo(0.72, 1);
  });
});

it('has both empty states without a home place or a saved place', async () => {
  const { home, bestSaved } = await captureSnapshot(runtime);

  expect(home).toMatchObject({
    nights: [],
    timeline: [{ tonightIndex: null }],
    fallback: { title: 'No home place' },
  });
  expect(bestSaved).toMatchObject({
    nights: [],
    fallback: { title: 'No saved places', url: 'duskline://saved' },
  });
});

it('holds no coordinates, even for a saved point, whose id consists of them', async () => {
  const point = (await createPointPlace(runtime.catalog, 'point_36.171_-115.139'))!;
  await runtime.saved.save(point);
  await runtime.settings.update({ homePlaceId: point.id });

  const snapshot = await captureSnapshot(runtime);

  expect(snapshot.bestSaved.nights[0]!.url).toBe('duskline://saved');
  expect(JSON.stringify(snapshot)).not.toMatch(/36\.[12]|115\.1|"lat"|"lon"/);
});
