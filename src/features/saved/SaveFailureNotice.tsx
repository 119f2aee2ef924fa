import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProblemNotice } from '@/components/ProblemNotice';

/** Reports a failed write inside a form, where a toast would be covered by the sheet or the keyboard. */
export function SaveFailureNotice(): ReactElement {
  const { t } = useTranslation();
  return <ProblemNotice message={t('common.actionFailed')} />;
}
