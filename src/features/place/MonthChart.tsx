import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { getMonthStart } from '@/domain/planning/calendar';
import type { NightDate } from '@/domain/time/types';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

export interface MonthBar {
  /** From 0 to 1. */
  heightFraction: number;
  fill: 'accent' | 'muted' | 'outline';
  valueText?: string;
}

const MAX_BAR_HEIGHT = 56;
const ANY_JANUARY: NightDate = '2001-01-01';

/** `monthIndex` is 0 for January. */
export function formatMonth(
  { formatDate }: Localizer,
  monthIndex: number,
  style: 'month' | 'monthNarrow' = 'month',
): string {
  return formatDate(getMonthStart(ANY_JANUARY, monthIndex), style);
}

/** Twelve bars, January first. Without a `label`, text beside the chart must give its values to screen readers. */
export function MonthChart({ bars, label }: { bars: readonly MonthBar[]; label?: string }): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  return (
    <View accessible={!!label} role="img" aria-label={label} aria-hidden={!label} style={styles.chart}>
      {bars.map(({ heightFraction, fill, valueText }, monthIndex) => (
        <View key={monthIndex} style={styles.month}>
          {!!valueText && (
            <Text variant="micro" maxScale={1.2}>
              {valueText}
            </Text>
          )}
          <View
            style={[styles.bar, styles[fill], { height: Math.max(4, MAX_BAR_HEIGHT * heightFraction) }]}
          />
          <Text variant="micro" tone="textMuted" maxScale={1.2} numberOfLines={1}>
            {formatMonth(localizer, monthIndex, 'monthNarrow')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginVertical: SPACING.sm },
  month: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '62%', borderRadius: 4 },
  accent: { backgroundColor: colors.accent },
  muted: { backgroundColor: colors.cloud },
  outline: { borderWidth: 1, borderColor: colors.accentBright },
}));
