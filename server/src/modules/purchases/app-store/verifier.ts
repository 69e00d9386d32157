import type {X509Certificate} from '@peculiar/x509';
import {ApiError} from '../../../http/errors.ts';
import {findProduct} from '../catalog.ts';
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
import {
  gracePeriodRenewalSchema,
  notificationBodySchema,
  notificationSchema,
  transactionSchema,
  type AppStoreTransaction,
} from './payloads.ts';
import {verifySignedData} from './signed-data.ts';

const STATE_BY_SUBSCRIPTION_STATUS = {
  1: 'active',
  2: 'expired',
  3: 'expired', // Billing retry, outside the grace period.
  4: 'grace',
  5: 'revoked',
} as const;

export interface AppStoreVerifierOptions extends AppStoreApiOptions {
  appAppleId: number;
  rootCertificate: X509Certificate;
}

export class AppStoreVerifier implements ReceiptVerifier {
  private readonly apiClient: AppStoreApiClient;

  constructor(private readonly options: AppStoreVerifierOptions) {
    this.apiClient = new AppStoreApiClient(options);
  }

  async verifyReceipt(receipt: string): Promise<StorePurchase> {
    const reference = await this.decodeReference(receipt).catch(
      (cause: unknown) => {
        throw new ApiError(
          'receipt_invalid',
          'receipt is not a transaction that the App Store signed for this app.',
          {cause},
        );
      },
    );
    if (!reference) {
      throw new ApiError(
        'receipt_invalid',
        'The productId in receipt is not in the catalog.',
      );
    }
    const purchase = await this.fetchPurchase(reference);
    if (!purchase) {
      // The signature proves that the purchase exists, so the app must keep it and retry.
      throw new ApiError(
        'service_unavailable',
        'The App Store does not list the transaction yet.',
      );
    }
    return purchase;
  }

  fetchPurchase({
    storeToken,
    isSubscription,
    environment = 'production',
  }: PurchaseReference): Promise<StorePurchase | null> {
    return isSubscription
      ? this.fetchSubscription(environment, storeToken)
      : this.fetchOneTimePurchase(environment, storeToken);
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
      const {notificationUUID, data} = notificationSchema.parse(
        await verifySignedData(signedPayload, this.options.rootCertificate),
      );
      if (data) {
        this.assertBundleId(data.bundleId);
      }
      if (
        data?.environment === 'production' &&
        data.appAppleId !== this.options.appAppleId
      ) {
        throw new Error(
          `Expected appAppleId ${this.options.appAppleId}, received ${data.appAppleId}.`,
        );
      }
      const reference = data?.signedTransactionInfo
        ? await this.decodeReference(data.signedTransactionInfo)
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

  private async fetchSubscription(
    environment: StoreEnvironment,
    originalTransactionId: string,
  ): Promise<StorePurchase | null> {
    const subscription = await this.apiClient.getSubscriptionStatus(
      environment,
      originalTransactionId,
    );
    if (!subscription) {
      return null;
    }
    const transaction = await this.decodeTransaction(
      subscription.signedTransactionInfo,
    );
    const purchase = toStorePurchase(
      transaction,
      STATE_BY_SUBSCRIPTION_STATUS[subscription.status],
    );
    if (purchase?.state !== 'grace') {
      return purchase;
    }
    const renewal = gracePeriodRenewalSchema.parse(
      await verifySignedData(
        subscription.signedRenewalInfo,
        this.options.rootCertificate,
      ),
    );
    return {...purchase, expiresAt: renewal.gracePeriodExpiresDate};
  }

  /** Reads the latest transaction, so that an earlier refund cannot revoke a repurchase. */
  private async fetchOneTimePurchase(
    environment: StoreEnvironment,
    originalTransactionId: string,
  ): Promise<StorePurchase | null> {
    const signedTransactions = await this.apiClient.listOneTimeTransactions(
      environment,
      originalTransactionId,
    );
    const transactions = await Promise.all(
      signedTransactions.map(jws => this.decodeTransaction(jws)),
    );
    const [latestTransaction] = transactions
      .filter(
        transaction =>
          transaction.originalTransactionId === originalTransactionId,
      )
      .toSorted(
        (left, right) =>
          right.purchaseDate.getTime() - left.purchaseDate.getTime(),
      );
    return latestTransaction
      ? toStorePurchase(latestTransaction, 'active')
      : null;
  }

  /** Returns null for a product outside the catalog. */
  private async decodeReference(
    jws: string,
  ): Promise<PurchaseReference | null> {
    const {productId, originalTransactionId, environment} =
      await this.decodeTransaction(jws);
    const product = findProduct(productId);
    if (!product) {
      return null;
    }
    return {
      store: 'appStore',
      storeToken: originalTransactionId,
      isSubscription: product.kind === 'allAccess',
      environment,
    };
  }

  private async decodeTransaction(jws: string): Promise<AppStoreTransaction> {
    const transaction = transactionSchema.parse(
      await verifySignedData(jws, this.options.rootCertificate),
    );
    this.assertBundleId(transaction.bundleId);
    return transaction;
  }

  private assertBundleId(bundleId: string): void {
    if (bundleId !== this.options.bundleId) {
      throw new Error(
        `Expected bundleId ${this.options.bundleId}, received ${bundleId}.`,
      );
    }
  }
}

function toStorePurchase(
  transaction: AppStoreTransaction,
  state: StorePurchase['state'],
): StorePurchase | null {
  const product = findProduct(transaction.productId);
  if (!product) {
    return null;
  }
  return {
    store: 'appStore',
    environment: transaction.environment,
    storeToken: transaction.originalTransactionId,
    transactionId: transaction.transactionId,
    product,
    state: transaction.revocationDate ? 'revoked' : state,
    expiresAt: transaction.expiresDate ?? null,
    accountToken: transaction.appAccountToken ?? null,
    previousStoreToken: null,
    needsAcknowledgement: false,
    observedAt: transaction.signedDate,
  };
}
