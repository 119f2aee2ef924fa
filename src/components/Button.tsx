import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONE_BY_VARIANT = {
  primary: 'onPrimaryButton',
  secondary: 'accent',
  plain: 'accent',
  destructive: 'warning',
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof TONE_BY_VARIANT;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONE_BY_VARIANT[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && (
        <LinearGradient colors={colors.primaryButton} style={StyleSheet.absoluteFill} />
      )}
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant="bodyStrong" tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isNightVision }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
  },
  primary: { borderWidth: isNightVision ? 2 : 0, borderColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.accentBorder },
  destructive: { borderWidth: 1, borderColor: colors.warning },
  plain: {},
  label: { flexShrink: 1 },
}));
