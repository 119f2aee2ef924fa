import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { JournalScreen } from '@/features/journal/JournalScreen';
import { MapScreen } from '@/features/map/MapScreen';
import { SavedScreen } from '@/features/saved/SavedScreen';
import { TonightScreen } from '@/features/tonight/TonightScreen';
import { useTheme } from '@/theme/theme';

import { BrowseNavigator } from './BrowseNavigator';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;
const TABS = {
  Tonight: { labelKey: 'tonight', icon: 'moon-outline', focusedIcon: 'moon' },
  Browse: { labelKey: 'browse', icon: 'earth-outline', focusedIcon: 'earth' },
  Map: { labelKey: 'map', icon: 'map-outline', focusedIcon: 'map' },
  Saved: { labelKey: 'saved', icon: 'bookmark-outline', focusedIcon: 'bookmark' },
  Journal: { labelKey: 'journal', icon: 'book-outline', focusedIcon: 'book' },
} as const satisfies Record<keyof TabParams, { labelKey: string; icon: IconName; focusedIcon: IconName }>;

function TabBarBackground(): ReactElement {
  const { colors, isNightVision } = useTheme();
  return (
    <>
      {!isNightVision && <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.tabBar }]} />
    </>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => {
        const { labelKey, icon, focusedIcon } = TABS[route.name];
        const title = t(`common.tabs.${labelKey}`);
        return {
          title,
          headerShown: false,
          freezeOnBlur: true,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: {
            position: 'absolute',
            height: TAB_BAR_HEIGHT + insets.bottom,
            borderTopColor: colors.border,
          },
          tabBarBackground: () => <TabBarBackground />,
          tabBarIcon: ({ focused }) => (
            <Icon name={focused ? focusedIcon : icon} size={23} tone={focused ? 'accent' : 'textMuted'} />
          ),
          tabBarLabel: ({ focused }) => (
            <Text
              variant="micro"
              tone={focused ? 'accent' : 'textMuted'}
              maxScale={1}
              numberOfLines={1}
              style={styles.label}
            >
              {title}
            </Text>
          ),
        };
      }}
    >
      <Tabs.Screen name="Tonight" component={TonightScreen} />
      <Tabs.Screen name="Browse" component={BrowseNavigator} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ label: { marginHorizontal: -5, maxWidth: 90 } });
