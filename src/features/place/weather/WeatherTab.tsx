import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { Place } from '@/domain/place';
import { MAX_CLOUD_PCT } from '@/domain/scoring/cloudCover';
import type { NightScore } from '@/domain/scoring/types';
import { summarizeComfort } from '@/domain/weather/nightWeather';
import { joinSpoken } from '@/i18n/joinText';
import { explainPart } from '@/i18n/nightText';
import { describeUsualCloudBasis } from '@/state/dataBasis';
import { useForecastState } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';

import { ComfortPanel, HourlyPanel, ModelPanel } from './ForecastPanels';
import { useNightWeather } from './useNightWeather';
import { formatMonth, MonthChart } from '../MonthChart';

function UsualCloudPanel({ place }: { place: Place }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatNumber, formatPercent } = localizer;
  const cloudPcts = place.usualCloudByMonth;
  const clearestIndex = cloudPcts.indexOf(Math.min(...cloudPcts));
  const spokenMonths = cloudPcts.map((cloudPct, monthIndex) =>
    t('place.weather.monthSpoken', {
      month: formatMonth(localizer, monthIndex),
      percent: formatPercent(cloudPct),
    }),
  );
  return (
    <Panel>
      <Text variant="overline" role="heading">
        {t('place.weather.usualByMonth')}
      </Text>
      <Text variant="headline">
        {t('place.weather.clearestMonth', { month: formatMonth(localizer, clearestIndex) })}
      </Text>
      <MonthChart
        label={joinSpoken(...spokenMonths)}
        bars={cloudPcts.map((cloudPct, monthIndex) => ({
          heightFraction: cloudPct / MAX_CLOUD_PCT,
          fill: monthIndex === clearestIndex ? 'accent' : 'muted',
          valueText: formatNumber(cloudPct),
        }))}
      />
      <Text variant="micro" tone="textMuted">
        {describeUsualCloudBasis(localizer)}
      </Text>
    </Panel>
  );
}

export function WeatherTab({ place, score }: { place: Place; score: NightScore }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isLoading } = useForecastState(place);
  const weather = useNightWeather(place, score.night);
  const { hours, models } = weather;
  const hasHours = hours.length > 0;
  const comfort = summarizeComfort(hours);
  if (!hasHours && isLoading) return <Skeleton heights={[300, 80]} />;

  return (
    <>
      {score.cloudSource !== 'forecast' && (
        <Notice
          icon="information-circle-outline"
          message={[
            !hasHours
              ? t('place.weather.noHours')
              : score.cloudSource === 'usual' && t('place.weather.notCounted'),
            explainPart(localizer, place, score, 'cloud'),
          ]
            .filter(Boolean)
            .join('\n')}
        />
      )}
      {hasHours && <HourlyPanel place={place} hours={hours} />}
      {hasHours && models.length > 0 && <ModelPanel place={place} weather={weather} />}
      {comfort && <ComfortPanel comfort={comfort} />}
      <UsualCloudPanel place={place} />
    </>
  );
}
