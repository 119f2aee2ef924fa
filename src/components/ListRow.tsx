import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** The current value of a setting. */
  value?: string;
  /** Replaces the chevron that a pressable row shows. */
  accessory?: ReactNode;
}

/** On a narrower screen the value goes under the title, so that neither breaks inside a word. */
const MIN_INLINE_VALUE_WIDTH = 360;

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  accessory,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_INLINE_VALUE_WIDTH;
  const isValueStacked = isLargeText || isNarrow;
  const content = (
    <>
      {icon && !isLargeText && (
        <View style={styles.iconRing}>
          <Icon name={icon} size={17} tone="accent" />
        </View>
      )}
      <View style={styles.text}>
        <Text>{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="textMuted">
            {subtitle}
          </Text>
        )}
        {!!value && isValueStacked && (
          <Text variant="caption" tone="textMuted">
            {value}
          </Text>
        )}
      </View>
      {!!value && !isValueStacked && (
        <Text variant="caption" tone="textMuted" style={styles.value}>
          {value}
        </Text>
      )}
      {accessory ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  iconRing: {
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
