import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Place } from '@/domain/place';
import { type Countdown, getCountdown } from '@/domain/sky/countdown';
import { listUpcomingEvents, type UpcomingEvent } from '@/domain/sky/upcomingEvents';
import type { Localizer } from '@/i18n/localizer';
import { describeDarknessReturn } from '@/i18n/scoreText';
import { useLocalizer, useNowMs } from '@/state/RuntimeContext';
import { useNightScore } from '@/state/useScores';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

const MAX_EVENT_COUNT = 3;

function describeEvent({ t }: Localizer, event: UpcomingEvent): string {
  switch (event.kind) {
    case 'schedule':
      return t(`night.times.${event.name}`);
    case 'eclipse':
      return t(`sky.eclipseContact.${event.name}`);
    case 'core':
      return t(`field.event.${event.name}`);
  }
}

/** The fact that the countdown alone leaves out; null on an ordinary night. */
function describeSunState(
  { t, formatTime }: Localizer,
  countdown: Countdown,
  timeZone: string,
): string | null {
  if (countdown.kind === 'sunrise')
    return t('field.darknessEnded', { time: formatTime(countdown.interval.startMs, timeZone) });
  const { polarState } = countdown.night;
  // Without an `interval`, the ring shows the polar state.
  return countdown.interval && polarState && t(`score.dial.${polarState}`);
}

/** The state of the night, then its next events other than the one that the ring counts down to. */
export function UpcomingEvents({ place }: { place: Place }): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const nowMs = useNowMs();
  const countdown = getCountdown(place, nowMs);
  const score = useNightScore(place, countdown.night.nightDate);
  const darknessReturn = useMemo(
    () => describeDarknessReturn(localizer, place, score),
    [localizer, place, score],
  );
  const notes = [describeSunState(localizer, countdown, place.timeZone), darknessReturn].filter(
    (note) => note !== null,
  );
  const events = listUpcomingEvents(place, nowMs)
    .filter(({ timeMs }) => timeMs !== countdown.interval?.endMs)
    .slice(0, MAX_EVENT_COUNT);

  return (
    <View>
      {notes.map((note) => (
        <Text key={note} isCentered style={styles.note}>
          {note}
        </Text>
      ))}
      {events.map((event) => {
        const label = describeEvent(localizer, event);
        const time = localizer.formatTime(event.timeMs, place.timeZone);
        return (
          <View key={`${event.name} ${event.timeMs}`} accessible style={styles.row}>
            <Text style={styles.label}>{label}</Text>
            <Text variant="bodyStrong">{time}</Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  note: { marginBottom: SPACING.md },
  row: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.track,
  },
  label: { flexShrink: 1 },
}));
