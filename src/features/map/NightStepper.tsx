import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stepper } from '@/components/Stepper';
import { UPCOMING_NIGHT_COUNT } from '@/domain/planningHorizon';
import { useServices } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

interface NightStepperProps {
  heading: string;
  nightIndex: number;
  onChange(nightIndex: number): void;
}

export function NightStepper({ heading, nightIndex, onChange }: NightStepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();

  function handleStep(step: number): void {
    haptics.playStep();
    onChange(nightIndex + step);
  }

  return (
    <View style={styles.bar}>
      <Stepper
        title={heading}
        maxScale={1.4}
        previousLabel={t('map.previousNight')}
        nextLabel={t('map.nextNight')}
        hasPrevious={nightIndex > 0}
        hasNext={nightIndex < UPCOMING_NIGHT_COUNT - 1}
        onStep={handleStep}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderRadius: MIN_TOUCH_SIZE / 2 + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
