import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Link } from '@/components/Link';
import { useSetting } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

/** The bottom strip. Its left end stays free for Google's logo, and the legend sheet has the full credit. */
export function MapCredit(): ReactElement {
  const { t } = useTranslation();
  const feeds = useSetting('feeds');
  return (
    <View style={styles.strip}>
      {(feeds.forecast || feeds.smoke) && (
        <Link
          variant="micro"
          tone="textMuted"
          label={t('score.credit.weather')}
          url="https://open-meteo.com/"
        />
      )}
    </View>
  );
}

const GOOGLE_LOGO_WIDTH = 72;

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: GOOGLE_LOGO_WIDTH,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
