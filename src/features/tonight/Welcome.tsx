import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { BrandBar } from '@/components/screen/BrandBar';
import { Logo } from '@/components/screen/Logo';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

import { useLocateAction } from './useLocateAction';

/** On a shorter screen the logo would push the buttons out of view. */
const MIN_LOGO_SCREEN_HEIGHT = 740;

/** The first run: says why location helps before the system asks for it. */
export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRoomForLogo = useWindowDimensions().height >= MIN_LOGO_SCREEN_HEIGHT;
  const locateAction = useLocateAction((outcome) => {
    if (outcome !== 'located') navigation.navigate('Origin', { problem: outcome });
  });
  return (
    <Screen header={<BrandBar />}>
      <View style={styles.introduction}>
        {hasRoomForLogo && <Logo size={120} />}
        <Text variant="title" role="heading" isCentered>
          {t('origin.welcome.title')}
        </Text>
        <Text tone="textMuted" isCentered>
          {t('origin.welcome.message')}
        </Text>
      </View>
      <View>
        <ListRow icon="lock-closed-outline" title={t('origin.welcome.privacy')} />
        <ListRow icon="moon-outline" title={t('origin.welcome.offline')} />
        <ListRow icon="eye-off-outline" title={t('origin.welcome.noAccount')} />
      </View>
      <Button icon="navigate" {...locateAction} />
      <Button
        variant="secondary"
        label={t('origin.welcome.chooseTown')}
        onPress={() => navigation.navigate('Origin')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
