import { createFakeDisplay } from '@test/support/fakes/display';

import { createScreenDimmer } from './screenDimmer';

test('a restore that is requested during dimming runs after it', async () => {
  const display = createFakeDisplay(0.8);
  const dimmer = createScreenDimmer(display);

  await Promise.all([dimmer.dim(null), dimmer.restore()]);

  expect(display.levels).toEqual([0.8, 0.3, 0.8]);
});

test('a chosen level never exceeds the level from before dimming', async () => {
  const display = createFakeDisplay(0.05);
  const dimmer = createScreenDimmer(display);

  await dimmer.dim(0.02);
  await dimmer.dim(0.3);

  expect(display.levels).toEqual([0.05, 0.02, 0.05]);
});

test('a chosen level applies when the current level is unknown', async () => {
  const display = createFakeDisplay(null);

  await createScreenDimmer(display).dim(0.1);

  expect(display.levels).toEqual([null, 0.1]);
});

test('a failed call does not block the next one', async () => {
  const display = createFakeDisplay(0.8);
  jest.spyOn(display, 'getBrightness').mockRejectedValueOnce(new Error('No activity'));
  const dimmer = createScreenDimmer(display);

  await expect(dimmer.dim(null)).rejects.toThrow('No activity');
  await dimmer.dim(null);

  expect(display.levels).toEqual([0.8, 0.3]);
});
