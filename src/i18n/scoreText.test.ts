import type { NightScore } from '@/domain/scoring/types';
import { US_PREFERENCES } from '@test/support/testServices';

import { createLocalizer } from './localizer';
import { describeLimit, describeUnknownFeeds } from './scoreText';

const localizer = createLocalizer({ language: 'en', units: 'metric' }, US_PREFERENCES);
const UNLIMITED = {
  total: 90,
  capPart: null,
  weakPart: null,
  smokeCapped: false,
  cloudSource: 'forecast',
  cloudPct: 54,
  night: { darkness: { startMs: 0, endMs: 1 }, moonIllumination: 0, darknessHours: 8 },
};

test.each([
  [{}, null],
  [{ capPart: 'moon' }, 'Moonlight caps this night'],
  [{ capPart: 'cloud', cloudSource: 'usual' }, 'Usual clouds cap this night'],
  [{ capPart: 'darkHours', night: { darkness: null } }, 'No true darkness'],
  [{ smokeCapped: true, total: 40 }, 'Heavy smoke caps this night'],
  [{ smokeCapped: true, total: 40, capPart: 'moon' }, 'Heavy smoke caps this night'],
  [{ smokeCapped: true, total: 18, capPart: 'moon' }, 'Moonlight caps this night · Heavy smoke'],
  [{ weakPart: 'cloud' }, 'About 55% cloud'],
])('the limit of %j is %j', (changes, expected) => {
  expect(describeLimit(localizer, { ...UNLIMITED, ...changes } as NightScore)).toBe(expected);
});

test.each([
  [[0], [6], null],
  [[0], [null], 'Smoke unknown'],
  [[], [6], 'Forecast unknown'],
  [[null], [], 'Forecast and smoke unknown'],
])('cloudPct %j with pm25 %j gives %j', (cloudPct, pm25, expected) => {
  expect(
    describeUnknownFeeds(localizer, { startMs: 0, fetchedAtMs: 0, weatherCode: [], cloudPct, pm25 }),
  ).toBe(expected);
});
