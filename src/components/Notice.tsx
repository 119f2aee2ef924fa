import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  message: string;
  isWarning?: boolean;
  action?: { label: string; onPress(): void };
}

/** One line about the state of something, with an optional way forward. */
export function Notice({ icon, message, isWarning, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      <View style={styles.body}>
        <Icon name={icon} size={18} tone={isWarning ? 'warning' : 'textMuted'} />
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  warning: { borderColor: colors.accentBorder },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 210 * fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
}));
