import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

/** Panel outlines of the given heights that stand for content being loaded. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.panel, { height }]}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  panel: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  line: { width: '70%', height: 12, borderRadius: 6, backgroundColor: colors.track },
  shortLine: { width: '40%' },
}));
