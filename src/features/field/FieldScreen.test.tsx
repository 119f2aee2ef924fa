import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/components/screen/ThemeProvider';
import type { RootStackParams } from '@/navigation/routes';
import { RuntimeProvider } from '@/state/RuntimeProvider';
import { createFakeDisplay } from '@test/support/fakes/display';
import { openTestRuntime } from '@test/support/testRuntime';
import { createTestWorld, US_PREFERENCES } from '@test/support/testServices';

import { FieldScreen } from './FieldScreen';

const YELLOWSTONE_ID = 'point_44.4287_-110.5885';
const TROMSO_ID = 'point_69.649_18.955';
const BERLIN_ID = 'point_52.520_13.405';

const Stack = createNativeStackNavigator<RootStackParams>();
const EmptyScreen = () => null;

/** Opens Field mode above another screen, in a stack that freezes covered screens as the app's does. */
async function openField({
  placeId = YELLOWSTONE_ID,
  now = '2027-01-09T01:00:00Z',
  display = createFakeDisplay(),
} = {}) {
  const runtime = await openTestRuntime({ display }, { ...createTestWorld(), nowMs: Date.parse(now) });
  const navigation = createNavigationContainerRef<RootStackParams>();
  render(
    <RuntimeProvider runtime={runtime}>
      <ThemeProvider>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'Tabs' }, { name: 'Field', params: { placeId } }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
            <Stack.Screen name="Tabs" component={EmptyScreen} />
            <Stack.Screen name="Field" component={FieldScreen} />
            <Stack.Screen name="SkyChart" component={EmptyScreen} />
            <Stack.Screen name="JournalEditor" component={EmptyScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </ThemeProvider>
    </RuntimeProvider>,
  );
  await screen.findByRole('timer');
  await runAndFlush(() => undefined);
  return {
    ...runtime,
    display,
    navigation,
    setForeground: (isForeground: boolean) =>
      runAndFlush(() => runtime.environment.store.setState({ isForeground, isActive: isForeground })),
    advanceClock: (durationMs: number) =>
      runAndFlush(() => {
        runtime.world.nowMs += durationMs;
        runtime.environment.readClock();
        jest.advanceTimersByTime(1_000);
      }),
  };
}

function runAndFlush(action: () => unknown) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function pressControl(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await runAndFlush(() => undefined);
}

const getDigits = () =>
  screen.getByText(/^(\d+:)?\d\d:\d\d$/, { includeHiddenElements: true }).props.children;
const getSpokenText = () => screen.getByRole('timer').props['aria-label'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('countdown', () => {
  test('dusk is at the place’s 18:44, before and after the device changes zone', async () => {
    const { environment } = await openField();

    for (const timeZone of ['Europe/Berlin', 'America/Denver']) {
      await runAndFlush(() => environment.store.setState({ preferences: { ...US_PREFERENCES, timeZone } }));
      expect(getSpokenText()).toMatch(/^True darkness in 4[45]\smin, at 6:4[45]\sPM$/);
    }
  });

  test('at 01:00 darkness is in progress, and a note belongs to the evening before', async () => {
    const { navigation } = await openField({ now: '2027-01-09T08:00:00Z' });
    expect(getSpokenText()).toMatch(/^5\sh\s\d\d of true darkness left/);

    await pressControl('Add a note');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'JournalEditor',
      params: { placeId: YELLOWSTONE_ID, nightDate: '2027-01-08', isNightVision: true },
    });
  });

  test('the digits change each second and the spoken text at most once a minute', async () => {
    const { advanceClock, services } = await openField();
    const [digits, spokenTexts] = [new Set(), new Set()];

    for (let second = 0; second < 10; second++) {
      await advanceClock(1_000);
      digits.add(getDigits());
      spokenTexts.add(getSpokenText());
    }

    expect(digits.size).toBe(10);
    expect(spokenTexts.size).toBeLessThanOrEqual(2);
    expect(services.system.announce).not.toHaveBeenCalled();
  });

  test('the start of darkness is announced once', async () => {
    const { advanceClock, services } = await openField();

    await advanceClock(50 * 60_000);
    await advanceClock(60_000);

    expect(jest.mocked(services.system.announce).mock.calls).toEqual([['True darkness has begun.']]);
  });

  test('after darkness it counts down to sunrise', async () => {
    await openField({ now: '2027-01-09T14:00:00Z' });

    expect(getSpokenText()).toMatch(/^Sunrise in/);
    expect(screen.getByText(/^True darkness ended at 6:\d\d\sAM/)).toBeOnTheScreen();
  });

  test('without darkness it gives the darkest time and the date that darkness returns', async () => {
    await openField({ placeId: BERLIN_ID, now: '2027-06-07T19:00:00Z' });

    expect(getSpokenText()).toMatch(/^No true darkness\. Darkest at about 1:0\d\sAM$/);
    expect(screen.getByText(/^Darkness returns on Jul/)).toBeOnTheScreen();
  });

  test('in polar day the ring says that the Sun stays up', async () => {
    await openField({ placeId: TROMSO_ID, now: '2027-06-21T20:00:00Z' });

    expect(getSpokenText()).toBe('No true darkness. The Sun stays up');
  });

  test('in polar night the ring counts down, above a note that the Sun stays down', async () => {
    await openField({ placeId: TROMSO_ID, now: '2026-12-10T14:00:00Z' });

    expect(getSpokenText()).toMatch(/^True darkness in/);
    expect(screen.getByText('The Sun stays down')).toBeOnTheScreen();
  });
});

describe('display', () => {
  test('entering lowers the brightness to 30% and leaving restores it', async () => {
    const { display } = await openField();
    expect(display.wakeLockTags.size).toBe(1);

    await pressControl('Leave Field mode');

    expect(display.levels).toEqual([0.8, 0.3, 0.8]);
    expect(display.wakeLockTags.size).toBe(0);
  });

  test.each([0.05, null])('a brightness of %s is never changed', async (initialLevel) => {
    const { display } = await openField({ display: createFakeDisplay(initialLevel) });

    await pressControl('Leave Field mode');

    expect(display.levels).toEqual([initialLevel]);
  });

  test.each([
    ['Where to look', 'SkyChart'],
    ['Add a note', 'JournalEditor'],
  ])('the screen stays dim, awake and red under "%s"', async (buttonName, routeName) => {
    const { display, navigation } = await openField();

    await pressControl(buttonName);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: routeName, params: { isNightVision: true } });
    expect(display.levels).toEqual([0.8, 0.3]);
    expect(display.wakeLockTags.size).toBe(1);
  });

  test('the background restores the brightness and the return dims again, also under the chart', async () => {
    const { display, setForeground } = await openField();
    await pressControl('Where to look');

    await setForeground(false);
    await setForeground(true);

    expect(display.levels).toEqual([0.8, 0.3, 0.8, 0.3]);
  });

  test('choosing a lower level does not pass through the original level', async () => {
    const { display } = await openField();

    await pressControl('Screen brightness');
    await pressControl('10%', 'radio');

    expect(display.levels).toEqual([0.8, 0.3, 0.1]);
  });

  test('a refused brightness change is shown', async () => {
    await openField({
      display: { ...createFakeDisplay(), setBrightness: () => Promise.reject(new Error('Refused')) },
    });

    expect(screen.getByText(/couldn’t be dimmed/)).toBeOnTheScreen();
  });
});
