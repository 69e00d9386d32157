import {StyleSheet} from 'react-native';

import {darkTheme, palette, spacing} from '../../shared/ui';

/** The screen is dark in both themes. */
export const capsuleTheme = {
  ...darkTheme,
  colors: {...darkTheme.colors, background: palette.ink},
};

export const styles = StyleSheet.create({
  main: {flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.xxs},
  centered: {justifyContent: 'center', gap: spacing.lg},
  picture: {alignItems: 'center'},
  caption: {color: palette.accent},
  message: {gap: spacing.xs},
  task: {gap: spacing.xs},
});
