import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Link } from '@/components/Link';
import { useSetting } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

/** The bottom strip. Its left end stays free for Google's logo, and the legend sheet has the full credit. */
export function MapCredit(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const feeds = useSetting('feeds');
  return (
    <View style={styles.strip}>
      {(feeds.forecast || feeds.smoke) && (
        <View style={styles.credit}>
          <View style={styles.backing} />
          <Link
            variant="micro"
            tone="textMuted"
            maxScale={1.3}
            label={t('score.credit.weather')}
            url="https://open-meteo.com/"
          />
        </View>
      )}
    </View>
  );
}

const GOOGLE_LOGO_WIDTH = 72;

const useStyles = createStyles(({ colors }) => ({
  strip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: GOOGLE_LOGO_WIDTH,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  credit: { flexShrink: 1, paddingHorizontal: SPACING.sm },
  backing: {
    position: 'absolute',
    inset: 0,
    marginVertical: SPACING.sm + 2,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
}));
