import type { Scene } from './support/scene';
import { type AppDriver, LAS_VEGAS } from '../e2e/support/app';
import { DEATH_VALLEY, openOptions, saveSpot, typeCoordinates } from '../e2e/support/savedPlaces';

const SAVED = { path: '/saved', controls: { notificationPermission: 'granted' } } as const;
const LONG_NAME = 'Grandma’s meadow behind the old Schwarzwaldhochstraße hut';

async function addPlaces(app: AppDriver): Promise<void> {
  await saveSpot(app, { name: 'Backyard', ...LAS_VEGAS });
  await saveSpot(app, { name: 'Red Rock pull-off', lat: 36.0, lon: -115.6, remindersOn: true });
  await app.savePlace(DEATH_VALLEY, { remindersOn: true, threshold: 85 });
  await app.updateSettings({ homePlaceId: 'Backyard' });
  await app.getByText('3 places').waitFor();
}

/** Plans a trip to Death Valley whose conditions the user has already seen. */
async function addSeenTrip(app: AppDriver): Promise<void> {
  await addChangedTrip(app);
  await app.page.getByRole('button', { name: 'Got it' }).click();
}

async function addChangedTrip(app: AppDriver): Promise<void> {
  await app.savePlace(DEATH_VALLEY, { trip: { nightDate: '2027-04-09', seenTotal: 61, seenClosureIds: [] } });
  await app.getByText(/The score rose/).waitFor();
  await app.getByText('New closure:').waitFor();
}

async function openOptionsStep(app: AppDriver, buttonName: string): Promise<void> {
  await addPlaces(app);
  await openOptions(app, 'Red Rock pull-off');
  await app.page.getByRole('button', { name: buttonName }).click();
}

async function previewYellowstone(app: AppDriver): Promise<void> {
  await typeCoordinates(app, '44.4287, −110.5885');
  await app.getByText(/· Forecast$/).waitFor();
}

export default [
  { name: 'saved-empty', ...SAVED, prepare: (app) => app.getByText('Keep your dark places').waitFor() },
  {
    name: 'saved-list',
    ...SAVED,
    async prepare(app) {
      await addPlaces(app);
      await addSeenTrip(app);
    },
  },
  { name: 'saved-trip-changed', ...SAVED, prepare: addChangedTrip },
  {
    name: 'saved-trip-past',
    ...SAVED,
    async prepare(app) {
      await app.savePlace(DEATH_VALLEY, {
        trip: { nightDate: '2027-04-08', seenTotal: 90, seenClosureIds: [] },
      });
      await app.getByText(/How was the night/).waitFor();
    },
  },
  {
    name: 'saved-trip-on-tonight',
    async prepare(app) {
      await addChangedTrip(app);
      await app.getByTestId('trip-card').evaluate((card) => card.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'saved-unreachable-threshold',
    ...SAVED,
    async prepare(app) {
      await saveSpot(app, { name: LONG_NAME, ...LAS_VEGAS, remindersOn: true });
      await app.getByText(/never reaches 70/).waitFor();
    },
  },
  {
    name: 'saved-notifications-denied',
    ...SAVED,
    controls: { notificationPermission: 'denied' },
    prepare: addPlaces,
  },
  { name: 'saved-offline', ...SAVED, controls: { isOnline: false }, prepare: addPlaces },
  { name: 'saved-forecast-loading', ...SAVED, controls: { apiMode: 'timeout' }, prepare: addPlaces },
  { name: 'saved-forecast-error', ...SAVED, controls: { apiMode: '429' }, prepare: addPlaces },
  {
    name: 'saved-filter-no-match',
    ...SAVED,
    async prepare(app) {
      for (let index = 0; index < 8; index++) await saveSpot(app, { name: `Spot ${index}`, ...LAS_VEGAS });
      await app.page.getByRole('textbox', { name: 'Find a saved place' }).fill('lake');
      await app.getByText(/No saved place matches/).waitFor();
    },
  },
  {
    name: 'saved-options',
    ...SAVED,
    async prepare(app) {
      await addPlaces(app);
      await addSeenTrip(app);
      await openOptions(app, 'Death Valley');
    },
  },
  { name: 'saved-rename', ...SAVED, prepare: (app) => openOptionsStep(app, 'Rename') },
  { name: 'saved-delete', ...SAVED, prepare: (app) => openOptionsStep(app, 'Delete') },
  { name: 'saved-add', path: '/saved/add', prepare: (app) => app.getByText('Where I am now').waitFor() },
  {
    name: 'saved-add-search',
    path: '/saved/add',
    async prepare(app) {
      await app.page.getByRole('textbox', { name: 'Search parks and towns' }).fill('joshua');
      await app.getByText('Joshua Tree').first().waitFor();
    },
  },
  {
    name: 'saved-add-location-denied',
    path: '/saved/add',
    controls: { locationPermission: 'denied' },
    async prepare(app) {
      await app.page.getByRole('button', { name: /Where I am now/ }).click();
      await app.getByText(/Location is off/).waitFor();
    },
  },
  { name: 'saved-add-ambiguous', ...SAVED, prepare: (app) => typeCoordinates(app, '48,137') },
  { name: 'saved-add-preview', ...SAVED, prepare: previewYellowstone },
  {
    name: 'saved-add-water-and-blank-name',
    ...SAVED,
    async prepare(app) {
      await typeCoordinates(app, '36.5, -125.5');
      await app.page.getByRole('textbox', { name: 'Name' }).fill('   ');
      await app.page.getByRole('button', { name: 'Save place' }).click();
    },
  },
  {
    name: 'saved-add-discard',
    ...SAVED,
    async prepare(app) {
      await previewYellowstone(app);
      await app.page.getByRole('textbox', { name: 'Name' }).fill('West Thumb');
      await app.page.getByRole('button', { name: 'Back', exact: true }).click();
      await app.getByText('Discard this place?').waitFor();
    },
  },
] satisfies Scene[];
