import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@test/support/renderScreen';
import { openTestRuntime } from '@test/support/testRuntime';

import { TonightScreen } from './TonightScreen';

async function renderTonight() {
  const runtime = await openTestRuntime();
  await runtime.origin.selectDevicePosition();
  renderScreen(runtime, TonightScreen);
  await screen.findByText(/Forecast updated/);
  return runtime;
}

function adjustDial(actionName: string) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('the first run does not ask for location before the user does', async () => {
  const runtime = await openTestRuntime();

  renderScreen(runtime, TonightScreen);

  expect(await screen.findByText('Find your darkest sky')).toBeOnTheScreen();
  expect(runtime.services.location.requestPermission).not.toHaveBeenCalled();
});

test('a screen reader increment gives the next date, place and score', async () => {
  await renderTonight();

  adjustDial('increment');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^Saturday, April 10\. .+\. \d+ out of 100/,
  });
});

test('each step plays one haptic, and none past the first night', async () => {
  const { services } = await renderTonight();

  adjustDial('decrement');
  adjustDial('increment');

  expect(services.haptics.playStep).toHaveBeenCalledTimes(1);
});
