import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

import { Link } from '../Link';

/** The attribution that the weather providers' licence requires on every screen that shows their data. */
export function WeatherCredit(): ReactElement | null {
  const { t } = useTranslation();
  const feeds = useSetting('feeds');
  if (!feeds.forecast && !feeds.smoke) return null;
  return (
    <View style={styles.row}>
      <Link
        variant="micro"
        tone="textMuted"
        label={t('score.credit.weather')}
        url="https://open-meteo.com/"
      />
      <Link
        variant="micro"
        tone="textMuted"
        label={t('score.credit.smoke')}
        url="https://atmosphere.copernicus.eu/"
      />
      <Link
        variant="micro"
        tone="textMuted"
        label={t('score.credit.licence')}
        url="https://creativecommons.org/licenses/by/4.0/"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.sm },
});
