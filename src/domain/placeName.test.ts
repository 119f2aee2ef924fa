import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/arbitraries';

import { findPlaceNameProblem, normalizePlaceName } from './placeName';

test.each(['a', '星', '🌌', '🇯🇵', '👍🏽', '👨‍👩‍👧‍👦', 'e\u0301'])(
  '60 of %s are accepted and 61 refused',
  (character) => {
    expect(findPlaceNameProblem(character.repeat(60))).toBeNull();
    expect(findPlaceNameProblem(character.repeat(61))).toBe('tooLong');
  },
);

test.each(['', '   ', '\u3000\n\t', '\u200b \u2060'])('%j is refused as empty', (text) => {
  expect(findPlaceNameProblem(text)).toBe('empty');
});

test('surrounding spaces do not count', () => {
  expect(findPlaceNameProblem(`  ${'a'.repeat(60)}\n`)).toBeNull();
});

test('one letter with thousands of combining marks is refused', () => {
  expect(findPlaceNameProblem(`a${'\u0301'.repeat(5_000)}`)).toBe('tooLong');
});

test('a pasted name becomes one line with composed accents', () => {
  expect(normalizePlaceName(' Cafe\u0301\r\n  du\u0000lac ')).toBe('Café du lac');
});

test('a stored name passes through normalization unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const name = normalizePlaceName(text);
      expect(normalizePlaceName(name)).toBe(name);
    }),
    PROPERTY_OPTIONS,
  );
});
