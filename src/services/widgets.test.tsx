import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import type { Snapshot } from '@/domain/snapshot/schema';
import { DAY_MS } from '@/domain/time/units';
import { WIDGET_LAYOUTS } from '@/features/widgets/layouts';
import { captureSnapshot, savePlaces } from '@test/support/snapshot';
import { openTestRuntime, type TestRuntime } from '@test/support/testRuntime';

import { createDeviceWidgets } from './widgets';

let mockFileText: string | undefined;

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    text = async () => mockFileText ?? Promise.reject(new Error('The file does not exist'));
    write = (text: string) => (mockFileText = text);
  },
}));

const SIZE = { width: 300, height: 150 };

let runtime: TestRuntime;
let snapshot: Snapshot;

beforeEach(async () => {
  mockFileText = undefined;
  runtime = await openTestRuntime();
  await savePlaces(runtime, ['us-deva']);
  snapshot = await captureSnapshot(runtime);
});

afterEach(() => jest.restoreAllMocks());

function createService(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceWidgets(WIDGET_LAYOUTS, runtime.services.clock);
}

/** Runs the headless task in a new process, which has only the stored file. */
async function requestRedraw() {
  const publishSnapshot = jest.fn(async () => undefined);
  const renderWidget = jest.fn();
  createService('android').registerRedrawHandler(publishSnapshot);
  const [handleTask] = jest.mocked(registerWidgetTaskHandler).mock.lastCall!;
  await handleTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetInfo: SIZE,
    renderWidget,
  } as unknown as WidgetTaskHandlerProps);
  return { publishSnapshot, model: renderWidget.mock.lastCall?.[0].props.model };
}

it('schedules every timeline entry on iOS', async () => {
  await createService('ios').publish(snapshot);

  const [entries] = jest.mocked(createWidget).mock.results.at(-1)!.value.updateTimeline.mock.lastCall;
  expect(entries).toMatchObject(
    snapshot.bestSaved.timeline.map(({ startMs, tonightIndex }) => ({
      date: new Date(startMs),
      props: { model: { kind: tonightIndex === null ? 'message' : 'night' } },
    })),
  );
});

describe('on Android', () => {
  it('redraws at once when a snapshot is published', async () => {
    await createService('android').publish(snapshot);

    const [{ renderWidget }] = jest.mocked(requestWidgetUpdate).mock.lastCall!;
    expect(renderWidget(SIZE as never)).toMatchObject({
      props: { size: SIZE, model: { url: 'duskline://place/us-deva?nightDate=2027-04-09' } },
    });
  });

  it('draws a later night from the stored snapshot, without the app', async () => {
    await createService('android').publish(snapshot);
    runtime.world.nowMs += 3 * DAY_MS;

    const { model, publishSnapshot } = await requestRedraw();

    expect(model.url).toBe('duskline://place/us-deva?nightDate=2027-04-12');
    expect(publishSnapshot).not.toHaveBeenCalled();
  });

  it('draws the first night after the clock was set back', async () => {
    await createService('android').publish(snapshot);
    runtime.world.nowMs -= DAY_MS;

    expect((await requestRedraw()).model.url).toBe('duskline://place/us-deva?nightDate=2027-04-09');
  });

  it.each([undefined, '{"version":1,"ho', '{"version":2}'])(
    'builds a snapshot when the file holds %p',
    async (text) => {
      mockFileText = text;

      expect((await requestRedraw()).publishSnapshot).toHaveBeenCalledTimes(1);
    },
  );
});
