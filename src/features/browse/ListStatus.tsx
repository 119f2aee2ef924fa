import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useBottomInset } from '@/components/screen/Screen';
import type { Place } from '@/domain/place';
import { useNowMs } from '@/state/RuntimeContext';
import { useScorer } from '@/state/useScores';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { isSorted, type ParkSort } from './parkOrder';
import type { Sorting } from './useParkList';

interface ListStatusProps {
  parksInView: readonly Place[];
  sort: ParkSort;
  sorting: Sorting;
  onSortAgain(): void;
  /** A notice. */
  children: ReactNode;
}

/** Floats over the list. When the rows in view are out of order, it sorts them or offers to. */
export function ListStatus({
  parksInView,
  sort,
  sorting,
  onSortAgain,
  children,
}: ListStatusProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const scorer = useScorer();
  const nowMs = useNowMs();

  const isOutOfOrder =
    !sorting.isPending && sort !== 'nearest' && !isSorted(parksInView, sort, { scorer, nowMs, origin: null });
  const { isAutomatic, sortAutomatically } = sorting;

  useEffect(() => {
    if (isOutOfOrder && isAutomatic) sortAutomatically();
  }, [isOutOfOrder, isAutomatic, sortAutomatically]);

  return (
    <View style={[styles.overlay, { bottom: bottomInset - SPACING.sm }]}>
      {isOutOfOrder && !isAutomatic && (
        <Chip
          icon="swap-vertical"
          label={t('browse.sortAgain')}
          isHighlighted
          onPress={onSortAgain}
          style={styles.chip}
        />
      )}
      <View style={styles.backing}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING, pointerEvents: 'box-none' },
  chip: { alignSelf: 'center' },
  backing: { borderRadius: RADIUS.button, backgroundColor: colors.surface },
}));
