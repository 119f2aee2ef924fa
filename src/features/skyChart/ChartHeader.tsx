import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

export function ChartHeader({ onOpenList }: { onOpenList(): void }): ReactElement {
  const { t } = useTranslation();
  const { background } = useTheme().colors;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    // On Android a touch passes through a view without a background to the chart's gestures.
    <View style={[styles.header, { paddingTop: insets.top, backgroundColor: `${background}01` }]}>
      <LinearGradient
        colors={[`${background}E6`, `${background}A6`, `${background}00`]}
        style={styles.scrim}
      />
      <IconButton
        icon="chevron-back"
        tone="accent"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Text variant="name" role="heading" isCentered maxScale={1.5} style={styles.title}>
        {t('skyChart.title')}
      </Text>
      <IconButton icon="search-outline" tone="accent" label={t('skyChart.list.open')} onPress={onOpenList} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -SPACING.xl, pointerEvents: 'none' },
  title: { flex: 1 },
});
