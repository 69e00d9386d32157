import type {FC} from 'react';
import {View} from 'react-native';

import {Text} from '../../../shared/ui';
import {usePaywallStyles} from '../styles';

interface ProductBadgeProps {
  label: string;
  isAccented: boolean;
}

export const ProductBadge: FC<ProductBadgeProps> = ({label, isAccented}) => {
  const styles = usePaywallStyles();

  return (
    <View style={[styles.badge, isAccented && styles.accentedBadge]}>
      <Text variant="caption" style={isAccented && styles.accentedLabel}>
        {label}
      </Text>
    </View>
  );
};
