import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DataApi } from '@/data/api/types';
import { createPointPlace } from '@/data/pointPlace';
import type { Settings } from '@/data/user/settings';
import { HOUR_MS } from '@/domain/time/units';
import { renderScreen } from '@test/support/renderScreen';
import { openTestRuntime } from '@test/support/testRuntime';
import { createTestServices, createTestWorld } from '@test/support/testServices';

import { SkyList } from './SkyList';

const DEATH_VALLEY_ID = 'point_36.460_-116.870';
const FAIRBANKS_ID = 'point_64.800_-147.700';
const TROMSO_ID = 'point_69.649_18.955';
const BERLIN_ID = 'point_52.520_13.405';
/** 21:00 on 8 January in Fairbanks. */
const FAIRBANKS_EVENING = '2027-01-09T06:00:00Z';
const FAILURE = { isOk: false, failure: 'unavailable', retryAfterMs: null } as const;

interface ListOptions {
  /** The default is long before every tested night, so that none is tonight. */
  now?: string;
  feeds?: Partial<Settings['feeds']>;
  getAurora?: DataApi['getAurora'];
}

async function renderList(
  placeId: string,
  nightDate: string,
  { now = '2020-01-01', feeds, getAurora = jest.fn(async () => FAILURE) }: ListOptions = {},
) {
  const world = { ...createTestWorld(), nowMs: Date.parse(now) };
  const dataApi = { ...createTestServices(world).dataApi, getAurora };
  const runtime = await openTestRuntime({ dataApi }, world);
  await runtime.settings.update({ feeds: { ...runtime.settings.store.getState().feeds, ...feeds } });
  const place = (await createPointPlace(runtime.catalog, placeId))!;
  const score = runtime.scorer.getState().getScore(place, nightDate);
  renderScreen(runtime, () => <SkyList place={place} score={score} />);
  await screen.findByText('Milky Way core');
  await waitFor(() => expect(screen.queryByText('Getting the aurora forecast…')).toBeNull());
  return runtime;
}

describe('Milky Way core', () => {
  test.each([
    [DEATH_VALLEY_ID, '2027-04-09', /^2 h \d\d without the Moon$/, /highest \d\d° in the south$/],
    ['point_-44.000_170.480', '2027-07-03', /^1\d h( \d\d)? without the Moon$/, /highest 75° in the north$/],
    [DEATH_VALLEY_ID, '2027-04-20', 'Up only in moonlight', /highest/],
    [DEATH_VALLEY_ID, '2026-12-20', 'Out of season', /back in a dark sky from about Feb/],
    [TROMSO_ID, '2027-03-09', 'Too low this far north', /in any month/],
    ['point_34.050_-118.240', '2027-04-09', 'Hidden by town lights', /^Town lights hide the Milky Way/],
  ])('at %s on %s it reads %s', async (placeId, nightDate, expectedHeadline, expectedDetail) => {
    await renderList(placeId, nightDate);

    expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });
});

