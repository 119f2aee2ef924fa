import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Place } from '@/domain/place';
import { describeForecastStatus } from '@/i18n/scoreText';
import { useForecastState } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';

import { Notice } from '../Notice';

interface ForecastNoticeProps {
  place: Place;
  onRetry(): Promise<unknown>;
}

/** Explains a forecast that is loading, switched off, missing, stale or failing. Renders nothing when all is well. */
export function ForecastNotice({ place, onRetry }: ForecastNoticeProps): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const { status, isLoading, failure } = useForecastState(place);
  const message = describeForecastStatus(localizer, status);

  if (status.state === 'off') {
    const action = { label: t('common.settings'), onPress: () => navigation.navigate('Settings') };
    return <Notice icon="cloud-offline-outline" message={message} action={action} />;
  }
  if (status.isOffline) return <Notice icon="cloud-offline-outline" message={message} isWarning />;
  if (isLoading && (failure || status.state !== 'fresh')) {
    return <Notice icon="cloud-download-outline" message={t('score.forecast.loading')} />;
  }
  if (!failure && status.state === 'fresh') return null;
  return (
    <Notice
      icon="alert-circle-outline"
      isWarning
      message={failure ? `${t(`score.failure.${failure}`)} ${message}` : message}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}
