import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SkyEvent } from '@/domain/sky/types';
import type { NightDate } from '@/domain/time/types';
import { describeSkyEvent } from '@/i18n/skyText';
import { useLocalizer } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

export const SKY_EVENT_ICONS: Record<SkyEvent['item']['kind'], IconName> = {
  meteorShower: 'sparkles',
  lunarEclipse: 'contrast',
};

/** A shower peak or an eclipse, which opens its night. */
export function SkyEventRow({
  event,
  onOpen,
}: {
  event: SkyEvent;
  onOpen(nightDate: NightDate): void;
}): ReactElement {
  const localizer = useLocalizer();
  return (
    <Touchable onPress={() => onOpen(event.nightDate)} style={styles.row}>
      <Icon name={SKY_EVENT_ICONS[event.item.kind]} size={15} tone="accent" />
      <View style={styles.text}>
        <Text variant="caption" style={styles.label}>
          {describeSkyEvent(localizer, event.item)}
        </Text>
        <Text variant="caption" tone="textMuted" style={styles.label}>
          {localizer.formatDate(event.nightDate, 'short')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: {
    flex: 1,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { maxWidth: '100%' },
});
