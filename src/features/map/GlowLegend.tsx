import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { getGlowLayer } from '@/data/map/mapLayers';
import { useMapColors } from '@/theme/mapColors';
import { SPACING } from '@/theme/metrics';

import { useGlowTheme } from './useGlowTheme';

export function GlowLegend(): ReactElement {
  const { t } = useTranslation();
  const { land } = useMapColors();
  return (
    <View style={styles.row}>
      <Text variant="micro" tone="textMuted" maxScale={1.3} style={styles.label}>
        {t('map.legend.dark')}
      </Text>
      <LinearGradient
        colors={getGlowLayer(useGlowTheme()).colorRamp}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.ramp, { backgroundColor: land }]}
      />
      <Text variant="micro" tone="textMuted" maxScale={1.3} style={styles.label}>
        {t('map.legend.bright')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 0 },
  ramp: { width: 84, flexShrink: 1, height: 6, borderRadius: 3 },
});
