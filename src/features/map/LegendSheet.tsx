import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WeatherCredit } from '@/components/score/WeatherCredit';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { getScoreBand } from '@/domain/scoring/rating';
import { SPACING } from '@/theme/metrics';

import { GlowLegend } from './GlowLegend';
import { ScoreMarker } from './ScoreMarker';

const SCORE_RANGES = [
  { min: 80, max: 100 },
  { min: 60, max: 79 },
  { min: 40, max: 59 },
  { min: 0, max: 39 },
];

export function LegendSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.legend.open')} onClose={onClose}>
      <Section title={t('map.about.scores')}>
        <View style={styles.bands}>
          {SCORE_RANGES.map((range) => (
            <View key={range.min} accessible style={styles.band}>
              <ScoreMarker total={Math.ceil((range.min + range.max) / 2)} />
              <Text variant="caption">{t(`score.rating.${getScoreBand(range.min)}`)}</Text>
              <Text variant="micro" tone="textMuted">
                {t('map.about.scoreRange', range)}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.body}>
          <Text tone="textMuted">{t('map.about.scoresText')}</Text>
          <Text tone="textMuted">{t('map.about.forecastText')}</Text>
        </View>
      </Section>
      <Section title={t('map.about.glow')}>
        <View style={styles.body}>
          <GlowLegend />
          <Text tone="textMuted">{t('map.about.glowText')}</Text>
        </View>
      </Section>
      <Section title={t('map.about.spots')}>
        <Text tone="textMuted" style={styles.body}>
          {t('map.about.spotsText')}
        </Text>
      </Section>
      <Text variant="micro" tone="textMuted" isCentered>
        {t('map.about.credit')}
      </Text>
      <WeatherCredit />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: SPACING.sm },
  band: { alignItems: 'center' },
  body: { paddingHorizontal: SPACING.xs, gap: SPACING.sm },
});
