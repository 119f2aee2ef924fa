import type { Language } from '@/domain/language';

import { en } from './locales/en';
import type { Translation } from './translation';

export const TRANSLATIONS: Record<Language, Translation<typeof en>> = { en, es: en, de: en, fr: en, ja: en };
