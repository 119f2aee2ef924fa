import { getPhotoPath, getThumbnailPath } from '@/data/journal/photoPaths';
import { addEntry, getFileContents, readUserData, waitForCleanup } from '@test/support/journal';
import { createContent } from '@test/support/journalRecords';
import { openPhone } from '@test/support/phone';
import { restartTestRuntime } from '@test/support/testRuntime';

const PHOTOS = [Uint8Array.of(1), Uint8Array.of(2)];

test('an edit keeps createdAt and adds a revision', async () => {
  const runtime = await openPhone('a');
  const content = await addEntry(runtime, 'entry');
  const [before] = (await readUserData(runtime)).entries;

  await runtime.journal.saveEntry('entry', { ...content, notes: 'Mars' });

  expect((await readUserData(runtime)).entries).toMatchObject([
    {
      notes: 'Mars',
      createdAt: before!.createdAt,
      revisionIds: [...before!.revisionIds, expect.any(String)],
    },
  ]);
});

test('saving without a change adds no revision', async () => {
  const runtime = await openPhone('a');
  const content = await addEntry(runtime, 'entry');

  await runtime.journal.saveEntry('entry', content);

  expect((await readUserData(runtime)).entries[0]?.revisionIds).toHaveLength(1);
});

test('notes above the limit are refused, and their draft stays', async () => {
  const runtime = await openPhone('a');
  const content = createContent({ notes: 'a'.repeat(5_001) });
  await runtime.journal.saveDraft('entry', content);

  await expect(runtime.journal.saveEntry('entry', content)).rejects.toThrow('notesTooLong');

  expect(await readUserData(runtime)).toMatchObject({ entries: [], drafts: [content] });
});

test('deleting an entry removes its draft, photos and thumbnails', async () => {
  const runtime = await openPhone('a');
  await runtime.journal.saveDraft('entry', await addEntry(runtime, 'entry', { photos: PHOTOS }));

  await runtime.journal.deleteEntry('entry');

  expect(await readUserData(runtime)).toMatchObject({ entries: [], drafts: [] });
  expect(getFileContents(runtime).size).toBe(0);
});

test('a photo that another entry shares outlives a deletion', async () => {
  const runtime = await openPhone('a');
  const content = await addEntry(runtime, 'entry', { photos: PHOTOS });
  await runtime.journal.saveEntry('copy', content);

  await runtime.journal.deleteEntry('entry');

  expect(Object.keys((await readUserData(runtime)).files)).toEqual(content.photoNames.map(getPhotoPath));
});

test('a photo removed in a draft stays until the entry is saved', async () => {
  const runtime = await openPhone('a');
  const edited = { ...(await addEntry(runtime, 'entry', { photos: PHOTOS })), photoNames: [] };

  await runtime.journal.saveDraft('entry', edited);
  expect(Object.keys((await readUserData(runtime)).files)).toHaveLength(2);

  await runtime.journal.saveEntry('entry', edited);
  expect((await readUserData(runtime)).files).toEqual({});
});

test('a start removes unreferenced files and keeps the photos of drafts', async () => {
  const runtime = await openPhone('a');
  await runtime.journal.saveDraft('draft', createContent({ photoNames: ['kept.jpeg'] }));
  const keptPaths = [getPhotoPath('kept.jpeg'), getThumbnailPath('kept.jpeg')];
  const orphanPaths = [
    getPhotoPath('a.jpeg'),
    getThumbnailPath('a.jpeg'),
    'cache/import/a',
    'cache/export/a',
  ];
  await waitForCleanup(runtime);
  for (const path of [...keptPaths, ...orphanPaths]) getFileContents(runtime).set(path, Uint8Array.of(1));

  await waitForCleanup(await restartTestRuntime(runtime));

  expect([...getFileContents(runtime).keys()]).toEqual(keptPaths);
});

test('a thumbnail that the system evicted is rebuilt', async () => {
  const runtime = await openPhone('a');
  const name = (await addEntry(runtime, 'entry', { photos: PHOTOS })).photoNames[0]!;
  getFileContents(runtime).delete(getThumbnailPath(name));

  expect(await runtime.journal.photos.getThumbnailUri(name)).toContain(getThumbnailPath(name));
  expect(getFileContents(runtime).has(getThumbnailPath(name))).toBe(true);
});

test('deleting a saved place clears its placeId in entries and drafts, and keeps the name', async () => {
  const runtime = await openPhone('a');
  await runtime.saved.save(await runtime.getPlace('us-zion'));
  const content = await addEntry(runtime, 'a', { placeId: 'us-zion', placeName: 'Zion' });
  await runtime.journal.saveDraft('draft', content);
  await addEntry(runtime, 'b', { placeId: 'us-deva', placeName: 'Death Valley' });

  await runtime.saved.remove('us-zion');

  const cleared = { placeId: null, placeName: 'Zion' };
  expect(await readUserData(runtime)).toMatchObject({
    entries: [cleared, { placeId: 'us-deva' }],
    drafts: [cleared],
  });
});
