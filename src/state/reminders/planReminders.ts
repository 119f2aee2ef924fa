import {
  listReminderCandidates,
  type PlanningContext,
  type Reminder,
  type ReminderCandidate,
  type ReminderSettings,
  selectDailyReminders,
} from '@/domain/reminders/plan';
import type { ScorablePlace } from '@/domain/scoring/types';

/** Planning pauses after this long, so that hundreds of places never block a frame. */
const MAX_SLICE_MS = 8;

/** Plans the reminders of all `savedPlaces`, and awaits `yieldToUi` between slices of the work. */
export async function planReminders<Place extends ScorablePlace>(
  savedPlaces: readonly ReminderSettings<Place>[],
  context: PlanningContext<Place>,
  yieldToUi: () => Promise<void>,
): Promise<Reminder<Place>[]> {
  const candidates: ReminderCandidate<Place>[] = [];
  let deadlineMs = performance.now() + MAX_SLICE_MS;
  for (const saved of savedPlaces) {
    candidates.push(...listReminderCandidates(saved, context));
    if (performance.now() < deadlineMs) continue;
    await yieldToUi();
    deadlineMs = performance.now() + MAX_SLICE_MS;
  }
  return selectDailyReminders(candidates);
}
