import {
  listReminderCandidates,
  type PlanningContext,
  type Reminder,
  type ReminderSettings,
  selectDailyReminders,
} from '@/domain/reminders/plan';
import type { ScorablePlace } from '@/domain/scoring/types';

import { mapInSlices } from '../timeSlicer';

/** Plans the reminders of all `savedPlaces`, and awaits `pause` between slices of the work. */
export async function planReminders<Place extends ScorablePlace>(
  savedPlaces: readonly ReminderSettings<Place>[],
  context: PlanningContext<Place>,
  pause: () => Promise<void>,
): Promise<Reminder<Place>[]> {
  const candidates = await mapInSlices(savedPlaces, (saved) => listReminderCandidates(saved, context), pause);
  return selectDailyReminders(candidates.flat());
}
