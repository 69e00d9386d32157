import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import type {Theme} from './theme';
import {fontFamilies} from './typography';

export function mapToMaterialTheme({isDark, colors}: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {fontFamily: fontFamilies.medium, fontWeight: '400'},
    }),
    colors: {
      ...baseTheme.colors,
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
