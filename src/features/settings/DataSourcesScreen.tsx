import type { ReactElement } from 'react';

import { Link } from '@/components/Link';
import { WeatherCredit } from '@/components/score/WeatherCredit';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { dataManifest } from '@/data/catalog/manifest';
import { joinFacts } from '@/i18n/joinText';
import { en } from '@/i18n/locales/en';
import { useLocalizer } from '@/state/RuntimeContext';

import { Article, Topic } from './Article';

type DatasetName = keyof typeof en.settings.sources.dataset;

const PARK_SERVICE_HOST = 'www.nps.gov';
const SPACE_WEATHER_HOST = 'www.swpc.noaa.gov';
const DATASET_NAMES = Object.keys(en.settings.sources.dataset) as DatasetName[];

function DatasetTopic({ name }: { name: DatasetName }): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  const dataset = dataManifest.datasets[name];
  if (!dataset) return null;
  const { basis, source, period, licence, credit, measuredError } = dataset;
  return (
    <Topic title={t(`settings.sources.dataset.${name}`)} text={t(`settings.sources.basis.${basis}`)}>
      <Text variant="caption" isEnglish>
        {source}
      </Text>
      <Text variant="caption" tone="textMuted" isEnglish>
        {joinFacts(credit, period, licence)}
      </Text>
      {measuredError && (name === 'glow' || name === 'clouds') && (
        <Text variant="caption" tone="accent">
          {t(`settings.sources.error.${name}`, { value: formatNumber(measuredError.value, 2) })}
        </Text>
      )}
    </Topic>
  );
}

export function DataSourcesScreen(): ReactElement {
  const { t } = useLocalizer();
  const getTopicText = (topic: 'weather' | 'parks' | 'aurora' | 'credits') => ({
    title: t(`settings.sources.${topic}.title`),
    text: t(`settings.sources.${topic}.text`),
  });
  return (
    <Article title={t('settings.sources.title')}>
      <Section title={t('settings.sources.live')}>
        <Topic {...getTopicText('weather')}>
          <WeatherCredit />
        </Topic>
        <Topic {...getTopicText('parks')}>
          <Link url={`https://${PARK_SERVICE_HOST}/`} label={PARK_SERVICE_HOST} />
        </Topic>
        <Topic {...getTopicText('aurora')}>
          <Link url={`https://${SPACE_WEATHER_HOST}/`} label={SPACE_WEATHER_HOST} />
        </Topic>
      </Section>
      <Section title={t('settings.sources.bundled')}>
        {DATASET_NAMES.map((name) => (
          <DatasetTopic key={name} name={name} />
        ))}
      </Section>
      <Section title={t('settings.sources.software')}>
        <Topic {...getTopicText('credits')} />
      </Section>
    </Article>
  );
}
