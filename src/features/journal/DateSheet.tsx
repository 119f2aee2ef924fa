import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MoonIcon } from '@/components/score/MoonPhase';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { computeNight } from '@/domain/astronomy/night';
import type { NightLocation } from '@/domain/astronomy/types';
import { MAX_JOURNAL_DATE, MIN_JOURNAL_DATE } from '@/domain/journal/entry';
import { DAYS_PER_WEEK, getMonthStart, listCalendarWeeks } from '@/domain/planning/calendar';
import { addNights, getWeekday, listNightDates } from '@/domain/time/nightDate';
import type { NightDate } from '@/domain/time/types';
import { joinSpoken } from '@/i18n/joinText';
import { describeMoonPhase } from '@/i18n/nightText';
import { useLocalizer } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

const MONTHS_PER_YEAR = 12;
/** Every month is padded to the longest, so that the buttons above do not move while stepping. */
const MAX_WEEK_COUNT = 6;
const ROW_HEIGHT = MIN_TOUCH_SIZE + SPACING.xs;

interface DateSheetProps {
  date: NightDate;
  /** Where the Moon of each day is seen from. */
  location: NightLocation;
  onSelect(date: NightDate): void;
  onClose(): void;
}

function DayCell({
  date,
  location,
  isSelected,
  onSelect,
}: Omit<DateSheetProps, 'onClose'> & { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const night = computeNight(location, date);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinSpoken(localizer.formatDate(date, 'full'), describeMoonPhase(localizer, night))}
      style={[styles.cell, styles.day, isSelected && styles.selected]}
      onPress={() => onSelect(date)}
    >
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        tone={isSelected ? 'accentBright' : 'text'}
        maxScale={1.3}
      >
        {Number(date.slice(8))}
      </Text>
      <MoonIcon night={night} lat={location.lat} size={11} />
    </Touchable>
  );
}

export function DateSheet({ date, location, onSelect, onClose }: DateSheetProps): ReactElement {
  const styles = useStyles();
  const { t, formatDate, firstWeekday } = useLocalizer();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(date));
  const weekdayDates = listNightDates(addNights(date, firstWeekday - getWeekday(date)), DAYS_PER_WEEK);

  function getStepProps(monthCount: number): {
    hasPrevious: boolean;
    hasNext: boolean;
    onStep(step: number): void;
  } {
    return {
      hasPrevious: getMonthStart(monthStart, -monthCount) >= MIN_JOURNAL_DATE,
      hasNext: getMonthStart(monthStart, monthCount) <= MAX_JOURNAL_DATE,
      onStep: (step) => setMonthStart(getMonthStart(monthStart, step * monthCount)),
    };
  }

  return (
    <Sheet title={t('journal.datePicker.title')} onClose={onClose}>
      <View style={styles.steppers}>
        <View style={styles.monthStepper}>
          <Stepper
            title={formatDate(monthStart, 'month')}
            previousLabel={t('journal.datePicker.previousMonth')}
            nextLabel={t('journal.datePicker.nextMonth')}
            {...getStepProps(1)}
          />
        </View>
        <View style={styles.yearStepper}>
          <Stepper
            title={monthStart.slice(0, 4)}
            previousLabel={t('journal.datePicker.previousYear')}
            nextLabel={t('journal.datePicker.nextYear')}
            {...getStepProps(MONTHS_PER_YEAR)}
          />
        </View>
      </View>
      <View style={styles.week} aria-hidden>
        {weekdayDates.map((weekdayDate) => (
          <Text
            key={weekdayDate}
            variant="micro"
            tone="textMuted"
            isCentered
            maxScale={1.3}
            style={styles.cell}
          >
            {formatDate(weekdayDate, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatDate(monthStart, 'monthYear')} style={styles.month}>
        {listCalendarWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {day && (
                  <DayCell date={day} location={location} isSelected={day === date} onSelect={onSelect} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Text variant="caption" tone="textMuted" isCentered>
        {t('journal.datePicker.hint')}
      </Text>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  steppers: { flexDirection: 'row', flexWrap: 'wrap' },
  monthStepper: { flexGrow: 1, flexShrink: 1, flexBasis: 2 * MIN_TOUCH_SIZE + 100 * fontScale },
  yearStepper: { flexGrow: 1, flexShrink: 1, flexBasis: 2 * MIN_TOUCH_SIZE + 50 * fontScale },
  month: { minHeight: MAX_WEEK_COUNT * ROW_HEIGHT },
  // Wider than the sheet's padding allows, so that seven 44 pt cells fit at 320 pt.
  week: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  cell: { flex: 1 },
  day: {
    minHeight: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selection },
}));
