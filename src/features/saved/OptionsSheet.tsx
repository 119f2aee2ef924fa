import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useToast } from '@/components/Toast';
import type { Place } from '@/domain/place';
import { describePlaceName } from '@/i18n/placeText';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import type { SavedPlace } from '@/state/savedPlaces';

import { OptionsMenu } from './OptionsMenu';
import { SaveFailureNotice } from './SaveFailureNotice';
import { useNameField } from './useNameField';

interface StepProps {
  place: Place;
  onDone(): void;
  onCancel(): void;
}

function RenameForm({ place, onDone, onCancel }: StepProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { saved } = useRuntime();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (name: string) => saved.save(place, { name }),
    onSuccess: onDone,
  });
  // Saving an unchanged name would stop a park's name from following the language.
  const nameField = useNameField(describePlaceName(localizer, place), (name) =>
    name === describePlaceName(localizer, place) ? onDone() : mutate(name),
  );
  return (
    <>
      <TextField {...nameField.fieldProps} autoFocus />
      {isError && <SaveFailureNotice />}
      <Button label={t('common.save')} isBusy={isPending} onPress={nameField.submit} />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

function DeleteConfirmation({ place, onDone, onCancel }: StepProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { saved } = useRuntime();
  const showToast = useToast();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: saved.remove,
    onSuccess() {
      onDone();
      showToast(t('saved.delete.done', { place: describePlaceName(localizer, place) }));
    },
  });
  return (
    <>
      <Text tone="textMuted">{t('saved.delete.message')}</Text>
      {isError && <SaveFailureNotice />}
      <Button
        variant="destructive"
        label={t('common.delete')}
        isBusy={isPending}
        onPress={() => mutate(place.id)}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

/** One sheet holds all three steps, because iOS cannot present a modal while it dismisses another. */
export function OptionsSheet({ saved, onClose }: { saved: SavedPlace; onClose(): void }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const name = describePlaceName(localizer, saved.place);
  const titles = {
    menu: name,
    rename: t('saved.options.rename'),
    delete: t('saved.delete.title', { place: name }),
  };
  const stepProps = { place: saved.place, onDone: onClose, onCancel: () => setStep('menu') };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <OptionsMenu saved={saved} onRename={() => setStep('rename')} onDelete={() => setStep('delete')} />
      )}
      {step === 'rename' && <RenameForm {...stepProps} />}
      {step === 'delete' && <DeleteConfirmation {...stepProps} />}
    </Sheet>
  );
}
