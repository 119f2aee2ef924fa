import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PART_ICONS } from '@/components/score/CapLine';
import { SCORE_PARTS } from '@/components/score/PartBars';
import { Text } from '@/components/Text';

import { Article, Topic } from './Article';

const TOPICS = [
  ...SCORE_PARTS.map((part) => [part, PART_ICONS[part]] as const),
  ['cap', 'trending-down'],
  ['ratings', 'ribbon'],
  ['dial', 'speedometer'],
  ['dipper', 'sparkles'],
  ['unknown', 'help-circle'],
] as const;

export function ScoreGuideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Article title={t('settings.scoreGuide.title')} intro={t('settings.scoreGuide.intro')}>
      {TOPICS.map(([topic, icon]) => (
        <Topic
          key={topic}
          icon={icon}
          title={t(`settings.scoreGuide.${topic}.title`)}
          text={t(`settings.scoreGuide.${topic}.text`)}
        />
      ))}
      <Text variant="caption" tone="textMuted" isCentered>
        {t('score.advice')}
      </Text>
    </Article>
  );
}
