import moment from 'moment';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccess} from '../../../entities/entitlement';
import {getProductName, isPlan, usePurchases} from '../../../features/purchase';
import type {Entitlement} from '../../../shared/api';
import {i18n} from '../../../shared/config';
import {useRootNavigation} from '../../../shared/routes';
import {
  ONE_TIME_PRODUCT_IDS,
  PLAN_PRODUCT_IDS,
  useServices,
  type StoreProductId,
} from '../../../shared/services';
import {SettingsGroup, SettingsRow, type IconName} from '../../../shared/ui';
import {ManageSubscriptionRow} from './ManageSubscriptionRow';
import {RestoreRow} from './RestoreRow';

const LISTED_PRODUCT_IDS = [...PLAN_PRODUCT_IDS, ...ONE_TIME_PRODUCT_IDS];

function getProductIcon(productId: StoreProductId): IconName {
  if (isPlan(productId)) {
    return 'creation-outline';
  }
  return productId === 'book'
    ? 'book-open-page-variant-outline'
    : 'lock-open-variant-outline';
}

/** The server does not know whether a plan renews, so this never promises a renewal. */
function describePlan({state, expiresAt}: Entitlement): string {
  if (state === 'grace') {
    return i18n.t('paywall.settings.planGrace');
  }
  return expiresAt === null
    ? i18n.t('paywall.settings.planActive')
    : i18n.t('paywall.settings.planPaidUntil', {
        date: moment(expiresAt).format('D MMMM YYYY'),
      });
}

export const PurchaseSettings: FC = () => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {store} = useServices().billing;
  const {isPaid} = useAccess();
  const {currentPlan, subscriptionStore, hasUnclaimedPurchase, getStatus} =
    usePurchases();
  const plansAction = currentPlan?.store === store ? 'changePlan' : 'seePlans';

  return (
    <SettingsGroup caption={t('paywall.settings.caption')}>
      {isPaid ? (
        LISTED_PRODUCT_IDS.filter(id => getStatus(id) === 'owned').map(
          productId => (
            <SettingsRow
              key={productId}
              icon={getProductIcon(productId)}
              label={getProductName(productId)}
              description={
                productId === currentPlan?.productId
                  ? describePlan(currentPlan)
                  : t('paywall.settings.owned')
              }
            />
          ),
        )
      ) : (
        <SettingsRow
          icon="sprout-outline"
          label={t('paywall.settings.free.label')}
          description={t('paywall.settings.free.description')}
        />
      )}
      {LISTED_PRODUCT_IDS.filter(id => getStatus(id) === 'pending').map(
        productId => (
          <SettingsRow
            key={productId}
            icon="timer-sand"
            label={getProductName(productId)}
            description={t('paywall.settings.pending')}
          />
        ),
      )}
      <SettingsRow
        icon="tag-outline"
        label={t(`paywall.settings.${plansAction}.label`)}
        description={t(`paywall.settings.${plansAction}.description`)}
        onPress={() =>
          navigation.navigate('Paywall', {offer: {kind: 'allAccess'}})
        }
      />
      {subscriptionStore && <ManageSubscriptionRow store={subscriptionStore} />}
      <RestoreRow hasUnclaimedPurchase={hasUnclaimedPurchase} />
    </SettingsGroup>
  );
};
