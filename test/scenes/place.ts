import type { Scene } from './support/scene';
import type { AppDriver } from '../e2e/support/app';

const DEATH_VALLEY = '/place/us-deva';
const TROMSO_POINT = '/place/point_69.649_18.955';

async function waitForScores(app: AppDriver) {
  await app.page
    .getByRole('slider', { name: 'Next 30 nights' })
    .and(app.page.locator('[aria-valuetext$="Forecast"]'))
    .waitFor();
}

const waitForText = (text: string | RegExp) => (app: AppDriver) => app.getByText(text).first().waitFor();

const openTab = (name: string, text: string | RegExp) => async (app: AppDriver) => {
  await app.page.getByRole('tab', { name }).click();
  await waitForText(text)(app);
};

const pressButton = (name: string | RegExp, text: string | RegExp) => async (app: AppDriver) => {
  await waitForScores(app);
  await app.page.getByRole('button', { name }).first().click();
  await waitForText(text)(app);
};

export default [
  { name: 'place-nights', path: DEATH_VALLEY, prepare: waitForScores },
  { name: 'place-moonlit', path: `${DEATH_VALLEY}?nightDate=2027-04-16`, prepare: waitForText(/1 closure/) },
  {
    name: 'place-earlier-weeks',
    path: DEATH_VALLEY,
    now: '2027-04-27T21:00:00Z',
    prepare: pressButton('Earlier weeks', 'April 2027'),
  },
  { name: 'place-sky', path: DEATH_VALLEY, prepare: openTab('Sky', /Milky Way/) },
  { name: 'place-weather', path: DEATH_VALLEY, prepare: openTab('Weather', /They agree/) },
  {
    name: 'place-weather-storm',
    path: DEATH_VALLEY,
    weather: 'storm',
    now: '2027-01-08T21:00:00Z',
    prepare: openTab('Weather', /Storms, /),
  },
  {
    name: 'place-weather-beyond-forecast',
    path: `${DEATH_VALLEY}?nightDate=2027-05-05`,
    prepare: openTab('Weather', /no hourly forecast/),
  },
  {
    name: 'place-weather-kathmandu',
    path: '/place/np-sagarmatha',
    prepare: openTab('Weather', 'Hour by hour'),
  },
  { name: 'place-park', path: DEATH_VALLEY, prepare: openTab('Park', 'Sample Dunes') },
  {
    name: 'place-park-empty',
    path: DEATH_VALLEY,
    controls: { apiMode: 'empty' },
    prepare: openTab('Park', 'No measurement on file'),
  },
  {
    name: 'place-park-offline',
    path: DEATH_VALLEY,
    controls: { isOnline: false },
    prepare: openTab('Park', /Open this park once/),
  },
  { name: 'place-alerts', path: DEATH_VALLEY, prepare: pressButton(/Canyon Road/, 'Carry extra water') },
  { name: 'place-trip', path: DEATH_VALLEY, prepare: pressButton('I’m going', /You’re going/) },
  {
    name: 'place-unsave',
    path: DEATH_VALLEY,
    async prepare(app) {
      await app.savePlace('us-deva', { remindersOn: true });
      await pressButton('Remove from Saved', 'Remove Death Valley?')(app);
    },
  },
  {
    name: 'place-abroad',
    path: '/place/gb-galloway-forest-park',
    weather: 'cloudy',
    now: '2027-11-10T12:00:00Z',
    prepare: waitForScores,
  },
  { name: 'place-town', path: '/place/town-2643743', prepare: waitForScores },
  {
    name: 'place-southern',
    path: '/place/nz-aoraki-mackenzie',
    now: '2027-01-12T02:00:00Z',
    prepare: waitForScores,
  },
  { name: 'place-polar-day', path: TROMSO_POINT, now: '2027-06-21T15:00:00Z', prepare: waitForScores },
  {
    name: 'place-offline',
    path: DEATH_VALLEY,
    async prepare(app) {
      await waitForScores(app);
      await app.setControls({ isOnline: false });
      await app.setNow('2027-04-10T01:30:00Z');
      await waitForText(/stale forecast/)(app);
    },
  },
  {
    name: 'place-loading',
    path: DEATH_VALLEY,
    controls: { apiMode: 'timeout' },
    prepare: openTab('Weather', 'Getting the forecast…'),
  },
  {
    name: 'place-error',
    path: DEATH_VALLEY,
    controls: { apiMode: '429' },
    prepare: openTab('Park', /Park information couldn’t/),
  },
  {
    name: 'place-feeds-off',
    path: DEATH_VALLEY,
    settings: { feeds: { alerts: false, forecast: false, smoke: false, aurora: false } },
    prepare: waitForText(/forecast is switched off/),
  },
  { name: 'place-not-found', path: '/place/unknown', prepare: waitForText('Place not found') },
  { name: 'place-year', path: `${DEATH_VALLEY}/year`, prepare: waitForText(/Best of the year/) },
  { name: 'place-year-polar', path: `${TROMSO_POINT}/year`, prepare: waitForText(/never gets 10°/) },
  {
    name: 'place-night',
    path: `${DEATH_VALLEY}/night/2027-04-11`,
    prepare: waitForText(/The forecast gives/),
  },
  {
    name: 'place-night-usual',
    path: `${DEATH_VALLEY}/night/2027-04-21`,
    prepare: waitForText('Usual clouds only'),
  },
  {
    name: 'place-night-polar',
    path: `${TROMSO_POINT}/night/2026-12-21`,
    now: '2026-12-20T15:00:00Z',
    prepare: waitForText(/The forecast gives/),
  },
] satisfies Scene[];
