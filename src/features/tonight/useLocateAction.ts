import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import type { LocateOutcome } from '@/state/origin';
import { useRuntime } from '@/state/RuntimeContext';

interface LocateAction {
  label: string;
  isBusy: boolean;
  onPress(): void;
}

/** The props of a button that makes the device's position the origin. */
export function useLocateAction(onOutcome: (outcome: LocateOutcome) => void): LocateAction {
  const { origin } = useRuntime();
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: origin.selectDevicePosition,
    onError: () => showToast(t('common.actionFailed')),
  });
  return {
    label: t(isPending ? 'origin.locating' : 'origin.useLocation'),
    isBusy: isPending,
    onPress: () => mutate(undefined, { onSuccess: onOutcome }),
  };
}
