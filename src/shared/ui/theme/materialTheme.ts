import {configureFonts, DefaultTheme, type MD3Theme} from 'react-native-paper';

import type {Theme} from './theme';
import {fontFamilies} from './typography';

/** Based on `DefaultTheme` in both themes, because importing `MD3DarkTheme` bundles all of Paper. */
export function mapToMaterialTheme({isDark, colors}: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: {fontFamily: fontFamilies.medium, fontWeight: '400'},
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.highlight,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      outlineVariant: colors.outline,
      error: colors.error,
      inverseSurface: colors.primary,
      inverseOnSurface: colors.onPrimary,
    },
  };
}
