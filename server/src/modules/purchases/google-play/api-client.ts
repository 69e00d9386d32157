import type {KeyObject} from 'node:crypto';
import {SignJWT} from 'jose';
import type {Clock} from '../../../clock.ts';
import {sendStoreRequest, type StoreRequestOptions} from '../store-request.ts';
import {
  accessTokenSchema,
  productPurchaseSchema,
  subscriptionPurchaseSchema,
  voidedPurchasePageSchema,
  type ProductPurchase,
  type SubscriptionPurchase,
  type VoidedPurchase,
} from './payloads.ts';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
// A malformed token, an unknown token, and a subscription that expired over 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

export interface GooglePlayApiOptions {
  apiOrigin: string;
  tokenUrl: string;
  packageName: string;
  serviceAccountEmail: string;
  privateKey: KeyObject;
  clock: Clock;
}

/** The purchases resource of the Google Play Developer API. */
export class GooglePlayApiClient {
  private accessToken?: {value: string; expiresAtMs: number};

  constructor(private readonly options: GooglePlayApiOptions) {}

  async getProductPurchase(
    purchaseToken: string,
  ): Promise<ProductPurchase | null> {
    const body = await this.sendRequest(
      `/productsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      {notFoundStatuses: UNKNOWN_TOKEN_STATUSES},
    );
    return productPurchaseSchema.nullable().parse(body);
  }

  async getSubscriptionPurchase(
    purchaseToken: string,
  ): Promise<SubscriptionPurchase | null> {
    const body = await this.sendRequest(
      `/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      {notFoundStatuses: UNKNOWN_TOKEN_STATUSES},
    );
    return subscriptionPurchaseSchema.nullable().parse(body);
  }

  async acknowledgePurchase(
    resource: 'products' | 'subscriptions',
    productId: string,
    purchaseToken: string,
  ): Promise<void> {
    await this.sendRequest(
      `/${resource}/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`,
      {method: 'POST', body: '{}'},
    );
  }

  /** Lists the orders voided in the last 30 days. */
  async listVoidedPurchases(): Promise<VoidedPurchase[]> {
    const voidedPurchases: VoidedPurchase[] = [];
    // The default type, 0, omits subscriptions.
    const query = new URLSearchParams({type: '1'});
    while (true) {
      const page = voidedPurchasePageSchema.parse(
        await this.sendRequest(`/voidedpurchases?${query.toString()}`),
      );
      voidedPurchases.push(...page.voidedPurchases);
      if (!page.tokenPagination?.nextPageToken) {
        return voidedPurchases;
      }
      query.set('token', page.tokenPagination.nextPageToken);
    }
  }

  private async sendRequest(
    path: string,
    requestOptions: StoreRequestOptions = {},
  ): Promise<unknown> {
    const {apiOrigin, packageName} = this.options;
    return sendStoreRequest(
      `${apiOrigin}/androidpublisher/v3/applications/${packageName}/purchases${path}`,
      {
        ...requestOptions,
        headers: {
          Authorization: `Bearer ${await this.getAccessToken()}`,
          'Content-Type': 'application/json',
        },
      },
    );
  }

  private async getAccessToken(): Promise<string> {
    const {tokenUrl, serviceAccountEmail, privateKey, clock} = this.options;
    const nowMs = clock.getCurrentTime().getTime();
    if (this.accessToken && nowMs < this.accessToken.expiresAtMs) {
      return this.accessToken.value;
    }

    const assertion = await new SignJWT({scope: OAUTH_SCOPE})
      .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
      .setIssuer(serviceAccountEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const response = accessTokenSchema.parse(
      await sendStoreRequest(tokenUrl, {
        method: 'POST',
        body: new URLSearchParams({
          grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
          assertion,
        }),
      }),
    );
    this.accessToken = {
      value: response.access_token,
      expiresAtMs:
        nowMs + (response.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS) * 1000,
    };
    return response.access_token;
  }
}
