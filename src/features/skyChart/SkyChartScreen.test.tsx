import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button, View } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { RootStackParams } from '@/navigation/routes';
import { createFakeDisplay } from '@test/support/fakes/display';
import { createFakeMotion } from '@test/support/fakes/motion';
import { renderScreen } from '@test/support/renderScreen';
import { BEFORE_DAWN_MS } from '@test/support/skyChart';
import { openTestRuntime } from '@test/support/testRuntime';
import { createTestWorld } from '@test/support/testServices';

import { SkyChartScreen } from './SkyChartScreen';

const mockOnCanvasRender = jest.fn();

// A profiler reports a render of any component inside the canvas, the star field included.
jest.mock('./ChartCanvas', () => {
  const { ChartCanvas } = jest.requireActual('./ChartCanvas');
  const { Profiler } = jest.requireActual('react');
  return {
    ChartCanvas: (props: object) => (
      <Profiler id="canvas" onRender={mockOnCanvasRender}>
        <ChartCanvas {...props} />
      </Profiler>
    ),
  };
});

/** The magnetic direction of the Milky Way's core at `BEFORE_DAWN_MS`. */
const CORE = { azimuthDegrees: 151, altitudeDegrees: 22 };
const Stack = createNativeStackNavigator<RootStackParams>();

function SettingsButton() {
  const navigation = useNavigation();
  return <Button title="Open settings" onPress={() => navigation.navigate('Settings')} />;
}

afterEach(() => jest.useRealTimers());

async function renderChart(
  { hasSensors }: { hasSensors: boolean },
  params: Partial<RootStackParams['SkyChart']> = {},
) {
  const motion = createFakeMotion(hasSensors);
  const display = createFakeDisplay();
  const runtime = await openTestRuntime({ motion, display }, { ...createTestWorld(), nowMs: BEFORE_DAWN_MS });
  jest.useFakeTimers();
  renderScreen(runtime, () => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="SkyChart"
        initialParams={{ placeId: 'us-deva', ...params }}
        component={SkyChartScreen}
        layout={({ children }) => (
          <>
            {children}
            <SettingsButton />
          </>
        )}
      />
      <Stack.Screen name="Settings" component={View} />
    </Stack.Navigator>
  ));
  // The place loads first, and then the glow of its towns.
  await act(() => jest.advanceTimersByTimeAsync(50));
  await act(() => jest.advanceTimersByTimeAsync(50));

  const setLayout = (testId: string, y: number, height: number) =>
    fireEvent(screen.getByTestId(testId), 'layout', {
      nativeEvent: { layout: { x: 0, y, width: 390, height } },
    });
  setLayout('sky-chart', 0, 844);
  setLayout('uncovered-sky', 90, 560);

  function pointPhone(position: typeof CORE, durationMs = 800) {
    motion.pointAt(position);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      runtime.world.nowMs += 100;
      act(() => jest.advanceTimersByTime(100));
    }
  }
  return { ...runtime, motion, display, pointPhone };
}

const readAntaresStyle = () =>
  getAnimatedStyle(screen.getByTestId('label:star:80763', { includeHiddenElements: true }));

test('a sensor update redraws the sky without a React render of it', async () => {
  const { pointPhone } = await renderChart({ hasSensors: true }, { targetId: 'core' });
  pointPhone({ azimuthDegrees: 200, altitudeDegrees: 30 });
  const previousStyle = readAntaresStyle();
  const renderCount = mockOnCanvasRender.mock.calls.length;

  pointPhone(CORE);

  expect(readAntaresStyle()).not.toEqual(previousStyle);
  expect(mockOnCanvasRender).toHaveBeenCalledTimes(renderCount);
});

test('a shaking hand on the target plays one haptic', async () => {
  const { pointPhone, services } = await renderChart({ hasSensors: true }, { targetId: 'core' });

  for (const offset of [40, 0, 7, 0]) pointPhone({ ...CORE, azimuthDegrees: CORE.azimuthDegrees + offset });

  expect(screen.getByText('Straight ahead: Milky Way core')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('directions go to the screen reader until the user switches speech on', async () => {
  const { pointPhone, services } = await renderChart({ hasSensors: true }, { targetId: 'core' });
  const position = { ...CORE, azimuthDegrees: CORE.azimuthDegrees + 40 };
  pointPhone(position);
  expect(services.system.announce).toHaveBeenCalledWith('Turn left 40 degrees');
  expect(services.speech.speak).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('switch', { name: 'Spoken directions' }));
  pointPhone(position, 3200);

  expect(jest.mocked(services.speech.speak).mock.calls).toEqual([['Turn left 40 degrees', 'en-US']]);
});

test('the sensors stop in the background and start again in the foreground', async () => {
  const { motion, environment } = await renderChart({ hasSensors: true });

  await act(async () => environment.store.setState({ isForeground: false }));
  expect(motion.isRunning()).toBe(false);

  await act(async () => environment.store.setState({ isForeground: true }));
  expect(motion.isRunning()).toBe(true);
});

test('the sensors stop when another screen covers the chart', async () => {
  const { motion } = await renderChart({ hasSensors: true });
  expect(motion.isRunning()).toBe(true);

  fireEvent.press(screen.getByText(/Open settings/i));

  expect(motion.isRunning()).toBe(false);
});

test('the sensors stop when the chart is closed', async () => {
  const { motion } = await renderChart({ hasSensors: true });

  screen.unmount();

  expect(motion.isRunning()).toBe(false);
});

test('the screen stays awake only while the chart follows the phone', async () => {
  const { display } = await renderChart({ hasSensors: true });
  expect(display.wakeLockTags.size).toBe(1);

  fireEvent.press(screen.getByRole('switch', { name: 'Follow the phone' }));

  expect(display.wakeLockTags.size).toBe(0);
});

test('a screen reader steps the time by 10 minutes', async () => {
  await renderChart({ hasSensors: false });

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^3:50\sAM$/ });
});

test.each([
  ['southern cross', 'Crux'],
  ['the plough', 'Ursa Major'],
  ['Little Dipper', 'Ursa Minor'],
  ['north star', 'Polaris'],
])('the search for "%s" finds %s', async (query, expectedName) => {
  await renderChart({ hasSensors: false });
  fireEvent.press(screen.getByRole('button', { name: 'Find something in the sky' }));

  fireEvent.changeText(screen.getByLabelText('Search the sky'), query);

  expect(screen.getByRole('button', { name: new RegExp(`^${expectedName}`) })).toBeOnTheScreen();
});

test('an unknown target and an impossible time open the plain chart', async () => {
  await renderChart({ hasSensors: false }, { targetId: 'planet:vulcan', timeMs: 1e20 });

  expect(screen.getByText('Night of Friday, April 9')).toBeOnTheScreen();
});
