import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The header of a pushed screen. `children` are its icon buttons. */
export function BackBar({ label, children }: { label?: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <Touchable onPress={() => navigation.goBack()} style={styles.back}>
        <Icon name="chevron-back" size={24} tone="accent" />
        <Text tone="textMuted" maxScale={1.5} numberOfLines={1} style={styles.label}>
          {label ?? t('common.back')}
        </Text>
      </Touchable>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  back: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.md,
  },
  label: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
