import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { useFailureToast, useToast } from '@/components/Toast';
import { isPointId } from '@/domain/geo/pointId';
import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import { describePlaceName } from '@/i18n/placeText';
import { describeBestHours, describeLimit, describeScore } from '@/i18n/scoreText';
import { useLocalizer, useRuntime, useServices } from '@/state/RuntimeContext';
import { useSavedPlace } from '@/state/usePlaces';
import { useScorer } from '@/state/useScores';

/** Shares the night as text. Only a catalog place gets a link, because a spot's position is private. */
export function ShareButton({ place, score }: { place: Place; score: NightScore }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { system } = useServices();
  const scorer = useScorer();
  const reportFailure = useFailureToast();

  function shareNight(): void {
    const lines = [
      t('place.shareText', {
        place: describePlaceName(localizer, place),
        date: formatDate(score.nightDate, 'short'),
        score: describeScore(localizer, score),
      }),
      describeLimit(localizer, score),
      describeBestHours(localizer, scorer.getBestHours(place, score.nightDate), place.timeZone),
      t('night.cloudSource', { source: t(`score.source.${score.cloudSource}`) }),
      place.kind !== 'userSpot' && `duskline://place/${place.id}?nightDate=${score.nightDate}`,
    ];
    reportFailure(system.shareText(lines.filter(Boolean).join('\n')));
  }

  return <IconButton icon="share-outline" label={t('place.share')} onPress={shareNight} />;
}

/** Saves or removes the place. A removal that loses a spot, a name, a trip or reminders asks first. */
export function SaveButton({ place }: { place: Place }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { saved } = useRuntime();
  const navigation = useNavigation();
  const savedPlace = useSavedPlace(place.id);
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function savePlace(): void {
    if (isPointId(place.id))
      navigation.navigate('AddSpot', { coordinates: { lat: place.lat, lon: place.lon } });
    else reportFailure(saved.save(place).then(() => showToast(t('place.saved'))));
  }

  async function removePlace(): Promise<void> {
    setIsConfirming(false);
    await saved.remove(place.id);
    // A deleted spot has no screen left to show.
    if (place.kind === 'userSpot' && !isPointId(place.id)) navigation.goBack();
  }

  if (!savedPlace) return <IconButton icon="bookmark-outline" label={t('place.save')} onPress={savePlace} />;

  const { isUserSpot, isRenamed, trip, remindersOn } = savedPlace;
  const needsConfirmation = isUserSpot || isRenamed || trip !== null || remindersOn;
  return (
    <>
      <IconButton
        icon="bookmark"
        tone="accent"
        label={t('place.unsave')}
        onPress={() => (needsConfirmation ? setIsConfirming(true) : reportFailure(removePlace()))}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('place.unsaveConfirm.title', { place: describePlaceName(localizer, place) })}
          message={t(isUserSpot ? 'place.unsaveConfirm.spot' : 'place.unsaveConfirm.place')}
          confirmLabel={t('place.unsaveConfirm.confirm')}
          onConfirm={() => reportFailure(removePlace())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
