import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SwitchRow } from '@/components/SwitchRow';
import { useFailureToast } from '@/components/Toast';
import { describePlaceName } from '@/i18n/placeText';
import type { PermissionState } from '@/services/permission';
import { requestNotificationPermission } from '@/state/reminders/permission';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import type { SavedPlace } from '@/state/savedPlaces';
import { SPACING } from '@/theme/metrics';

import { ThresholdNotice } from './ThresholdNotice';

interface ReminderRowProps {
  saved: SavedPlace;
  permission: PermissionState | undefined;
}

export function ReminderRow({ saved, permission }: ReminderRowProps): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { t } = localizer;
  const reportFailure = useFailureToast();
  const { place, threshold } = saved;
  const isDenied = permission === 'denied';
  // A restored backup can have reminders on before this phone has been asked for permission.
  const isOn = saved.remindersOn && !isDenied && permission !== 'undetermined';
  const availableTitle = isOn ? t('saved.reminder.on', { threshold }) : t('saved.reminder.off');
  const title = isDenied ? t('saved.reminder.unavailable') : availableTitle;

  async function setReminders(remindersOn: boolean): Promise<void> {
    if (remindersOn && (await requestNotificationPermission(runtime)) !== 'granted') return;
    await runtime.saved.save(place, { remindersOn });
  }

  return (
    <>
      <SwitchRow
        icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
        title={title}
        aria-label={t('saved.reminder.spoken', { state: title, place: describePlaceName(localizer, place) })}
        isOn={isOn}
        disabled={isDenied}
        onChange={(remindersOn) => reportFailure(setReminders(remindersOn))}
      />
      {isOn && (
        <ThresholdNotice
          place={place}
          threshold={threshold}
          style={styles.notice}
          onChange={(value) => reportFailure(runtime.saved.save(place, { threshold: value }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.xs, marginBottom: SPACING.md } });
