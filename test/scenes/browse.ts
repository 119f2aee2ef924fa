import type { Scene } from './support/scene';
import type { AppDriver } from '../e2e/support/app';
import { waitForForecasts } from '../e2e/support/map';

const path = '/browse/US';

async function waitForRows(app: AppDriver): Promise<void> {
  await app.getByTestId('park-row').first().waitFor();
  await waitForForecasts(app);
}

async function search(app: AppDriver, query: string, expectedText: string): Promise<void> {
  await app.page.getByRole('textbox').fill(query);
  await app.getByText(expectedText).first().waitFor();
}

export default [
  { name: 'browse-countries', path: '/browse', prepare: (app) => app.getByText('Near you').waitFor() },
  { name: 'browse-search', path: '/browse', prepare: (app) => search(app, 'new', 'New York') },
  { name: 'browse-search-empty', path: '/browse', prepare: (app) => search(app, 'qqq', 'Nothing found') },
  { name: 'browse-parks', path, prepare: waitForRows },
  {
    name: 'browse-out-of-order',
    path,
    controls: { isOnline: false },
    async prepare(app) {
      await app.getByTestId('park-row').first().waitFor();
      await app.getByText('United States').click();
      await app.setControls({ isOnline: true });
      await app.getByText(/Sort again/).waitFor();
    },
  },
  { name: 'browse-parks-southern', path: '/browse/AU', prepare: waitForRows },
  {
    name: 'browse-nearest-certified',
    path,
    async prepare(app) {
      await app.page.getByRole('radio', { name: 'Nearest' }).click();
      await app.page.getByRole('checkbox', { name: 'Certified' }).click();
      await app.getByText('Death Valley').waitFor();
      await waitForRows(app);
    },
  },
  {
    name: 'browse-no-origin',
    path,
    origin: null,
    prepare: (app) => app.page.getByRole('radio', { name: 'Nearest' }).click(),
  },
  {
    name: 'browse-no-certified',
    path: '/browse/AO',
    async prepare(app) {
      await app.page.getByRole('checkbox', { name: 'Certified' }).click();
      await app.getByText('No certified places').waitFor();
    },
  },
  {
    name: 'browse-no-parks',
    path: '/browse/MC',
    prepare: (app) => app.getByText('No parks listed here').waitFor(),
  },
  {
    name: 'browse-offline',
    path,
    controls: { isOnline: false },
    prepare: (app) => app.getByText(/Offline, with no/).waitFor(),
  },
  {
    name: 'browse-loading',
    path,
    controls: { apiMode: 'timeout' },
    prepare: (app) => app.getByText('Getting the forecast…').waitFor(),
  },
  {
    name: 'browse-error',
    path,
    controls: { apiMode: '429' },
    prepare: (app) => app.getByText(/server is busy/).waitFor(),
  },
] satisfies Scene[];
