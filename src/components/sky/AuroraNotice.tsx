import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { AuroraForecast } from '@/domain/sky/aurora';
import type { AuroraStatus } from '@/domain/sky/types';
import type { FeedView } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';

import { Notice } from '../Notice';

interface AuroraNoticeProps {
  auroraStatus: AuroraStatus;
  feed: FeedView<AuroraForecast>;
}

/** Says why the aurora is not listed on a night when it could be. */
export function AuroraNotice({ auroraStatus, feed }: AuroraNoticeProps): ReactElement | null {
  const { t, formatAge } = useLocalizer();
  const navigation = useNavigation();
  const { status } = feed;

  if (auroraStatus === 'unlikely') return <Notice icon="pulse-outline" message={t('sky.aurora.unlikely')} />;
  if (auroraStatus !== 'unknown') return null;
  if (status.state === 'off') {
    const action = { label: t('common.settings'), onPress: () => navigation.navigate('Settings') };
    return <Notice icon="help-circle-outline" message={t('sky.aurora.off')} action={action} />;
  }
  if (status.isOffline) return <Notice icon="cloud-offline-outline" message={t('sky.aurora.offline')} />;
  // Without a record or a failure, the first request is about to start.
  if (feed.isLoading || (status.state === 'missing' && !feed.failure))
    return <Notice icon="cloud-download-outline" message={t('sky.aurora.loading')} />;
  return (
    <Notice
      icon="help-circle-outline"
      message={
        status.state === 'missing'
          ? t('sky.aurora.missing')
          : t('sky.aurora.tooOld', { age: formatAge(status.ageMs) })
      }
      action={{ label: t('common.retry'), onPress: () => void feed.refresh() }}
    />
  );
}
