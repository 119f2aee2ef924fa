import type { Environment } from './environment';

/** Long work pauses after this time, so that hundreds of places never block a frame. */
const MAX_SLICE_MS = 8;

/** Resolves after pending frames. Timers stop in the background, so there it resolves at once. */
export function yieldToUi({ store }: Environment): Promise<void> {
  if (!store.getState().isForeground) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(resume);
    const unsubscribe = store.subscribe(resume);
    function resume(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Maps `items` in slices of a few milliseconds, and awaits `pause` between the slices. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result,
  pause: () => Promise<void>,
): Promise<Result[]> {
  const results: Result[] = [];
  let deadlineMs = performance.now() + MAX_SLICE_MS;
  for (const item of items) {
    results.push(mapItem(item));
    if (performance.now() < deadlineMs) continue;
    await pause();
    deadlineMs = performance.now() + MAX_SLICE_MS;
  }
  return results;
}
