import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Text } from '../Text';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  subtitle?: string;
  /** A score ring or button at the right. */
  accessory?: ReactNode;
}

export function ScreenTitle({ title, overline, subtitle, accessory }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {!!overline && <Text variant="overline">{overline}</Text>}
        <Text variant="title" role="heading">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
