import { createPointPlace } from '@/data/pointPlace';
import { describePlaceName } from '@/i18n/placeText';
import { createTestSpot, injectWriteFailure } from '@test/support/savedPlaces';
import { openTestRuntime, restartTestRuntime, type TestRuntime } from '@test/support/testRuntime';

const TABLES = ['saved_places', 'saved_sites', 'settings', 'journal_entries', 'journal_drafts'];

const listSaved = ({ saved }: TestRuntime) => saved.store.getState().savedPlaces;

async function readAllData(runtime: TestRuntime) {
  return {
    rows: await Promise.all(
      TABLES.map((table) => runtime.database.getAllAsync(`SELECT * FROM ${table}`, [])),
    ),
    savedPlaces: listSaved(runtime),
    settings: runtime.settings.store.getState(),
  };
}

function executeSql({ database }: TestRuntime, sql: string) {
  return database.runTransaction((transaction) => transaction.execAsync(sql));
}

/** A saved spot that is the home place, and that a journal entry and a draft refer to. */
async function openWithReferencedSpot() {
  const runtime = await openTestRuntime();
  await runtime.saved.save(await createTestSpot(runtime), { remindersOn: true });
  await runtime.settings.update({ homePlaceId: 'spot' });
  await executeSql(
    runtime,
    `INSERT INTO journal_entries (id, night_date, place_id, photo_names, revision_ids, created_at, updated_at, notes, search_text)
     VALUES ('entry', '2027-04-08', 'spot', '[]', '[]', '', '', 'Saw M13', ''),
            ('other', '2027-04-07', 'us-deva', '[]', '[]', '', '', 'Dunes', '');
     INSERT INTO journal_drafts (id, night_date, place_id, photo_names, updated_at, notes)
     VALUES ('draft', '2027-04-09', 'spot', '[]', '', 'Windy')`,
  );
  return runtime;
}

async function injectCommitFailure({ services }: TestRuntime) {
  const connection = await services.databases.openUserData();
  const { execAsync } = connection;
  jest
    .spyOn(connection, 'execAsync')
    .mockImplementation((sql) =>
      sql === 'COMMIT' ? Promise.reject(new Error('injected failure')) : execAsync(sql),
    );
}

describe('save', () => {
  test('a spot has its own zone, glow and forecast cell, also after a restart', async () => {
    const runtime = await openTestRuntime();

    await runtime.saved.save(await createTestSpot(runtime), { name: `O'Neil"; --` });

    const { place } = listSaved(runtime)[0]!;
    expect(place).toMatchObject({
      name: `O'Neil"; --`,
      timeZone: 'America/Denver',
      regionId: 'r-44.4--110.6',
    });
    expect(place.glowMag).toBeGreaterThan(21.5);
    expect(listSaved(await restartTestRuntime(runtime))).toEqual(listSaved(runtime));
  });

  test('a spot at −0.04, 179.96 is requested as r-0.0--180.0', async () => {
    const runtime = await openTestRuntime();

    await runtime.saved.save(await createTestSpot(runtime, { lat: -0.04, lon: 179.96 }));

    expect(listSaved(runtime)[0]?.place.regionId).toBe('r-0.0--180.0');
  });

  test('concurrent changes to one place are all kept', async () => {
    const runtime = await openTestRuntime();
    const spot = await createTestSpot(runtime);

    await Promise.all([
      runtime.saved.save(spot, { threshold: 85 }),
      runtime.saved.save(spot, { remindersOn: true }),
    ]);

    expect(listSaved(runtime)).toMatchObject([{ threshold: 85, remindersOn: true }]);
  });

  test('a renamed point is no longer named after its town', async () => {
    const runtime = await openTestRuntime();
    const point = await createPointPlace(runtime.catalog, 'point_36.170_-115.140');

    await runtime.saved.save(point!, { name: 'Roof' });

    expect(describePlaceName(runtime.localizer.getState(), listSaved(runtime)[0]!.place)).toBe('Roof');
  });

  test.each<[string, (runtime: TestRuntime) => unknown]>([
    [
      'reading the grids',
      ({ catalog }) => jest.spyOn(catalog, 'describeSite').mockRejectedValue(new Error('injected failure')),
    ],
    ['writing the place', (runtime) => injectWriteFailure(runtime, 'INSERT', 'saved_places')],
    ['writing its site', (runtime) => injectWriteFailure(runtime, 'INSERT', 'saved_sites')],
    ['the commit', injectCommitFailure],
  ])('a failure in %s changes nothing', async (_step, injectFailure) => {
    const runtime = await openWithReferencedSpot();
    const spot = { ...(await createTestSpot(runtime)), id: 'second' };
    const dataBefore = await readAllData(runtime);
    await injectFailure(runtime);

    await expect(runtime.saved.save(spot)).rejects.toThrow('injected failure');

    expect(await readAllData(runtime)).toEqual(dataBefore);
  });
});

