import type { ReactElement } from 'react';

import { RowPanel } from '@/components/Panel';
import { Text } from '@/components/Text';
import type { Alert } from '@/data/api/types';
import { selectClosures } from '@/domain/closures';
import { useLocalizer } from '@/state/RuntimeContext';

import { ParkEntry } from './ParkEntry';

/** Every alert in the park's own words, closures first. */
export function AlertList({ alerts }: { alerts: readonly Alert[] }): ReactElement {
  const { t } = useLocalizer();
  if (alerts.length === 0) return <Text tone="textMuted">{t('place.alerts.none')}</Text>;
  const closures = selectClosures(alerts);
  return (
    <RowPanel>
      {[...new Set([...closures, ...alerts])].map((alert) => (
        <ParkEntry
          key={alert.id}
          icon={
            closures.includes(alert) || alert.category === 'Danger'
              ? 'warning-outline'
              : 'information-circle-outline'
          }
          title={alert.title}
          description={alert.description}
          link={alert.url ? { url: alert.url, label: t('place.alerts.readMore') } : undefined}
        />
      ))}
    </RowPanel>
  );
}
