import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { NewerDatabaseError } from '@/data/database';

/** Replaces a crashed or unopenable app, and offers a new start. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        picture="cloudy-night-outline"
        title={t('common.crash.title')}
        message={t(error instanceof NewerDatabaseError ? 'common.crash.newerData' : 'common.crash.message')}
      >
        <Button label={t('common.crash.restart')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
