import type { Scene } from './support/scene';
import {
  BEFORE_DAWN,
  DEATH_VALLEY_CHART,
  pointPhone,
  restartWithSensors,
  waitForChart,
} from '../e2e/support/skyChart';

const CORE_CHART = `${DEATH_VALLEY_CHART}?targetId=core`;
const beforeDawn = { path: DEATH_VALLEY_CHART, now: BEFORE_DAWN };

export default [
  { name: 'skyChart-static', path: DEATH_VALLEY_CHART, prepare: waitForChart },
  {
    name: 'skyChart-following',
    ...beforeDawn,
    async prepare(app) {
      await restartWithSensors(app, DEATH_VALLEY_CHART);
      await pointPhone(app, 75, 27);
    },
  },
  {
    name: 'skyChart-target-arrow',
    ...beforeDawn,
    async prepare(app) {
      await restartWithSensors(app, CORE_CHART);
      await pointPhone(app, 205, 30);
      await app.getByText(/Turn left/).waitFor();
    },
  },
  {
    name: 'skyChart-target-found',
    ...beforeDawn,
    async prepare(app) {
      await restartWithSensors(app, CORE_CHART);
      await pointPhone(app, 152, 23);
      await app.getByText(/Straight ahead/).waitFor();
    },
  },
  { name: 'skyChart-target-below-horizon', path: CORE_CHART, prepare: waitForChart },
  {
    name: 'skyChart-moon',
    path: `${DEATH_VALLEY_CHART}?targetId=moon`,
    now: '2027-04-11T03:10:00Z',
    prepare: waitForChart,
  },
  {
    name: 'skyChart-list',
    path: DEATH_VALLEY_CHART,
    async prepare(app) {
      await app.page.getByRole('button', { name: 'Find something in the sky' }).click();
      await app.page.getByRole('tab', { name: 'Stars' }).waitFor();
    },
  },
  {
    name: 'skyChart-daytime',
    path: DEATH_VALLEY_CHART,
    now: '2027-04-09T19:30:00Z',
    async prepare(app) {
      await app.page.getByRole('button', { name: 'Now' }).click();
      await app.getByText(/The Sun is up/).waitFor();
    },
  },
  {
    name: 'skyChart-southern',
    path: '/place/nz-aoraki-mackenzie/sky?targetId=constellation:Cru',
    now: '2027-01-08T11:30:00Z',
    prepare: waitForChart,
  },
  {
    name: 'skyChart-town-glow',
    now: BEFORE_DAWN,
    async prepare(app) {
      await restartWithSensors(app, '/place/us-jotr/sky');
      await pointPhone(app, 230, 22);
    },
  },
] satisfies Scene[];
