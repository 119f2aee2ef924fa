import type { ReactElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { WidgetSize } from '@/services/widgets';
import { NIGHT_VISION_PALETTE } from '@/theme/palettes';
import { buildWidgetModels, listColors, WIDGET_STATES, type WidgetModels } from '@test/support/widgets';

import { AndroidWidget } from './AndroidWidget';
import type { NightModel, WidgetModel } from './widgetModel';

// The library converts a widget only on its way to the native module, which it looks up on Android alone.
jest.mock('react-native-android-widget', () => {
  const { NativeModules: nativeModules, Platform } = jest.requireActual('react-native');
  nativeModules.AndroidWidget = { drawWidgetById: jest.fn() };
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const library = jest.requireActual('react-native-android-widget');
  platform.restore();
  return library;
});

interface WidgetNode {
  props: Record<string, unknown>;
  children?: WidgetNode[];
}

const SIZES = [
  { width: 140, height: 110 },
  { width: 170, height: 190 },
  { width: 280, height: 110 },
  { width: 350, height: 190 },
];

let models: WidgetModels;

beforeAll(async () => {
  models = await buildWidgetModels();
});

/** The tree that the library sends to the native module. */
async function convertWidget(widget: ReactElement): Promise<WidgetNode> {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(widget));
  await registerTask.mock.lastCall![1]()({ widgetAction: 'WIDGET_UPDATE' });
  return NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0].light;
}

function listTexts({ props, children = [] }: WidgetNode): unknown[] {
  return [props.text ?? [], ...children.map(listTexts)].flat();
}

async function renderWidget(model: WidgetModel, size: WidgetSize) {
  const tree = await convertWidget(<AndroidWidget model={model} size={size} />);
  return { tree, text: listTexts(tree).join('\n') };
}

describe.each(SIZES)('at $width × $height dp', (size) => {
  it('shows the total', async () => {
    expect((await renderWidget(models.clear, size)).text).toContain(
      String((models.clear as NightModel).total),
    );
  });

  it.each([
    ['clear', /Death Valley\n(Best hours )?\d+:\d\d\sPM – \d:\d\d\sAM\nWeather: Open-Meteo/],
    ['capped', /Clouds cap this night/],
    ['stale', /Forecast over 2 days old/],
    ['empty', /No saved places/],
    ['expired', /Scores out of date/],
  ] as const)('when %s shows %s', async (state, expected) => {
    expect((await renderWidget(models[state], size)).text).toMatch(expected);
  });

  it.each(WIDGET_STATES)('has a link and a spoken summary when %s', async (state) => {
    expect((await renderWidget(models[state], size)).tree.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: models[state].url },
      accessibilityLabel: models[state].spokenSummary,
    });
  });

  it('uses only the night-vision palette in night vision', async () => {
    const { tree } = await renderWidget(models.nightVision, size);
    // Gaps are drawn in a fully transparent colour.
    const colors = listColors(JSON.stringify(tree).replace(/#00f{6}/gi, ''));

    expect(colors).toContain(NIGHT_VISION_PALETTE.text);
    expect(listColors(NIGHT_VISION_PALETTE)).toEqual(expect.arrayContaining(colors));
  });
});

it('shows the four parts only when it is wide and tall', async () => {
  const hasParts = [];
  for (const size of SIZES) hasParts.push((await renderWidget(models.clear, size)).text.includes('Glow'));

  expect(hasParts).toEqual([false, false, false, true]);
});
