import { readFileSync } from 'node:fs';

import type { Scene } from './support/scene';
import { downloadBackup, getButton, importArchive, seedEntries } from '../e2e/support/journal';

const readFixture = () => readFileSync('test/fixtures/version-1/backup.zip');

const scenes: Scene[] = [
  { name: 'backup-idle', prepare: (app) => getButton(app, 'Export a backup').waitFor() },
  {
    name: 'backup-exporting',
    async prepare(app) {
      await seedEntries(app, [{ photoCount: 2 }]);
      // The export never gets past its first photo.
      await app.page.evaluate(async () => {
        const { files } = (await duskline.loadRuntime()).services;
        const { readFile } = files;
        files.readFile = (path, task) => {
          files.readFile = () => new Promise(() => undefined);
          return readFile(path, task);
        };
      });
      await getButton(app, 'Export a backup').click();
      await app.getByText(/Exporting… \d\d%/).waitFor();
    },
  },
  {
    name: 'backup-exported',
    async prepare(app) {
      await seedEntries(app, [{ photoCount: 1, photoNames: ['missing.jpeg'] }]);
      await downloadBackup(app);
      await app.getByText(/Backup created/).waitFor();
    },
  },
  {
    name: 'backup-export-no-space',
    async prepare(app) {
      await app.page.evaluate(async () => {
        (await duskline.loadRuntime()).services.files.getFreeBytes = async () => 0;
      });
      await getButton(app, 'Export a backup').click();
      await getButton(app, 'Export without photos').waitFor();
    },
  },
  {
    name: 'backup-imported',
    async prepare(app) {
      await importArchive(app, readFixture());
      await app.getByText('Backup imported').waitFor();
    },
  },
  {
    name: 'backup-import-refused',
    async prepare(app) {
      await importArchive(app, readFixture().subarray(0, 500));
      await app.getByText(/damaged or incomplete/).waitFor();
    },
  },
];

export default scenes.map((scene) => ({ ...scene, path: '/settings/backup' })) satisfies Scene[];
