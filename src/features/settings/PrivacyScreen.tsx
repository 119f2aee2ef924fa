import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Article, Topic } from './Article';

const TOPICS = [
  ['device', 'phone-portrait-outline'],
  ['server', 'cloud-outline'],
  ['map', 'map-outline'],
  ['backup', 'archive-outline'],
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Article title={t('settings.privacy.title')} intro={t('settings.privacy.intro')}>
      {TOPICS.map(([topic, icon]) => (
        <Topic
          key={topic}
          icon={icon}
          title={t(`settings.privacy.${topic}.title`)}
          text={t(`settings.privacy.${topic}.text`)}
        />
      ))}
    </Article>
  );
}
