import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';

import {
  getProductName,
  isPlan,
  isPurchasable,
} from '../../../features/purchase';
import {i18n} from '../../../shared/config';
import {Icon, ScalePressable, Text, useTheme} from '../../../shared/ui';
import type {ProductOption} from '../hooks/useProductOptions';
import {usePaywallStyles} from '../styles';
import {ProductBadge} from './ProductBadge';

interface ProductRowProps extends PropsWithChildren {
  option: ProductOption;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function getBadgeLabel({
  productId,
  status,
  saving,
}: ProductOption): string | undefined {
  if (status === 'available') {
    return saving;
  }
  const isCurrentPlan = status === 'owned' && isPlan(productId);
  return i18n.t(`paywall.statuses.${isCurrentPlan ? 'currentPlan' : status}`);
}

/** Children are shown below the row, inside its border. */
export const ProductRow: FC<ProductRowProps> = ({
  option,
  isSelected,
  isDisabled,
  onSelect,
  children,
}) => {
  const {colors} = useTheme();
  const styles = usePaywallStyles();
  const {productId, status, description, displayPrice} = option;
  const name = getProductName(productId);
  const badgeLabel = getBadgeLabel(option);
  const isForSale = isPurchasable(status);
  const badge = badgeLabel !== undefined && (
    <ProductBadge label={badgeLabel} isAccented={isForSale} />
  );
  const selectionIcon = isSelected ? 'check-circle' : 'circle-outline';

  return (
    <View
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        !isForSale && styles.ownedOption,
      ]}>
      {isForSale && badge && (
        <View aria-hidden style={styles.borderBadge}>
          {badge}
        </View>
      )}
      <ScalePressable
        role="radio"
        aria-label={[name, isForSale && displayPrice, badgeLabel, description]
          .filter(Boolean)
          .join(', ')}
        aria-checked={isSelected}
        disabled={isDisabled || !isForSale}
        onPress={onSelect}
        style={styles.optionRow}>
        <Icon
          name={isForSale ? selectionIcon : 'lock-open-variant-outline'}
          size={22}
          color={isSelected ? colors.highlight : colors.secondaryText}
        />
        <View style={styles.optionTexts}>
          <View style={styles.optionHeadline}>
            <Text variant="label" style={styles.optionName}>
              {name}
            </Text>
            {isForSale ? <Text variant="subtitle">{displayPrice}</Text> : badge}
          </View>
          <Text
            variant="small"
            color={isSelected ? 'onContainer' : 'secondaryText'}>
            {description}
          </Text>
        </View>
      </ScalePressable>
      {children}
    </View>
  );
};
