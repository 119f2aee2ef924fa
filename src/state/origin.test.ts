import { openTestRuntime, restartTestRuntime } from '@test/support/testRuntime';

test('the device position uses the 0.5° forecast cell', async () => {
  const { origin } = await openTestRuntime();

  await origin.selectDevicePosition();

  expect(origin.store.getState().origin?.regionId).toBe('r-36.0--115.0');
});

test('a chosen place is the origin after a restart', async () => {
  const runtime = await openTestRuntime();
  await runtime.origin.selectPlace(await runtime.getPlace('us-yell'));

  const { origin } = await restartTestRuntime(runtime);

  expect(origin.store.getState().origin?.name).toBe('Yellowstone');
});

test('an origin outlives its catalog row', async () => {
  const { origin, settings } = await openTestRuntime();
  await settings.update({ origin: { placeId: 'town-removed', lat: 48.137, lon: 11.575 } });

  await origin.reload();

  expect(origin.store.getState().origin).toMatchObject({ lat: 48.137, timeZone: 'Europe/Berlin' });
});

test('a refresh follows the device', async () => {
  const { origin, services } = await openTestRuntime();
  await origin.selectDevicePosition();
  jest.mocked(services.location.getPermission).mockResolvedValue('granted');
  jest.mocked(services.location.getPosition).mockResolvedValue({ lat: 37, lon: -113 });

  await origin.refreshDevicePosition();

  expect(origin.store.getState().origin).toMatchObject({ lat: 37, lon: -113 });
});

test('a refresh leaves a chosen place alone', async () => {
  const runtime = await openTestRuntime();
  await runtime.origin.selectPlace(await runtime.getPlace('us-yell'));

  await runtime.origin.refreshDevicePosition();

  expect(runtime.services.location.getPosition).not.toHaveBeenCalled();
});
