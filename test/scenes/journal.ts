import type { Scene } from './support/scene';
import type { AppDriver } from '../e2e/support/app';
import {
  addPhotos,
  chooseFiles,
  drawPhoto,
  fillDisk,
  freeDisk,
  getButton,
  getNotesField,
  seedEntries,
} from '../e2e/support/journal';

const NOTES =
  'The core cleared the Funeral Mountains at one. Lagoon and Trifid in the binoculars, and a slow green meteor just before dawn.';
const ENTRY = {
  nightDate: '2027-04-06',
  placeId: 'us-deva',
  placeName: 'Death Valley',
  notes: NOTES,
  photoCount: 3,
};
const OLDER_ENTRIES = [
  {
    nightDate: '2027-03-27',
    placeName: 'Backyard',
    notes: 'Jupiter and all four moons, before the clouds came.',
  },
  { nightDate: '2027-03-14', notes: 'Craters along the terminator.', photoCount: 1 },
  {
    nightDate: '2026-12-13',
    placeId: 'us-zion',
    placeName: 'Zion',
    notes: '41 Geminids in an hour.',
    photoCount: 2,
  },
];
const DRAFT = { isDraft: true, notes: 'Zodiacal light reached up to the' };

async function openEntry(app: AppDriver, entry: Parameters<typeof seedEntries>[1][number] = ENTRY) {
  await seedEntries(app, [entry]);
  await getButton(app, /Funeral Mountains/).click();
  await getNotesField(app).waitFor();
}

async function searchEntries(app: AppDriver, query: string) {
  await seedEntries(app, [ENTRY, ...OLDER_ENTRIES]);
  await app.page.getByRole('textbox').fill(query);
}

async function typeOnFullDisk(app: AppDriver) {
  await getNotesField(app).waitFor();
  await fillDisk(app);
  await getNotesField(app).fill(NOTES);
  await app.getByText(/draft can’t be stored/).waitFor();
}

async function clickAndWait(app: AppDriver, buttonName: string | RegExp, text: string | RegExp) {
  await getButton(app, buttonName).click();
  await app.getByText(text).first().waitFor();
}

const listScenes: Scene[] = [
  { name: 'journal-empty', prepare: (app) => app.getByText('Remember your nights').waitFor() },
  {
    name: 'journal-list',
    async prepare(app) {
      await seedEntries(app, [ENTRY, ...OLDER_ENTRIES]);
      await app.getByText('4 entries').waitFor();
    },
  },
  {
    name: 'journal-list-draft',
    async prepare(app) {
      await seedEntries(app, [ENTRY, DRAFT]);
      await app.getByText('Continue writing').waitFor();
    },
  },
  { name: 'journal-search', prepare: (app) => searchEntries(app, 'geminids') },
  {
    name: 'journal-search-no-results',
    async prepare(app) {
      await searchEntries(app, 'comet');
      await app.getByText(/No entry matches/).waitFor();
    },
  },
  { name: 'journal-editor-entry', prepare: openEntry },
  {
    name: 'journal-delete-confirmation',
    async prepare(app) {
      await openEntry(app);
      await clickAndWait(app, 'Delete entry', 'Delete this entry?');
    },
  },
  {
    name: 'journal-viewer',
    async prepare(app) {
      await openEntry(app);
      await getButton(app, 'Photo 2 of 3').click();
      await app.page.getByTestId('zoom-area').locator('img').waitFor();
    },
  },
  {
    name: 'journal-photo-missing',
    async prepare(app) {
      await openEntry(app, { ...ENTRY, photoCount: 1, photoNames: ['missing.jpeg'] });
      await app.getByText('Photo missing').waitFor();
    },
  },
  {
    name: 'journal-viewer-missing',
    async prepare(app) {
      await openEntry(app, { notes: NOTES, photoNames: ['missing.jpeg'] });
      await clickAndWait(app, /Photo missing/, /no longer on this phone/);
    },
  },
];

const editorScenes: Scene[] = [
  { name: 'journal-editor-new', prepare: (app) => getNotesField(app).waitFor() },
  {
    name: 'journal-editor-from-field',
    path: '/journal/entry?placeId=us-deva&nightDate=2027-04-09&isNightVision=true',
    prepare: (app) => addPhotos(app, 2),
  },
  {
    name: 'journal-editor-not-found',
    path: '/journal/entry?entryId=deleted',
    prepare: (app) => app.getByText('Entry not found').waitFor(),
  },
  { name: 'journal-editor-nothing-to-save', prepare: (app) => clickAndWait(app, 'Save', /Write a note/) },
  { name: 'journal-editor-too-long', prepare: (app) => getNotesField(app).fill(`${NOTES} `.repeat(41)) },
  {
    name: 'journal-editor-disk-full',
    async prepare(app) {
      await typeOnFullDisk(app);
      await chooseFiles(app, 'Add photos', [drawPhoto(0)]);
      await clickAndWait(app, 'Save', /Your phone is out of space\. Nothing/);
      await freeDisk(app);
    },
  },
  {
    name: 'journal-leave-confirmation',
    async prepare(app) {
      await typeOnFullDisk(app);
      await clickAndWait(app, 'Back', 'Leave without saving?');
      await freeDisk(app);
    },
  },
  {
    name: 'journal-discard-confirmation',
    async prepare(app) {
      await getNotesField(app).fill(NOTES);
      await clickAndWait(app, 'Discard draft', 'Discard this draft?');
    },
  },
  {
    name: 'journal-viewer-remove-confirmation',
    async prepare(app) {
      await addPhotos(app, 1);
      await getButton(app, 'Photo 1 of 1').click();
      await clickAndWait(app, 'Remove photo', 'Remove this photo?');
    },
  },
  { name: 'journal-date-sheet', prepare: (app) => clickAndWait(app, /April 9, 2027/, 'Which night?') },
  {
    name: 'journal-place-sheet',
    async prepare(app) {
      await app.savePlace('us-deva');
      await clickAndWait(app, /Choose a place/, 'Where were you?');
    },
  },
];

export default [
  ...listScenes.map((scene) => ({ path: '/journal', ...scene })),
  ...editorScenes.map((scene) => ({ path: '/journal/entry', ...scene })),
] satisfies Scene[];
