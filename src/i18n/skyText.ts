import type { LocalizedNames, SkyCatalog } from '@/domain/sky/catalog';
import { PLANET_NAMES } from '@/domain/sky/planets';
import type { SkyEvent } from '@/domain/sky/types';

import type { Localizer } from './localizer';

const UNPREFIXED_TARGET_IDS = ['sun', 'moon', 'core', 'aurora'] as const;

/** The name of a `TargetId`. The parameter is any string, because ids arrive in links; an unknown one gives null. */
export function describeTargetName(
  { t, language }: Localizer,
  targetId: string,
  catalog: SkyCatalog,
): string | null {
  const key =
    UNPREFIXED_TARGET_IDS.find((id) => id === targetId) ??
    PLANET_NAMES.find((name) => `planet:${name}` === targetId);
  if (key) return t(`sky.target.${key}`);

  const entriesByPrefix = new Map<string, readonly { id: string; names: LocalizedNames }[]>([
    ['star', catalog.namedStars],
    ['constellation', catalog.constellations],
    ['sight', catalog.sights],
    ['shower', catalog.showers],
  ]);
  const [prefix = ''] = targetId.split(':');
  const entry = entriesByPrefix.get(prefix)?.find(({ id }) => `${prefix}:${id}` === targetId);
  return entry?.names[language] ?? null;
}

/** "Perseids peak" or "Total lunar eclipse". */
export function describeSkyEvent({ t, language }: Localizer, item: SkyEvent['item']): string {
  return item.kind === 'meteorShower'
    ? t('sky.showerPeak', { shower: item.shower.names[language] })
    : t(`sky.eclipse.${item.visibleType}`);
}
