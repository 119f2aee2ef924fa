import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { WeatherCredit } from '@/components/score/WeatherCredit';
import { TextField } from '@/components/TextField';
import { useToast } from '@/components/Toast';
import { computeDistanceKm } from '@/domain/geo/distance';
import { getPlaceName } from '@/domain/place';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { useSavedPlace } from '@/state/usePlaces';

import { SaveFailureNotice } from './SaveFailureNotice';
import type { SpotDraft } from './spotDraft';
import { SpotPreview } from './SpotPreview';
import { useNameField } from './useNameField';

/** A town farther away than this would give a misleading name. */
const MAX_NAMING_DISTANCE_KM = 25;

function suggestName({ t, language }: Localizer, { place, nearestTown }: SpotDraft): string {
  return nearestTown && computeDistanceKm(nearestTown, place) <= MAX_NAMING_DISTANCE_KM
    ? t('common.nearTown', { town: getPlaceName(nearestTown, language) })
    : getPlaceName(place, language);
}

interface SpotFormProps {
  draft: SpotDraft;
  onChangePlace(): void;
}

/** Previews, names and saves a draft, then closes the screen. */
export function SpotForm({ draft, onChangePlace }: SpotFormProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const showToast = useToast();
  const { saved, services } = useRuntime();
  const { place } = draft;
  const suggestedName = suggestName(localizer, draft);
  const { mutate, isIdle, isPending, isError, isSuccess } = useMutation({
    // A catalog place that keeps its name goes on following the app's language.
    mutationFn: (name: string) =>
      saved.save(place, place.kind !== 'userSpot' && name === suggestedName ? {} : { name }),
    onSuccess(_result, name) {
      services.haptics.playSuccess();
      showToast(t('saved.addSpot.saved', { place: name }));
    },
  });
  const nameField = useNameField(suggestedName, mutate);
  const isAlreadySaved = useSavedPlace(place.id) !== undefined && isIdle;

  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(nameField.isEdited && !isSuccess, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <>
      <SpotPreview draft={draft} />
      {isAlreadySaved ? (
        <Notice icon="bookmark" message={t('saved.addSpot.alreadySaved')} />
      ) : (
        <>
          <TextField {...nameField.fieldProps} selectTextOnFocus />
          {isError && <SaveFailureNotice />}
          <Button
            icon="bookmark-outline"
            label={t('saved.addSpot.save')}
            isBusy={isPending || isSuccess}
            onPress={nameField.submit}
          />
        </>
      )}
      <Button variant="plain" label={t('saved.addSpot.change')} onPress={onChangePlace} />
      <WeatherCredit />
      {blockedAction && (
        <ConfirmSheet
          title={t('saved.addSpot.discard.title')}
          message={t('saved.addSpot.discard.message')}
          confirmLabel={t('saved.addSpot.discard.confirm')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
