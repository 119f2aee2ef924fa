import { openTestRuntime } from '@test/support/testRuntime';

import { filterSavedPlaces, sortSavedPlaces } from './savedList';

/** Saves one place for each name, with a trip on the given night. */
async function savePlaces(tripDatesByName: Record<string, string | null>) {
  const runtime = await openTestRuntime();
  const park = await runtime.getPlace('us-deva');
  for (const [name, nightDate] of Object.entries(tripDatesByName)) {
    const trip = nightDate ? { nightDate, seenTotal: 90, seenClosureIds: null } : null;
    await runtime.saved.save({ ...park, id: name }, { name, trip });
  }
  return { runtime, savedPlaces: runtime.saved.store.getState().savedPlaces };
}

test('coming trips lead by date, then past trips, then the newest place', async () => {
  const { runtime, savedPlaces } = await savePlaces({
    oldest: null,
    past: '2027-04-01',
    later: '2027-04-20',
    tonight: '2027-04-09',
    newest: null,
  });

  const names = sortSavedPlaces(savedPlaces, runtime.world.nowMs).map(({ name }) => name);

  expect(names).toEqual(['tonight', 'later', 'past', 'newest', 'oldest']);
});

test('the filter ignores case, accents and word order', async () => {
  const { runtime, savedPlaces } = await savePlaces({ 'Zürich roof': null, 'Bern roof': null });

  const matches = filterSavedPlaces(runtime.localizer.getState(), savedPlaces, ' ROOF zuri');

  expect(matches).toMatchObject([{ name: 'Zürich roof' }]);
});
