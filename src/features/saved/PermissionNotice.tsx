import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { useFailureToast } from '@/components/Toast';
import { useServices } from '@/state/RuntimeContext';

/** A problem that only the system settings can solve, with a link to them. */
export function PermissionNotice({ icon, message }: { icon: IconName; message: string }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const reportFailure = useFailureToast();
  const action = {
    label: t('common.openSystemSettings'),
    onPress: () => reportFailure(system.openSettings()),
  };
  return <Notice icon={icon} isWarning message={message} action={action} />;
}
