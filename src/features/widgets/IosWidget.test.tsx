import { runInNewContext } from 'node:vm';

import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { render } from '@testing-library/react-native';
import type { WidgetEnvironment, WidgetFamily } from 'expo-widgets';
import { jsx, jsxs } from 'react/jsx-runtime';

import { NIGHT_VISION_PALETTE } from '@/theme/palettes';
import { buildWidgetModels, listColors, WIDGET_STATES, type WidgetModels } from '@test/support/widgets';

import { IosWidget } from './IosWidget';
import type { NightModel, WidgetModel } from './widgetModel';

const HOME_FAMILIES = ['systemSmall', 'systemMedium'] as const;
const DETAILED_FAMILIES = [...HOME_FAMILIES, 'accessoryRectangular'] as const;
const TEXT_FAMILIES = [...DETAILED_FAMILIES, 'accessoryInline'] as const;
const FAMILIES = [...TEXT_FAMILIES, 'accessoryCircular'] as const;
const IOS_17_ENVIRONMENT = { widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 } };

let models: WidgetModels;

beforeAll(async () => {
  models = await buildWidgetModels();
});

/** Evaluates the layout string as the extension does: in a context that has only @expo/ui and the JSX runtime. */
function renderWidget(
  model: WidgetModel | undefined,
  widgetFamily: WidgetFamily,
  environment: Partial<WidgetEnvironment> = IOS_17_ENVIRONMENT,
) {
  const globals = { ...components, ...modifiers, _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsxs, _jsxFileName: '' };
  const layout = runInNewContext(`(${String(IosWidget)})`, globals);
  const { root, toJSON } = render(layout({ model }, { ...environment, widgetFamily }));
  const texts = root
    .findAll(({ type, props }) => typeof type === 'string' && props.text)
    .map(({ props }) => props.text);
  return { text: texts.join('\n'), modifiers: root.props.modifiers, tree: toJSON() };
}

it('is compiled to a string', () => {
  expect(typeof IosWidget).toBe('string');
});

it.each(WIDGET_STATES)('has a %s model without null, which a property list cannot store', (state) => {
  JSON.stringify(models[state], (_key, value) => {
    expect(value ?? null).not.toBeNull();
    return value;
  });
});

describe.each(FAMILIES)('%s', (family) => {
  it('shows the total', () => {
    expect(renderWidget(models.clear, family).text).toContain(String((models.clear as NightModel).total));
  });

  it.each(WIDGET_STATES)('has a link, a spoken summary and a background when %s', (state) => {
    expect(renderWidget(models[state], family).modifiers).toEqual(
      expect.arrayContaining([
        modifiers.widgetURL(models[state].url),
        modifiers.accessibilityLabel(models[state].spokenSummary),
        expect.objectContaining({ $type: 'containerBackground' }),
      ]),
    );
  });

  it('draws a placeholder without props', () => {
    expect(renderWidget(undefined, family).tree).toMatchObject({ props: { systemName: 'moon.stars' } });
  });
});

describe.each(TEXT_FAMILIES)('%s', (family) => {
  it.each([
    ['clear', 'Death Valley'],
    ['empty', 'No saved places'],
    ['expired', 'Scores out of date'],
  ] as const)('when %s shows "%s"', (state, expected) => {
    expect(renderWidget(models[state], family).text).toContain(expected);
  });
});

describe.each(DETAILED_FAMILIES)('%s', (family) => {
  it.each([
    ['clear', /\d+:\d\d\sPM – \d:\d\d\sAM/],
    ['capped', /Clouds cap this night/],
    ['stale', /Forecast over 2 days old/],
  ] as const)('when %s shows %s', (state, expected) => {
    expect(renderWidget(models[state], family).text).toMatch(expected);
  });
});

it.each(HOME_FAMILIES)('%s uses only the night-vision palette in night vision', (family) => {
  const colors = listColors(renderWidget(models.nightVision, family).tree);

  expect(colors).toContain(NIGHT_VISION_PALETTE.text);
  expect(listColors(NIGHT_VISION_PALETTE)).toEqual(expect.arrayContaining(colors));
});

it.each(HOME_FAMILIES)('%s adds its own margins and background on iOS 16', (family) => {
  expect(renderWidget(models.clear, family, {}).modifiers).toEqual(
    expect.arrayContaining([
      modifiers.padding({ all: 16 }),
      modifiers.background(models.clear.colors.background),
    ]),
  );
});

it.each([
  ['systemSmall', 'iOS 17', IOS_17_ENVIRONMENT],
  ['accessoryRectangular', 'iOS 16', {}],
] as const)('%s adds no margins on %s', (family, _version, environment) => {
  expect(renderWidget(models.clear, family, environment).modifiers).not.toContainEqual(
    expect.objectContaining({ $type: 'padding' }),
  );
});

it('marks an old forecast with a clock where its age does not fit', () => {
  const hasClock = (model: WidgetModel) =>
    JSON.stringify(renderWidget(model, 'accessoryCircular').tree).includes('"clock"');

  expect([models.clear, models.stale].map(hasClock)).toEqual([false, true]);
});

it('shows the four parts at medium size', () => {
  expect(renderWidget(models.clear, 'systemMedium').text).toMatch(
    /Moon\n\d+\nClouds\n\d+\nGlow\n\d+\nDark\n\d+/,
  );
});
