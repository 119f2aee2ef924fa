import { convert } from 'geo-coordinates-parser';

import type { Language } from '../language';
import type { Coordinates } from '../place';
import { extractLinkCoordinates, isLink, normalizeCoordinateText } from './coordinateText';

export type CoordinateProblem =
  | 'empty'
  | 'incomplete'
  | 'ambiguous'
  | 'unreadable'
  | 'linkWithoutCoordinates'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'minutesRange'
  | 'sameAxis'
  | 'signConflict'
  | 'ambiguousLetter';

export type CoordinateResult = { coordinates: Coordinates } | { problem: CoordinateProblem };

interface Angle {
  /** A compass letter, or an empty string. */
  letter: string;
  isNegative: boolean;
  /** Degrees, then optionally minutes and seconds. */
  parts: number[];
}

const MAX_LINK_LENGTH = 4_000;
const MAX_PAIR_LENGTH = 100;
const DECIMAL_PLACES = 6;
/** "O" is Ost in German, but oeste and ouest in Spanish and French. */
const MEANING_OF_O: Partial<Record<Language, string>> = { de: 'E', es: 'W', fr: 'W' };

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEWO])? ?([-+])? ?${NUMBER}(?: ?°|(?: ?[°:] ?| )${NUMBER}(?: ?'|(?: ?[':] ?| )${NUMBER}(?: ?")?)?)? ?([NSEWO])?$`,
);

function parseAngle(text: string): Angle | null {
  const [, prefix, sign, degrees, minutes, seconds, suffix] = ANGLE_PATTERN.exec(text.trim()) ?? [];
  if (degrees === undefined || (prefix && suffix)) return null;
  const parts = [degrees, minutes, seconds].flatMap((part) => (part ? Number(part.replace(',', '.')) : []));
  if (!parts.slice(0, -1).every(Number.isInteger)) return null;
  return { letter: prefix ?? suffix ?? '', isNegative: sign === '-', parts };
}

/** Every way to divide `text` into two angles. A comma can be either a decimal mark or the separator. */
function listAnglePairs(text: string): [Angle, Angle][] {
  const pairs = new Map<string, [Angle, Angle]>();
  for (let index = 1; index < text.length; index++) {
    if (/^[\d.]{2}$/.test(text.slice(index - 1, index + 1))) continue;
    const first = parseAngle(text.slice(0, index));
    const second = parseAngle(text.slice(index).replace(/^[,;/]/, ''));
    if (!first || !second) continue;
    const isDelimited = (first.letter !== '' && second.letter !== '') || text[index] === ';';
    if (isDelimited || first.parts.length === second.parts.length)
      pairs.set(JSON.stringify([first, second]), [first, second]);
  }
  return [...pairs.values()];
}

function splitAngles(text: string): [Angle, Angle] | CoordinateProblem {
  const [pair, otherPair] = listAnglePairs(text);
  // "44 11" could be 44°11′, but two bare numbers are far more often a pair.
  const isSingleAngle = parseAngle(text) !== null && !/^[-\d.]+ [\d.]+$/.test(text);
  if (isSingleAngle) return pair && text.includes(',') ? 'ambiguous' : 'incomplete';
  if (!pair) return 'unreadable';
  return otherPair ? 'ambiguous' : pair;
}

const isLatitude = ({ letter }: Angle): boolean => letter === 'N' || letter === 'S';
const isLongitude = (angle: Angle): boolean => angle.letter !== '' && !isLatitude(angle);

function exceedsDegrees({ parts: [degrees = 0, ...rest] }: Angle, maxDegrees: number): boolean {
  return degrees > maxDegrees || (degrees === maxDegrees && rest.some((part) => part > 0));
}

function findProblem(lat: Angle, lon: Angle): CoordinateProblem | null {
  if (isLongitude(lat) || isLatitude(lon)) return 'sameAxis';
  if (lon.letter === 'O') return 'ambiguousLetter';
  if ([lat, lon].some(({ isNegative, letter }) => isNegative && /[NE]/.test(letter))) return 'signConflict';
  if ([lat, lon].some(({ parts }) => parts.slice(1).some((part) => part >= 60))) return 'minutesRange';
  if (exceedsDegrees(lat, 90)) return 'latitudeRange';
  return exceedsDegrees(lon, 180) ? 'longitudeRange' : null;
}

/** The one spelling that geo-coordinates-parser reads reliably: all three parts, with few decimals. */
function formatSexagesimal({ parts: [degrees, minutes = 0, seconds = 0] }: Angle): string {
  return `${degrees}°${Math.floor(minutes * 1e5) / 1e5}'${Math.floor(seconds * 1e3) / 1e3}"`;
}

/**
 * The unsigned degrees of both angles. geo-coordinates-parser gets neither signs nor decimal degrees, because it
 * drops the sign of -0°30' and refuses or misreads decimals with fewer than three places.
 */
function computeMagnitudes(lat: Angle, lon: Angle): Coordinates | null {
  if ([lat, lon].every(({ parts }) => parts.length === 1))
    return { lat: Number(lat.parts[0]), lon: Number(lon.parts[0]) };
  if (![lat, lon].every(({ parts }) => Number.isInteger(parts[0]))) return null;
  try {
    const result = convert(`${formatSexagesimal(lat)}N, ${formatSexagesimal(lon)}E`, DECIMAL_PLACES);
    return { lat: result.decimalLatitude, lon: result.decimalLongitude };
  } catch {
    return null;
  }
}

function applySign(magnitude: number, { isNegative, letter }: Angle): number {
  // Subtracting from 0 avoids a negative zero.
  return isNegative || letter === 'S' || letter === 'W' ? 0 - magnitude : magnitude;
}

function parsePair(text: string, language: Language): CoordinateResult {
  if (text.length > MAX_PAIR_LENGTH) return { problem: 'unreadable' };
  const angles = splitAngles(text.replace(/O/g, MEANING_OF_O[language] ?? 'O'));
  if (typeof angles === 'string') return { problem: angles };

  const [first, second] = angles;
  const [lat, lon] = isLongitude(first) || isLatitude(second) ? [second, first] : angles;
  const problem = findProblem(lat, lon);
  if (problem) return { problem };
  const magnitudes = computeMagnitudes(lat, lon);
  if (!magnitudes) return { problem: 'unreadable' };
  return { coordinates: { lat: applySign(magnitudes.lat, lat), lon: applySign(magnitudes.lon, lon) } };
}

/** Reads a typed or pasted position or map link. Input with more than one reading is refused, never guessed. */
export function parseCoordinates(text: string, language: Language): CoordinateResult {
  if (text.length > MAX_LINK_LENGTH) return { problem: 'unreadable' };
  const pairText = isLink(text) ? extractLinkCoordinates(text) : normalizeCoordinateText(text);
  if (pairText === null) return { problem: 'linkWithoutCoordinates' };
  return pairText === '' ? { problem: 'empty' } : parsePair(pairText, language);
}
