import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Night } from '@/domain/astronomy/types';
import type { Place } from '@/domain/place';
import type { CoreItem, Viewing } from '@/domain/sky/types';
import type { Interval } from '@/domain/time/types';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';

import { Icon } from '../Icon';
import { Panel } from '../Panel';
import { Text } from '../Text';
import { AltitudeChart } from './AltitudeChart';
import { describeCore } from './itemText';

interface CorePanelProps {
  core: CoreItem;
  window: Interval;
  night: Night;
  place: Place;
  onOpen(viewing: Viewing): void;
}

export function CorePanel({ core, window, night, place, onOpen }: CorePanelProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { viewing } = core;
  const { headline, detail } = useMemo(
    () => describeCore(localizer, core, place, night.nightDate),
    [localizer, core, place, night.nightDate],
  );
  return (
    <Panel
      isPrimary={core.status === 'moonFree' && !core.isHiddenByGlow}
      {...(viewing && { onPress: () => onOpen(viewing), accessibilityHint: t('sky.list.chartHint') })}
    >
      <View style={styles.header}>
        <Text variant="overline" style={styles.title}>
          {t('sky.target.core')}
        </Text>
        {viewing && <Icon name="compass-outline" />}
      </View>
      <Text variant="headline">{headline}</Text>
      {detail !== null && (
        <Text variant="caption" tone="textMuted">
          {detail}
        </Text>
      )}
      {viewing && (
        <AltitudeChart
          samples={core.altitudeCurve}
          viewing={viewing}
          window={window}
          night={night}
          place={place}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
