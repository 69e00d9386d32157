import {createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey} from 'jose';
import {ApiError} from '../../../http/errors.ts';
import type {
  NotificationRequest,
  PurchaseReference,
  ReceiptVerifier,
  StoreNotification,
  StorePurchase,
  StoreRefund,
} from '../receipt-verifier.ts';
import {GooglePlayApiClient, type GooglePlayApiOptions} from './api-client.ts';
import {receiptSchema} from './payloads.ts';
import {
  mapProductPurchase,
  mapSubscriptionPurchase,
} from './purchase-mapping.ts';
import {parsePushMessage} from './push-message.ts';

const SUBSCRIPTION_PRODUCT_ID = 'all_access';
const PUSH_TOKEN_ISSUERS = [
  'https://accounts.google.com',
  'accounts.google.com',
];

export interface GooglePlayVerifierOptions extends GooglePlayApiOptions {
  jwksUrl: string;
  pushAudience: string;
  pushServiceAccountEmail: string;
}

export class GooglePlayVerifier implements ReceiptVerifier {
  private readonly apiClient: GooglePlayApiClient;
  private readonly pushKeySet: JWTVerifyGetKey;

  constructor(private readonly options: GooglePlayVerifierOptions) {
    this.apiClient = new GooglePlayApiClient(options);
    this.pushKeySet = createRemoteJWKSet(new URL(options.jwksUrl));
  }

  async verifyReceipt(receipt: string): Promise<StorePurchase> {
    const purchase = await this.fetchPurchase(parseReceipt(receipt));
    if (!purchase) {
      throw new ApiError(
        'receipt_invalid',
        'Google Play has no purchase of a catalog product for purchaseToken.',
      );
    }
    return purchase;
  }

  async fetchPurchase({
    storeToken,
    isSubscription,
  }: PurchaseReference): Promise<StorePurchase | null> {
    // Taken before the request, so that a slow response never outranks a later one.
    const observedAt = this.options.clock.getCurrentTime();
    if (isSubscription) {
      const subscription =
        await this.apiClient.getSubscriptionPurchase(storeToken);
      return (
        subscription &&
        mapSubscriptionPurchase(storeToken, subscription, observedAt)
      );
    }
    const purchase = await this.apiClient.getProductPurchase(storeToken);
    return purchase && mapProductPurchase(storeToken, purchase, observedAt);
  }

  async confirmGrant({
    needsAcknowledgement,
    product,
    storeToken,
  }: StorePurchase): Promise<void> {
    if (!needsAcknowledgement) {
      return;
    }
    if (product.kind === 'allAccess') {
      await this.apiClient.acknowledgePurchase(
        'subscriptions',
        SUBSCRIPTION_PRODUCT_ID,
        storeToken,
      );
    } else {
      await this.apiClient.acknowledgePurchase(
        'products',
        product.productId,
        storeToken,
      );
    }
  }

  async verifyNotification({
    body,
    authorization = '',
  }: NotificationRequest): Promise<StoreNotification> {
    await this.verifyPushToken(authorization.replace(/^Bearer /i, '')).catch(
      (cause: unknown) => {
        throw new ApiError(
          'unauthorized',
          'Authorization is not a token of the Pub/Sub push subscription.',
          {cause},
        );
      },
    );
    return parsePushMessage(body, this.options.packageName);
  }

  async listRefunds(): Promise<StoreRefund[]> {
    const voidedPurchases = await this.apiClient.listVoidedPurchases();
    return voidedPurchases.map(({purchaseToken, orderId}) => ({
      storeToken: purchaseToken,
      transactionId: orderId,
    }));
  }

  private async verifyPushToken(token: string): Promise<void> {
    const {payload} = await jwtVerify(token, this.pushKeySet, {
      algorithms: ['RS256'],
      issuer: PUSH_TOKEN_ISSUERS,
      audience: this.options.pushAudience,
      requiredClaims: ['exp'],
    });
    // Any Google Cloud project can obtain a token for this audience; only email identifies the sender.
    if (
      payload.email !== this.options.pushServiceAccountEmail ||
      payload.email_verified !== true
    ) {
      throw new Error(
        'The email claim is not the verified pushServiceAccountEmail.',
      );
    }
  }
}

/** The receipt's productId only selects the endpoint; Play's response decides the product. */
function parseReceipt(receipt: string): PurchaseReference {
  try {
    const {productId, purchaseToken} = receiptSchema.parse(JSON.parse(receipt));
    return {
      store: 'googlePlay',
      storeToken: purchaseToken,
      isSubscription: productId === SUBSCRIPTION_PRODUCT_ID,
    };
  } catch {
    throw new ApiError(
      'receipt_invalid',
      'receipt must be a JSON object with productId and purchaseToken.',
    );
  }
}
