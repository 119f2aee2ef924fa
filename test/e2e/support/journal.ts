import { readFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import type { JournalContent } from '@/domain/journal/entry';

import type { AppDriver } from './app';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const [PHOTO_WIDTH, PHOTO_HEIGHT] = [800, 600];

/** A drawn night sky over hills, different for each `seed`. */
export function drawPhoto(seed: number): PickedFile {
  const image = new PNG({ width: PHOTO_WIDTH, height: PHOTO_HEIGHT });
  for (let y = 0; y < PHOTO_HEIGHT; y++) {
    for (let x = 0; x < PHOTO_WIDTH; x++) {
      const noise = Math.abs(Math.sin((x >> 1) * 12.9898 + (y >> 1) * 78.233 + seed) * 43_758.5453) % 1;
      const band = Math.exp(-(((x - 400 + (y - 300) * Math.cos(seed * 2)) / 110) ** 2));
      const light = noise > 0.997 - band * 0.012 ? 220 : band * 70 + y / 14;
      const isGround = y > 500 + 30 * Math.sin(x / 110 + seed) + 10 * Math.sin(x / 37);
      const color = isGround ? [4, 6, 12] : [light + 6, light * 0.9 + 12 + (seed % 3) * 10, light * 0.8 + 50];
      image.data.set([...color, 255], 4 * (y * PHOTO_WIDTH + x));
    }
  }
  return { name: `sky-${seed}.png`, mimeType: 'image/png', buffer: PNG.sync.write(image) };
}

export const getButton = (app: AppDriver, name: string | RegExp) =>
  app.page.getByRole('button', { name, exact: true }).last();

export const getNotesField = (app: AppDriver) =>
  app.page.getByRole('textbox', { name: 'Notes', exact: true });

export async function chooseFiles(app: AppDriver, buttonName: string, files: string | PickedFile[]) {
  const chooser = app.page.waitForEvent('filechooser');
  await getButton(app, buttonName).click();
  await (await chooser).setFiles(files);
}

export async function addPhotos(app: AppDriver, count: number) {
  await chooseFiles(
    app,
    'Add photos',
    Array.from({ length: count }, (_, seed) => drawPhoto(seed)),
  );
  await getButton(app, `Photo ${count} of ${count}`).waitFor();
}

export function importArchive(app: AppDriver, buffer: Buffer) {
  return chooseFiles(app, 'Import a backup', [{ name: 'backup.zip', mimeType: 'application/zip', buffer }]);
}

export async function downloadBackup(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await getButton(app, 'Export a backup').click();
  return readFile(await (await download).path());
}

type SeedEntry = Partial<JournalContent> & { photoCount?: number; isDraft?: boolean };

/** Stores entries and drafts as the editor would. */
export async function seedEntries(app: AppDriver, entries: SeedEntry[]) {
  const records = entries.map(({ photoCount = 0, isDraft = false, ...fields }, index) => ({
    isDraft,
    content: {
      nightDate: '2027-04-08',
      placeId: null,
      placeName: null,
      notes: '',
      photoNames: [],
      ...fields,
    },
    photoUris: Array.from(
      { length: photoCount },
      (_, seed) => `data:image/png;base64,${drawPhoto(index + seed).buffer.toString('base64')}`,
    ),
  }));
  await app.page.evaluate(async (seeds) => {
    const { journal, services } = await duskline.loadRuntime();
    for (const { isDraft, content, photoUris } of seeds) {
      const addedNames = await Promise.all(
        photoUris.map((uri) => journal.photos.addPhoto({ uri, extension: 'png' })),
      );
      const photoNames = [...content.photoNames, ...addedNames];
      await (isDraft ? journal.saveDraft : journal.saveEntry)(services.system.createId(), {
        ...content,
        photoNames,
      });
    }
  }, records);
}

export function listPhotoFiles(app: AppDriver) {
  return app.page.evaluate(async () =>
    (await duskline.loadRuntime()).services.files.listNames('documents/photos'),
  );
}

/** Makes database and photo writes fail, and the free space zero, until `freeDisk` or a restart. */
export function fillDisk(app: AppDriver) {
  return app.page.evaluate(async () => {
    const { database, services } = await duskline.loadRuntime();
    await database.getAllAsync('PRAGMA query_only = ON', []);
    services.files.getFreeBytes = async () => 0;
    services.files.importFile = () => Promise.reject(new Error('ENOSPC'));
  });
}

/** Lets database writes succeed again. */
export function freeDisk(app: AppDriver) {
  return app.page.evaluate(async () => {
    await (await duskline.loadRuntime()).database.getAllAsync('PRAGMA query_only = OFF', []);
  });
}
