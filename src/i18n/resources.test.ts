import { LANGUAGES } from '@/domain/language';

import { TRANSLATIONS } from './resources';

/** The sorted placeholder names of every string, by key path. */
function listPlaceholders(section: object, prefix = ''): [string, string[]][] {
  return Object.entries(section).flatMap(([key, value]): [string, string[]][] =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{.+?}}/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

/** A singular form may spell out its number. */
function collectRequiredPlaceholders(translation: object) {
  return Object.fromEntries(
    listPlaceholders(translation).map(([key, names]) => [
      key,
      names.filter((name) => !(key.endsWith('_one') && name === '{{count}}')),
    ]),
  );
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has the placeholders of English',
  (language) => {
    expect(collectRequiredPlaceholders(TRANSLATIONS[language])).toEqual(
      collectRequiredPlaceholders(TRANSLATIONS.en),
    );
  },
);
