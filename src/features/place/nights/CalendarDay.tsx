import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { MoonIcon } from '@/components/score/MoonPhase';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getScoreBand } from '@/domain/scoring/rating';
import type { NightScore } from '@/domain/scoring/types';
import type { SkyEvent } from '@/domain/sky/types';
import type { NightDate } from '@/domain/time/types';
import { joinSpoken } from '@/i18n/joinText';
import { describeMoonPhase } from '@/i18n/nightText';
import { describeSkyEvent } from '@/i18n/skyText';
import { useLocalizer } from '@/state/RuntimeContext';
import { RADIUS } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/theme';

import { describeNightSpoken } from './timelineText';
import { SKY_EVENT_ICONS } from '../SkyEventRow';

interface CalendarDayProps {
  score: NightScore;
  lat: number;
  /** The events of the whole month. */
  events: readonly SkyEvent[];
  isPast: boolean;
  isSelected: boolean;
  isBest: boolean;
  onPress(nightDate: NightDate): void;
}

const MAX_TEXT_SCALE = 1.2;
const MARK_SIZE = 9;

/** One night with its Moon. A past night has no score, because the weather that it had is not known. */
export const CalendarDay = memo(function CalendarDay({
  score,
  lat,
  events,
  isPast,
  isSelected,
  isBest,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { nightDate, night, total } = score;
  const heading = (
    <View style={styles.heading}>
      <Text variant="micro" tone={isPast ? 'textMuted' : 'text'} maxScale={MAX_TEXT_SCALE}>
        {Number(nightDate.slice(-2))}
      </Text>
      <MoonIcon night={night} lat={lat} size={11} />
    </View>
  );

  if (isPast) {
    const label = joinSpoken(
      formatDate(nightDate, 'long'),
      t('place.calendar.past'),
      describeMoonPhase(localizer, night),
    );
    return (
      <View accessible role="img" aria-label={label} style={styles.day}>
        {heading}
      </View>
    );
  }

  const items = events.filter((event) => event.nightDate === nightDate).map(({ item }) => item);
  return (
    <Touchable
      testID={`calendar-${nightDate}`}
      aria-label={joinSpoken(
        describeNightSpoken(localizer, score, isBest),
        ...items.map((item) => describeSkyEvent(localizer, item)),
      )}
      accessibilityState={{ selected: isSelected }}
      accessibilityHint={t(isSelected ? 'place.calendar.openHint' : 'place.calendar.selectHint')}
      onPress={() => onPress(nightDate)}
      style={[styles.day, score.cloudSource !== 'usual' && styles.forecast, isSelected && styles.selected]}
    >
      {heading}
      <Text
        variant="numeral"
        testID="calendar-total"
        style={[styles.total, { color: colors.scoreText[getScoreBand(total)] }]}
      >
        {total}
      </Text>
      <View style={styles.marks}>
        {isBest && <Icon name="star" size={MARK_SIZE} tone="accent" />}
        {items.map((item) => (
          <Icon key={item.id} name={SKY_EVENT_ICONS[item.kind]} size={MARK_SIZE} tone="accent" />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, fontScale, isNightVision }) => {
  const totalFontSize = 17 * Math.min(fontScale, MAX_TEXT_SCALE);
  return {
    day: {
      flex: 1,
      paddingTop: 5,
      paddingBottom: 2,
      alignItems: 'center',
      borderRadius: RADIUS.cell + 2,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    // Red text keeps its contrast only on the darkest fill, which needs a border to be seen.
    forecast: isNightVision
      ? { backgroundColor: colors.surfaceRaised, borderColor: colors.border }
      : { backgroundColor: colors.track },
    selected: { borderColor: colors.accent },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    total: { fontSize: totalFontSize, lineHeight: 1.25 * totalFontSize },
    marks: { height: MARK_SIZE + 1, flexDirection: 'row', gap: 1 },
  };
});
