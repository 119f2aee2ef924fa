import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

import { Text } from '../Text';
import { WeatherCredit } from './WeatherCredit';

interface PlanningFooterProps {
  notes?: readonly string[];
  /** False on a screen that gives the advice further up. */
  hasAdvice?: boolean;
}

/** The small print under a screen of scores: its own `notes`, the advice to check conditions, and the credits. */
export function PlanningFooter({ notes = [], hasAdvice = true }: PlanningFooterProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.footer}>
      {(hasAdvice ? [...notes, t('score.advice')] : notes).map((note) => (
        <Text key={note} variant="micro" tone="textMuted" isCentered>
          {note}
        </Text>
      ))}
      <WeatherCredit />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.xs } });
