import {ApiError} from '../../../http/errors.ts';
import type {
  NotificationRequest,
  PurchaseReference,
  ReceiptVerifier,
  StoreEnvironment,
  StoreNotification,
  StorePurchase,
  StoreRefund,
} from '../receipt-verifier.ts';
import {AppStoreApiClient, type AppStoreApiOptions} from './api-client.ts';
import {PayloadDecoder, type PayloadDecoderOptions} from './payload-decoder.ts';
import {notificationBodySchema, type AppStoreTransaction} from './payloads.ts';
import {
  mapPurchase,
  mapReference,
  type TransactionStatus,
} from './purchase-mapping.ts';

const STATE_BY_SUBSCRIPTION_STATUS = {
  1: 'active',
  2: 'expired',
  3: 'expired', // Billing retry, outside the grace period.
  4: 'grace',
  5: 'revoked',
} as const;

export class AppStoreVerifier implements ReceiptVerifier {
  private readonly apiClient: AppStoreApiClient;
  private readonly decoder: PayloadDecoder;

  constructor(options: AppStoreApiOptions & PayloadDecoderOptions) {
    this.apiClient = new AppStoreApiClient(options);
    this.decoder = new PayloadDecoder(options);
  }

  async verifyReceipt(receipt: string): Promise<StorePurchase> {
    const transaction = await this.decoder
      .decodeTransaction(receipt)
      .catch((cause: unknown) => {
        throw new ApiError(
          'receipt_invalid',
          'receipt is not a transaction that the App Store signed for this app.',
          {cause},
        );
      });
    const reference = mapReference(transaction);
    if (!reference) {
      throw new ApiError(
        'receipt_invalid',
        'The productId in receipt is not in the catalog.',
      );
    }
    const status = await this.fetchStatus(reference);
    const purchase = status && mapPurchase(status);
    if (!purchase || hasEndedBefore(status, transaction)) {
      // The signature proves that the purchase exists, so the app must keep it and retry.
      throw new ApiError(
        'service_unavailable',
        'The App Store does not list the transaction yet.',
      );
    }
    return purchase;
  }

  async fetchPurchase(
    reference: PurchaseReference,
  ): Promise<StorePurchase | null> {
    const status = await this.fetchStatus(reference);
    return status && mapPurchase(status);
  }

  async confirmGrant(purchase: StorePurchase, ownerId: string): Promise<void> {
    if (purchase.accountToken !== ownerId) {
      await this.apiClient.setAppAccountToken(
        purchase.environment,
        purchase.storeToken,
        ownerId,
      );
    }
  }

  async verifyNotification({
    body,
  }: NotificationRequest): Promise<StoreNotification> {
    try {
      const {signedPayload} = notificationBodySchema.parse(body);
      const {notificationUUID, data} =
        await this.decoder.decodeNotification(signedPayload);
      const reference = data?.signedTransactionInfo
        ? mapReference(
            await this.decoder.decodeTransaction(data.signedTransactionInfo),
          )
        : null;
      return {
        store: 'appStore',
        notificationId: notificationUUID,
        reference,
        refund: null,
      };
    } catch (cause) {
      throw new ApiError(
        'unauthorized',
        'signedPayload is not a notification that the App Store signed for this app.',
        {cause},
      );
    }
  }

  /** Apple records a refund, and its reversal, in the transaction that `fetchPurchase` reads. */
  listRefunds(): Promise<StoreRefund[]> {
    return Promise.resolve([]);
  }

  private fetchStatus({
    storeToken,
    isSubscription,
    environment = 'production',
  }: PurchaseReference): Promise<TransactionStatus | null> {
    return isSubscription
      ? this.fetchSubscriptionStatus(environment, storeToken)
      : this.fetchOneTimeStatus(environment, storeToken);
  }

  private async fetchSubscriptionStatus(
    environment: StoreEnvironment,
    originalTransactionId: string,
  ): Promise<TransactionStatus | null> {
    const subscription = await this.apiClient.getSubscriptionStatus(
      environment,
      originalTransactionId,
    );
    if (!subscription) {
      return null;
    }
    const {status, signedTransactionInfo, signedRenewalInfo} = subscription;
    const transaction = await this.decoder.decodeTransaction(
      signedTransactionInfo,
    );
    const state = STATE_BY_SUBSCRIPTION_STATUS[status];
    if (state !== 'grace') {
      return {transaction, state};
    }
    return {
      transaction,
      state,
      gracePeriodEnd:
        await this.decoder.decodeGracePeriodEnd(signedRenewalInfo),
    };
  }

  /** Reads the latest transaction, so that an earlier refund cannot revoke a repurchase. */
  private async fetchOneTimeStatus(
    environment: StoreEnvironment,
    originalTransactionId: string,
  ): Promise<TransactionStatus | null> {
    const signedTransactions = await this.apiClient.listOneTimeTransactions(
      environment,
      originalTransactionId,
    );
    const history = await Promise.all(
      signedTransactions.map(jws => this.decoder.decodeTransaction(jws)),
    );
    const [transaction] = history
      .filter(entry => entry.originalTransactionId === originalTransactionId)
      .toSorted(
        (left, right) =>
          right.purchaseDate.getTime() - left.purchaseDate.getTime(),
      );
    if (!transaction) {
      return null;
    }
    return {
      transaction,
      state: transaction.revocationDate ? 'revoked' : 'active',
    };
  }
}

/** True while the API still reports the expired or refunded transaction that preceded `receipt`. */
function hasEndedBefore(
  {state, transaction}: TransactionStatus,
  receipt: AppStoreTransaction,
): boolean {
  return (
    (state === 'expired' || state === 'revoked') &&
    transaction.purchaseDate < receipt.purchaseDate
  );
}
