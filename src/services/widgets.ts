import { File, Paths } from 'expo-file-system';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { type Outlook, type OutlookEntry, type Snapshot, snapshotSchema } from '@/domain/snapshot/schema';
import { findCurrentStep } from '@/domain/snapshot/timeline';
import { WIDGET_NAME } from '@/domain/snapshot/widgetName';

import type { ClockService } from './clock';

/** In dp. */
export interface WidgetSize {
  width: number;
  height: number;
}

export interface WidgetLayouts {
  IosWidget(props: object, environment: WidgetEnvironment): ReactElement;
  buildIosProps(outlook: Outlook, entry: OutlookEntry): object;
  renderAndroidWidget(outlook: Outlook, entry: OutlookEntry, size: WidgetSize): ReactElement;
}

export interface WidgetsService {
  publish(snapshot: Snapshot): Promise<void>;
  /**
   * Answers the system's requests to redraw a widget, and runs `publishSnapshot` when none is stored.
   * Call it from the entry module, which a headless launch evaluates.
   */
  registerRedrawHandler(publishSnapshot: () => Promise<void>): void;
}

/** iOS stores the whole timeline and steps through it without the app. */
function createIosWidgets({ IosWidget, buildIosProps }: WidgetLayouts): WidgetsService {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    async publish({ bestSaved }) {
      widget.updateTimeline(
        bestSaved.timeline.map((entry) => ({
          date: new Date(entry.startMs),
          props: buildIosProps(bestSaved, entry),
        })),
      );
    },
    registerRedrawHandler: () => undefined,
  };
}

/** Android has no timeline. It starts a headless task every half hour, which draws the entry that is due. */
function createAndroidWidgets({ renderAndroidWidget }: WidgetLayouts, clock: ClockService): WidgetsService {
  const file = new File(Paths.cache, 'snapshot.json');

  function renderCurrentEntry({ bestSaved }: Snapshot, size: WidgetSize): ReactElement {
    const entry = findCurrentStep(bestSaved.timeline, clock.getNowMs()) ?? bestSaved.timeline[0]!;
    return renderAndroidWidget(bestSaved, entry, size);
  }

  /** Null when the file is missing, truncated or of another version. */
  function readSnapshot(): Promise<Snapshot | null> {
    return file
      .text()
      .then((text) => snapshotSchema.parse(JSON.parse(text)))
      .catch(() => null);
  }

  return {
    async publish(snapshot) {
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (size) => renderCurrentEntry(snapshot, size),
      });
      file.write(JSON.stringify(snapshot));
    },
    registerRedrawHandler(publishSnapshot) {
      registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
        if (widgetAction === 'WIDGET_DELETED') return;
        const snapshot = await readSnapshot();
        if (snapshot) renderWidget(renderCurrentEntry(snapshot, widgetInfo));
        else await publishSnapshot();
      });
    },
  };
}

export function createDeviceWidgets(layouts: WidgetLayouts, clock: ClockService): WidgetsService {
  return Platform.OS === 'ios' ? createIosWidgets(layouts) : createAndroidWidgets(layouts, clock);
}
