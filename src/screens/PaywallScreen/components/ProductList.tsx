import {Fragment, type FC, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAccess} from '../../../entities/entitlement';
import {findProductPillId} from '../../../features/purchase';
import {useServices} from '../../../shared/services';
import {Text} from '../../../shared/ui';
import type {ProductOption, ProductOptions} from '../hooks/useProductOptions';
import {usePaywallStyles} from '../styles';
import {PillPicker} from './PillPicker';
import {ProductRow} from './ProductRow';

interface ProductListProps extends ProductOptions {
  isDisabled: boolean;
  onPickerLayout: () => void;
}

export const ProductList: FC<ProductListProps> = ({
  groups,
  selectedOption,
  selectProduct,
  selectablePillIds,
  selectPill,
  isDisabled,
  onPickerLayout,
}) => {
  const {t} = useTranslation();
  const styles = usePaywallStyles();
  const {haptics} = useServices();
  const {hasAllAccess} = useAccess();

  const renderOption = (option: ProductOption): ReactElement => {
    const {productId} = option;
    const pillId = findProductPillId(productId);
    const isSelected = productId === selectedOption?.productId;
    const handleSelect = (): void => {
      haptics.playFeedback('selection');
      selectProduct(productId);
    };

    return (
      // One key for every pill keeps the picker mounted, and focused, when the pill changes.
      <ProductRow
        key={pillId ? 'pill' : productId}
        option={option}
        isSelected={isSelected}
        isDisabled={isDisabled}
        onSelect={handleSelect}>
        {isSelected && pillId && selectablePillIds.length > 1 && (
          <PillPicker
            pillIds={selectablePillIds}
            selectedPillId={pillId}
            isDisabled={isDisabled}
            onSelect={selectPill}
            onLayout={onPickerLayout}
          />
        )}
      </ProductRow>
    );
  };

  return (
    <View role="radiogroup" style={styles.options}>
      {groups.map(({kind, options}, groupIndex) => (
        <Fragment key={kind}>
          {groupIndex > 0 && (
            <Text
              variant="caption"
              color="secondaryText"
              style={styles.groupCaption}>
              {t(`paywall.groups.${hasAllAccess ? 'included' : kind}`)}
            </Text>
          )}
          {options.map(renderOption)}
        </Fragment>
      ))}
    </View>
  );
};
