import type { OutlookEntry } from './schema';

/** A value that applies from `startMs` until the next step. Lists of steps are in order of time. */
export interface Step<Value> {
  startMs: number;
  value: Value;
}

export interface TimelineNight {
  rolloverMs: number;
  staleNotices: readonly Step<string>[];
}

/** The last of `steps` that has started at `timeMs`. */
export function findCurrentStep<Item extends { startMs: number }>(
  steps: readonly Item[],
  timeMs: number,
): Item | undefined {
  return steps.filter(({ startMs }) => startMs <= timeMs).at(-1);
}

function isSameState(first: OutlookEntry, second: OutlookEntry): boolean {
  return (
    first.tonightIndex === second.tonightIndex &&
    first.isNightVision === second.isNightVision &&
    first.staleNotice === second.staleNotice
  );
}

/** One entry for `nowMs`, and one for each later change of the night, night vision or the forecast's age. */
export function buildTimeline(
  nights: readonly TimelineNight[],
  nightVisionSteps: readonly Step<boolean>[],
  nowMs: number,
): OutlookEntry[] {
  const changeTimesMs = [
    ...nights.map(({ rolloverMs }) => rolloverMs),
    ...[...nights.flatMap(({ staleNotices }) => staleNotices), ...nightVisionSteps].map(
      (step) => step.startMs,
    ),
  ];
  // Whole milliseconds, because the iOS widget drops an entry whose timestamp is not an integer.
  const futureTimesMs = new Set(changeTimesMs.filter((timeMs) => timeMs > nowMs).map(Math.ceil));

  return [nowMs, ...[...futureTimesMs].sort((first, second) => first - second)]
    .map((startMs): OutlookEntry => {
      const index = nights.findIndex(({ rolloverMs }) => rolloverMs > startMs);
      return {
        startMs,
        tonightIndex: index < 0 ? null : index,
        isNightVision: findCurrentStep(nightVisionSteps, startMs)?.value ?? false,
        staleNotice: findCurrentStep(nights[index]?.staleNotices ?? [], startMs)?.value ?? null,
      };
    })
    .filter((entry, index, entries) => index === 0 || !isSameState(entry, entries[index - 1]!));
}
