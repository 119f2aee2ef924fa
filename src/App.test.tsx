import { fireEvent, render, screen } from '@testing-library/react-native';

import { openTestRuntime } from '@test/support/testRuntime';
import { createTestServices, createTestWorld } from '@test/support/testServices';

import { App } from './App';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'duskline://',
  getLinkingURL: () => null,
  clearInitialURL: jest.fn(),
}));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => jest.restoreAllMocks());

test('a crashed screen offers a new start that leads back to the app', async () => {
  const { services } = await openTestRuntime();
  let shouldCrash = true;
  function CrashingComponent() {
    if (shouldCrash) throw new Error('Render failed');
    return null;
  }
  render(
    <App services={services}>
      <CrashingComponent />
    </App>,
  );
  const restartButton = await screen.findByRole('button', { name: 'Start again' });
  shouldCrash = false;

  fireEvent.press(restartButton);

  expect(await screen.findByText('Find your darkest sky')).toBeOnTheScreen();
});

test('data from a newer version is left alone, and the message asks for an update', async () => {
  const services = createTestServices(createTestWorld());
  await (await services.databases.openUserData()).execAsync('PRAGMA user_version = 99');

  render(<App services={services} />);

  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
});
