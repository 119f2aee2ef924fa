import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { getPhotoPath } from '@/data/journal/photoPaths';
import { DEFAULT_SETTINGS } from '@/data/user/settings';
import { nightDateArbitrary, PROPERTY_OPTIONS } from '@test/support/arbitraries';
import { addEntry, exportBytes, getFileContents, importBytes, readUserData } from '@test/support/journal';
import { createContent } from '@test/support/journalRecords';
import { openPhone } from '@test/support/phone';

import { exportBackup, importBackup } from './backup';

const PHOTOS = [Uint8Array.from({ length: 600_000 }, (_, index) => index * 7), Uint8Array.of(1, 2, 3)];

async function openFilledPhone() {
  const phone = await openPhone('a');
  const zion = await phone.getPlace('us-zion');
  await phone.saved.save(zion, {
    name: 'Our canyon',
    remindersOn: true,
    threshold: 85,
    trip: { nightDate: '2027-04-12', seenTotal: 91, seenClosureIds: ['closure'] },
  });
  await phone.origin.selectPlace(await phone.getPlace('us-deva'));
  await phone.settings.update({
    homePlaceId: zion.id,
    radiusKm: 300,
    units: 'imperial',
    feeds: { ...DEFAULT_SETTINGS.feeds, aurora: false },
  });
  const content = await addEntry(phone, 'entry', { placeId: zion.id, placeName: 'Zion', photos: PHOTOS });
  await phone.journal.saveDraft('entry', { ...content, notes: 'Saturn and Titan' });
  await phone.journal.saveDraft('draft', createContent({ notes: '東京 🌌' }));
  return phone;
}

test('export then import into an empty app restores everything, photos byte for byte', async () => {
  const [source, target] = [await openFilledPhone(), await openPhone('b')];

  const summary = await importBytes(target, await exportBytes(source));

  expect(await readUserData(target)).toEqual(await readUserData(source));
  expect(summary).toMatchObject({ addedEntryCount: 1, draftCount: 2, photoCount: 2, placeCount: 1 });
});

test('importing places with reminders asks for notification permission', async () => {
  const [source, target] = [await openFilledPhone(), await openPhone('b')];

  await importBytes(target, await exportBytes(source));

  await waitFor(async () => expect(await target.services.notifications.getPermission()).toBe('granted'));
});

test('importing places without reminders asks for no permission', async () => {
  const [source, target] = [await openPhone('a'), await openPhone('b')];
  await source.saved.save(await source.getPlace('us-zion'));
  const getPermission = jest.spyOn(target.services.notifications, 'getPermission');

  await importBytes(target, await exportBytes(source));

  expect(getPermission).not.toHaveBeenCalled();
});

