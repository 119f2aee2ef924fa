import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/state/useAnnouncement';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  /** Limits the title's growth where space is short. */
  maxScale?: number;
  onStep(step: -1 | 1): void;
}

/** A heading between a previous and a next button. */
export function Stepper({
  title,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  maxScale,
  onStep,
}: StepperProps): ReactElement {
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped && title);

  function handleStep(step: -1 | 1): void {
    setHasStepped(true);
    onStep(step);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        tone="accent"
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => handleStep(-1)}
      />
      <Text variant="name" role="heading" maxScale={maxScale} isCentered style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        tone="accent"
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
