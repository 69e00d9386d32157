import type {FC} from 'react';
import {View} from 'react-native';

import {defineStyles, palette, radii, spacing, Text} from '../../../shared/ui';

interface ProductBadgeProps {
  label: string;
  isAccented?: boolean;
}

export const ProductBadge: FC<ProductBadgeProps> = ({
  label,
  isAccented = false,
}) => {
  const styles = useProductBadgeStyles();

  return (
    <View style={[styles.badge, isAccented && styles.accentedBadge]}>
      <Text variant="caption" style={isAccented && styles.accentedLabel}>
        {label}
      </Text>
    </View>
  );
};

const useProductBadgeStyles = defineStyles(({colors}) => ({
  badge: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.chip,
    backgroundColor: colors.outline,
  },
  accentedBadge: {backgroundColor: palette.accent},
  accentedLabel: {color: palette.ink},
}));
