import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/theme/metrics';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Logo } from './Logo';
import { NightVisionButton } from './NightVisionButton';

/** The header of a tab's first screen. */
export function BrandBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <Logo size={28} />
      <Text variant="brand" tone="accent" style={styles.name}>
        {t('common.appName').toUpperCase()}
      </Text>
      <NightVisionButton />
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_PADDING, paddingRight: SPACING.xs },
  name: { flex: 1, marginLeft: SPACING.sm },
});
