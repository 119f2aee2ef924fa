import type { TextStyle } from 'react-native';

import type { Language } from '@/domain/language';

import type { FontName } from './fonts';

interface TypeSpec {
  font: FontName;
  size: number;
  lineHeight: number;
  /** Large styles grow less than body text, as the system's own styles do. */
  maxScale: number;
  letterSpacing?: number;
  isUppercase?: boolean;
  /** Shows digits or the brand name only, so it keeps its font in Japanese. */
  isLatinOnly?: boolean;
}

const TYPE_SPECS = {
  display: { font: 'Cinzel_400Regular', size: 78, lineHeight: 88, maxScale: 1, isLatinOnly: true },
  numeral: { font: 'Cinzel_400Regular', size: 28, lineHeight: 34, maxScale: 1.3, isLatinOnly: true },
  brand: {
    font: 'Cinzel_400Regular',
    size: 17,
    lineHeight: 22,
    maxScale: 1,
    letterSpacing: 3,
    isLatinOnly: true,
  },
  title: { font: 'Cinzel_400Regular', size: 28, lineHeight: 36, maxScale: 1.3 },
  headline: { font: 'PlayfairDisplay_500Medium', size: 22, lineHeight: 29, maxScale: 1.6 },
  name: { font: 'PlayfairDisplay_500Medium', size: 17, lineHeight: 23, maxScale: 2 },
  body: { font: 'Inter_400Regular', size: 15, lineHeight: 21, maxScale: 2.2 },
  bodyStrong: { font: 'Inter_600SemiBold', size: 15, lineHeight: 21, maxScale: 2.2 },
  caption: { font: 'Inter_400Regular', size: 13, lineHeight: 18, maxScale: 2.2 },
  captionStrong: { font: 'Inter_600SemiBold', size: 13, lineHeight: 18, maxScale: 2.2 },
  micro: { font: 'Inter_400Regular', size: 11, lineHeight: 15, maxScale: 2.2 },
  overline: {
    font: 'Inter_600SemiBold',
    size: 11,
    lineHeight: 16,
    maxScale: 2,
    letterSpacing: 1.6,
    isUppercase: true,
  },
} satisfies Record<string, TypeSpec>;

export type TextVariant = keyof typeof TYPE_SPECS;

function getFontStyle({ font, isLatinOnly }: TypeSpec, language: Language): TextStyle {
  if (language !== 'ja' || isLatinOnly) return { fontFamily: font, fontVariant: ['lining-nums'] };
  return { fontWeight: font === 'Inter_400Regular' ? '400' : '600' };
}

export function getTextStyle(variant: TextVariant, language: Language, fontScale: number): TextStyle {
  const spec: TypeSpec = TYPE_SPECS[variant];
  const scale = Math.min(fontScale, spec.maxScale);
  return {
    ...getFontStyle(spec, language),
    fontSize: spec.size * scale,
    lineHeight: spec.lineHeight * scale,
    letterSpacing: spec.letterSpacing,
    textTransform: spec.isUppercase && language !== 'ja' ? 'uppercase' : undefined,
  };
}
