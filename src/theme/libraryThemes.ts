import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS_BY_SCHEME, type ColorScheme } from './ThemeContext';
import { fontFamilies } from './typography';

function buildLibraryThemes(scheme: ColorScheme): { paper: MD3Theme; navigation: Theme } {
  const colors = COLORS_BY_SCHEME[scheme];
  const { primary, onPrimary, background, surface, error, outline, backdrop } = colors;
  const paperBase = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    paper: {
      ...paperBase,
      fonts: configureFonts({ config: { fontFamily: fontFamilies.medium } }),
      colors: {
        ...paperBase.colors,
        primary,
        onPrimary,
        background,
        surface,
        error,
        outline,
        backdrop,
        onSurface: colors.textPrimary,
      },
    },
    navigation: {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary,
        background,
        card: surface,
        text: colors.textPrimary,
        border: outline,
        notification: colors.badge,
      },
    },
  };
}

export const libraryThemes = {
  light: buildLibraryThemes('light'),
  dark: buildLibraryThemes('dark'),
};
