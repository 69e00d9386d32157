import {
  BillingError,
  ONE_TIME_PRODUCT_IDS,
  STORE_PRODUCT_IDS,
  type Billing,
  type StoreProductId,
  type StoreTransaction,
} from '../../services';
import {createPlayClient} from './playClient';
import type {PlayOffer, PlayPurchase, Spec} from './specs/NativePlayBilling';

const PACKAGE_NAME = 'app.octavo';

/** On Play, `all_access.monthly` is the base plan `monthly` of this subscription. */
const SUBSCRIPTION_ID = 'all_access';

/** `Purchase.PurchaseState`. */
const PURCHASE_STATE = {purchased: 1, pending: 2};

function toPlayProductId(productId: StoreProductId): string {
  return productId.startsWith(SUBSCRIPTION_ID) ? SUBSCRIPTION_ID : productId;
}

/** Skips discounts and trials, whose terms the Paywall does not show. */
function findRegularOffer(
  offers: PlayOffer[],
  storeProductId: StoreProductId,
): PlayOffer | undefined {
  return offers.find(
    ({productId, basePlanId, offerId}) =>
      offerId === null &&
      storeProductId ===
        (basePlanId ? `${productId}.${basePlanId}` : productId),
  );
}

function isPurchased(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === PURCHASE_STATE.purchased;
}

function toStoreTransaction(purchase: PlayPurchase): StoreTransaction {
  const {productId, purchaseToken} = purchase;
  return {
    transactionId: purchaseToken,
    receipt: JSON.stringify({productId, purchaseToken}),
    accountToken: purchase.obfuscatedAccountId,
    isFinished: purchase.isAcknowledged,
  };
}

export function createPlayBilling(nativeModule: Spec): Billing {
  const client = createPlayClient(nativeModule);

  async function listOffers(): Promise<PlayOffer[]> {
    const offerLists = await Promise.all([
      client.queryOffers('inapp', ONE_TIME_PRODUCT_IDS),
      client.queryOffers('subs', [SUBSCRIPTION_ID]),
    ]);
    return offerLists.flat();
  }

  async function listPurchases(): Promise<PlayPurchase[]> {
    const purchaseLists = await Promise.all([
      client.queryPurchases('inapp'),
      client.queryPurchases('subs'),
    ]);
    return purchaseLists.flat();
  }

  async function getPurchase(playProductId: string): Promise<PlayPurchase> {
    const purchase = (await listPurchases()).find(
      ({productId}) => productId === playProductId,
    );
    if (!purchase) {
      throw new BillingError(
        'failed',
        `Google Play lists no purchase of "${playProductId}".`,
      );
    }
    return purchase;
  }

  async function listTransactions(): Promise<StoreTransaction[]> {
    return (await listPurchases()).filter(isPurchased).map(toStoreTransaction);
  }

  return {
    store: 'googlePlay',
    manageSubscriptionUrl: `https://play.google.com/store/account/subscriptions?sku=${SUBSCRIPTION_ID}&package=${PACKAGE_NAME}`,

    async listProducts() {
      const offers = await listOffers();
      return STORE_PRODUCT_IDS.flatMap(productId => {
        const offer = findRegularOffer(offers, productId);
        return offer
          ? {
              productId,
              displayPrice: offer.formattedPrice,
              priceAmount: offer.priceAmountMicros / 1_000_000,
              currencyCode: offer.currencyCode,
            }
          : [];
      });
    },

    async buy(productId, accountToken) {
      const offer = findRegularOffer(await listOffers(), productId);
      if (!offer) {
        throw new BillingError(
          'product_unavailable',
          `Google Play has no offer for "${productId}".`,
        );
      }
      const replacedPlan =
        offer.productId === SUBSCRIPTION_ID
          ? (await client.queryPurchases('subs')).find(isPurchased)
          : undefined;

      const result = await client.runPurchaseFlow({
        offer,
        // Play rejects a plan change whose account id differs from the replaced purchase's.
        obfuscatedAccountId: replacedPlan?.obfuscatedAccountId ?? accountToken,
        oldPurchaseToken: replacedPlan?.purchaseToken ?? null,
      });
      if (result.status === 'cancelled') {
        return result;
      }

      const purchase = result.purchase ?? (await getPurchase(offer.productId));
      return isPurchased(purchase)
        ? {status: 'purchased', transaction: toStoreTransaction(purchase)}
        : {status: 'pending'};
    },

    restore: async () => ({
      status: 'restored',
      transactions: await listTransactions(),
    }),

    listTransactions,

    // A Play purchase does not name its base plan, so a pending subscription marks both plans.
    async listPendingProductIds(accountToken) {
      const pendingPlayIds = (await listPurchases())
        .filter(
          ({purchaseState, obfuscatedAccountId}) =>
            purchaseState === PURCHASE_STATE.pending &&
            obfuscatedAccountId === accountToken,
        )
        .map(purchase => purchase.productId);
      return STORE_PRODUCT_IDS.filter(productId =>
        pendingPlayIds.includes(toPlayProductId(productId)),
      );
    },

    // The server acknowledges Play purchases.
    finishTransaction: () => Promise.resolve(),

    onUpdate: listener =>
      client.onExternalPurchase(purchase => {
        if (isPurchased(purchase)) {
          listener(toStoreTransaction(purchase));
        }
      }),
  };
}
