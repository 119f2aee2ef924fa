import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowPanel } from '@/components/Panel';
import { BackBar } from '@/components/screen/BackBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { RootScreenProps } from '@/navigation/routes';

import { FeedsSection } from './FeedsSection';
import { NightVisionSection } from './NightVisionSection';
import { PlanningSection } from './PlanningSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('common.settings')} />
      <NightVisionSection />
      <PlanningSection />
      <FeedsSection />
      <Section title={t('settings.yourData')}>
        <RowPanel>
          <ListRow
            icon="archive-outline"
            title={t('settings.backup.title')}
            subtitle={t('settings.backup.subtitle')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowPanel>
      </Section>
      <Section title={t('settings.about')}>
        <RowPanel>
          <ListRow
            icon="sparkles-outline"
            title={t('settings.scoreGuide.title')}
            onPress={() => navigation.navigate('ScoreGuide')}
          />
          <ListRow
            icon="library-outline"
            title={t('settings.sources.title')}
            onPress={() => navigation.navigate('DataSources')}
          />
        </RowPanel>
      </Section>
      <Text variant="micro" tone="textMuted" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
