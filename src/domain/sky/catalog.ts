import type { Language } from '../language';

export type LocalizedNames = Record<Language, string>;

/** J2000 right ascension and declination, in degrees. */
export interface EquatorialPosition {
  raDeg: number;
  decDeg: number;
}

export interface NamedStar extends EquatorialPosition {
  /** Hipparcos number. */
  id: string;
  names: LocalizedNames;
  magnitude: number;
}

/** The position is that of the label. */
export interface Constellation extends EquatorialPosition {
  /** IAU abbreviation, such as `Ori`. */
  id: string;
  names: LocalizedNames;
  /** 1 for the most prominent constellations, 3 for the faintest. */
  rank: number;
  /** Polylines of `[raDeg, decDeg]` points. */
  lines: [number, number][][];
}

export interface Sight extends EquatorialPosition {
  id: string;
  names: LocalizedNames;
  designation: string;
  category: 'openCluster' | 'globularCluster' | 'nebula' | 'galaxy' | 'starCloud' | 'asterism';
  magnitude: number;
  sizeDeg: number;
  /** The brightest sky, in mag/arcsec², in which binoculars still show the object well. */
  minSkyMag: number;
  /** 1 for the most impressive sights, 3 for the least. */
  rank: number;
}

/** The position is that of the radiant at the peak. Longitudes are the Sun's, in J2000. */
export interface MeteorShower extends EquatorialPosition {
  id: string;
  names: LocalizedNames;
  startLongitudeDeg: number;
  peakLongitudeDeg: number;
  endLongitudeDeg: number;
  /** Motion of the radiant, in degrees per degree of solar longitude. */
  raDrift: number;
  decDrift: number;
  /** The range of the peak zenithal hourly rate in ordinary years. */
  minZhr: number;
  maxZhr: number;
  /** The factor by which the meteor count grows per magnitude. */
  populationIndex: number;
  /** The change of log10(ZHR) per degree of solar longitude, before and after the peak. */
  riseSlope: number;
  fallSlope: number;
}

export interface SkyCatalog {
  namedStars: readonly NamedStar[];
  constellations: readonly Constellation[];
  sights: readonly Sight[];
  showers: readonly MeteorShower[];
}
