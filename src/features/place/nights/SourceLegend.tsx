import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

/** The key to the timeline and the calendar: forecast nights are filled, and usual-cloud nights are not. */
export function SourceLegend(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View aria-hidden style={styles.legend}>
      {(['forecast', 'usual'] as const).map((source) => (
        <View key={source} style={styles.entry}>
          <View style={[styles.swatch, source === 'forecast' && styles.filled]} />
          <Text variant="micro" tone="textMuted" style={styles.label}>
            {t(`score.source.${source}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 7, height: 11, borderRadius: 3, borderWidth: 1, borderColor: colors.textMuted },
  filled: { backgroundColor: colors.textMuted },
  label: { flexShrink: 1 },
}));
