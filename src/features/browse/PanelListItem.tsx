import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Panel';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

interface PanelListItemProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row's slice of a `RowPanel`, for a list that mounts only the rows in view. */
export function PanelListItem({ index, count, children }: PanelListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {children}
      {index < count - 1 && <Divider />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    // Opaque rows that overlap hide the gap left by FlashList, which ignores height changes of one point.
    backgroundColor: colors.surface,
    paddingBottom: 1,
    marginBottom: -1,
  },
  first: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  last: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
}));
