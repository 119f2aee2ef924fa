import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getUtcOffsetMs } from '@/domain/time/timeZone';
import { HOUR_MS } from '@/domain/time/units';
import { joinSpoken } from '@/i18n/joinText';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/theme';

export interface HourRow {
  label: string;
  values: readonly (number | null)[];
  /** The value at which a cell has its full shade. */
  maxValue: number;
  /** For values between 0 and 10. */
  fractionDigits?: number;
}

interface HourTableProps {
  label: string;
  timesMs: readonly number[];
  timeZone: string;
  rows: readonly HourRow[];
}

const MAX_TEXT_SCALE = 1.6;
const CELL_GAP = 2;
/** The strongest shade that keeps a cell's text at a contrast of 4.5:1. */
const MAX_SHADE_OPACITY = { default: 0.9, nightVision: 0.3 };

/** Shaded values by hour. A screen reader reads one hour at a time, and a long night scrolls sideways. */
export function HourTable({ label, timesMs, timeZone, rows }: HourTableProps): ReactElement {
  const styles = useStyles();
  const { isNightVision } = useTheme();
  const { t, formatHour, formatTime, formatNumber } = useLocalizer();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const maxOpacity = MAX_SHADE_OPACITY[isNightVision ? 'nightVision' : 'default'];

  function formatValue({ values, fractionDigits }: HourRow, index: number): string | null {
    const value = values[index] ?? null;
    return value === null ? null : formatNumber(value, value > 0 && value < 10 ? fractionDigits : 0);
  }

  function renderColumn(timeMs: number, index: number): ReactElement {
    // Samples are on whole UTC hours, which in zones such as Asia/Kathmandu are not whole local hours.
    const isWholeHour = (timeMs + getUtcOffsetMs(timeZone, timeMs)) % HOUR_MS === 0;
    const spokenValues = rows.map((row) =>
      t('place.weather.cellSpoken', {
        row: row.label,
        value: formatValue(row, index) ?? t('place.weather.unknownValue'),
      }),
    );
    return (
      <View
        key={timeMs}
        accessible
        role="group"
        aria-label={joinSpoken(formatTime(timeMs, timeZone), ...spokenValues)}
        style={styles.column}
      >
        <Text
          variant="micro"
          tone="textMuted"
          testID="hour-label"
          style={!isWholeHour && styles.timeLabel}
          maxScale={MAX_TEXT_SCALE}
          numberOfLines={1}
          isCentered
        >
          {isWholeHour ? formatHour(timeMs, timeZone) : formatTime(timeMs, timeZone)}
        </Text>
        {rows.map((row) => (
          <View key={row.label} style={styles.cell}>
            <View
              style={[
                styles.shade,
                { opacity: maxOpacity * Math.min(1, 0.12 + (row.values[index] ?? 0) / row.maxValue) },
              ]}
            />
            <Text variant="micro" maxScale={MAX_TEXT_SCALE} isCentered>
              {formatValue(row, index) ?? '–'}
            </Text>
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={styles.table}>
        <View aria-hidden style={styles.labels}>
          {rows.map((row) => (
            <View key={row.label} style={styles.label}>
              <Text variant="micro" tone="textMuted" maxScale={MAX_TEXT_SCALE} numberOfLines={1}>
                {row.label}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          role="group"
          aria-label={label}
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
          contentContainerStyle={styles.columns}
        >
          {timesMs.map(renderColumn)}
        </ScrollView>
      </View>
      {contentWidth > viewportWidth + CELL_GAP && (
        <View aria-hidden style={styles.hint}>
          <Text variant="micro" tone="accent" maxScale={MAX_TEXT_SCALE}>
            {t('place.weather.scrollHint')}
          </Text>
          <Icon name="arrow-forward" size={12} tone="accent" />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => {
  const scale = Math.min(fontScale, MAX_TEXT_SCALE);
  const cellHeight = 29 * scale;
  return {
    table: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
    labels: { minWidth: 48 * scale, justifyContent: 'flex-end', gap: CELL_GAP },
    label: { height: cellHeight, justifyContent: 'center' },
    columns: { flexGrow: 1, gap: CELL_GAP },
    column: { flexGrow: 1, minWidth: 25 * scale, gap: CELL_GAP },
    timeLabel: { paddingHorizontal: SPACING.xs },
    cell: { height: cellHeight, justifyContent: 'center' },
    hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
    shade: { ...StyleSheet.absoluteFill, borderRadius: 6, backgroundColor: colors.cloud },
  };
});
