import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { CapLine } from '@/components/score/CapLine';
import { ForecastNotice } from '@/components/score/ForecastNotice';
import { PartBars } from '@/components/score/PartBars';
import { ScoreRing } from '@/components/score/ScoreRing';
import { Text } from '@/components/Text';
import { type Coordinates, getPlaceName } from '@/domain/place';
import { joinFacts, joinSpoken } from '@/i18n/joinText';
import type { Localizer } from '@/i18n/localizer';
import { describeOffset, describePlaceKind } from '@/i18n/placeText';
import { describeNightHeading, describeScore } from '@/i18n/scoreText';
import { useForecastLoader } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';
import { useNightScore, useTonightDate } from '@/state/useScores';
import { SPACING } from '@/theme/metrics';

import type { SpotDraft } from './spotDraft';

const POSITION_DIGIT_COUNT = 4;

/** "44.4287° N, 110.5885° W". */
function describePosition({ t, formatNumber }: Localizer, { lat, lon }: Coordinates): string {
  return t('saved.coordinates.position', {
    lat: formatNumber(Math.abs(lat), POSITION_DIGIT_COUNT),
    latDirection: t(`format.compass.short.${lat < 0 ? 's' : 'n'}`),
    lon: formatNumber(Math.abs(lon), POSITION_DIGIT_COUNT),
    lonDirection: t(`format.compass.short.${lon < 0 ? 'w' : 'e'}`),
  });
}

function describeSurroundings(localizer: Localizer, { place, nearestTown }: SpotDraft): string {
  if (!nearestTown) return joinFacts(describePlaceKind(localizer, place), place.adminArea);
  return localizer.t('saved.addSpot.fromTown', {
    offset: describeOffset(localizer, nearestTown, place),
    town: getPlaceName(nearestTown, localizer.language),
  });
}

/** Tonight's score at a draft, and where it lies, so that a mistyped position shows before it is saved. */
export function SpotPreview({ draft }: { draft: SpotDraft }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { place } = draft;
  const tonightDate = useTonightDate(place);
  const score = useNightScore(place, tonightDate);
  const refreshForecast = useForecastLoader([place]);
  const title =
    place.kind === 'userSpot' ? describePosition(localizer, place) : getPlaceName(place, localizer.language);
  const subtitle = joinFacts(describeSurroundings(localizer, draft), t(`score.source.${score.cloudSource}`));

  return (
    <>
      <Panel isPrimary testID="spot-preview" style={styles.panel}>
        <Text variant="overline">{describeNightHeading(localizer, tonightDate, tonightDate)}</Text>
        <View
          accessible
          role="group"
          aria-label={joinSpoken(title, describeScore(localizer, score), subtitle)}
          style={styles.row}
        >
          <ScoreRing total={score.total} size={60} />
          <View style={styles.text}>
            <Text variant="name">{title}</Text>
            <Text variant="caption" tone="textMuted">
              {subtitle}
            </Text>
          </View>
        </View>
        <CapLine place={place} score={score} />
        <PartBars place={place} score={score} />
      </Panel>
      {draft.isOnWater && <Notice icon="water-outline" isWarning message={t('saved.addSpot.water')} />}
      <ForecastNotice place={place} onRetry={refreshForecast} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
