import type { Scene } from './support/scene';
import type { AppDriver } from '../e2e/support/app';

const TROMSO_ID = 'point_69.649_18.955';

const getNightPath = (placeId: string, nightDate: string) => `/place/${placeId}/night/${nightDate}`;

/** Waits for `text`, then scrolls to the top of the sky list. */
const showSkyList = (text: string | RegExp) => async (app: AppDriver) => {
  await app.getByText(text).first().waitFor();
  await app
    .getByText('Milky Way core', { exact: true })
    .evaluate((element) => element.parentElement?.parentElement?.parentElement?.scrollIntoView());
};

export default [
  {
    name: 'sky-list-core',
    path: getNightPath('us-deva', '2027-04-09'),
    now: '2027-04-10T06:10:00Z',
    prepare: showSkyList(/Aurora is unlikely/),
  },
  {
    name: 'sky-list-eclipse',
    path: getNightPath('us-deva', '2026-03-02'),
    now: '2026-02-27T21:00:00Z',
    prepare: showSkyList('Total lunar eclipse'),
  },
  {
    name: 'sky-list-shower-peak',
    path: getNightPath('us-deva', '2026-08-12'),
    now: '2026-08-10T21:00:00Z',
    prepare: showSkyList('Perseids peak'),
  },
  {
    name: 'sky-list-aurora',
    path: getNightPath(TROMSO_ID, '2026-12-10'),
    now: '2026-12-10T19:00:00Z',
    prepare: showSkyList(/45% chance/),
  },
  {
    name: 'sky-list-aurora-unknown',
    path: getNightPath(TROMSO_ID, '2027-01-20'),
    now: '2027-01-20T19:00:00Z',
    controls: { apiMode: '429' },
    prepare: showSkyList(/Aurora unknown/),
  },
  {
    name: 'sky-list-southern-core',
    path: getNightPath('point_-44.000_170.480', '2027-07-09'),
    now: '2027-07-05T00:00:00Z',
    prepare: showSkyList(/without the Moon/),
  },
  {
    name: 'sky-list-no-darkness',
    path: getNightPath('point_52.520_13.405', '2027-06-07'),
    now: '2027-06-07T15:00:00Z',
    prepare: showSkyList(/Twilight lasts all night/),
  },
  {
    name: 'sky-list-polar-day',
    path: getNightPath(TROMSO_ID, '2027-06-21'),
    now: '2027-06-21T15:00:00Z',
    prepare: showSkyList('The Sun stays up all night'),
  },
  {
    name: 'sky-list-town',
    path: getNightPath('point_34.050_-118.240', '2027-04-09'),
    prepare: showSkyList('Hidden by town lights'),
  },
] satisfies Scene[];
