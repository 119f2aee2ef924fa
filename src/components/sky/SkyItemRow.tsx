import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SkyItem } from '@/domain/sky/types';
import type { Interval } from '@/domain/time/types';
import { joinSpoken } from '@/i18n/joinText';
import { useLocalizer } from '@/state/RuntimeContext';
import { SPACING } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { describeItem, describeVisibleTimes } from './itemText';
import { VisibilityBar } from './VisibilityBar';

const ICON_SIZE = 20;
/** The space before a row's text and bar, unless large text hides the icon. */
export const ROW_INDENT = ICON_SIZE + SPACING.md;

const ICON_BY_KIND: Record<SkyItem['kind'], IconName> = {
  lunarEclipse: 'contrast-outline',
  aurora: 'pulse-outline',
  conjunction: 'git-commit-outline',
  meteorShower: 'star-outline',
  planet: 'planet-outline',
  sight: 'sparkles-outline',
};

interface SkyItemRowProps {
  item: SkyItem;
  window: Interval;
  timeZone: string;
  onPress(): void;
}

export function SkyItemRow({ item, window, timeZone, onPress }: SkyItemRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const { title, lines } = describeItem(localizer, item, timeZone);
  const visibleTimes = t(item.kind === 'aurora' ? 'sky.aurora.darkTimes' : 'sky.list.visible', {
    times: describeVisibleTimes(localizer, item, timeZone),
  });
  const contacts = (item.kind === 'lunarEclipse' ? item.contacts : []).map(({ name, timeMs }) => ({
    label: t(`sky.eclipseContact.${name}`),
    time: formatTime(timeMs, timeZone),
  }));

  return (
    <Touchable
      aria-label={joinSpoken(
        title,
        ...lines,
        ...contacts.flatMap(({ label, time }) => [label, time]),
        visibleTimes,
      )}
      accessibilityHint={t('sky.list.chartHint')}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name={ICON_BY_KIND[item.kind]} size={ICON_SIZE} tone="accent" />
        </View>
      )}
      <View style={styles.fill}>
        <View style={styles.pair}>
          <Text variant="name" style={styles.fill}>
            {title}
          </Text>
          <Icon name="compass-outline" />
        </View>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" tone={index === 0 ? 'text' : 'textMuted'}>
            {line}
          </Text>
        ))}
        {contacts.map(({ label, time }) => (
          <View key={label} style={styles.contact}>
            <Text variant="caption" tone="textMuted">
              {label}
            </Text>
            <Text variant="caption">{time}</Text>
          </View>
        ))}
        <VisibilityBar
          viewing={item}
          window={window}
          isHighlighted={item.kind !== 'sight' && item.kind !== 'planet'}
        />
        <Text variant="micro" tone="textMuted" style={styles.times}>
          {visibleTimes}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingVertical: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
  icon: { width: ROW_INDENT, paddingTop: 2 },
  fill: { flex: 1 },
  pair: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: 2 },
  contact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  times: { marginTop: 6 },
}));
