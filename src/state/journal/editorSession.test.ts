import { MAX_PHOTO_BYTES } from '@/data/journal/photoPaths';
import type { JournalContent } from '@/domain/journal/entry';
import { addEntry, createPickedPhoto, getFileContents, readUserData } from '@test/support/journal';
import { createContent } from '@test/support/journalRecords';
import { openPhone } from '@test/support/phone';
import { restartTestRuntime } from '@test/support/testRuntime';

import type { Runtime } from '../runtime';
import { createEditorSession } from './editorSession';

const waitForWrites = () => new Promise((resolve) => setTimeout(resolve, 0));

function openEditor(runtime: Runtime, entry: JournalContent | null = null) {
  const content = entry ?? createContent({ notes: '' });
  return createEditorSession(runtime, { id: 'entry', entry, hasDraft: false, content });
}

function pickPhotos(runtime: Runtime, count: number) {
  const photos = Array.from({ length: count }, (_, index) => createPickedPhoto(Uint8Array.of(index)));
  jest.mocked(runtime.services.photos.pickPhotos).mockResolvedValue(photos);
}

test('typed text and added photos survive a restart', async () => {
  const runtime = await openPhone('a');
  const session = openEditor(runtime);
  pickPhotos(runtime, 2);

  await session.addPhotos();
  for (const notes of ['M', 'M3', 'M31']) session.update({ notes });
  await waitForWrites();

  const { drafts, files } = await readUserData(await restartTestRuntime(runtime));
  expect(drafts).toMatchObject([session.store.getState().content]);
  expect(Object.keys(files)).toHaveLength(2);
});

test('a save right after a keystroke stores that keystroke and leaves no draft', async () => {
  const runtime = await openPhone('a');
  const session = openEditor(runtime);

  session.update({ notes: 'M31' });
  await session.save();

  expect(await readUserData(runtime)).toMatchObject({ entries: [{ notes: 'M31' }], drafts: [] });
});

test('undoing an edit removes its draft', async () => {
  const runtime = await openPhone('a');
  const session = openEditor(runtime, await addEntry(runtime, 'entry', { notes: 'Mars' }));
  session.update({ notes: 'Mars!' });
  await waitForWrites();

  session.update({ notes: 'Mars' });
  await waitForWrites();

  expect((await readUserData(runtime)).drafts).toEqual([]);
});

test('discarding a draft restores the entry and deletes the added photos', async () => {
  const runtime = await openPhone('a');
  const session = openEditor(runtime, await addEntry(runtime, 'entry', { photos: [Uint8Array.of(9)] }));
  const before = await readUserData(runtime);
  pickPhotos(runtime, 1);
  await session.addPhotos();

  await session.discardDraft();

  expect(await readUserData(runtime)).toEqual(before);
});

test('a photo that arrives after its editor has closed does not overwrite a later draft', async () => {
  const runtime = await openPhone('a');
  const closedSession = openEditor(runtime);
  pickPhotos(runtime, 2);
  jest.mocked(runtime.services.photos.createThumbnail).mockImplementationOnce(async (uri) => {
    closedSession.cancelPhotos();
    openEditor(runtime).update({ notes: 'Written later' });
    return uri;
  });

  await closedSession.addPhotos();
  await waitForWrites();

  const { drafts, files } = await readUserData(runtime);
  expect(drafts).toMatchObject([{ notes: 'Written later', photoNames: [] }]);
  expect(files).toEqual({});
});

test('a picker that ignores the limit adds ten photos and reports the rest', async () => {
  const runtime = await openPhone('a');
  const session = openEditor(runtime);
  pickPhotos(runtime, 12);

  await session.addPhotos();

  expect(session.store.getState().content.photoNames).toHaveLength(10);
  expect(session.store.getState().photoProblem).toBe('tooMany');
});

test('an unreadable photo is left out, and the others are added', async () => {
  const runtime = await openPhone('a');
  const session = openEditor(runtime);
  pickPhotos(runtime, 2);
  jest.mocked(runtime.services.photos.createThumbnail).mockRejectedValueOnce(new Error('Cannot decode'));

  await session.addPhotos();

  expect(session.store.getState().photoProblem).toBe('unreadable');
  expect(Object.values((await readUserData(runtime)).files)).toEqual([Buffer.of(1).toString('base64')]);
});

test('an oversized photo is refused and leaves no file', async () => {
  const runtime = await openPhone('a');
  const session = openEditor(runtime);
  pickPhotos(runtime, 1);
  jest.spyOn(runtime.services.files, 'getSize').mockResolvedValue(MAX_PHOTO_BYTES + 1);

  await session.addPhotos();

  expect(session.store.getState().photoProblem).toBe('oversized');
  expect(getFileContents(runtime).size).toBe(0);
});

test('on a full disk the photo is refused with that cause, and the text stays', async () => {
  const runtime = await openPhone('a');
  const session = openEditor(runtime);
  session.update({ notes: 'M31' });
  pickPhotos(runtime, 1);
  jest.spyOn(runtime.services.files, 'importFile').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(runtime.services.files, 'getFreeBytes').mockResolvedValue(0);

  await session.addPhotos();

  expect(session.store.getState()).toMatchObject({ photoProblem: 'diskFull', content: { notes: 'M31' } });
});

test('a draft that cannot be stored is reported, and the next keystroke stores it', async () => {
  const runtime = await openPhone('a');
  const session = openEditor(runtime);
  jest.spyOn(runtime.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  session.update({ notes: 'M3' });
  await waitForWrites();
  expect(session.store.getState().draftStatus).toBe('failed');

  session.update({ notes: 'M31' });
  await waitForWrites();
  expect((await readUserData(runtime)).drafts).toMatchObject([{ notes: 'M31' }]);
});
