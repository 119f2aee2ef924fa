import { getHomePlace } from '../homePlace';
import type { Runtime } from '../runtime';
import { yieldToUi } from '../timeSlicer';
import { buildSnapshot } from './buildSnapshot';

/** Builds the snapshot from the current state, and hands it to the widgets and the watch. */
export async function publishSnapshot(runtime: Runtime): Promise<void> {
  const { services, environment, settings, saved, scorer, localizer, nightVisionOverride } = runtime;
  const snapshot = await buildSnapshot(
    {
      nowMs: services.clock.getNowMs(),
      home: getHomePlace(runtime),
      savedPlaces: saved.store.getState().savedPlaces.map(({ place }) => place),
      nightVision: {
        mode: settings.store.getState().nightVision,
        override: nightVisionOverride.getState().isOn,
      },
      scorer: scorer.getState(),
      localizer: localizer.getState(),
    },
    () => yieldToUi(environment),
  );
  await Promise.all([services.widgets.publish(snapshot), services.watch.publish(snapshot)]);
}
