import type { Scene } from './support/scene';
import type { AppDriver } from '../e2e/support/app';

const DEATH_VALLEY_PATH = '/place/us-deva/field';
const TROMSO_PATH = '/place/point_69.649_18.955/field';

const waitForTimer = (app: AppDriver) => app.page.getByRole('timer').waitFor();

export default [
  { name: 'field-countdown', path: DEATH_VALLEY_PATH, now: '2027-04-10T03:05:00Z', prepare: waitForTimer },
  { name: 'field-darkness', path: DEATH_VALLEY_PATH, now: '2027-04-10T06:10:00Z', prepare: waitForTimer },
  {
    name: 'field-after-darkness',
    path: DEATH_VALLEY_PATH,
    now: '2027-04-10T12:30:00Z',
    prepare: waitForTimer,
  },
  {
    name: 'field-no-darkness',
    path: '/place/point_52.520_13.405/field',
    now: '2027-06-07T19:00:00Z',
    prepare: waitForTimer,
  },
  { name: 'field-polar-day', path: TROMSO_PATH, now: '2027-06-21T20:00:00Z', prepare: waitForTimer },
  { name: 'field-polar-night', path: TROMSO_PATH, now: '2026-12-10T14:00:00Z', prepare: waitForTimer },
  {
    name: 'field-brightness',
    path: DEATH_VALLEY_PATH,
    async prepare(app) {
      await app.page.getByRole('button', { name: 'Screen brightness' }).click();
      await app.page.getByRole('radiogroup').waitFor();
    },
  },
] satisfies Scene[];
