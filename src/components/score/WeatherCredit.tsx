import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

import { Link } from '../Link';

const CREDITS = [
  ['weather', 'https://open-meteo.com/'],
  ['smoke', 'https://atmosphere.copernicus.eu/'],
  ['licence', 'https://creativecommons.org/licenses/by/4.0/'],
] as const;

/** The attribution that the weather providers' licence requires on every screen that shows their data. */
export function WeatherCredit(): ReactElement | null {
  const { t } = useTranslation();
  const feeds = useSetting('feeds');
  if (!feeds.forecast && !feeds.smoke) return null;
  return (
    <View style={styles.row}>
      {CREDITS.map(([name, url]) => (
        <Link
          key={name}
          variant="micro"
          tone="textMuted"
          isCentered
          label={t(`score.credit.${name}`)}
          url={url}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.sm },
});