describe('items', () => {
  test('a planet says where and when to look', async () => {
    await renderList(DEATH_VALLEY_ID, '2027-04-09');

    expect(screen.getByRole('button', { name: /^Jupiter/ })).toHaveAccessibleName(
      /High in the south at \d:\d\d\sPM\. In Cancer · mag −2\.\d\. Visible/,
    );
  });

  test('an eclipse gives its contacts in local time', async () => {
    await renderList(DEATH_VALLEY_ID, '2025-03-13');

    expect(screen.getByRole('button', { name: /^Total lunar eclipse/ })).toHaveAccessibleName(
      /Totality begins\. 11:2[5-7]\sPM/,
    );
  });

  test.each([
    [DEATH_VALLEY_ID, '2026-08-27', /^Earth’s shadow covers up to 9\d% of the Moon$/],
    [BERLIN_ID, '2025-03-13', 'Totality can’t be seen from here'],
  ])('the partial eclipse at %s on %s reads %s', async (placeId, nightDate, expectedNote) => {
    await renderList(placeId, nightDate);

    expect(screen.getByText('Partial lunar eclipse')).toBeOnTheScreen();
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  test('a shower gives a rate range', async () => {
    await renderList(DEATH_VALLEY_ID, '2026-08-12');

    expect(
      screen.getByRole('button', { name: /^Perseids peak\. About \d+–\d+ meteors an hour/ }),
    ).toBeOnTheScreen();
  });

  test('three sights show until the rest are requested', async () => {
    await renderList(DEATH_VALLEY_ID, '2027-04-09');
    expect(screen.getAllByText(/^Binoculars/)).toHaveLength(3);

    fireEvent.press(screen.getByRole('button', { name: /more binocular sights/ }));

    expect(screen.getAllByText(/^Binoculars/).length).toBeGreaterThan(10);
  });

  test('a night without darkness says so, and when darkness returns', async () => {
    await renderList(BERLIN_ID, '2027-06-07');

    expect(screen.getByText(/^Twilight lasts all night.* Darkness returns on Jul/)).toBeOnTheScreen();
  });
});

describe('aurora', () => {
  function stubAurora(fetchedAt = FAIRBANKS_EVENING, cell = { lat: 65, lon: 212, prob: 40 }) {
    const data = { fetchedAt, forecastTime: fetchedAt, cells: [cell] };
    return jest.fn().mockResolvedValue({ isOk: true, data });
  }

  const renderFairbanks = (options: ListOptions) =>
    renderList(FAIRBANKS_ID, '2027-01-08', { now: FAIRBANKS_EVENING, ...options });

  test('the cell at 212° east matches a place at 147.7° west', async () => {
    await renderFairbanks({ getAurora: stubAurora() });

    expect(screen.getByText(/^40% chance at 9:00\sPM · look north$/)).toBeOnTheScreen();
  });

  test('under the midnight Sun it is neither listed nor requested', async () => {
    const now = '2027-06-21T20:00:00Z';
    const getAurora = stubAurora(now, { lat: 70, lon: 19, prob: 70 });

    await renderList(TROMSO_ID, '2027-06-21', { now, getAurora });

    expect(screen.getByText(/^The Sun stays up/)).toBeOnTheScreen();
    expect(screen.queryByText(/aurora/i)).toBeNull();
    expect(getAurora).not.toHaveBeenCalled();
  });

  test('it is not requested for a later night', async () => {
    const getAurora = stubAurora();

    await renderList(FAIRBANKS_ID, '2027-01-09', { now: FAIRBANKS_EVENING, getAurora });

    expect(getAurora).not.toHaveBeenCalled();
    expect(screen.getByText(/Aurora is forecast only on the night itself/)).toBeOnTheScreen();
  });

  test('outside the oval it is unlikely', async () => {
    await renderList(DEATH_VALLEY_ID, '2027-01-08', { now: FAIRBANKS_EVENING, getAurora: stubAurora() });

    expect(screen.getByText(/^Aurora is unlikely here/)).toBeOnTheScreen();
  });

  test('with the feed off it is unknown and not requested', async () => {
    const getAurora = stubAurora();

    await renderFairbanks({ feeds: { aurora: false }, getAurora });

    expect(screen.getByText('Aurora unknown: its forecast is switched off.')).toBeOnTheScreen();
    expect(getAurora).not.toHaveBeenCalled();
  });

  test('after a failed request it is unknown, and a retry lists it', async () => {
    await renderFairbanks({ getAurora: stubAurora().mockResolvedValueOnce(FAILURE) });
    expect(screen.getByText('Aurora unknown: the forecast hasn’t arrived.')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(/^40% chance/)).toBeOnTheScreen();
  });

  test('a grid that turns 3 hours old makes it unknown', async () => {
    const getAurora = stubAurora();
    const { world, environment } = await renderFairbanks({ getAurora });
    getAurora.mockResolvedValue(FAILURE);

    world.nowMs += 3 * HOUR_MS;
    await act(async () => environment.readClock());

    expect(
      await screen.findByText('Aurora unknown: the last forecast, from 3 h ago, is too old.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/chance/)).toBeNull();
  });
});
