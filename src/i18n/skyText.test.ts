import { getSkyCatalog } from '@/data/sky/skyCatalog';
import { DEATH_VALLEY, listSkyItems } from '@test/support/sky';
import { US_PREFERENCES } from '@test/support/testServices';

import { createLocalizer } from './localizer';
import { describeSkyEvent, describeTargetName } from './skyText';

const localizer = createLocalizer({ language: 'en', units: 'metric' }, US_PREFERENCES);

test.each([
  ['core', 'Milky Way core'],
  ['planet:mars', 'Mars'],
  ['star:32349', 'Sirius'],
  ['constellation:Ori', 'Orion'],
  ['shower:perseids', 'Perseids'],
  ['sight:pleiades', 'Pleiades'],
  ['planet:pluto', null],
  ['constructor:name', null],
  ['', null],
])('the name of target "%s" is %s', (targetId, expectedName) => {
  expect(describeTargetName(localizer, targetId, getSkyCatalog())).toBe(expectedName);
});

test.each([
  ['lunarEclipse', '2025-03-13', 'Total lunar eclipse'],
  ['meteorShower', '2026-08-12', 'Perseids peak'],
] as const)('the %s of %s is titled "%s"', (kind, nightDate, expectedTitle) => {
  const [item] = listSkyItems(kind, DEATH_VALLEY, nightDate);

  expect(describeSkyEvent(localizer, item!)).toBe(expectedTitle);
});
