import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** An icon name or a drawing. */
  picture: IconName | ReactElement;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {typeof picture === 'string' ? (
        <View style={styles.iconRing}>
          <Icon name={picture} size={34} tone="accent" />
        </View>
      ) : (
        picture
      )}
      <Text variant="headline" role="heading" isCentered>
        {title}
      </Text>
      <Text tone="textMuted" isCentered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.md,
  },
  iconRing: {
    width: 84,
    height: 84,
    marginBottom: SPACING.sm,
    borderRadius: 42,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: SPACING.md, gap: SPACING.sm, minWidth: 220, maxWidth: '100%' },
}));
