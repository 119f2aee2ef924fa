import type { Night, NightLocation } from '../astronomy/types';
import type { Place } from '../place';
import type { Constellation, MeteorShower, NamedStar, Sight } from './catalog';
import type { HorizontalPosition } from './coordinates';
import type { Interval, NightDate } from '../time/types';

export type SkyPlace = NightLocation & Pick<Place, 'glowMag'>;

export type PlanetName = 'mercury' | 'venus' | 'mars' | 'jupiter' | 'saturn';

/** Names something to look at. `getTargetPosition` resolves it for any place and time. */
export type TargetId =
  | 'sun'
  | 'moon'
  | 'core'
  | 'aurora'
  | `planet:${PlanetName}`
  | `${'star' | 'constellation' | 'sight' | 'shower'}:${string}`;

/** When and where to look. The position is the one at `bestTimeMs`. */
export interface Viewing extends HorizontalPosition {
  /** Sorted, disjoint and never empty. */
  visibleIntervals: Interval[];
  /** The member of `visibleIntervals` that contains `bestTimeMs`. */
  bestInterval: Interval;
  bestTimeMs: number;
}

interface ItemBase extends Viewing {
  /** Unique within a list. */
  id: string;
  targetId: TargetId;
}

export interface PlanetItem extends ItemBase {
  kind: 'planet';
  planet: PlanetName;
  magnitude: number;
  constellation: Constellation;
  nearbyStar: NamedStar | null;
}

export interface ConjunctionItem extends ItemBase {
  kind: 'conjunction';
  /** The brighter body first. */
  bodies: [PlanetName | 'moon', PlanetName];
  /** At `bestTimeMs`. */
  separationDegrees: number;
  constellation: Constellation;
}

/** Meteors per hour for one observer under a clear sky. */
export interface MeteorRate {
  min: number;
  max: number;
}

/** The position is the radiant's. */
export interface MeteorShowerItem extends ItemBase {
  kind: 'meteorShower';
  shower: MeteorShower;
  /** At `bestTimeMs`. */
  rate: MeteorRate;
  /** True when a Moon that is more than half lit is up at `bestTimeMs`. */
  isMoonlit: boolean;
  peakNightDate: NightDate;
  /** Negative before the peak night. */
  nightsFromPeak: number;
}

export type EclipseType = 'penumbral' | 'partial' | 'total';

export interface EclipseContact {
  name: `${EclipseType}Start` | 'peak' | `${EclipseType}End`;
  timeMs: number;
}

export interface LunarEclipseItem extends ItemBase {
  kind: 'lunarEclipse';
  /** The deepest phase that can be seen from the place. */
  visibleType: EclipseType;
  /** The deepest phase anywhere on Earth. */
  globalType: EclipseType;
  /** The fraction of the Moon's disc in the umbra at the peak, whether or not the Moon is up then. */
  peakObscuration: number;
  /** In time order, and only those with the Moon up and the Sun down. */
  contacts: EclipseContact[];
  /** True when the start or the end of the eclipse cannot be seen from the place. */
  isStartHidden: boolean;
  isEndHidden: boolean;
}

/** The interval is the dark part of the night; the probability applies only to `forecastTimeMs`. */
export interface AuroraItem extends ItemBase {
  kind: 'aurora';
  probabilityPct: number;
  forecastTimeMs: number;
}

export interface SightItem extends ItemBase {
  kind: 'sight';
  sight: Sight;
  /** True when the sight is listed only for the time that the Moon is down. */
  requiresMoonDown: boolean;
  constellation: Constellation;
}

export type SkyItem =
  LunarEclipseItem | AuroraItem | ConjunctionItem | MeteorShowerItem | PlanetItem | SightItem;

export interface AltitudeSample {
  timeMs: number;
  coreDegrees: number;
  moonDegrees: number;
}

export type CoreVisibility =
  /** `viewing` covers the Moon-free time. */
  | { status: 'moonFree'; viewing: Viewing }
  /** The Moon is up for all of `viewing`. */
  | { status: 'moonlit'; viewing: Viewing }
  /** The core is below 10° throughout true darkness, the night has no true darkness, or the latitude never allows 10°. */
  | { status: 'outOfSeason' | 'noDarkness' | 'neverHighEnough'; viewing: null };

export type CoreItem = CoreVisibility & {
  kind: 'core';
  targetId: 'core';
  moonFreeHours: number;
  /** True when the place's sky glow hides the Milky Way even without the Moon. */
  isHiddenByGlow: boolean;
  /** Evenly spaced over `SkyList.window`, both ends included. */
  altitudeCurve: AltitudeSample[];
};

/** `unknown` means that there is no grid, or that it is at least 3 hours old. */
export type AuroraStatus = 'listed' | 'unlikely' | 'unknown' | 'tooBright' | 'notTonight';

export interface SkyList {
  /** Sunset to sunrise, extended to the night's span where either is missing. */
  window: Interval;
  core: CoreItem;
  /** In the order of the `SkyItem` union. Within a kind, the best item comes first. */
  items: SkyItem[];
  auroraStatus: AuroraStatus;
}

export interface SkyEvent {
  nightDate: NightDate;
  /** The same item that the night's sky list holds. */
  item: MeteorShowerItem | LunarEclipseItem;
}

/** What the calculations for one place and night share. */
export interface NightContext {
  place: SkyPlace;
  night: Night;
  /** The midpoint of the night's span. */
  epochMs: number;
  /** The Sun is below −12°. */
  nauticalNight: Interval | null;
}
