import type {AccessGrant, PillId, PillProgress} from '../../../shared/api';
import {i18n} from '../../../shared/config';
import type {PaywallOffer} from '../../../shared/routes';
import type {StoreProductId} from '../../../shared/services';

export interface ProductGroup {
  kind: 'plans' | 'oneTime';
  productIds: StoreProductId[];
}

export function findOfferPillId(offer: PaywallOffer): PillId | undefined {
  return 'pillId' in offer ? offer.pillId : undefined;
}

export function getOfferText(
  offer: PaywallOffer,
  field: 'title' | 'message' | 'successTitle' | 'successMessage',
): string {
  const pillId = findOfferPillId(offer);
  return i18n.t(`paywall.offers.${offer.kind}.${field}`, {
    pill: pillId ? i18n.t(`pill.titles.${pillId}`) : '',
  });
}

export function isOfferUnlocked(
  offer: PaywallOffer,
  access: AccessGrant,
): boolean {
  switch (offer.kind) {
    case 'pill':
      return access.unlockedPillIds.includes(offer.pillId);
    case 'chapter':
      return access.hasBook && access.unlockedPillIds.includes(offer.pillId);
    case 'book':
      return access.hasBook;
    case 'capsule':
    case 'rainbow':
      return access.isPaid;
    case 'allAccess':
      return access.hasAllAccess;
  }
}

/** The pill that was played last, else the first. */
export function selectSuggestedPill(pills: PillProgress[]): PillId {
  const getPlayedAt = (pill: PillProgress): string =>
    pill.newestResult?.submittedAt ?? '';
  const sortedPills = [...pills].sort((a, b) =>
    getPlayedAt(b).localeCompare(getPlayedAt(a)),
  );
  return sortedPills.at(0)?.id ?? 'love';
}

/** Orders the products so that the one for `offer` is first. */
export function listProductGroups(
  offer: PaywallOffer,
  pillId: PillId,
): ProductGroup[] {
  const plans: ProductGroup = {
    kind: 'plans',
    productIds: ['all_access.yearly', 'all_access.monthly'],
  };
  switch (offer.kind) {
    case 'pill':
      return [{kind: 'oneTime', productIds: [`pill.${pillId}`, 'book']}, plans];
    case 'book':
    case 'chapter':
      return [{kind: 'oneTime', productIds: ['book', `pill.${pillId}`]}, plans];
    case 'capsule':
    case 'rainbow':
    case 'allAccess':
      return [plans, {kind: 'oneTime', productIds: [`pill.${pillId}`, 'book']}];
  }
}
