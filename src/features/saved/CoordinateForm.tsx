import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { TextField } from '@/components/TextField';
import { type CoordinateProblem, parseCoordinates } from '@/domain/geo/parseCoordinates';
import type { Coordinates } from '@/domain/place';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

interface CoordinateFormProps {
  text: string;
  onChangeText(text: string): void;
  onSubmit(coordinates: Coordinates): void;
}

export function CoordinateForm({ text, onChangeText, onSubmit }: CoordinateFormProps): ReactElement {
  const { t, language } = useLocalizer();
  const [problem, setProblem] = useState<CoordinateProblem | null>(null);

  function submit(): void {
    const result = parseCoordinates(text, language);
    if ('coordinates' in result) return onSubmit(result.coordinates);
    setProblem(result.problem);
  }

  return (
    <Panel style={styles.panel}>
      <TextField
        label={t('saved.coordinates.label')}
        hint={t('saved.coordinates.hint')}
        error={problem && t(`saved.coordinates.problem.${problem}`)}
        value={text}
        // The numeric keypads lack the minus sign, the separators or the compass letters.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        autoCapitalize="characters"
        enterKeyHint="go"
        onChangeText={(value) => {
          setProblem(null);
          onChangeText(value);
        }}
        onSubmitEditing={submit}
      />
      <Button variant="secondary" label={t('saved.coordinates.preview')} onPress={submit} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.md } });
