import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Divider, Panel } from '@/components/Panel';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getSkyCatalog } from '@/data/sky/skyCatalog';
import type { Place } from '@/domain/place';
import {
  DAYS_PER_WEEK,
  getMonthStart,
  isWeekPast,
  listCalendarWeeks,
  listMonthDates,
} from '@/domain/planning/calendar';
import { listSkyEvents } from '@/domain/sky/skyEvents';
import { addNights, getWeekday, listNightDates } from '@/domain/time/nightDate';
import type { NightDate } from '@/domain/time/types';
import { useLocalizer } from '@/state/RuntimeContext';
import { useScorer } from '@/state/useScores';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { CalendarDay } from './CalendarDay';
import { SkyEventRow } from '../SkyEventRow';

interface NightCalendarProps {
  place: Place;
  tonightDate: NightDate;
  selectedDate: NightDate;
  bestDate: NightDate;
  /** The two callbacks must be stable, so that a new selection renders only the two days that change. */
  onSelect(nightDate: NightDate): void;
  onOpen(nightDate: NightDate): void;
}

const MAX_MONTHS_AHEAD = 12;

function WeekdayRow({ anyDate }: { anyDate: NightDate }): ReactElement {
  const styles = useStyles();
  const { firstWeekday, formatDate } = useLocalizer();
  const weekDates = listNightDates(addNights(anyDate, firstWeekday - getWeekday(anyDate)), DAYS_PER_WEEK);
  return (
    <View aria-hidden testID="calendar-weekdays" style={styles.week}>
      {weekDates.map((date) => (
        <Text key={date} variant="micro" tone="textMuted" maxScale={1.3} isCentered style={styles.cell}>
          {formatDate(date, 'weekdayNarrow')}
        </Text>
      ))}
    </View>
  );
}

/** A month of totals. It follows the selection, and the arrows page through months until the selection changes. */
export function NightCalendar({
  place,
  tonightDate,
  selectedDate,
  bestDate,
  onSelect,
  onOpen,
}: NightCalendarProps): ReactElement {
  const { t, formatDate, firstWeekday } = useLocalizer();
  const styles = useStyles();
  const scorer = useScorer();
  const [paging, setPaging] = useState({ selectedDate, monthOffset: 0 });
  const [arePastWeeksShown, setArePastWeeksShown] = useState(false);
  if (paging.selectedDate !== selectedDate) setPaging({ selectedDate, monthOffset: 0 });

  const monthStart = getMonthStart(selectedDate, paging.monthOffset);
  const weeks = useMemo(() => listCalendarWeeks(monthStart, firstWeekday), [monthStart, firstWeekday]);
  const events = useMemo(() => {
    const dates = listMonthDates(monthStart).filter((date) => date >= tonightDate);
    return listSkyEvents(place, dates[0] ?? tonightDate, dates.length, getSkyCatalog());
  }, [place, monthStart, tonightDate]);
  const upcomingWeeks = weeks.filter((week) => !isWeekPast(week, tonightDate));

  return (
    <Panel style={styles.panel}>
      <Stepper
        title={formatDate(monthStart, 'monthYear')}
        previousLabel={t('place.calendar.previousMonth')}
        nextLabel={t('place.calendar.nextMonth')}
        hasPrevious={monthStart > tonightDate}
        hasNext={monthStart < getMonthStart(tonightDate, MAX_MONTHS_AHEAD)}
        onStep={(step) => setPaging({ selectedDate, monthOffset: paging.monthOffset + step })}
      />
      <WeekdayRow anyDate={tonightDate} />
      {(arePastWeeksShown ? weeks : upcomingWeeks).map((week) => (
        <View key={week.join()} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date && (
                <CalendarDay
                  score={scorer.getScore(place, date)}
                  lat={place.lat}
                  events={events}
                  isPast={date < tonightDate}
                  isSelected={date === selectedDate}
                  isBest={date === bestDate}
                  onPress={date === selectedDate ? onOpen : onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <View style={styles.footer}>
        <View style={styles.guide}>
          <Text variant="micro" tone="textMuted" style={styles.guideText}>
            {t('place.calendar.tapGuide')}
          </Text>
          {upcomingWeeks.length < weeks.length && (
            <Touchable
              aria-expanded={arePastWeeksShown}
              onPress={() => setArePastWeeksShown(!arePastWeeksShown)}
              style={styles.toggle}
            >
              <Text variant="caption" tone="accent" style={styles.toggleText}>
                {t('place.calendar.earlierWeeks')}
              </Text>
              <Icon name={arePastWeeksShown ? 'chevron-up' : 'chevron-down'} size={16} tone="accent" />
            </Touchable>
          )}
        </View>
        {events.length > 0 && <Divider />}
        {events.map((event) => (
          <SkyEventRow key={`${event.nightDate} ${event.item.id}`} event={event} onOpen={onOpen} />
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  panel: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, gap: 3 },
  week: { flexDirection: 'row', gap: 3 },
  cell: { flex: 1, flexDirection: 'row' },
  footer: { paddingHorizontal: SPACING.sm },
  guide: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  guideText: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * fontScale, paddingVertical: SPACING.xs },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  toggleText: { flexShrink: 1 },
}));
