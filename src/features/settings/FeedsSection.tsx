import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { RowPanel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useFailureToast } from '@/components/Toast';
import type { FeedSwitch } from '@/data/user/settings';
import { useLastUpdates } from '@/state/feeds/useLastUpdates';
import { useLocalizer, useNowMs, useRuntime, useSetting } from '@/state/RuntimeContext';

const FEED_ROWS: { feed: FeedSwitch; icon: IconName }[] = [
  { feed: 'forecast', icon: 'cloud-outline' },
  { feed: 'smoke', icon: 'flame-outline' },
  { feed: 'alerts', icon: 'warning-outline' },
  { feed: 'aurora', icon: 'pulse-outline' },
];

export function FeedsSection(): ReactElement {
  const { t, formatAge } = useLocalizer();
  const { settings } = useRuntime();
  const reportFailure = useFailureToast();
  const feeds = useSetting('feeds');
  const lastUpdates = useLastUpdates();
  const nowMs = useNowMs();

  function describeState(feed: FeedSwitch): string {
    if (!feeds[feed]) return t(`settings.feeds.${feed}.off`);
    if (!lastUpdates) return t('common.loading');
    const updatedMs = lastUpdates[feed];
    return updatedMs === null
      ? t('settings.feeds.never')
      : t('settings.feeds.updated', { age: formatAge(nowMs - updatedMs) });
  }

  return (
    <Section title={t('settings.feeds.title')}>
      <RowPanel>
        {FEED_ROWS.map(({ feed, icon }) => (
          <SwitchRow
            key={feed}
            icon={icon}
            title={t(`settings.feeds.${feed}.title`)}
            subtitle={`${t(`settings.feeds.${feed}.sends`)}\n${describeState(feed)}`}
            isOn={feeds[feed]}
            onChange={(isOn) => reportFailure(settings.update({ feeds: { ...feeds, [feed]: isOn } }))}
          />
        ))}
      </RowPanel>
      <Text variant="caption" tone="textMuted">
        {t('settings.feeds.note')}
      </Text>
    </Section>
  );
}
