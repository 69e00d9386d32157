import {zPillId, type PillId} from '../../../shared/api';
import {i18n} from '../../../shared/config';
import {PLAN_PRODUCT_IDS, type StoreProductId} from '../../../shared/services';

type PlanProductId = (typeof PLAN_PRODUCT_IDS)[number];

export function isPlan(productId: string): productId is PlanProductId {
  return PLAN_PRODUCT_IDS.some(planId => planId === productId);
}

export function getPlanPeriod(productId: PlanProductId): 'monthly' | 'yearly' {
  return productId === 'all_access.monthly' ? 'monthly' : 'yearly';
}

/** Undefined for the book and the plans. */
export function findProductPillId(
  productId: StoreProductId,
): PillId | undefined {
  return zPillId.options.find(pillId => productId === `pill.${pillId}`);
}

export function getProductName(productId: StoreProductId): string {
  if (isPlan(productId)) {
    return i18n.t(`paywall.plans.${getPlanPeriod(productId)}.name`);
  }
  const pillId = findProductPillId(productId);
  return pillId
    ? i18n.t('paywall.pill.name', {pill: i18n.t(`pill.titles.${pillId}`)})
    : i18n.t('paywall.book.name');
}
