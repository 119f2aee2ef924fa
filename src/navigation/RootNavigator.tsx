import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OriginScreen } from '@/features/tonight/OriginScreen';
import { useTheme } from '@/theme/theme';

import { createLinking } from './linking';
import type { RootStackParams } from './routes';
import { useStackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const linking = useMemo(() => createLinking(), []);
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
      </Stack.Navigator>
    </NavigationContainer>
  );
}
