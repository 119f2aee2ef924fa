import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/theme/theme';
import { getTextStyle, type TextVariant } from '@/theme/typography';

export type TextTone = 'text' | 'textMuted' | 'accent' | 'accentBright' | 'warning' | 'onPrimaryButton';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
  /** Marks provider text that stays in English, so that screen readers switch voice. */
  isEnglish?: boolean;
  /** Limits growth for labels inside a drawing or a grid whose values are also spoken. */
  maxScale?: number;
}

const ENGLISH_PROPS = { accessibilityLanguage: 'en', lang: 'en' };

/** All text goes through this component, which applies the theme and the system's text size. */
export function Text({
  variant = 'body',
  tone = variant === 'overline' ? 'accent' : 'text',
  isCentered,
  isEnglish,
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, language, fontScale } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      style={[
        getTextStyle(variant, language, Math.min(fontScale, maxScale)),
        { color: colors[tone], textAlign: isCentered ? 'center' : undefined },
        style,
      ]}
      {...(isEnglish && ENGLISH_PROPS)}
      {...props}
    />
  );
}
