import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {
  darkTheme,
  defineStyles,
  Icon,
  palette,
  radii,
  ScalePressable,
  sizes,
  spacing,
  ThemeContext,
  type IconName,
} from '../../../shared/ui';

interface PlayerBarProps extends PropsWithChildren {
  /** Without it, the bar shows a spinner. */
  action?: {icon: IconName; label: string; onPress: () => void};
}

export const PlayerBar: FC<PlayerBarProps> = ({action, children}) => {
  const styles = usePlayerBarStyles();

  return (
    <View style={styles.bar}>
      {action ? (
        <ScalePressable
          aria-label={action.label}
          onPress={action.onPress}
          style={styles.button}>
          <Icon name={action.icon} size={28} color={palette.ink} />
        </ScalePressable>
      ) : (
        <View aria-hidden style={styles.button}>
          <ActivityIndicator color={palette.ink} />
        </View>
      )}
      <View style={styles.content}>
        <ThemeContext value={darkTheme}>{children}</ThemeContext>
      </View>
    </View>
  );
};

const usePlayerBarStyles = defineStyles(({colors}) => ({
  bar: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sheet,
    backgroundColor: colors.inkSurface,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
  },
  content: {flex: 1},
}));
