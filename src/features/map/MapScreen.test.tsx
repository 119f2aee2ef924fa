import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker, Overlay } from 'react-native-maps';

import { createDeviceMap } from '@/services/map';
import { renderScreen } from '@test/support/renderScreen';
import { openTestRuntime } from '@test/support/testRuntime';

import { MapScreen } from './MapScreen';
import { TILE_TIMEOUT_MS } from './useTileStatus';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
// The library's JavaScript runs as it is. On import it looks for its native module and Google's view managers.
jest.mock('react-native-maps', () => {
  const { NativeModules, UIManager } = jest.requireActual('react-native');
  NativeModules.RNMapsAirModule = {};
  UIManager.hasViewManagerConfig = (name: string) => name.startsWith('AIRGoogleMap');
  return jest.requireActual('react-native-maps');
});

const getCamera = jest.spyOn(MapView.prototype, 'getCamera');
const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

const getGoogleMap = () => screen.UNSAFE_getByType(MapView);
const listMarkers = () => screen.UNSAFE_queryAllByType(Marker);
const findMarker = (pattern: RegExp) =>
  listMarkers().find(({ props }) => pattern.test(props.accessibilityLabel));

async function renderMap(hasGoogleMapsKey: object = { [Platform.OS]: true }) {
  Constants.expoConfig!.extra = { hasGoogleMapsKey };
  const runtime = await openTestRuntime({ map: createDeviceMap() });
  await runtime.origin.selectDevicePosition();
  renderScreen(runtime, MapScreen);
  fireEvent(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 788 } },
  });
  await screen.findByRole('button', { name: /^Death Valley/ });
  await waitFor(() => expect(screen.queryByText(/forecast/)).toBeNull());
  return runtime;
}

async function loadTiles(): Promise<void> {
  fireEvent(screen.getByTestId('google-map', { includeHiddenElements: true }), 'mapReady');
  await act(async () => getGoogleMap().props.onMapLoaded());
}

async function renderGoogleMap() {
  const runtime = await renderMap();
  await loadTiles();
  return runtime;
}

async function moveGoogleCamera(latitude: number, longitude: number, zoom: number): Promise<void> {
  getCamera.mockResolvedValue({ center: { latitude, longitude }, zoom, heading: 0, pitch: 0 });
  await act(async () => getGoogleMap().props.onRegionChangeComplete());
}

test('with a key only for the other platform, the Google map is never mounted', async () => {
  await renderMap({ ios: true, android: true, [Platform.OS]: false });

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.getByText('Basic map, without roads')).toBeOnTheScreen();
});

test('the app’s own map covers the Google map until its tiles are drawn', async () => {
  await renderMap();
  expect(screen.getByTestId('drawn-map')).toBeOnTheScreen();

  await loadTiles();

  expect(screen.queryByTestId('drawn-map')).toBeNull();
  expect(getGoogleMap().props.provider).toBe('google');
  expect(setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 6 }));
});

test('tiles that do not load in time leave the app’s own map, and a retry can still succeed', async () => {
  await renderMap();

  act(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));
  expect(screen.getByText(/detailed map didn’t load/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await loadTiles();

  expect(screen.queryByTestId('drawn-map')).toBeNull();
});

test('going offline shows the app’s own map at the same place', async () => {
  const { environment } = await renderGoogleMap();
  await moveGoogleCamera(44.6, -110.5, 8);

  await act(async () => environment.store.setState({ isOnline: false }));

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.getByText('Offline · basic map')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Yellowstone/ })).toBeOnTheScreen();
});

test('a marker has the scorer’s total, and opens the place’s card', async () => {
  const runtime = await renderGoogleMap();
  const { total } = runtime.scorer.getState().getScore(await runtime.getPlace('us-deva'), '2027-04-09');

  await act(async () => findMarker(new RegExp(`^Death Valley. ${total} out of 100`))!.props.onPress());

  expect(screen.getByTestId('map-card')).toHaveTextContent(/Death Valley.*\d+\s(km|mi) W/);
  expect(screen.getByRole('img', { name: new RegExp(`^${total} out of 100`) })).toBeOnTheScreen();
});

test('the map press that Android sends with a marker press keeps the card open', async () => {
  await renderGoogleMap();
  await act(async () => findMarker(/^Death Valley/)!.props.onPress());

  act(() => getGoogleMap().props.onPress({ nativeEvent: { action: 'marker-press' } }));

  expect(screen.getByTestId('map-card')).toBeOnTheScreen();
});

