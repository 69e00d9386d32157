import {useState} from 'react';

import {useAccess} from '../../../entities/entitlement';
import {useHomeQuery} from '../../../entities/home';
import {
  isPurchasable,
  type ProductStatus,
  type Purchases,
} from '../../../features/purchase';
import type {PillId} from '../../../shared/api';
import type {PaywallOffer} from '../../../shared/routes';
import type {StoreProduct, StoreProductId} from '../../../shared/services';
import {describeProduct, describeYearlySaving} from '../lib/describeProducts';
import {
  findOfferPillId,
  listProductGroups,
  selectSuggestedPill,
  type ProductGroup,
} from '../lib/offers';

export interface ProductOption extends StoreProduct {
  description: string;
  saving: string | undefined;
  status: ProductStatus;
}

export interface ProductOptions {
  groups: {kind: ProductGroup['kind']; options: ProductOption[]}[];
  /** Undefined when nothing is left to buy. */
  selectedOption: ProductOption | undefined;
  selectProduct: (productId: StoreProductId) => void;
  /** The pills that can replace the listed one. Empty when the offer names its pill. */
  selectablePillIds: PillId[];
  selectPill: (pillId: PillId) => void;
}

export function useProductOptions(
  offer: PaywallOffer,
  products: StoreProduct[],
  {getStatus}: Purchases,
): ProductOptions {
  const access = useAccess();
  const pills = useHomeQuery().data?.pills ?? [];
  const [selectedProductId, setSelectedProductId] = useState<StoreProductId>();
  const [selectedPillId, setSelectedPillId] = useState<PillId>();

  const offerPillId = findOfferPillId(offer);
  const purchasablePills = pills.filter(({id}) =>
    products.some(
      ({productId}) =>
        productId === `pill.${id}` && isPurchasable(getStatus(productId)),
    ),
  );
  const listedPillId =
    offerPillId ??
    purchasablePills.find(({id}) => id === selectedPillId)?.id ??
    selectSuggestedPill(purchasablePills);
  const completedPillIds = pills
    .filter(pill => pill.completedSetCount > 0)
    .map(pill => pill.id);

  const toOption = (product: StoreProduct): ProductOption => ({
    ...product,
    description: describeProduct(product, {access, completedPillIds}),
    saving:
      product.productId === 'all_access.yearly'
        ? describeYearlySaving(products)
        : undefined,
    status: getStatus(product.productId),
  });
  const groups = listProductGroups(offer, listedPillId)
    .map(({kind, productIds}) => ({
      kind,
      options: productIds
        .flatMap(id => products.filter(({productId}) => productId === id))
        .map(toOption),
    }))
    .filter(({options}) => options.length > 0);
  const purchasableOptions = groups
    .flatMap(({options}) => options)
    .filter(({status}) => isPurchasable(status));

  const selectPill = (pillId: PillId): void => {
    setSelectedPillId(pillId);
    setSelectedProductId(`pill.${pillId}`);
  };

  return {
    groups,
    selectedOption:
      purchasableOptions.find(
        ({productId}) => productId === selectedProductId,
      ) ?? purchasableOptions.at(0),
    selectProduct: setSelectedProductId,
    selectablePillIds: offerPillId ? [] : purchasablePills.map(({id}) => id),
    selectPill,
  };
}
