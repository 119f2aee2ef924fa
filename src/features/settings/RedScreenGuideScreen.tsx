import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { RowPanel } from '@/components/Panel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

import { Article } from './Article';

const PLATFORMS = ['ios', 'android'] as const;
const STEP_NUMBERS = [1, 2, 3, 4, 5] as const;

export function RedScreenGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const [platform, setPlatform] = useState<(typeof PLATFORMS)[number]>(
    Platform.OS === 'android' ? 'android' : 'ios',
  );
  return (
    <Article title={t('settings.redScreen.title')} intro={t('settings.redScreen.intro')}>
      <SegmentedControl
        purpose="tabs"
        label={t('settings.redScreen.platform')}
        options={PLATFORMS.map((value) => ({ value, label: t(`settings.redScreen.${value}.name`) }))}
        value={platform}
        onChange={setPlatform}
      />
      <RowPanel>
        {STEP_NUMBERS.map((stepNumber) => (
          <View key={stepNumber} accessible style={styles.step}>
            <Text variant="numeral" tone="accent" isCentered style={styles.stepNumber}>
              {stepNumber}
            </Text>
            <Text style={styles.stepText}>{t(`settings.redScreen.${platform}.step${stepNumber}`)}</Text>
          </View>
        ))}
      </RowPanel>
      <Notice icon="bulb-outline" message={t(`settings.redScreen.${platform}.note`)} />
    </Article>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  stepNumber: { minWidth: 24 },
  stepText: { flex: 1 },
});
