import {BillingError, type BillingErrorCode} from '../../services';
import {getNativeErrorCode, toBillingError} from './nativeErrors';
import type {
  PlayOffer,
  PlayPurchase,
  PlayPurchasesUpdate,
  Spec,
} from './specs/NativePlayBilling';

/** `BillingClient.BillingResponseCode`. */
const RESPONSE_CODE = {
  featureNotSupported: -2,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  billingUnavailable: 3,
  itemUnavailable: 4,
  itemAlreadyOwned: 7,
  networkError: 12,
};

const ERROR_CODES: Partial<Record<string, BillingErrorCode>> = {
  [RESPONSE_CODE.featureNotSupported]: 'store_unavailable',
  [RESPONSE_CODE.serviceDisconnected]: 'store_unavailable',
  [RESPONSE_CODE.serviceUnavailable]: 'store_unavailable',
  [RESPONSE_CODE.billingUnavailable]: 'store_unavailable',
  [RESPONSE_CODE.itemUnavailable]: 'product_unavailable',
  [RESPONSE_CODE.networkError]: 'network_error',
};

/** `BillingClient.ProductType`. */
type ProductType = 'inapp' | 'subs';

interface FlowRequest {
  offer: PlayOffer;
  obfuscatedAccountId: string;
  oldPurchaseToken: string | null;
}

type FlowResult =
  | {status: 'cancelled'}
  // `purchase` is absent when Play did not return it, as for an already owned product.
  | {status: 'completed'; purchase?: PlayPurchase};

/** Play Billing with connection handling, typed errors and one promise per purchase flow. */
export interface PlayClient {
  queryOffers(
    productType: ProductType,
    productIds: readonly string[],
  ): Promise<PlayOffer[]>;
  queryPurchases(productType: ProductType): Promise<PlayPurchase[]>;
  runPurchaseFlow(request: FlowRequest): Promise<FlowResult>;
  /** Reports purchases that are not the result of `runPurchaseFlow`. */
  onExternalPurchase(listener: (purchase: PlayPurchase) => void): () => void;
}

function throwBillingError(error: unknown): never {
  throw toBillingError(error, ERROR_CODES);
}

function toFlowResult({
  responseCode,
  debugMessage,
  purchases,
}: PlayPurchasesUpdate): FlowResult {
  switch (responseCode) {
    case RESPONSE_CODE.ok:
    case RESPONSE_CODE.itemAlreadyOwned:
      return {status: 'completed', purchase: purchases[0]};
    case RESPONSE_CODE.userCanceled:
      return {status: 'cancelled'};
    default:
      throw new BillingError(
        ERROR_CODES[responseCode] ?? 'failed',
        `The purchase flow ended with code ${responseCode}: ${debugMessage}`,
      );
  }
}

export function createPlayClient(nativeModule: Spec): PlayClient {
  const listeners = new Set<(purchase: PlayPurchase) => void>();
  let connectionAttempt: Promise<void> | null = null;
  let activeFlow: {
    productId: string;
    resolve(update: PlayPurchasesUpdate): void;
  } | null = null;

  // One callback carries both a flow's result and other purchases, such as a completed slow payment.
  nativeModule.onPurchasesUpdated(update => {
    const purchases = update.purchases.filter(
      ({productId}) => productId === activeFlow?.productId,
    );
    const externalPurchases = update.purchases.filter(
      purchase => !purchases.includes(purchase),
    );
    if (purchases.length > 0 || externalPurchases.length === 0) {
      activeFlow?.resolve({...update, purchases});
    }
    for (const purchase of externalPurchases) {
      listeners.forEach(listener => listener(purchase));
    }
  });

  /** Parallel calls share one attempt, because Play rejects `startConnection` while connecting. */
  function ensureConnection(): Promise<void> {
    connectionAttempt ??= nativeModule
      .startConnection()
      .catch(throwBillingError)
      .finally(() => {
        connectionAttempt = null;
      });
    return connectionAttempt;
  }

  return {
    async queryOffers(productType, productIds) {
      await ensureConnection();
      return nativeModule
        .queryOffers(productType, productIds)
        .catch(throwBillingError);
    },

    async queryPurchases(productType) {
      await ensureConnection();
      return nativeModule.queryPurchases(productType).catch(throwBillingError);
    },

    async runPurchaseFlow({offer, obfuscatedAccountId, oldPurchaseToken}) {
      if (activeFlow) {
        throw new BillingError(
          'failed',
          `A purchase flow for "${activeFlow.productId}" is already open.`,
        );
      }
      const update = await new Promise<PlayPurchasesUpdate>(resolve => {
        activeFlow = {productId: offer.productId, resolve};
        nativeModule
          .launchBillingFlow(
            offer.productId,
            offer.offerToken,
            obfuscatedAccountId,
            oldPurchaseToken,
          )
          .catch((error: unknown) =>
            resolve({
              responseCode: Number(getNativeErrorCode(error)),
              debugMessage: String(error),
              purchases: [],
            }),
          );
      }).finally(() => {
        activeFlow = null;
      });
      return toFlowResult(update);
    },

    onExternalPurchase(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
