import {useQuery} from '@tanstack/react-query';
import {useRef, type ComponentRef, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {
  getProductsOptions,
  useCheckout,
  usePurchases,
  type Restoration,
} from '../../../features/purchase';
import type {PaywallOffer} from '../../../shared/routes';
import {useServices} from '../../../shared/services';
import {Skeleton, useIsTextLarge, type SkeletonRow} from '../../../shared/ui';
import {useProductOptions} from '../hooks/useProductOptions';
import {getOfferText} from '../lib/offers';
import {CatalogueFallback} from './CatalogueFallback';
import {CheckoutPanel} from './CheckoutPanel';
import {OfferHeading} from './OfferHeading';
import {PaywallLayout} from './PaywallLayout';
import {PaywallLinks} from './PaywallLinks';
import {ProductList} from './ProductList';
import {UnverifiedView} from './UnverifiedView';

interface CatalogueViewProps {
  offer: PaywallOffer;
  restoration: Restoration;
}

const SKELETON_ROWS: SkeletonRow[] = [
  {height: 80},
  {height: 80},
  {height: 16, width: '40%'},
  {height: 64},
  {height: 64},
];

export const CatalogueView: FC<CatalogueViewProps> = ({offer, restoration}) => {
  const {t} = useTranslation();
  const isTextLarge = useIsTextLarge();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const productsQuery = useQuery(getProductsOptions(useServices().billing));
  const purchases = usePurchases();
  const checkout = useCheckout(restoration.requestTransfer);

  // Cached prices can be outdated or from another storefront, so they are never shown.
  const isLoading = !productsQuery.isFetchedAfterMount;
  const products =
    !isLoading && productsQuery.isSuccess ? productsQuery.data : [];
  const options = useProductOptions(offer, products, purchases);
  const links = (
    <PaywallLinks
      restoration={restoration}
      isRestoreDisabled={checkout.isPending}
    />
  );

  // In the last group, the picker opens behind the footer.
  const handlePickerLayout = (): void => {
    if (options.groups.at(-1)?.kind === 'oneTime' && !isTextLarge) {
      scrollRef.current?.scrollToEnd({animated: !isMotionReduced});
    }
  };

  if (checkout.data?.status === 'unverified' && purchases.isSyncing) {
    return <UnverifiedView />;
  }

  if (!isLoading && options.groups.length === 0) {
    return (
      <CatalogueFallback
        links={links}
        isRetrying={productsQuery.isFetching}
        onRetry={() => void productsQuery.refetch()}
      />
    );
  }

  return (
    <PaywallLayout
      scrollRef={scrollRef}
      links={links}
      action={
        <CheckoutPanel
          product={options.selectedOption}
          checkout={checkout}
          purchases={purchases}
          isDisabled={restoration.isRestoring}
        />
      }>
      {purchases.currentPlan ? (
        <OfferHeading
          offer={offer}
          title={t('paywall.subscriber.title')}
          message={t('paywall.subscriber.message')}
        />
      ) : (
        <OfferHeading
          offer={offer}
          title={getOfferText(offer, 'title')}
          message={getOfferText(offer, 'message')}
        />
      )}
      {isLoading ? (
        <Skeleton rows={SKELETON_ROWS} />
      ) : (
        <ProductList
          {...options}
          isDisabled={checkout.isPending}
          onPickerLayout={handlePickerLayout}
        />
      )}
    </PaywallLayout>
  );
};
