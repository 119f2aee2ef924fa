import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/state/RuntimeContext';

import { Text } from '../Text';
import { WeatherCredit } from './WeatherCredit';

/** The small print under a screen of scores: its own `notes`, the advice to check conditions, and the credits. */
export function PlanningFooter({ notes = [] }: { notes?: readonly string[] }): ReactElement {
  const { t } = useLocalizer();
  return (
    <View>
      {[...notes, t('score.advice')].map((note) => (
        <Text key={note} variant="micro" tone="textMuted" isCentered>
          {note}
        </Text>
      ))}
      <WeatherCredit />
    </View>
  );
}
