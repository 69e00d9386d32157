import {
  describePurchaseError,
  getProductName,
  type Checkout,
  type Purchases,
} from '../../../features/purchase';
import {i18n} from '../../../shared/config';
import {STORE_PRODUCT_IDS} from '../../../shared/services';
import type {IconName} from '../../../shared/ui';

interface PaywallNotice {
  icon: IconName;
  message: string;
}

function describeCheckout(
  checkout: Checkout,
  {getStatus}: Purchases,
): PaywallNotice | undefined {
  if (checkout.isError) {
    return {
      icon: 'alert-circle-outline',
      message: describePurchaseError(checkout.error),
    };
  }
  if (!checkout.isSuccess) {
    return undefined;
  }
  if (getStatus(checkout.variables) === 'owned') {
    return {
      icon: 'check-circle-outline',
      message: i18n.t('paywall.notices.granted', {
        product: getProductName(checkout.variables),
      }),
    };
  }
  switch (checkout.data.status) {
    case 'cancelled':
    case 'notGranted':
    case 'planChangeDeferred':
    case 'unverified':
      return {
        icon: 'information-outline',
        message: i18n.t(`paywall.notices.${checkout.data.status}`),
      };
    default:
      return undefined;
  }
}

function describeStoreState({
  getStatus,
  hasUnclaimedPurchase,
}: Purchases): PaywallNotice | undefined {
  if (STORE_PRODUCT_IDS.map(getStatus).includes('pending')) {
    return {icon: 'timer-sand', message: i18n.t('paywall.notices.pending')};
  }
  if (hasUnclaimedPurchase) {
    return {icon: 'gift-outline', message: i18n.t('paywall.notices.unclaimed')};
  }
  return undefined;
}

export function selectNotice(
  checkout: Checkout,
  purchases: Purchases,
): PaywallNotice | undefined {
  return describeCheckout(checkout, purchases) ?? describeStoreState(purchases);
}
