import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SearchField } from '@/components/TextField';
import { splitWords } from '@/data/catalog/searchText';
import { getSkyCatalog } from '@/data/sky/skyCatalog';
import type { Night } from '@/domain/astronomy/types';
import type { Place } from '@/domain/place';
import { computeSkyList } from '@/domain/sky/skyList';
import type { TargetId } from '@/domain/sky/types';
import {
  isAboveHorizon,
  type ListedTarget,
  listTargets,
  TARGET_CATEGORIES,
  type TargetCategory,
} from '@/domain/skyChart/targetList';
import type { Localizer } from '@/i18n/localizer';
import { describeTargetName } from '@/i18n/skyText';
import { useLocalizer } from '@/state/RuntimeContext';
import { useAnnouncement } from '@/state/useAnnouncement';

import { describePosition } from './chartText';

interface TargetRow extends ListedTarget {
  name: string;
  searchText: string;
}

const ICON_BY_CATEGORY = {
  stars: 'star-outline',
  constellations: 'analytics-outline',
  sights: 'sparkles-outline',
} as const;

const ALIAS_KEY_BY_TARGET: Partial<Record<TargetId, 'crux' | 'ursaMajor' | 'ursaMinor' | 'polaris'>> = {
  'constellation:Cru': 'crux',
  'constellation:UMa': 'ursaMajor',
  'constellation:UMi': 'ursaMinor',
  'star:11767': 'polaris',
};

function getIcon({ targetId, category }: ListedTarget): IconName {
  if (category !== 'highlights') return ICON_BY_CATEGORY[category];
  if (targetId === 'moon') return 'moon-outline';
  return targetId.startsWith('planet:') ? 'planet-outline' : 'sparkles-outline';
}

/** What is above the horizon comes first. A row is also found by an alias, or a designation such as "M31". */
function listRows(localizer: Localizer, place: Place, night: Night, timeMs: number): TargetRow[] {
  const catalog = getSkyCatalog();
  const { items } = computeSkyList({ place, score: { night }, catalog, nowMs: timeMs });
  const rows = listTargets(place, timeMs, catalog, items).map((target) => {
    const name = describeTargetName(localizer, target.targetId, catalog) ?? '';
    const designation = catalog.sights.find(({ id }) => `sight:${id}` === target.targetId)?.designation ?? '';
    const aliasKey = ALIAS_KEY_BY_TARGET[target.targetId];
    const aliases = aliasKey ? localizer.t(`skyChart.list.aliases.${aliasKey}`) : '';
    return { ...target, name, searchText: splitWords(`${name} ${designation} ${aliases}`).join('') };
  });
  return [...rows.filter(isAboveHorizon), ...rows.filter((row) => !isAboveHorizon(row))];
}

interface TargetSheetProps {
  place: Place;
  night: Night;
  timeMs: number;
  onSelect(targetId: string): void;
  onClose(): void;
}

/** Picks a target. It is also the chart's equivalent for screen readers: each object with its direction and height. */
export function TargetSheet({ place, night, timeMs, onSelect, onClose }: TargetSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<TargetCategory>('highlights');
  const rows = useMemo(() => listRows(localizer, place, night, timeMs), [localizer, place, night, timeMs]);
  const words = splitWords(query);
  const matchingRows = rows.filter((row) =>
    words.length > 0 ? words.every((word) => row.searchText.includes(word)) : row.category === category,
  );

  useAnnouncement(matchingRows.length === 0 && t('skyChart.list.noResults', { query }));

  return (
    <Sheet title={t('skyChart.list.title', { time: formatTime(timeMs, place.timeZone) })} onClose={onClose}>
      <SearchField label={t('skyChart.list.search')} value={query} onChangeText={setQuery} />
      {words.length === 0 && (
        <SegmentedControl<TargetCategory>
          purpose="tabs"
          label={t('skyChart.list.categoryLabel')}
          options={TARGET_CATEGORIES.map((value) => ({ value, label: t(`skyChart.list.category.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
      )}
      {matchingRows.length === 0 && <Text tone="textMuted">{t('skyChart.list.noResults', { query })}</Text>}
      <View style={styles.list}>
        {matchingRows.map((row) => (
          <ListRow
            key={row.targetId}
            icon={getIcon(row)}
            title={row.name}
            subtitle={describePosition(localizer, row)}
            onPress={() => onSelect(row.targetId)}
          />
        ))}
      </View>
    </Sheet>
  );
}

// The minimum keeps the search field in place while the results shrink.
const styles = StyleSheet.create({ list: { minHeight: 380 } });
