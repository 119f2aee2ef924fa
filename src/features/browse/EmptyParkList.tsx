import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

const ICON_BY_REASON = {
  noParks: 'leaf-outline',
  noCertified: 'ribbon-outline',
  noOrigin: 'navigate-outline',
} as const;

export type EmptyReason = keyof typeof ICON_BY_REASON;

export function EmptyParkList({ reason, onAction }: { reason: EmptyReason; onAction(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture={ICON_BY_REASON[reason]}
      title={t(`browse.${reason}.title`)}
      message={t(`browse.${reason}.message`)}
    >
      <Button variant="secondary" label={t(`browse.${reason}.action`)} onPress={onAction} />
    </EmptyState>
  );
}
