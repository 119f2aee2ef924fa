import { type Language, LANGUAGES } from '../../src/domain/language';
import { TRANSLATIONS } from '../../src/i18n/resources';

/** An Xcode string catalog of the `devices` section that a target shows. Its keys look like `watch.waitingTitle`. */
export function buildStringCatalog(section: 'widget' | 'watch' | 'headset'): string {
  const getTexts = (language: Language): Record<string, string> => TRANSLATIONS[language].devices[section];
  const strings = Object.keys(getTexts('en')).map((key) => {
    const localizations = LANGUAGES.map((language) => [
      language,
      { stringUnit: { state: 'translated', value: getTexts(language)[key] } },
    ]);
    return [
      `${section}.${key}`,
      { extractionState: 'manual', localizations: Object.fromEntries(localizations) },
    ];
  });
  return JSON.stringify(
    { sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' },
    null,
    2,
  );
}
