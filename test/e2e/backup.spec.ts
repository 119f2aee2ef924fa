import { unzipSync } from 'fflate';

import { AppDriver, expect, test } from './support/app';
import { downloadBackup, drawPhoto, getButton, importArchive, seedEntries } from './support/journal';

const listPhotos = (archive: Buffer) =>
  Object.values(unzipSync(archive, { filter: ({ name }) => name.startsWith('photos/') })).map((bytes) =>
    Buffer.from(bytes).toString('base64'),
  );

test('a backup exported on one phone restores the journal on another', async ({ app, browser }) => {
  await app.open({ path: '/settings/backup' });
  await app.savePlace('us-deva');
  await seedEntries(app, [
    { notes: 'Omega Centauri', placeId: 'us-deva', placeName: 'Death Valley', photoCount: 1 },
  ]);
  const archive = await downloadBackup(app);

  const otherApp = new AppDriver(await browser.newPage());
  await otherApp.open({ path: '/journal' });
  await getButton(otherApp, 'Import a backup').click();
  await otherApp.getByText('Export a backup').waitFor();
  await importArchive(otherApp, archive);

  await expect(otherApp.getByText('1 entry added')).toBeVisible();
  await expect(otherApp.getByText('1 saved place added')).toBeVisible();
  expect(listPhotos(await downloadBackup(otherApp))).toEqual([drawPhoto(0).buffer.toString('base64')]);
  await getButton(otherApp, 'Back').click();
  const card = getButton(otherApp, /Death Valley\. Omega Centauri/);
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 480);
  await otherApp.page.close();
});

test('importing the same backup again adds nothing', async ({ app }) => {
  await app.open({ path: '/settings/backup' });
  await seedEntries(app, [{ notes: 'Omega Centauri' }]);

  await importArchive(app, await downloadBackup(app));

  await expect(app.getByText('Everything in this backup is already on this phone.')).toBeVisible();
});

test('a truncated backup is refused with the cause', async ({ app }) => {
  await app.open({ path: '/settings/backup' });

  await importArchive(app, (await downloadBackup(app)).subarray(0, -30));

  await expect(app.getByText(/This backup is damaged or incomplete/)).toBeVisible();
  await expect(app.getByText('Nothing on this phone was changed.')).toBeVisible();
});
