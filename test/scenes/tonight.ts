import type { Scene } from './support/scene';
import { type AppDriver, TROMSO } from '../e2e/support/app';

const waitForForecast = (app: AppDriver) => app.getByText(/Forecast updated/).waitFor();

export default [
  { name: 'tonight-clear', prepare: waitForForecast },
  { name: 'tonight-in-progress', now: '2027-04-10T06:10:00Z', prepare: waitForForecast },
  { name: 'tonight-capped-moon', now: '2027-04-17T21:00:00Z', prepare: waitForForecast },
  { name: 'tonight-capped-storm', weather: 'storm', prepare: waitForForecast },
  { name: 'tonight-capped-smoke', weather: 'smoke', prepare: waitForForecast },
  { name: 'tonight-polar-day', origin: TROMSO, now: '2027-06-21T15:00:00Z', prepare: waitForForecast },
  { name: 'tonight-polar-night', origin: TROMSO, now: '2026-12-10T15:00:00Z', prepare: waitForForecast },
  { name: 'tonight-southern', origin: { lat: -43.53, lon: 172.63 }, prepare: waitForForecast },
  { name: 'tonight-no-parks', settings: { radiusKm: 25 }, prepare: waitForForecast },
  {
    name: 'tonight-offline',
    async prepare(app) {
      await waitForForecast(app);
      await app.setControls({ isOnline: false });
      await app.setNow('2027-04-10T01:30:00Z');
      await app.getByText(/stale forecast, updated 5 h ago/).waitFor();
    },
  },
  {
    name: 'tonight-loading',
    controls: { apiMode: 'timeout' },
    prepare: (app) => app.getByText('Getting the forecast…').waitFor(),
  },
  {
    name: 'tonight-error',
    controls: { apiMode: '429' },
    prepare: (app) => app.getByText(/server is busy/).waitFor(),
  },
  {
    name: 'tonight-first-run',
    origin: null,
    prepare: (app) => app.getByText('Find your darkest sky').waitFor(),
  },
  {
    name: 'tonight-location-denied',
    origin: null,
    controls: { locationPermission: 'denied' },
    async prepare(app) {
      await app.page.getByRole('button', { name: 'Use my location' }).click();
      await app.getByText(/Location is off/).waitFor();
    },
  },
  {
    name: 'tonight-town-search',
    path: '/origin',
    async prepare(app) {
      await app.page.getByRole('textbox').fill('christ');
      await app.getByText('Christchurch').first().waitFor();
    },
  },
] satisfies Scene[];
