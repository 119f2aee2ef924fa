import type { Outlook } from '@/domain/snapshot/schema';
import { findCurrentStep } from '@/domain/snapshot/timeline';
import { DAY_MS } from '@/domain/time/units';
import { buildWidgetModel, type WidgetModel } from '@/features/widgets/widgetModel';

import { captureSnapshot, savePlaces } from './snapshot';
import { openTestRuntime } from './testRuntime';
import { createTestWorld } from './testServices';
import type { SampleWeather } from '../../dev/controls';

export const WIDGET_STATES = ['clear', 'capped', 'stale', 'nightVision', 'empty', 'expired'] as const;

export type WidgetModels = Record<(typeof WIDGET_STATES)[number], WidgetModel>;

async function buildOutlook(
  placeIds: string[],
  weather: SampleWeather,
  nightVision: 'on' | 'off',
): Promise<Outlook> {
  const runtime = await openTestRuntime({}, { ...createTestWorld(), weather });
  if (placeIds.length > 0) await savePlaces(runtime, placeIds);
  await runtime.settings.update({ nightVision });
  return (await captureSnapshot(runtime)).bestSaved;
}

/** A widget model in each state, from real snapshots of Death Valley on 9 April 2027. */
export async function buildWidgetModels(): Promise<WidgetModels> {
  const getModel = (outlook: Outlook, elapsedDays = 0): WidgetModel =>
    buildWidgetModel(
      outlook,
      findCurrentStep(outlook.timeline, createTestWorld().nowMs + elapsedDays * DAY_MS)!,
    );
  const clear = await buildOutlook(['us-deva'], 'clear', 'off');
  return {
    clear: getModel(clear),
    capped: getModel(await buildOutlook(['us-deva'], 'cloudy', 'off')),
    stale: getModel(clear, 2.1),
    nightVision: getModel(await buildOutlook(['us-deva'], 'cloudy', 'on')),
    empty: getModel(await buildOutlook([], 'clear', 'off')),
    expired: getModel(clear, 15),
  };
}

/** Every `#rrggbb` colour in a rendered tree. */
export function listColors(tree: unknown): string[] {
  return [...new Set(JSON.stringify(tree).match(/#[0-9a-f]{6}/gi))];
}
