import type { SkyCatalog } from '@/domain/sky/catalog';

let catalog: SkyCatalog | undefined;

/** Metro evaluates a module at its first `require`, so nothing here is parsed at start-up. */
export function getSkyCatalog(): SkyCatalog {
  catalog ??= {
    namedStars: require('@assets/data/sky/namedStars.json'),
    constellations: require('@assets/data/sky/constellations.json'),
    sights: require('@assets/data/sky/sights.json'),
    showers: require('@assets/data/sky/showers.json'),
  };
  return catalog;
}
