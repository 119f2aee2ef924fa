import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { PlaceLoader } from '@/components/screen/PlaceLoader';
import { ScreenFrame, useBottomInset } from '@/components/screen/Screen';
import { NightVisionScope } from '@/components/screen/ThemeProvider';
import { Text } from '@/components/Text';
import type { Place } from '@/domain/place';
import { describePlaceName } from '@/i18n/placeText';
import type { RootScreenProps } from '@/navigation/routes';
import { useLocalizer } from '@/state/RuntimeContext';
import { useTonightDate } from '@/state/useScores';
import { SCREEN_PADDING, SPACING } from '@/theme/metrics';

import { BrightnessSheet } from './BrightnessSheet';
import { CountdownRing } from './CountdownRing';
import { FIELD_TOUCH_SIZE } from './fieldMetrics';
import { UpcomingEvents } from './UpcomingEvents';
import { useFieldDisplay } from './useFieldDisplay';

function FieldMode({ place }: { place: Place }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const nightDate = useTonightDate(place);
  const [chosenLevel, setChosenLevel] = useState<number | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasDisplayFailed = useFieldDisplay(chosenLevel);

  const header = (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={t('field.exit')}
        onPress={() => navigation.goBack()}
        style={styles.icon}
      />
      <Text variant="name" role="heading" isCentered numberOfLines={2} maxScale={1.5} style={styles.title}>
        {describePlaceName(localizer, place)}
      </Text>
      <IconButton
        icon="sunny-outline"
        label={t('field.brightness.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.icon}
      />
    </View>
  );

  return (
    <ScreenFrame header={header}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        {hasDisplayFailed && (
          <Notice icon="alert-circle-outline" isWarning message={t('field.brightness.failed')} />
        )}
        <View style={styles.ring}>
          <CountdownRing place={place} />
        </View>
        <UpcomingEvents place={place} />
        <Button
          icon="compass-outline"
          label={t('field.whereToLook')}
          onPress={() => navigation.navigate('SkyChart', { placeId: place.id, isNightVision: true })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('field.addNote')}
          onPress={() =>
            navigation.navigate('JournalEditor', { placeId: place.id, nightDate, isNightVision: true })
          }
          style={styles.button}
        />
      </ScrollView>
      {isSheetOpen && (
        <BrightnessSheet
          chosenLevel={chosenLevel}
          onChoose={setChosenLevel}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

export function FieldScreen({ route }: RootScreenProps<'Field'>): ReactElement {
  return (
    <NightVisionScope>
      <PlaceLoader placeId={route.params.placeId}>{(place) => <FieldMode place={place} />}</PlaceLoader>
    </NightVisionScope>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: FIELD_TOUCH_SIZE, height: FIELD_TOUCH_SIZE },
  title: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, gap: SPACING.md },
  ring: { flexGrow: 1, justifyContent: 'center' },
  button: { minHeight: FIELD_TOUCH_SIZE },
});
