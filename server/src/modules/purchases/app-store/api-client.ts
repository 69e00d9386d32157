import type {KeyObject} from 'node:crypto';
import {SignJWT} from 'jose';
import type {StoreEnvironment} from '../receipt-verifier.ts';
import {sendStoreRequest, type StoreRequestOptions} from '../store-request.ts';
import {
  historyPageSchema,
  subscriptionGroupsSchema,
  type SubscriptionStatus,
} from './payloads.ts';

export interface AppStoreApiOptions {
  origins: Record<StoreEnvironment, string>;
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** The App Store Server API. Signed values are returned unverified. */
export class AppStoreApiClient {
  constructor(private readonly options: AppStoreApiOptions) {}

  async getSubscriptionStatus(
    environment: StoreEnvironment,
    originalTransactionId: string,
  ): Promise<SubscriptionStatus | undefined> {
    const body = await this.sendRequest(
      environment,
      `/v1/subscriptions/${originalTransactionId}`,
      {notFoundStatuses: [404]},
    );
    if (body === null) {
      return undefined;
    }
    return subscriptionGroupsSchema
      .parse(body)
      .data.flatMap(group => group.lastTransactions)
      .find(status => status.originalTransactionId === originalTransactionId);
  }

  /** Lists every non-consumable transaction of the customer who made `originalTransactionId`. */
  async listOneTimeTransactions(
    environment: StoreEnvironment,
    originalTransactionId: string,
  ): Promise<string[]> {
    const signedTransactions: string[] = [];
    const query = new URLSearchParams({productType: 'NON_CONSUMABLE'});
    while (true) {
      const body = await this.sendRequest(
        environment,
        `/v2/history/${originalTransactionId}?${query.toString()}`,
        {notFoundStatuses: [404]},
      );
      if (body === null) {
        return [];
      }
      const page = historyPageSchema.parse(body);
      signedTransactions.push(...page.signedTransactions);
      if (!page.hasMore || !page.revision) {
        return signedTransactions;
      }
      query.set('revision', page.revision);
    }
  }

  async setAppAccountToken(
    environment: StoreEnvironment,
    originalTransactionId: string,
    appAccountToken: string,
  ): Promise<void> {
    await this.sendRequest(
      environment,
      `/v1/transactions/${originalTransactionId}/appAccountToken`,
      {
        method: 'PUT',
        body: JSON.stringify({appAccountToken}),
      },
    );
  }

  private async sendRequest(
    environment: StoreEnvironment,
    path: string,
    requestOptions: StoreRequestOptions,
  ): Promise<unknown> {
    const {origins, bundleId, issuerId, keyId, privateKey} = this.options;
    const token = await new SignJWT({bid: bundleId})
      .setProtectedHeader({alg: 'ES256', kid: keyId, typ: 'JWT'})
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    return sendStoreRequest(`${origins[environment]}/inApps${path}`, {
      ...requestOptions,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
    });
  }
}
