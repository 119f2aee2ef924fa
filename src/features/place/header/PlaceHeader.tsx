import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { CapLine } from '@/components/score/CapLine';
import { ScoreRing } from '@/components/score/ScoreRing';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Text } from '@/components/Text';
import type { Place } from '@/domain/place';
import type { Outlook } from '@/domain/planning/outlook';
import type { NightScore } from '@/domain/scoring/types';
import type { NightDate } from '@/domain/time/types';
import { joinFacts } from '@/i18n/joinText';
import { formatNightOffset } from '@/i18n/nightText';
import { describePlaceKind, describePlaceName } from '@/i18n/placeText';
import { describeBestHours, describeLimit, describeNightHeading, describeScore } from '@/i18n/scoreText';
import { useEnvironment, useLocalizer } from '@/state/RuntimeContext';
import { useCountryNames } from '@/state/useCountries';
import { useScorer } from '@/state/useScores';
import { SPACING } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/theme';

interface PlaceHeaderProps {
  place: Place;
  score: NightScore;
  outlook: Outlook;
  tonightDate: NightDate;
  onSelectNight(nightDate: NightDate): void;
}

const RING_SIZE = 76;

/** The cap line, or for a night that nothing limits its best hours. */
function LimitSummary({ place, score }: Pick<PlaceHeaderProps, 'place' | 'score'>): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const bestHours = useScorer().getBestHours(place, score.nightDate);
  // The block keeps its greatest height until its `key` changes, so the calendar stays under the finger.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View style={{ minHeight }} onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}>
      {bestHours && !describeLimit(localizer, score) && (
        <View style={styles.fact}>
          <Icon name="sparkles" size={16} tone="accentBright" />
          <Text style={styles.factText}>{describeBestHours(localizer, bestHours, place.timeZone)}</Text>
        </View>
      )}
      <CapLine place={place} score={score} />
    </View>
  );
}

function BestNightChips({
  outlook,
  score,
  tonightDate,
  onSelectNight,
}: Omit<PlaceHeaderProps, 'place'>): ReactElement {
  const { t, formatDate } = useLocalizer();

  function renderChip({ nightDate, total }: NightScore, name: 'bestNight' | 'bestMoonNight'): ReactElement {
    const values = { date: formatDate(nightDate, 'short'), total };
    return (
      <Chip
        icon={name === 'bestNight' ? 'star' : 'moon-outline'}
        label={t(nightDate === tonightDate ? `place.${name}Tonight` : `place.${name}`, values)}
        isHighlighted={nightDate === score.nightDate}
        onPress={() => onSelectNight(nightDate)}
      />
    );
  }

  return (
    <>
      {renderChip(outlook.best, 'bestNight')}
      {outlook.bestMoon && renderChip(outlook.bestMoon, 'bestMoonNight')}
    </>
  );
}

/** The place's name with the selected night's score, and the best of the next 30 nights. */
export function PlaceHeader({ place, ...props }: PlaceHeaderProps): ReactElement {
  const { score, tonightDate } = props;
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const { fontScale } = useTheme();
  const forecastFetchedAtMs = useScorer().getForecast(place)?.fetchedAtMs;
  const deviceTimeZone = useEnvironment((state) => state.preferences.timeZone);
  const kind =
    place.kind === 'darkSite' && place.darkSkyCategory
      ? t(`place.darkSky.${place.darkSkyCategory}`)
      : describePlaceKind(localizer, place);
  const countryName = useCountryNames()(place.countryCode);
  const region = place.countryCode === 'US' ? (place.adminArea ?? countryName) : countryName;
  return (
    <View style={styles.header}>
      <ScreenTitle
        overline={joinFacts(kind, region)}
        title={describePlaceName(localizer, place)}
        subtitle={describeNightHeading(localizer, score.nightDate, tonightDate)}
        accessory={
          <View accessible role="img" aria-label={describeScore(localizer, score)} testID="place-score">
            <ScoreRing total={score.total} size={RING_SIZE} />
            <Text variant="micro" tone="accent" maxScale={1.2} isCentered style={styles.rating}>
              {t(`score.rating.${score.rating}`)}
            </Text>
          </View>
        }
      />
      <LimitSummary key={[forecastFetchedAtMs, language, fontScale].join()} place={place} score={score} />
      <View style={styles.chips}>
        <BestNightChips {...props} />
        {place.timeZone !== deviceTimeZone && (
          <Text variant="caption" tone="textMuted" style={styles.timeZone}>
            {t('place.timesIn', { offset: formatNightOffset(score.night, place.timeZone) })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  // At the default text size, the chips' touch targets already extend beyond their outlines.
  header: isLargeText ? { gap: SPACING.sm } : { gap: SPACING.xs, marginBottom: -SPACING.xs },
  rating: { marginTop: -SPACING.sm, width: RING_SIZE },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  factText: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: isLargeText ? SPACING.sm : 0,
  },
  timeZone: { paddingVertical: SPACING.xs },
}));
