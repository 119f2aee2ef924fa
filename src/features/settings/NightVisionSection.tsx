import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { RowPanel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useFailureToast } from '@/components/Toast';
import { getPlaceName } from '@/domain/place';
import { useLocalizer, useRuntime, useSetting } from '@/state/RuntimeContext';
import { useHomePlace } from '@/state/usePlaces';
import { SPACING } from '@/theme/metrics';

const MODES = ['off', 'on', 'auto'] as const;

export function NightVisionSection(): ReactElement {
  const { t, language } = useLocalizer();
  const { settings } = useRuntime();
  const navigation = useNavigation();
  const reportFailure = useFailureToast();
  const mode = useSetting('nightVision');
  const home = useHomePlace();
  return (
    <Section title={t('settings.nightVision.title')}>
      <RowPanel>
        <View style={styles.modes}>
          <SegmentedControl
            label={t('settings.nightVision.title')}
            options={MODES.map((value) => ({ value, label: t(`settings.nightVision.${value}`) }))}
            value={mode}
            onChange={(nightVision) => reportFailure(settings.update({ nightVision }))}
          />
          {mode === 'auto' && (
            <Text variant="caption" tone="textMuted">
              {home
                ? t('settings.nightVision.autoHint', { place: getPlaceName(home, language) })
                : t('settings.nightVision.autoNeedsPlace')}
            </Text>
          )}
        </View>
        <ListRow
          icon="phone-portrait-outline"
          title={t('settings.redScreen.title')}
          onPress={() => navigation.navigate('RedScreenGuide')}
        />
      </RowPanel>
    </Section>
  );
}

const styles = StyleSheet.create({ modes: { paddingVertical: SPACING.md, gap: SPACING.sm } });
