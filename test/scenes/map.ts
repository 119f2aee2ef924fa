import type { Scene } from './support/scene';
import type { AppDriver } from '../e2e/support/app';
import { getMarker, longPressMap, waitForMarkers } from '../e2e/support/map';

const path = '/map';

async function pressButton(app: AppDriver, name: string): Promise<void> {
  await waitForMarkers(app);
  await app.page.getByRole('button', { name }).click();
}

export default [
  { name: 'map-region', path, prepare: waitForMarkers },
  { name: 'map-europe', path, origin: { lat: 51.5, lon: -0.12 }, prepare: waitForMarkers },
  { name: 'map-world', path, origin: null, prepare: waitForMarkers },
  {
    name: 'map-selected',
    path,
    async prepare(app) {
      await waitForMarkers(app);
      await getMarker(app, /^Death Valley/).click();
      await app.getByTestId('map-card').waitFor();
    },
  },
  {
    name: 'map-spot',
    path,
    async prepare(app) {
      await waitForMarkers(app);
      await longPressMap(app, 150, 270);
      await waitForMarkers(app);
    },
  },
  { name: 'map-list', path, prepare: (app) => pressButton(app, 'List the places in view') },
  {
    name: 'map-list-empty',
    path,
    origin: { lat: 30, lon: -45 },
    async prepare(app) {
      await app.page.getByRole('button', { name: 'List the places in view' }).click();
      await app.getByText('No places in view').waitFor();
    },
  },
  { name: 'map-legend', path, prepare: (app) => pressButton(app, 'About this map') },
  {
    name: 'map-located',
    path,
    controls: { position: { lat: 38.57, lon: -109.55 }, locationPermission: 'granted' },
    async prepare(app) {
      await pressButton(app, 'Show my location');
      await getMarker(app, /Canyonlands/)
        .first()
        .waitFor();
      await waitForMarkers(app);
    },
  },
  {
    name: 'map-location-denied',
    path,
    controls: { locationPermission: 'denied' },
    async prepare(app) {
      await pressButton(app, 'Show my location');
      await app.getByText(/Location is off/).waitFor();
    },
  },
  {
    name: 'map-offline',
    path,
    controls: { isOnline: false },
    prepare: (app) => app.getByText(/Offline, with no/).waitFor(),
  },
  {
    name: 'map-loading',
    path,
    controls: { apiMode: 'timeout' },
    prepare: (app) => app.getByText('Getting the forecast…').waitFor(),
  },
  {
    name: 'map-error',
    path,
    controls: { apiMode: '429' },
    prepare: (app) => app.getByText(/server is busy/).waitFor(),
  },
] satisfies Scene[];
