// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type { Settings } from '@/data/user/settings';
import { type Language, LANGUAGES } from '@/domain/language';
import type { SystemPreferences } from '@/services/system';

import { createDateFormat, type DateFormat } from './dateFormat';
import { createQuantityFormat, type QuantityFormat } from './quantityFormat';
import { TRANSLATIONS } from './resources';

export interface Localizer extends DateFormat, QuantityFormat {
  i18n: I18n;
  t: TFunction;
  language: Language;
  /** BCP 47 tag: the language, with the system's region when that matches. */
  locale: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  usesMiles: boolean;
}

const getTagLanguage = (tag: string): string => tag.split('-')[0] ?? tag;

function isLanguage(code: string): code is Language {
  return (LANGUAGES as readonly string[]).includes(code);
}

export function createLocalizer(
  settings: Pick<Settings, 'language' | 'units'>,
  system: SystemPreferences,
): Localizer {
  const language =
    settings.language === 'system'
      ? (system.languageTags.map(getTagLanguage).find(isLanguage) ?? 'en')
      : settings.language;
  const locale = system.languageTags.find((tag) => getTagLanguage(tag) === language) ?? language;
  const usesMiles = settings.units === 'system' ? system.usesMiles : settings.units === 'imperial';
  const usesFahrenheit = settings.units === 'system' ? system.usesFahrenheit : settings.units === 'imperial';

  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    // Values such as spot names are plain text: neither HTML-escaped nor interpolated again.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  const t = i18n.getFixedT(language);

  return {
    i18n,
    t,
    language,
    locale,
    firstWeekday: system.firstWeekday,
    usesMiles,
    ...createDateFormat(t, locale, system.uses24HourClock),
    ...createQuantityFormat(t, locale, { usesMiles, usesFahrenheit }),
  };
}
