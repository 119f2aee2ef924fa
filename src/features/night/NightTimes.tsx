import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Divider, Panel } from '@/components/Panel';
import { TexturedMoon } from '@/components/score/TexturedMoon';
import { Text } from '@/components/Text';
import { listScheduleEvents, type ScheduleEventName } from '@/domain/astronomy/nightSchedule';
import type { Night } from '@/domain/astronomy/types';
import type { Place } from '@/domain/place';
import { getLocalDate } from '@/domain/time/timeZone';
import { joinFacts } from '@/i18n/joinText';
import { describeMoonPhase, describeMoonStatus, describeTimeZone } from '@/i18n/nightText';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

const EVENT_ICONS: Record<ScheduleEventName, IconName> = {
  sunset: 'sunny-outline',
  civilDusk: 'partly-sunny-outline',
  darknessStart: 'star',
  darknessEnd: 'star-outline',
  civilDawn: 'partly-sunny-outline',
  sunrise: 'sunny-outline',
  moonrise: 'moon',
  moonset: 'moon-outline',
};

/** The Moon, then every Sun and Moon event from noon to noon. */
export function NightTimes({ place, night }: { place: Place; night: Night }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime, formatDate, formatPercent } = localizer;
  const { isLargeText } = useTheme();
  const { timeZone } = place;
  return (
    <Panel testID="night-times" style={styles.panel}>
      <View accessible style={styles.row}>
        <TexturedMoon night={night} lat={place.lat} size={52} />
        <View style={styles.fill}>
          <Text variant="name">{describeMoonPhase(localizer, night)}</Text>
          <Text variant="caption" tone="textMuted">
            {joinFacts(
              t('score.fact.moonLit', { percent: formatPercent(100 * night.moonIllumination) }),
              describeMoonStatus(localizer, night, timeZone),
            )}
          </Text>
        </View>
      </View>
      <Divider />
      {night.polarState && <Text>{t(`score.dial.${night.polarState}`)}</Text>}
      {listScheduleEvents(place, night).map(({ name, timeMs }) => (
        <View key={`${name} ${timeMs}`} accessible style={!isLargeText && styles.row}>
          {!isLargeText && <Icon name={EVENT_ICONS[name]} size={17} tone="accent" />}
          <Text style={!isLargeText && styles.fill}>{t(`night.times.${name}`)}</Text>
          <View style={styles.dateTime}>
            <Text variant="bodyStrong">{formatTime(timeMs, timeZone)}</Text>
            <Text variant="caption" tone="textMuted" style={styles.weekday}>
              {formatDate(getLocalDate(timeZone, timeMs), 'weekdayShort')}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="micro" tone="textMuted">
        {describeTimeZone(localizer, night, timeZone)}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  dateTime: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  weekday: { minWidth: 30, textAlign: 'right' },
});
