import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';

import {defineStyles, radii, spacing} from './theme';

export const Card: FC<ViewProps> = ({style, ...viewProps}) => {
  const styles = useCardStyles();

  return <View style={[styles.card, style]} {...viewProps} />;
};

export const useCardStyles = defineStyles(({colors}) => ({
  card: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
