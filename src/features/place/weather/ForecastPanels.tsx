import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Text } from '@/components/Text';
import type { Place } from '@/domain/place';
import { MAX_CLOUD_PCT } from '@/domain/scoring/cloudCover';
import type { WeatherFlag } from '@/domain/scoring/types';
import {
  type Comfort,
  listWeatherSpells,
  summarizeClouds,
  type WeatherHour,
} from '@/domain/weather/nightWeather';
import { joinFacts } from '@/i18n/joinText';
import type { Localizer } from '@/i18n/localizer';
import { describeForecastStatus } from '@/i18n/scoreText';
import { useForecastState } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

import { HourTable } from './HourTable';
import type { NightWeather } from './useNightWeather';

const HOUR_ROWS = [
  { field: 'cloudPct', maxValue: MAX_CLOUD_PCT },
  { field: 'cloudLowPct', maxValue: MAX_CLOUD_PCT },
  { field: 'cloudMidPct', maxValue: MAX_CLOUD_PCT },
  { field: 'cloudHighPct', maxValue: MAX_CLOUD_PCT },
  { field: 'pm25', maxValue: 150 },
  { field: 'precipMm', maxValue: 4, fractionDigits: 1 },
] as const;

const WEATHER_ICONS: Record<WeatherFlag, IconName> = {
  storm: 'thunderstorm-outline',
  snow: 'snow-outline',
  rain: 'rainy-outline',
  fog: 'reorder-four-outline',
};

function describeClouds(
  { t, formatTime }: Localizer,
  hours: readonly WeatherHour[],
  timeZone: string,
): string {
  const summary = summarizeClouds(hours);
  if (!('clearInterval' in summary)) return t(`place.weather.summary.${summary.pattern}`);
  const { startMs, endMs } = summary.clearInterval;
  return t(`place.weather.summary.${summary.pattern}`, {
    start: formatTime(startMs, timeZone),
    end: formatTime(endMs, timeZone),
  });
}

export function HourlyPanel({ place, hours }: { place: Place; hours: readonly WeatherHour[] }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime, formatTimeRange } = localizer;
  const { status } = useForecastState(place);
  const { timeZone } = place;
  return (
    <Panel testID="hourly-weather">
      <Text variant="overline" role="heading">
        {t('place.weather.hourly')}
      </Text>
      <Text variant="headline">{describeClouds(localizer, hours, timeZone)}</Text>
      {listWeatherSpells(hours).map((spell) => (
        <View key={spell.startMs} style={styles.spell}>
          <Icon name={WEATHER_ICONS[spell.flag]} size={18} tone="warning" />
          <Text tone="warning" style={styles.fill}>
            {t(`place.weather.spell.${spell.flag}`, {
              time:
                spell.startMs === spell.endMs
                  ? formatTime(spell.startMs, timeZone)
                  : formatTimeRange(spell, timeZone),
            })}
          </Text>
        </View>
      ))}
      <HourTable
        label={t('place.weather.hourly')}
        timesMs={hours.map((hour) => hour.timeMs)}
        timeZone={timeZone}
        rows={HOUR_ROWS.map(({ field, ...row }) => ({
          ...row,
          label: t(`place.weather.row.${field}`),
          values: hours.map((hour) => hour[field]),
        }))}
      />
      <Text variant="micro" tone="textMuted" style={styles.footnote}>
        {t('place.weather.units')}
      </Text>
      <Text variant="micro" tone="textMuted">
        {describeForecastStatus(localizer, status)}
      </Text>
    </Panel>
  );
}

export function ModelPanel({ place, weather }: { place: Place; weather: NightWeather }): ReactElement {
  const { t, formatNumber, formatPercent } = useLocalizer();
  const { hours, models, agreement } = weather;

  function describeAgreement(): string {
    if (!agreement) return t('place.weather.modelsIncomplete');
    const { minPct, maxPct, isAgreeing } = agreement;
    const end = formatPercent(maxPct);
    const range = minPct === maxPct ? end : t('format.range', { start: formatNumber(minPct), end });
    return t(isAgreeing ? 'place.weather.modelsAgree' : 'place.weather.modelsDisagree', { range });
  }

  return (
    <Panel>
      <Text variant="overline" role="heading">
        {t('place.weather.models')}
      </Text>
      <Text variant="headline">{describeAgreement()}</Text>
      {agreement?.isAgreeing === false && (
        <Text variant="caption" tone="warning">
          {t('place.weather.modelsDisagreeAdvice')}
        </Text>
      )}
      <HourTable
        label={t('place.weather.models')}
        timesMs={hours.map((hour) => hour.timeMs)}
        timeZone={place.timeZone}
        rows={models.map(({ name, cloudPct }) => ({
          label: name,
          values: cloudPct,
          maxValue: MAX_CLOUD_PCT,
        }))}
      />
    </Panel>
  );
}

export function ComfortPanel({ comfort }: { comfort: Comfort }): ReactElement {
  const { t, formatTemperature, formatSpeed } = useLocalizer();
  const { lowC, maxWindKmh, dewRisk, isFreezing } = comfort;
  return (
    <Panel accessible style={styles.comfort}>
      <Icon name="thermometer-outline" size={22} tone="accent" />
      <View style={styles.fill}>
        <Text variant="name">{t('place.weather.low', { temperature: formatTemperature(lowC) })}</Text>
        <Text variant="caption" tone="textMuted">
          {joinFacts(
            maxWindKmh !== null && t('place.weather.wind', { speed: formatSpeed(maxWindKmh) }),
            t(`place.weather.${isFreezing ? 'frost' : 'dew'}.${dewRisk}`),
          )}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  spell: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  comfort: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  footnote: { marginTop: SPACING.xs },
});
