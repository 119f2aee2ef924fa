import { createTaskQueue } from '@/domain/taskQueue';
import type { Services } from '@/services/services';

import { getHomePlace } from './homePlace';
import { rescheduleReminders } from './reminders/rescheduleReminders';
import { loadRuntime, type Runtime } from './runtime';
import { publishSnapshot } from './snapshot/publishSnapshot';

/** Changes that follow each other within this delay, such as the steps of a slider, are published once. */
const PUBLISH_DELAY_MS = 800;

function listTrackedRegionIds(runtime: Runtime): string[] {
  const savedPlaces = runtime.saved.store.getState().savedPlaces.map(({ place }) => place);
  return [getHomePlace(runtime), ...savedPlaces].flatMap((place) => place?.regionId ?? []);
}

/** Updates everything that shows scores outside the app: reminders, widgets and the watch. */
async function publishOutputs(runtime: Runtime): Promise<void> {
  await runtime.feeds.forecasts.restore(listTrackedRegionIds(runtime));
  // One failing output must not hold back the other. The next change repeats both.
  await Promise.allSettled([rescheduleReminders(runtime), publishSnapshot(runtime)]);
}

/** Publishes the outputs at start-up, around the foreground, and after each relevant change. Returns the stop function. */
export function startOutputSync(runtime: Runtime): () => void {
  const { environment, settings, saved, origin, scorer, localizer, nightVisionOverride, feeds } = runtime;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const enqueue = createTaskQueue();

  function publishNow(): void {
    clearTimeout(timer);
    void enqueue(() => publishOutputs(runtime));
  }

  function schedulePublication(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (environment.store.getState().isForeground) void feeds.forecasts.load(listTrackedRegionIds(runtime));
      publishNow();
    }, PUBLISH_DELAY_MS);
  }

  schedulePublication();
  const unsubscribers = [
    ...[settings.store, saved.store, origin.store, scorer, localizer, nightVisionOverride].map((store) =>
      store.subscribe(schedulePublication),
    ),
    environment.store.subscribe(({ isForeground }, previous) => {
      if (isForeground === previous.isForeground) return;
      // Timers stop in the background, so a pending change is published before the app is suspended.
      if (isForeground) schedulePublication();
      else publishNow();
    }),
  ];
  return () => {
    clearTimeout(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}

/** The background task: downloads the forecasts of the home and saved places, then publishes the outputs. */
export async function refreshInBackground(services: Services): Promise<void> {
  const runtime = await loadRuntime(services);
  runtime.environment.readClock();
  await runtime.feeds.forecasts.load(listTrackedRegionIds(runtime));
  await publishOutputs(runtime);
}
