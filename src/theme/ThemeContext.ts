import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

export const ThemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ThemeContext)];
}

/** Builds a style sheet for each color scheme and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[use(ThemeContext)];
  };
}