describe('reload', () => {
  test('stored sites spare the grids', async () => {
    const runtime = await openWithReferencedSpot();
    const describeSite = jest.spyOn(runtime.catalog, 'describeSite');

    await runtime.saved.reload();

    expect(describeSite).not.toHaveBeenCalled();
  });

  test('sites from another catalog are computed again, once', async () => {
    const runtime = await openWithReferencedSpot();
    const dataBefore = await readAllData(runtime);
    await executeSql(runtime, `UPDATE saved_sites SET catalog_sha256 = 'old', site = '{}'`);

    await runtime.saved.reload();

    expect(await readAllData(runtime)).toEqual(dataBefore);
  });

  test('places load when their sites cannot be stored', async () => {
    const runtime = await openWithReferencedSpot();
    await executeSql(runtime, 'DELETE FROM saved_sites');
    await injectWriteFailure(runtime, 'INSERT', 'saved_sites');

    expect(listSaved(await restartTestRuntime(runtime))).toEqual(listSaved(runtime));
  });

  test('a park that the catalog has dropped keeps its name and position', async () => {
    const runtime = await openTestRuntime();
    const park = await runtime.getPlace('us-deva');
    await runtime.saved.save({ ...park, id: 'us-removed' });

    await runtime.saved.reload();

    expect(listSaved(runtime)[0]?.place).toMatchObject({
      name: 'Death Valley',
      lat: park.lat,
      lon: park.lon,
    });
  });
});

describe('remove', () => {
  test('clears the place from the journal and the home setting, and keeps the notes', async () => {
    const runtime = await openWithReferencedSpot();

    await runtime.saved.remove('spot');

    const { rows, savedPlaces, settings } = await readAllData(await restartTestRuntime(runtime));
    const [places, sites, , entries, drafts] = rows;
    expect([savedPlaces, places, sites]).toEqual([[], [], []]);
    expect(settings.homePlaceId).toBeNull();
    expect(entries).toMatchObject([{ place_id: null, notes: 'Saw M13' }, { place_id: 'us-deva' }]);
    expect(drafts).toMatchObject([{ place_id: null, notes: 'Windy' }]);
  });

  test.each<[string, (runtime: TestRuntime) => unknown]>([
    ['deleting the place', (runtime) => injectWriteFailure(runtime, 'DELETE', 'saved_places')],
    ['deleting its site', (runtime) => injectWriteFailure(runtime, 'DELETE', 'saved_sites')],
    ['clearing the entries', (runtime) => injectWriteFailure(runtime, 'UPDATE', 'journal_entries')],
    ['clearing the drafts', (runtime) => injectWriteFailure(runtime, 'UPDATE', 'journal_drafts')],
    ['clearing the home place', (runtime) => injectWriteFailure(runtime, 'INSERT', 'settings')],
    ['the commit', injectCommitFailure],
  ])('a failure in %s changes nothing', async (_step, injectFailure) => {
    const runtime = await openWithReferencedSpot();
    const dataBefore = await readAllData(runtime);
    await injectFailure(runtime);

    await expect(runtime.saved.remove('spot')).rejects.toThrow('injected failure');

    expect(await readAllData(runtime)).toEqual(dataBefore);
  });
});
