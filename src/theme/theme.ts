import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { Language } from '@/domain/language';

import { DEFAULT_PALETTE, NIGHT_VISION_PALETTE, type Palette } from './palettes';

export interface Theme {
  colors: Palette;
  isNightVision: boolean;
  language: Language;
  /** The system's text size as a multiple of the default. */
  fontScale: number;
  /** True when side-by-side layouts should stack. */
  isLargeText: boolean;
}

const LARGE_TEXT_SCALE = 1.3;

export function createTheme(options: Pick<Theme, 'isNightVision' | 'language' | 'fontScale'>): Theme {
  return {
    ...options,
    colors: options.isNightVision ? NIGHT_VISION_PALETTE : DEFAULT_PALETTE,
    isLargeText: options.fontScale >= LARGE_TEXT_SCALE,
  };
}

/** Until the settings are read the theme is red on black, so that a launch never shows a bright frame. */
export const ThemeContext = createContext(createTheme({ isNightVision: true, language: 'en', fontScale: 1 }));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
