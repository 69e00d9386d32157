export {AreaTheme} from './AreaTheme';
export type {ColorRoles} from './colors';
export {defineStyles} from './defineStyles';
export {durationsMs} from './motion';
export {areaTones, palette, type AreaTones} from './palette';
export {radii, sizes, spacing} from './spacing';
export {SystemTheme} from './SystemTheme';
export {darkTheme, lightTheme, ThemeContext, useTheme} from './theme';
export {
  fontFamilies,
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALE,
  textStyles,
  type TextVariant,
} from './typography';
