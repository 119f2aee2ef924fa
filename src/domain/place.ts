import type { Language } from './language';

export interface Coordinates {
  lat: number;
  lon: number;
}

export type PlaceKind = 'nationalPark' | 'darkSite' | 'town' | 'userSpot';

/** DarkSky International's five categories, RASC preserves and Starlight Foundation sites. */
export type DarkSkyCategory =
  'park' | 'reserve' | 'sanctuary' | 'community' | 'urban' | 'preserve' | 'starlight';

/** What the bundled grids hold for one point. */
export interface Site {
  /** Zenith sky brightness in mag/arcsec²; larger is darker. Null outside the grid. */
  glowMag: number | null;
  /** Mean cloud cover in percent, January first. */
  usualCloudByMonth: number[];
  timeZone: string;
  isLand: boolean;
}

export interface Place extends Coordinates {
  id: string;
  kind: PlaceKind;
  name: string;
  /** Names that differ from `name`, by language. */
  localNames: Partial<Record<Language, string>>;
  /** True when the user chose `name`. */
  isRenamed?: boolean;
  /** ISO 3166-1 alpha-2 code, or an empty string for a user spot. */
  countryCode: string;
  /** State or province. */
  adminArea: string | null;
  timeZone: string;
  /** The forecast cell, and the only form in which a position leaves the device. */
  regionId: string;
  /** Zenith sky brightness in mag/arcsec²; larger is darker. */
  glowMag: number;
  /** True when the glow grid has no value here and `glowMag` is an assumption. */
  isGlowAssumed: boolean;
  /** Mean cloud cover in percent, January first. */
  usualCloudByMonth: number[];
  elevationM: number | null;
  /** True for a protected landscape that is listed with the parks but is not a national park. */
  isProtectedArea: boolean;
  darkSkyCategory: DarkSkyCategory | null;
  usParkCode: string | null;
}

export function getPlaceName(place: Pick<Place, 'name' | 'localNames'>, language: Language): string {
  return place.localNames[language] ?? place.name;
}
