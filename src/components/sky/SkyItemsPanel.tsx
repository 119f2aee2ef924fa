import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SkyItem } from '@/domain/sky/types';
import type { Interval } from '@/domain/time/types';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Button } from '../Button';
import { Divider, Panel } from '../Panel';
import { Text } from '../Text';
import { HourAxis } from './HourAxis';
import { ROW_INDENT, SkyItemRow } from './SkyItemRow';

const COLLAPSED_SIGHT_COUNT = 3;

interface SkyItemsPanelProps {
  title: string;
  /** Sights come last. */
  items: SkyItem[];
  window: Interval;
  timeZone: string;
  onOpen(item: SkyItem): void;
}

export function SkyItemsPanel({ title, items, window, timeZone, onOpen }: SkyItemsPanelProps): ReactElement {
  const { t } = useLocalizer();
  const { isLargeText } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const extraSightCount = items.filter(({ kind }) => kind === 'sight').length - COLLAPSED_SIGHT_COUNT;
  const shownItems = isExpanded || extraSightCount <= 0 ? items : items.slice(0, -extraSightCount);

  return (
    <Panel style={styles.panel}>
      <Text variant="overline" role="heading" style={styles.title}>
        {title}
      </Text>
      {items.length === 0 ? (
        <Text tone="textMuted" style={styles.empty}>
          {t('sky.list.empty')}
        </Text>
      ) : (
        <View style={!isLargeText && styles.axis}>
          <HourAxis window={window} timeZone={timeZone} />
        </View>
      )}
      {shownItems.map((item) => (
        <SkyItemRow
          key={item.id}
          item={item}
          window={window}
          timeZone={timeZone}
          onPress={() => onOpen(item)}
        />
      ))}
      {extraSightCount > 0 && (
        <>
          <Divider />
          <Button
            variant="plain"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={
              isExpanded ? t('sky.list.fewerSights') : t('sky.list.moreSights', { count: extraSightCount })
            }
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: SPACING.xs },
  title: { marginBottom: SPACING.sm },
  empty: { marginBottom: SPACING.md },
  axis: { marginLeft: ROW_INDENT },
});
