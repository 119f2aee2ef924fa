import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
}

/** A heading between a previous and a next button. */
export function Stepper({
  title,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
}: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        tone="accent"
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text variant="name" role="heading" accessibilityLiveRegion="polite" isCentered style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        tone="accent"
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