test('pressing the selected marker closes its card', async () => {
  await renderGoogleMap();
  await act(async () => findMarker(/^Death Valley/)!.props.onPress());

  await act(async () => findMarker(/^Death Valley/)!.props.onPress());

  expect(screen.queryByTestId('map-card')).toBeNull();
});

test('a new Tonight origin moves the map there', async () => {
  const runtime = await renderGoogleMap();
  const park = await runtime.getPlace('nz-aoraki-mackenzie');

  await act(() => runtime.origin.selectPlace(park));

  expect(animateCamera.mock.calls[0]?.[0].center?.latitude).toBeCloseTo(park.lat);
});

test('offline, a world view gives the age of the cached forecasts instead of advising to zoom in', async () => {
  const { environment } = await renderGoogleMap();
  await moveGoogleCamera(20, -90, 2);

  await act(async () => environment.store.setState({ isOnline: false }));

  expect(screen.getByText(/Offline · stale forecast/)).toBeOnTheScreen();
  expect(screen.queryByText(/Zoom in to load/)).toBeNull();
});

test('a cluster shows the best score of its places', async () => {
  const { catalog, scorer } = await renderGoogleMap();
  await moveGoogleCamera(64.9, -18.5, 2);
  const parks = await catalog.listParksInCountry('IS');
  const bestTotal = Math.max(...parks.map((park) => scorer.getState().getScore(park, '2027-04-09').total));

  const marker = findMarker(new RegExp(`Best: (${parks.map(({ name }) => name).join('|')})`));

  expect(marker?.props.accessibilityLabel).toContain(`, ${bestTotal} out of 100`);
});

test('pressing a cluster zooms in', async () => {
  await renderGoogleMap();

  act(() => findMarker(/places\. Best/)!.props.onPress());

  expect(animateCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 8 }), expect.anything());
});

test('zooming out to the world requests no more forecasts', async () => {
  const { world } = await renderGoogleMap();
  const requestCount = world.requests.length;

  await moveGoogleCamera(20, 0, 2);

  expect(screen.getByText('Zoom in to load forecasts')).toBeOnTheScreen();
  expect(world.requests).toHaveLength(requestCount);
});

test('a glow overlay has the north-east and south-west corners of its Mercator tile', async () => {
  await renderGoogleMap();

  const bounds = screen.UNSAFE_getAllByType(Overlay).map(({ props }) => props.bounds);

  expect(bounds).toContainEqual([
    [expect.closeTo(40.9799, 4), -112.5],
    [expect.closeTo(21.943, 4), -135],
  ]);
});

test('night vision gives the Google map a style with no white or blue', async () => {
  const { settings } = await renderGoogleMap();

  await act(() => settings.update({ nightVision: 'on' }));

  const colors = JSON.stringify(getGoogleMap().props.customMapStyle).match(/#\w{6}/g)!;
  expect(Math.max(...colors.map((color) => parseInt(color.slice(5), 16)))).toBeLessThanOrEqual(0x1f);
});

test('a long press offers to save the spot, and requests its forecast rounded to 0.1°', async () => {
  const { world } = await renderGoogleMap();

  act(() =>
    getGoogleMap().props.onLongPress({
      nativeEvent: { coordinate: { latitude: 38.4287, longitude: -116.5885 } },
    }),
  );

  expect(await screen.findByRole('button', { name: 'Save spot here' })).toBeOnTheScreen();
  await waitFor(() => expect(world.requests.at(-1)?.searchParams.get('regionIds')).toBe('r-38.4--116.6'));
});

test('the list has the places in view, best first', async () => {
  await renderGoogleMap();

  fireEvent.press(screen.getByRole('button', { name: 'List the places in view' }));
  await act(() => jest.runOnlyPendingTimersAsync());

  const totals = (await screen.findAllByTestId('map-list-row')).map(({ props }) =>
    Number(/(\d+) out of/.exec(props.accessibilityLabel)?.[1]),
  );
  expect(totals).toHaveLength(20);
  expect(totals).toEqual([...totals].sort((first, second) => second - first));
});

test('the locate button centres the map on the device', async () => {
  const { services } = await renderGoogleMap();
  jest.mocked(services.location.getPosition).mockResolvedValue({ lat: 40, lon: -100 });

  fireEvent.press(screen.getByRole('button', { name: 'Show my location' }));

  await waitFor(() => expect(findMarker(/Your location/)).toBeDefined());
  expect(animateCamera.mock.calls[0]?.[0].center).toEqual({
    latitude: expect.closeTo(40),
    longitude: expect.closeTo(-100),
  });
});
