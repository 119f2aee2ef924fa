import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';

/** Reports a failed write inside a form, where a toast would be covered by the sheet or the keyboard. */
export function SaveFailureNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <Notice icon="alert-circle-outline" isWarning message={t('common.actionFailed')} />
    </View>
  );
}
