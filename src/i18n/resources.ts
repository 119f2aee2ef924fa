import type { Language } from '@/domain/language';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { ja } from './locales/ja';
import type { Translation } from './translation';

export const TRANSLATIONS: Record<Language, Translation<typeof en>> = { en, es, de, fr, ja };