test('any journal survives export and import', async () => {
  const entryArbitrary = fc.record({
    nightDate: nightDateArbitrary,
    placeName: fc.string({ unit: 'grapheme' }),
    notes: fc.string({ unit: 'grapheme', size: 'medium' }),
    photos: fc.array(fc.uint8Array(), { maxLength: 10 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary, { maxLength: 5 }), async (entries) => {
      const [source, target] = [await openPhone('a'), await openPhone('b')];
      for (const [index, entry] of entries.entries()) await addEntry(source, `entry-${index}`, entry);
      await importBytes(target, await exportBytes(source));
      expect(await readUserData(target)).toEqual(await readUserData(source));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 25 },
  );
});

test('the stores show an import without a restart', async () => {
  const target = await openPhone('b');

  await importBytes(target, await exportBytes(await openFilledPhone()));

  expect(target.settings.store.getState().radiusKm).toBe(300);
  expect(target.saved.store.getState().savedPlaces).toMatchObject([{ place: { name: 'Our canyon' } }]);
  expect(target.origin.store.getState().origin?.id).toBe('us-deva');
});

test('importing a phone’s own backup changes nothing', async () => {
  const phone = await openFilledPhone();
  const before = await readUserData(phone);

  const summary = await importBytes(phone, await exportBytes(phone));

  expect(await readUserData(phone)).toEqual(before);
  expect(summary).toMatchObject({
    addedEntryCount: 0,
    draftCount: 0,
    photoCount: 0,
    hasChangedSettings: false,
  });
});

test('an import switches no feed on, and keeps the settings and places chosen here', async () => {
  const target = await openPhone('b');
  await target.settings.update({ radiusKm: 50, feeds: { ...DEFAULT_SETTINGS.feeds, forecast: false } });
  await target.saved.save(await target.getPlace('us-zion'), { name: 'Mine' });

  await importBytes(target, await exportBytes(await openFilledPhone()));

  expect(await readUserData(target)).toMatchObject({
    settings: { radiusKm: 50, units: 'imperial', feeds: { forecast: false, aurora: false, smoke: true } },
    savedPlaces: [{ name: 'Mine' }],
  });
});

test('an entry edited on both phones keeps both texts, however often they exchange backups', async () => {
  const [first, second] = [await openPhone('a'), await openPhone('b')];
  const content = await addEntry(first, 'entry', { photos: [Uint8Array.of(1)] });
  await importBytes(second, await exportBytes(first));
  await first.journal.saveEntry('entry', { ...content, notes: 'First' });
  await second.journal.saveEntry('entry', { ...content, notes: 'Second' });

  for (const [source, target] of [
    [first, second],
    [second, first],
    [first, second],
  ] as const) {
    await importBytes(target, await exportBytes(source));
    const { entries } = await readUserData(target);
    expect(entries.map(({ notes }) => notes).sort()).toEqual(['First', 'Second']);
  }
});

test('an old backup does not bring back a photo that an edit removed', async () => {
  const phone = await openPhone('a');
  const content = await addEntry(phone, 'entry', { photos: PHOTOS });
  const archive = await exportBytes(phone);
  await phone.journal.saveEntry('entry', { ...content, photoNames: [] });

  await importBytes(phone, archive);

  expect((await readUserData(phone)).files).toEqual({});
});

test('an import restores a missing photo file', async () => {
  const phone = await openFilledPhone();
  const [archive, before] = [await exportBytes(phone), await readUserData(phone)];
  getFileContents(phone).delete(Object.keys(before.files)[0]!);

  await importBytes(phone, archive);

  expect(await readUserData(phone)).toEqual(before);
});

test('an export leaves out a missing photo and counts it', async () => {
  const phone = await openPhone('a');
  const { photoNames } = await addEntry(phone, 'entry', { photos: PHOTOS });
  getFileContents(phone).delete(getPhotoPath(photoNames[0]!));

  expect(await exportBackup(phone, { includesPhotos: true })).toMatchObject({ missingPhotoCount: 1 });
  expect(await importBytes(await openPhone('b'), await exportBytes(phone))).toMatchObject({ photoCount: 1 });
});

test('an export without photos restores all records', async () => {
  const [source, target] = [await openFilledPhone(), await openPhone('b')];

  await importBytes(target, await exportBytes(source, { includesPhotos: false }));

  expect(await readUserData(target)).toEqual({ ...(await readUserData(source)), files: {} });
});

test('an export that does not fit is refused before anything is shared', async () => {
  const phone = await openFilledPhone();
  jest.spyOn(phone.services.files, 'getFreeBytes').mockResolvedValue(1_000);

  await expect(exportBytes(phone)).rejects.toMatchObject({ problem: 'noSpace' });

  expect(phone.services.files.shareZip).not.toHaveBeenCalled();
});

test('an import that is cancelled halfway leaves no record and no file', async () => {
  const target = await openPhone('b');
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(
    importBytes(target, await exportBytes(await openFilledPhone()), options),
  ).rejects.toMatchObject({
    problem: 'cancelled',
  });

  expect((await readUserData(target)).entries).toEqual([]);
  expect(getFileContents(target).size).toBe(0);
});

test('closing the file picker imports nothing', async () => {
  expect(await importBackup(await openPhone('a'), {})).toBeNull();
});
