// Hermes has no Intl.Segmenter.
import { countGraphemes } from 'unicode-segmenter/grapheme';

/** In user-perceived characters. */
export const MAX_PLACE_NAME_LENGTH = 60;
/** Leaves room for the longest emoji, and stops one letter from carrying unlimited combining marks. */
const MAX_CODE_UNIT_COUNT = 16 * MAX_PLACE_NAME_LENGTH;
const BLANK_PATTERN = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164]*$/;

export type PlaceNameProblem = 'empty' | 'tooLong';

/** The form in which a typed name is stored: one line, trimmed, with composed accents. */
export function normalizePlaceName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001F]+/g, ' ')
    .trim();
}

/** Checks a typed name as it would be stored. Returns null when it is valid. */
export function findPlaceNameProblem(text: string): PlaceNameProblem | null {
  const name = normalizePlaceName(text);
  if (BLANK_PATTERN.test(name)) return 'empty';
  return name.length > MAX_CODE_UNIT_COUNT || countGraphemes(name) > MAX_PLACE_NAME_LENGTH ? 'tooLong' : null;
}
