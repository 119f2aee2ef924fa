import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Link } from '@/components/Link';
import { Notice } from '@/components/Notice';
import { RowPanel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { Alert, UsParkInfo } from '@/data/api/types';
import type { Place } from '@/domain/place';
import type { NightDate } from '@/domain/time/types';
import type { FeedView } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';

import { AlertList } from './AlertList';
import { ParkEntry } from './ParkEntry';
import { Campgrounds, Programs, VisitorMonths } from './ParkFacilities';
import { SkyBrightness } from './SkyBrightness';
import { ViewingSpots } from './ViewingSpots';

interface ParkTabProps {
  place: Place;
  parkInfo: FeedView<UsParkInfo>;
  alerts: Alert[] | null;
  nightDate: NightDate;
  tonightDate: NightDate;
}

function ParkInfoStatus({ parkInfo }: Pick<ParkTabProps, 'parkInfo'>): ReactNode {
  const { t, formatAge } = useLocalizer();
  const navigation = useNavigation();
  const { status, isLoading, failure } = parkInfo;
  if (status.state === 'off') {
    const action = { label: t('common.settings'), onPress: () => navigation.navigate('Settings') };
    return <Notice icon="cloud-offline-outline" message={t('place.park.off')} action={action} />;
  }
  if (status.state !== 'missing') {
    const isOutdated = status.state === 'stale' || failure !== null;
    return (
      isOutdated && (
        <Notice
          icon="archive-outline"
          message={t('place.park.cachedCopy', { age: formatAge(status.ageMs) })}
        />
      )
    );
  }
  if (status.isOffline)
    return <Notice icon="cloud-offline-outline" message={t('place.park.offline')} isWarning />;
  if (isLoading || !failure) return <Skeleton heights={[160, 120, 120]} />;
  const action = { label: t('common.retry'), onPress: () => void parkInfo.refresh() };
  return <Notice icon="alert-circle-outline" message={t('place.park.failed')} action={action} isWarning />;
}

export function ParkTab({ place, parkInfo, alerts, nightDate, tonightDate }: ParkTabProps): ReactElement {
  const { t } = useLocalizer();
  const info = parkInfo.data;
  return (
    <>
      <ParkInfoStatus parkInfo={parkInfo} />
      {info && info.viewingSpots.length > 0 && (
        <Section title={t('place.park.spots')}>
          <ViewingSpots park={place} spots={info.viewingSpots} nightDate={nightDate} />
        </Section>
      )}
      <Section title={t('place.park.skyClass')}>
        <SkyBrightness place={place} measurements={info?.skyMeasurements ?? null} />
      </Section>
      {info && (
        <>
          <Section title={t('place.park.access')}>
            <RowPanel>
              <ParkEntry icon="trail-sign-outline" description={info.accessNotes} />
            </RowPanel>
          </Section>
          <Section title={t('place.park.programs')}>
            <Programs info={info} tonightDate={tonightDate} />
          </Section>
          <Section title={t('place.park.campgrounds')}>
            <Campgrounds info={info} />
          </Section>
          {info.busyMonths.length + info.quietMonths.length > 0 && (
            <Section title={t('place.park.months')}>
              <VisitorMonths info={info} />
            </Section>
          )}
        </>
      )}
      {alerts && (
        <Section title={t('place.alerts.title')}>
          <AlertList alerts={alerts} />
        </Section>
      )}
      {info && (
        <>
          <Text variant="micro" tone="textMuted">
            {t('place.park.modelWritten')}
          </Text>
          <Link
            variant="micro"
            tone="textMuted"
            label={t('place.alerts.credit')}
            url="https://www.nps.gov/"
          />
        </>
      )}
    </>
  );
}
