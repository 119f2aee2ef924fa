import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupScreen } from '@/features/backup/BackupScreen';
import { FieldScreen } from '@/features/field/FieldScreen';
import { JournalEditorScreen } from '@/features/journal/JournalEditorScreen';
import { NightScreen } from '@/features/night/NightScreen';
import { PlaceScreen } from '@/features/place/PlaceScreen';
import { YearPlanScreen } from '@/features/place/YearPlanScreen';
import { AddSpotScreen } from '@/features/saved/AddSpotScreen';
import { DataSourcesScreen } from '@/features/settings/DataSourcesScreen';
import { PrivacyScreen } from '@/features/settings/PrivacyScreen';
import { RedScreenGuideScreen } from '@/features/settings/RedScreenGuideScreen';
import { ScoreGuideScreen } from '@/features/settings/ScoreGuideScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SkyChartScreen } from '@/features/skyChart/SkyChartScreen';
import { OriginScreen } from '@/features/tonight/OriginScreen';
import { useServices } from '@/state/RuntimeContext';
import { useTheme } from '@/theme/theme';

import { createLinking } from './linking';
import type { RootStackParams } from './routes';
import { useStackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const linking = useMemo(() => createLinking(services), [services]);
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      colors: {
        ...DarkTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
      },
    }),
    [colors],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Origin" component={OriginScreen} />
        <Stack.Screen name="Place" component={PlaceScreen} />
        <Stack.Screen name="YearPlan" component={YearPlanScreen} />
        <Stack.Screen name="Night" component={NightScreen} />
        <Stack.Screen name="Field" component={FieldScreen} />
        <Stack.Screen name="SkyChart" component={SkyChartScreen} />
        <Stack.Screen name="AddSpot" component={AddSpotScreen} />
        <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RedScreenGuide" component={RedScreenGuideScreen} />
        <Stack.Screen name="ScoreGuide" component={ScoreGuideScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DataSources" component={DataSourcesScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
