import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderScreen } from '@test/support/renderScreen';
import { openTestRuntime, type TestRuntime } from '@test/support/testRuntime';
import { createTestWorld } from '@test/support/testServices';

import { PlaceScreen } from './PlaceScreen';

const getTimeline = () => screen.getByLabelText('Next 30 nights');
const pressLabel = (label: string) => fireEvent.press(screen.getByLabelText(label));
const getPlaybackSignal = ({ services }: TestRuntime) =>
  jest.mocked(services.audio.playWav).mock.calls[0]![1].signal;
const listHourLabels = () =>
  within(screen.getByTestId('hourly-weather'))
    .getAllByTestId('hour-label')
    .map((label) => label.props.children.replace(/\s/, ' '));

async function renderPlace(placeId: string, now = '2027-04-09T21:00:00Z') {
  const runtime = await openTestRuntime({}, { ...createTestWorld(), nowMs: Date.parse(now) });
  renderScreen(runtime, PlaceScreen, { placeId });
  await waitFor(() => expect(getTimeline()).toHaveAccessibilityValue({ text: /Forecast$/ }), {
    timeout: 20_000,
  });
  return runtime;
}

jest.setTimeout(60_000);

test('a screen reader increment on the timeline gives the next night, and selects it for the whole screen', async () => {
  await renderPlace('us-deva');

  fireEvent(getTimeline(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(getTimeline()).toHaveAccessibilityValue({
    text: /^Saturday, April 10\. \d+ out of 100.*Waxing crescent/,
  });
  expect(screen.getByText('Sat, Apr 10 · next night')).toBeOnTheScreen();
});

test('under the midnight sun the timeline names no highest or lowest night', async () => {
  await renderPlace('point_69.649_18.955', '2027-06-21T15:00:00Z');

  expect(screen.getByText('All 30 nights score 10.')).toBeOnTheScreen();
});

describe('the weather table', () => {
  test('loses and repeats no hour on the night that daylight saving time starts', async () => {
    await renderPlace('point_32.174_-107.797', '2026-03-07T20:00:00Z');

    fireEvent.press(screen.getByText('Weather'));

    expect(listHourLabels()).toEqual([
      '7p',
      '8p',
      '9p',
      '10p',
      '11p',
      '12a',
      '1a',
      '3a',
      '4a',
      '5a',
      '6a',
      '7a',
    ]);
    expect(screen.getByText('Times in UTC−7 → UTC−6')).toBeOnTheScreen();
  });

  test('labels the 13:00 UTC sample 18:45 in Asia/Kathmandu', async () => {
    await renderPlace('point_27.960_86.710', '2027-01-09T06:00:00Z');

    fireEvent.press(screen.getByText('Weather'));

    // Civil dusk is just after 12:00 UTC, so the night's first sample is the one at 13:00 UTC.
    expect(listHourLabels().slice(0, 2)).toEqual(['6:45 PM', '7:45 PM']);
  });

  test('shows no cached cloud values once the forecast is switched off', async () => {
    const { settings } = await renderPlace('us-deva');
    fireEvent.press(screen.getByText('Weather'));

    await act(() => settings.update({ feeds: { ...settings.store.getState().feeds, forecast: false } }));

    expect(screen.getByLabelText(/^9:00\sPM\. Cloud %: unknown\. Low: unknown.*Smoke: 6/)).toBeOnTheScreen();
    expect(screen.queryByText('Three models')).toBeNull();
  });
});

describe('the audio graph', () => {
  async function startAudioGraph() {
    const runtime = await renderPlace('us-deva');
    pressLabel('Play the 30 scores as sound');
    expect(getPlaybackSignal(runtime).aborted).toBe(false);
    return runtime;
  }

  test('stops on the stop button', async () => {
    const runtime = await startAudioGraph();

    pressLabel('Stop the sound');

    expect(getPlaybackSignal(runtime).aborted).toBe(true);
    expect(await screen.findByLabelText('Play the 30 scores as sound')).toBeOnTheScreen();
  });

  test('stops when another tab is opened', async () => {
    const runtime = await startAudioGraph();

    fireEvent.press(screen.getByText('Weather'));

    expect(getPlaybackSignal(runtime).aborted).toBe(true);
  });

  test('stops when the app goes to the background', async () => {
    const runtime = await startAudioGraph();

    await act(async () => runtime.environment.store.setState({ isForeground: false }));

    expect(getPlaybackSignal(runtime).aborted).toBe(true);
  });

  test('says so when it cannot be played', async () => {
    const { services } = await renderPlace('us-deva');
    jest.mocked(services.audio.playWav).mockRejectedValue(new Error('no audio session'));

    pressLabel('Play the 30 scores as sound');

    expect(await screen.findByText(/sound couldn’t be played/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('a park gives its score and a link to the night', async () => {
    const { services } = await renderPlace('us-deva');

    pressLabel('Share this night');

    expect(services.system.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^Death Valley, Fri, Apr 9: \d+ out of 100[^]*duskline:\/\/place\/us-deva\?nightDate=2027-04-09$/,
      ),
    );
  });

  test('a position gives no coordinates', async () => {
    const { services } = await renderPlace('point_44.429_-110.589');

    pressLabel('Share this night');

    expect(services.system.shareText).toHaveBeenCalledWith(expect.not.stringMatching(/44\.4|110\.5/));
  });
});

test('a spot outside the glow grid says that its glow is assumed', async () => {
  await renderPlace('point_-77.850_166.670');

  expect(screen.getByText(/Sky glow is assumed/)).toBeOnTheScreen();
});

test('a failed save is shown, and the place stays unsaved', async () => {
  const { database } = await renderPlace('us-deva');
  jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('disk full'));

  pressLabel('Save this place');

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save this place')).toBeOnTheScreen();
});
