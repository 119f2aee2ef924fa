import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextField } from '@/components/TextField';
import { findPlaceNameProblem, MAX_PLACE_NAME_LENGTH, normalizePlaceName } from '@/domain/placeName';

interface NameField {
  fieldProps: ComponentProps<typeof TextField>;
  isEdited: boolean;
  submit(): void;
}

/** The state of a place's name input. `onSubmit` receives only valid, normalized names. */
export function useNameField(initialName: string, onSubmit: (name: string) => void): NameField {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const problem = findPlaceNameProblem(text);
  // An empty field is normal while the user retypes the name.
  const shownProblem = problem === 'empty' && !isSubmitted ? null : problem;

  function submit(): void {
    setIsSubmitted(true);
    if (!problem) onSubmit(normalizePlaceName(text));
  }

  return {
    submit,
    isEdited: text !== initialName,
    fieldProps: {
      label: t('saved.name.label'),
      placeholder: t('saved.name.placeholder'),
      value: text,
      error: shownProblem && t(`saved.name.${shownProblem}`, { max: MAX_PLACE_NAME_LENGTH }),
      enterKeyHint: 'done',
      onChangeText: setText,
      onSubmitEditing: submit,
    },
  };
}
