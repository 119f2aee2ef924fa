import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNightVision } from '@/state/useNightVision';

import { IconButton } from '../IconButton';
import { useFailureToast } from '../Toast';

export function NightVisionButton(): ReactElement {
  const { t } = useTranslation();
  const { isOn, toggle } = useNightVision();
  const reportFailure = useFailureToast();
  return (
    <IconButton
      icon={isOn ? 'eye' : 'eye-outline'}
      label={t(isOn ? 'common.nightVisionOff' : 'common.nightVisionOn')}
      onPress={() => reportFailure(toggle())}
    />
  );
}
