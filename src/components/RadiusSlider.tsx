import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@/domain/geo/searchRadius';
import { useLocalizer, useRuntime, useSetting } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

import { Slider } from './Slider';
import { Text } from './Text';
import { useFailureToast } from './Toast';

const RADIUS_STEP_KM = 25;

/** Shows and changes the radius that Tonight searches. */
export function RadiusSlider(): ReactElement {
  const { t, formatDistance } = useLocalizer();
  const { settings } = useRuntime();
  const reportFailure = useFailureToast();
  const radiusKm = useSetting('radiusKm');
  return (
    <View>
      <View style={styles.heading} aria-hidden>
        <Text>{t('common.radius')}</Text>
        <Text variant="bodyStrong" tone="accentBright">
          {formatDistance(radiusKm)}
        </Text>
      </View>
      <Slider
        label={t('common.radius')}
        valueText={formatDistance(radiusKm)}
        min={MIN_RADIUS_KM}
        max={MAX_RADIUS_KM}
        step={RADIUS_STEP_KM}
        value={radiusKm}
        onChange={(value) => reportFailure(settings.update({ radiusKm: value }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
