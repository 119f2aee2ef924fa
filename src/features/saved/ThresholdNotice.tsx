import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Notice } from '@/components/Notice';
import type { Place } from '@/domain/place';
import { findThresholdLimit } from '@/domain/reminders/threshold';
import { useSetting } from '@/state/RuntimeContext';

interface ThresholdNoticeProps {
  place: Place;
  threshold: number;
  style?: ViewStyle;
  onChange(threshold: number): void;
}

/** Says that `place` can never reach `threshold`, and offers one that it can. Otherwise renders nothing. */
export function ThresholdNotice({
  place,
  threshold,
  style,
  onChange,
}: ThresholdNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const limit = findThresholdLimit(place, threshold, useSetting('feeds').forecast);
  if (!limit) return null;
  return (
    <View style={style}>
      <Notice
        icon="alert-circle-outline"
        isWarning
        message={t(`saved.reminder.unreachable.${limit.cause}`, { maxTotal: limit.maxTotal, threshold })}
        action={{
          label: t('saved.reminder.useThreshold', { threshold: limit.reachableThreshold }),
          onPress: () => onChange(limit.reachableThreshold),
        }}
      />
    </View>
  );
}
