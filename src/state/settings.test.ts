import { openTestRuntime } from '@test/support/testRuntime';

test('a failed write restores the stored value', async () => {
  const { settings, services } = await openTestRuntime();
  jest.spyOn(await services.databases.openUserData(), 'runAsync').mockRejectedValue(new Error('disk full'));

  await expect(settings.update({ radiusKm: 300 })).rejects.toThrow('disk full');

  expect(settings.store.getState().radiusKm).toBe(150);
});

test('a radius outside its range is refused', async () => {
  const { settings } = await openTestRuntime();

  await expect(settings.update({ radiusKm: 501 })).rejects.toThrow('radiusKm');
});
