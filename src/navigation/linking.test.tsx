import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { createFakeNotifications } from '@test/support/fakes/notifications';
import { createTestServices, createTestWorld } from '@test/support/testServices';

import { createLinking } from './linking';
import type { RootStackParams } from './routes';

jest.mock('expo-linking', () => ({
  createURL: () => 'duskline:///',
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(() => null),
  addEventListener: () => ({ remove: jest.fn() }),
}));

const Stack = createNativeStackNavigator<RootStackParams>();
const EmptyScreen = () => null;
const NIGHT_PATH = '/place/us-deva/night/2027-04-10';
const NIGHT_ROUTES = [
  { name: 'Tabs' },
  { name: 'Night', params: { placeId: 'us-deva', nightDate: '2027-04-10' } },
];

async function launchNavigator(launchPath: string | null) {
  const notifications = Object.assign(createFakeNotifications(), { launchPath });
  const navigation = createNavigationContainerRef<RootStackParams>();
  render(
    <NavigationContainer
      ref={navigation}
      linking={createLinking({ ...createTestServices(createTestWorld()), notifications })}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="Night" component={EmptyScreen} />
        <Stack.Screen name="AddSpot" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  return { notifications, listRoutes: () => navigation.getRootState()?.routes };
}

test('a tap that launches the app opens the night above the tabs', async () => {
  const { listRoutes } = await launchNavigator(NIGHT_PATH);

  expect(listRoutes()).toMatchObject(NIGHT_ROUTES);
});

test('a tap while the app runs opens the night', async () => {
  const { notifications, listRoutes } = await launchNavigator(null);

  act(() => notifications.tap(NIGHT_PATH));

  expect(listRoutes()).toMatchObject(NIGHT_ROUTES);
});

test('a link that launches the app opens its route', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce(`duskline:/${NIGHT_PATH}`);

  const { listRoutes } = await launchNavigator(null);

  expect(listRoutes()).toMatchObject(NIGHT_ROUTES);
});

test('a link cannot pass text as the coordinates of a new spot', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('duskline://saved/add?coordinates=text');

  const { listRoutes } = await launchNavigator(null);

  expect(listRoutes()?.[1]).toMatchObject({ name: 'AddSpot', params: { coordinates: undefined } });
});
