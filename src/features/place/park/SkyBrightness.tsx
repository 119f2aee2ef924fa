import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Panel } from '@/components/Panel';
import { Text } from '@/components/Text';
import type { UsParkInfo } from '@/data/api/types';
import type { Place } from '@/domain/place';
import { estimateBortleClass } from '@/domain/scoring/skyBrightness';
import { describeGlowBasis } from '@/state/dataBasis';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

function Reading({ glowMag, bortleClass }: { glowMag: number; bortleClass: number | null }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <>
      {bortleClass !== null && <Text variant="headline">{t('place.park.bortle', { bortleClass })}</Text>}
      <Text variant="caption">{t('place.park.magnitude', { magnitude: formatNumber(glowMag, 1) })}</Text>
    </>
  );
}

interface SkyBrightnessProps {
  place: Place;
  /** Newest first; null when the agency's feed is unavailable. */
  measurements: UsParkInfo['skyMeasurements'];
}

/** Our estimate beside the agency's newest measurement. */
export function SkyBrightness({ place, measurements }: SkyBrightnessProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const newest = measurements?.[0];
  return (
    <Panel style={styles.panel}>
      <View style={styles.columns}>
        <View accessible style={styles.column}>
          <Text variant="caption" tone="textMuted">
            {t('place.park.estimated')}
          </Text>
          <Reading glowMag={place.glowMag} bortleClass={estimateBortleClass(place.glowMag)} />
        </View>
        <View accessible style={styles.column}>
          <Text variant="caption" tone="textMuted">
            {t('place.park.measured')}
          </Text>
          {newest ? (
            <>
              <Reading glowMag={newest.zenithMag} bortleClass={newest.bortle} />
              <Text variant="micro" tone="textMuted" isEnglish>
                {newest.siteName}
              </Text>
              <Text variant="micro" tone="textMuted">
                {formatDate(newest.date, 'full')}
              </Text>
            </>
          ) : (
            <Text>{t(measurements ? 'place.park.noMeasurement' : 'place.park.measurementUnknown')}</Text>
          )}
        </View>
      </View>
      <Text variant="micro" tone="textMuted">
        {describeGlowBasis(localizer, place)}
      </Text>
    </Panel>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  panel: { gap: SPACING.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 136 * fontScale },
}));
