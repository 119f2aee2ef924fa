import type { Place } from '@/domain/place';
import type { Reminder } from '@/domain/reminders/plan';
import { createTaskQueue, type TaskQueue } from '@/domain/taskQueue';
import { getLocalDate } from '@/domain/time/timeZone';
import type { Localizer } from '@/i18n/localizer';
import { describePlaceName } from '@/i18n/placeText';
import { describeCap } from '@/i18n/scoreText';
import type { LocalNotification } from '@/services/notifications';
import type { Services } from '@/services/services';

import type { Runtime } from '../runtime';
import { yieldToUi } from '../timeSlicer';
import { planReminders } from './planReminders';

function createNotification(
  localizer: Localizer,
  deviceTimeZone: string,
  { timeMs, place, score, isTrip, otherPlaceCount }: Reminder<Place>,
): LocalNotification {
  const { t, formatDate } = localizer;
  const nightTitleKey =
    score.nightDate === getLocalDate(deviceTimeZone, timeMs) ? 'tonightTitle' : 'laterTitle';
  const lines = [
    t(`saved.notification.score.${score.cloudSource}`, { total: score.total }),
    describeCap(localizer, score),
    otherPlaceCount > 0 && t('saved.notification.others', { count: otherPlaceCount }),
  ];
  return {
    timeMs,
    title: t(`saved.notification.${isTrip ? 'tripTitle' : nightTitleKey}`, {
      place: describePlaceName(localizer, place),
      date: formatDate(score.nightDate, 'short'),
    }),
    body: lines.filter(Boolean).join('\n'),
    path: `/place/${encodeURIComponent(place.id)}/night/${score.nightDate}`,
  };
}

async function replaceReminders({ services, environment, saved, scorer, localizer }: Runtime): Promise<void> {
  const { notifications, clock, system } = services;
  if ((await notifications.getPermission()) !== 'granted') return notifications.replaceScheduled([]);

  const deviceTimeZone = system.getPreferences().timeZone;
  const reminders = await planReminders(
    saved.store.getState().savedPlaces,
    { nowMs: clock.getNowMs(), deviceTimeZone, getScore: scorer.getState().getScore },
    () => yieldToUi(environment),
  );
  await notifications.setChannelName(localizer.getState().t('saved.notification.channel'));
  await notifications.replaceScheduled(
    reminders.map((reminder) => createNotification(localizer.getState(), deviceTimeZone, reminder)),
  );
}

const queues = new WeakMap<Services, TaskQueue>();

/** Replaces the scheduled notifications. Calls run in order, so an older plan never overwrites a newer one. */
export function rescheduleReminders(runtime: Runtime): Promise<void> {
  const enqueue = queues.get(runtime.services) ?? createTaskQueue();
  queues.set(runtime.services, enqueue);
  return enqueue(() => replaceReminders(runtime));
}
