import { type AppDriver, expect, test } from './support/app';
import {
  addPhotos,
  chooseFiles,
  fillDisk,
  freeDisk,
  getButton,
  getNotesField,
  listPhotoFiles,
  seedEntries,
} from './support/journal';

const EMPTY_TITLE = 'Remember your nights';

async function writeEntry(app: AppDriver, notes: string) {
  await getButton(app, 'Add an entry').click();
  await getNotesField(app).fill(notes);
}

function readDraftNotes(app: AppDriver) {
  return app.page.evaluate(async () =>
    (await duskline.loadRuntime()).database.getAllAsync('SELECT notes FROM journal_drafts', []),
  );
}

test('acceptance 11: add an entry with 2 photos, edit its text, delete it, and the list is empty again', async ({
  app,
}) => {
  await app.open({ path: '/journal' });
  await writeEntry(app, 'Saturn’s rings');
  await addPhotos(app, 2);
  await getButton(app, 'Save').click();

  await getButton(app, /Saturn’s rings\. 2 photos/).click();
  expect(await listPhotoFiles(app)).toHaveLength(2);
  await getNotesField(app).fill('Saturn’s rings and Titan');
  await getButton(app, 'Save').click();

  await getButton(app, /rings and Titan\. 2 photos/).click();
  await getButton(app, 'Delete entry').click();
  await getButton(app, 'Delete').click();

  await expect(app.getByText(EMPTY_TITLE)).toBeVisible();
  await expect.poll(() => listPhotoFiles(app)).toEqual([]);
});

test('acceptance 07: in airplane mode an entry is written with its date, place, Moon and photo', async ({
  app,
  page,
}) => {
  await app.open({ path: '/journal', controls: { isOnline: false } });
  await expect(app.getByText(EMPTY_TITLE)).toBeVisible();
  await page.context().setOffline(true);

  await writeEntry(app, 'Too bright for galaxies');
  await getButton(app, /April 9, 2027/).click();
  await getButton(app, 'Previous month').click();
  await page.getByRole('radio', { name: /March 21, 2027/ }).click();
  await getButton(app, /Choose a place/).click();
  await page.getByRole('textbox', { name: 'Search parks and towns' }).fill('death valley');
  await getButton(app, /^Death Valley.*National park/).click();
  await expect(app.getByText(/^Full Moon/)).toBeVisible();
  await addPhotos(app, 1);
  await getButton(app, 'Save').click();

  await expect(
    getButton(app, /March 21, 2027\. Death Valley\. Too bright for galaxies\. 1 photo/),
  ).toBeVisible();
  expect(app.apiRequests).toEqual([]);
});

