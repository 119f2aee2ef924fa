import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Text } from '@/components/Text';
import type { Place } from '@/domain/place';
import type { NightScore } from '@/domain/scoring/types';
import { describeGlowBasis, describeUsualCloudBasis } from '@/state/dataBasis';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

/** What the night's score leaves out or only estimates. */
export function Unknowns({ place, score }: { place: Place; score: NightScore }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { cloudSource } = score;
  const statements = [
    ...(cloudSource === 'forecast'
      ? []
      : [t(`night.unknown.${cloudSource}`), describeUsualCloudBasis(localizer)]),
    ...(score.pm25 === null ? [t('night.unknown.smoke')] : []),
    describeGlowBasis(localizer, place),
    t('night.unknown.horizon'),
    ...(place.usParkCode ? [] : [t('place.closures.notChecked')]),
  ];
  return (
    <Panel style={styles.panel}>
      {statements.map((statement) => (
        <View key={statement} style={styles.row}>
          <Icon name="help-circle-outline" size={18} />
          <Text variant="caption" style={styles.text}>
            {statement}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
