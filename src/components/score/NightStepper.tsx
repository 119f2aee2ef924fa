import type { ReactElement } from 'react';

import { addNights } from '@/domain/time/nightDate';
import type { NightDate } from '@/domain/time/types';
import { describeNightHeading } from '@/i18n/scoreText';
import { useLocalizer, useServices } from '@/state/RuntimeContext';

import { Stepper } from '../Stepper';

interface NightStepperProps {
  nightDate: NightDate;
  tonightDate: NightDate;
  onChange(nightDate: NightDate): void;
}

/** Steps through the nights from tonight on. */
export function NightStepper({ nightDate, tonightDate, onChange }: NightStepperProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { haptics } = useServices();
  return (
    <Stepper
      title={describeNightHeading(localizer, nightDate, tonightDate)}
      previousLabel={t('night.previous')}
      nextLabel={t('night.next')}
      hasPrevious={nightDate > tonightDate}
      hasNext
      onStep={(step) => {
        haptics.playStep();
        onChange(addNights(nightDate, step));
      }}
    />
  );
}