test('a draft and its photo survive a restart, and the list offers them', async ({ app }) => {
  await app.open({ path: '/journal' });
  await getButton(app, 'Add an entry').click();
  await addPhotos(app, 1);
  await getNotesField(app).pressSequentially('A fireball at 2');
  await expect.poll(() => readDraftNotes(app)).toEqual([{ notes: 'A fireball at 2' }]);

  await app.restart('/journal');
  await getButton(app, /^Unfinished draft/).click();

  await expect(getNotesField(app)).toHaveValue('A fireball at 2');
  await expect(getButton(app, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 480);
});

test('going back keeps an edit as a draft, and discarding it restores the entry', async ({ app }) => {
  await app.open({ path: '/journal' });
  await seedEntries(app, [{ notes: 'Mars' }]);
  await getButton(app, /Mars/).click();
  await getNotesField(app).fill('Mars and Venus');
  await getButton(app, 'Back').click();

  await getButton(app, /^Unfinished draft.*Mars and Venus/).click();
  await getButton(app, 'Discard draft').click();
  await getButton(app, 'Discard').click();

  await getButton(app, /\. Mars\./).click();
  await expect(getNotesField(app)).toHaveValue('Mars');
  expect(await readDraftNotes(app)).toEqual([]);
});

test('search ignores case and accents', async ({ app, page }) => {
  await app.open({ path: '/journal' });
  await seedEntries(app, [{ notes: 'Clouds over Zürich' }, { notes: 'Orion' }]);

  await page.getByRole('textbox', { name: 'Search entries' }).fill('ZURICH ');

  await expect(app.getByText('Orion')).toBeHidden();
  await expect(app.getByText('Clouds over Zürich')).toBeVisible();
});

test('pasted text above the limit is kept whole, and cannot be saved', async ({ app }) => {
  await app.open({ path: '/journal' });
  const notes = 'a'.repeat(5_001);

  await writeEntry(app, notes);
  await getButton(app, 'Save').click();

  await expect(app.getByText(/5,001 of 5,000 characters\. Shorten/)).toBeVisible();
  await expect.poll(() => readDraftNotes(app)).toEqual([{ notes }]);
});

test('on a full disk the text stays, leaving asks first, and saving works once there is space', async ({
  app,
}) => {
  await app.open({ path: '/journal' });
  await getButton(app, 'Add an entry').click();
  await fillDisk(app);
  await getNotesField(app).fill('Zodiacal light');

  await getButton(app, 'Save').click();
  await expect(app.getByText(/Your phone is out of space/)).toBeVisible();
  await getButton(app, 'Back').click();
  await getButton(app, 'Cancel').click();
  await freeDisk(app);
  await getButton(app, 'Save').click();

  await expect(getButton(app, /^Fri, April 9, 2027\. Zodiacal light/)).toBeVisible();
});

test('changes that cannot be stored can be left after a confirmation', async ({ app }) => {
  await app.open({ path: '/journal' });
  await getButton(app, 'Add an entry').click();
  await fillDisk(app);
  await getNotesField(app).fill('Zodiacal light');
  await expect(app.getByText(/Your draft can’t be stored/)).toBeVisible();

  await getButton(app, 'Back').click();
  await getButton(app, 'Leave anyway').click();

  await expect(app.getByText(EMPTY_TITLE)).toBeVisible();
});

test('leaving while photos are being added asks first', async ({ app, page }) => {
  await app.open({ path: '/journal' });
  await getButton(app, 'Add an entry').click();
  await page.evaluate(async () => {
    (await duskline.loadRuntime()).services.photos.pickPhotos = () => new Promise(() => undefined);
  });
  await getButton(app, 'Add photos').click();

  await getButton(app, 'Back').click();
  await expect(app.getByText(/Photos are still being added/)).toBeVisible();
  await getButton(app, 'Leave anyway').click();

  await expect(app.getByText(EMPTY_TITLE)).toBeVisible();
});

test('a file that is not an image is refused', async ({ app }) => {
  await app.open({ path: '/journal/entry' });

  await chooseFiles(app, 'Add photos', [
    { name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('text') },
  ]);

  await expect(app.getByText(/A photo couldn’t be read/)).toBeVisible();
  expect(await listPhotoFiles(app)).toEqual([]);
});

test('in night vision each photo in the viewer is tinted until it is tapped', async ({ app, page }) => {
  await app.open({ path: '/journal/entry?isNightVision=true' });
  await addPhotos(app, 2);
  await getButton(app, 'Photo 1 of 2').click();
  const photo = page.getByTestId('zoom-area');
  await expect(photo.getByTestId('photo-tint')).toBeVisible();

  await photo.click();
  await expect(photo.getByTestId('photo-tint')).toBeHidden();

  await app.dragSideways(photo, -150);
  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  await expect(photo.getByTestId('photo-tint')).toBeVisible();
});

test('removing a photo in the viewer deletes its file', async ({ app }) => {
  await app.open({ path: '/journal/entry' });
  await addPhotos(app, 2);

  await getButton(app, 'Photo 1 of 2').click();
  await getButton(app, 'Remove photo').click();
  await getButton(app, 'Remove').click();

  await expect(getButton(app, 'Photo 1 of 1')).toBeVisible();
  await expect.poll(() => listPhotoFiles(app)).toHaveLength(1);
});

test('a long journal scrolls past its first page and keeps its position behind the editor', async ({
  app,
  page,
}) => {
  await app.open({ path: '/settings/backup' });
  await seedEntries(
    app,
    Array.from({ length: 130 }, (_, index) => ({
      nightDate: `${2026 - Math.floor(index / 10)}-06-1${9 - (index % 10)}`,
      notes: `Note ${index}.`,
    })),
  );
  await app.restart('/journal');
  await app.getByText('Note 0.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(app.getByText('Note 129.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await app.getByText('Note 127.').click();
  await getButton(app, 'Back').click();

  await expect(app.getByText('Note 127.')).toBeInViewport();
});
