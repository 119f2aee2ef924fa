import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { RowPanel } from '@/components/Panel';
import { ScoreRing } from '@/components/score/ScoreRing';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useFailureToast, useToast } from '@/components/Toast';
import type { UsParkInfo } from '@/data/api/types';
import { buildSpotPlace } from '@/data/pointPlace';
import type { Place } from '@/domain/place';
import { estimateBortleClass } from '@/domain/scoring/skyBrightness';
import type { NightDate } from '@/domain/time/types';
import { joinFacts, joinSpoken } from '@/i18n/joinText';
import { describeOffset } from '@/i18n/placeText';
import { describeLimit, describeScore } from '@/i18n/scoreText';
import { useForecastLoader } from '@/state/feeds/useFeeds';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { useSavedPlace } from '@/state/usePlaces';
import { useNightScore } from '@/state/useScores';
import { SPACING } from '@/theme/metrics';

/** Saves a viewing spot as the user's own, and once it is saved opens it. */
function SpotButton({ spot, nightDate }: { spot: Place; nightDate: NightDate }): ReactElement {
  const { t } = useLocalizer();
  const { saved } = useRuntime();
  const navigation = useNavigation();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  return useSavedPlace(spot.id) ? (
    <IconButton
      icon="chevron-forward"
      tone="accent"
      label={t('place.park.openSpot', { spot: spot.name })}
      onPress={() => navigation.dispatch(StackActions.push('Place', { placeId: spot.id, nightDate }))}
    />
  ) : (
    <IconButton
      icon="bookmark-outline"
      label={t('place.park.saveSpot', { spot: spot.name })}
      onPress={() => reportFailure(saved.save(spot).then(() => showToast(t('place.saved'))))}
    />
  );
}

interface SpotRowProps {
  park: Place;
  spot: Place;
  name: string;
  nightDate: NightDate;
}

function SpotRow({ park, spot, name, nightDate }: SpotRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const score = useNightScore(spot, nightDate);
  const isMainSpot = spot === park;
  const facts = [
    isMainSpot ? t('place.park.mainSpot') : describeOffset(localizer, park, spot),
    t('score.fact.bortle', { bortleClass: estimateBortleClass(spot.glowMag) }),
    describeLimit(localizer, score),
  ];
  return (
    <View testID="viewing-spot" style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={joinSpoken(name, describeScore(localizer, score), ...facts)}
        style={[styles.summary, styles.fill]}
      >
        <ScoreRing total={score.total} />
        <View style={styles.fill}>
          <Text variant="name" isEnglish>
            {name}
          </Text>
          <Text variant="caption" tone="textMuted">
            {joinFacts(...facts)}
          </Text>
        </View>
      </View>
      {!isMainSpot && <SpotButton spot={spot} nightDate={nightDate} />}
    </View>
  );
}

interface ViewingSpotsProps {
  park: Place;
  spots: UsParkInfo['viewingSpots'];
  nightDate: NightDate;
}

/** The first spot is where the park is scored. Each other spot has its own glow and forecast cell. */
export function ViewingSpots({ park, spots, nightDate }: ViewingSpotsProps): ReactElement {
  const { catalog } = useRuntime();
  const [mainSpot, ...otherSpots] = spots;
  const { data: otherPlaces } = useQuery({
    queryKey: ['viewingSpots', otherSpots],
    queryFn: () =>
      Promise.all(
        otherSpots.map(async (spot) =>
          buildSpotPlace(
            { ...spot, id: `viewpoint_${spot.lat}_${spot.lon}` },
            await catalog.describeSite(spot),
          ),
        ),
      ),
  });
  useForecastLoader(otherPlaces ?? []);
  if (!otherPlaces) return <Skeleton heights={[70 * spots.length]} />;
  return (
    <RowPanel>
      {mainSpot && <SpotRow park={park} spot={park} name={mainSpot.name} nightDate={nightDate} />}
      {otherPlaces.map((spot) => (
        <SpotRow key={spot.id} park={park} spot={spot} name={spot.name} nightDate={nightDate} />
      ))}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm + 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
