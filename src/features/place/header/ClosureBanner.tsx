import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Alert } from '@/data/api/types';
import { selectClosures } from '@/domain/closures';
import { joinFacts } from '@/i18n/joinText';
import type { FeedView } from '@/state/feeds/useFeeds';
import { useLocalizer } from '@/state/RuntimeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AlertList } from '../park/AlertList';

function AlertSummary({ alerts, ageText }: { alerts: Alert[]; ageText: string }): ReactElement {
  const { t } = useLocalizer();
  const [isListOpen, setIsListOpen] = useState(false);
  const closures = selectClosures(alerts);
  const [firstAlert] = closures.length > 0 ? closures : alerts;
  if (!firstAlert) {
    return <Notice icon="checkmark-circle-outline" message={joinFacts(t('place.closures.none'), ageText)} />;
  }

  const hasClosure = closures.length > 0;
  const otherCount = alerts.length - closures.length;
  return (
    <>
      <Panel
        isPrimary={hasClosure}
        onPress={() => setIsListOpen(true)}
        testID="closure-banner"
        style={styles.banner}
      >
        <Icon name={hasClosure ? 'warning-outline' : 'information-circle-outline'} size={18} tone="warning" />
        <View style={styles.text}>
          <Text variant="caption" numberOfLines={3} isEnglish>
            {firstAlert.title}
          </Text>
          <Text variant="micro" tone="textMuted">
            {joinFacts(
              hasClosure
                ? t('place.closures.closureCount', { count: closures.length })
                : t('place.closures.none'),
              otherCount > 0 && t('place.closures.alertCount', { count: otherCount }),
              ageText,
            )}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Panel>
      {isListOpen && (
        <Sheet title={t('place.alerts.title')} onClose={() => setIsListOpen(false)}>
          <AlertList alerts={alerts} />
        </Sheet>
      )}
    </>
  );
}

/** What is known about closures. `alerts` is null outside US national parks. */
export function ClosureBanner({ alerts }: { alerts: FeedView<Alert[]> | null }): ReactElement {
  const { t, formatAge } = useLocalizer();
  const navigation = useNavigation();
  if (!alerts) return <Notice icon="help-circle-outline" message={t('place.closures.notChecked')} />;

  const { data, status, isLoading, failure } = alerts;
  if (status.state === 'off') {
    const action = { label: t('common.settings'), onPress: () => navigation.navigate('Settings') };
    return <Notice icon="help-circle-outline" message={t('place.closures.off')} action={action} />;
  }
  if (data && status.state !== 'missing') {
    const ageKey = status.state === 'stale' ? 'place.closures.checkedStale' : 'place.closures.checked';
    return <AlertSummary alerts={data} ageText={t(ageKey, { age: formatAge(status.ageMs) })} />;
  }
  if (status.isOffline)
    return <Notice icon="help-circle-outline" message={t('place.closures.offline')} isWarning />;
  if (isLoading || !failure) return <Notice icon="time-outline" message={t('place.closures.checking')} />;
  const action = { label: t('common.retry'), onPress: () => void alerts.refresh() };
  return <Notice icon="help-circle-outline" message={t('place.closures.failed')} action={action} isWarning />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1 },
});
