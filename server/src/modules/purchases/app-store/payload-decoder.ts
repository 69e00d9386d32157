import type {X509Certificate} from '@peculiar/x509';
import {
  gracePeriodRenewalSchema,
  notificationSchema,
  transactionSchema,
  type AppStoreNotification,
  type AppStoreTransaction,
} from './payloads.ts';
import {verifySignedData} from './signed-data.ts';

export interface PayloadDecoderOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificate: X509Certificate;
}

/** Each method rejects unless the App Store signed `jws` for this app. */
export class PayloadDecoder {
  constructor(private readonly options: PayloadDecoderOptions) {}

  async decodeTransaction(jws: string): Promise<AppStoreTransaction> {
    const payload = await verifySignedData(jws, this.options.rootCertificate);
    const transaction = transactionSchema.parse(payload);
    this.assertBundleId(transaction.bundleId);
    return transaction;
  }

  async decodeGracePeriodEnd(jws: string): Promise<Date> {
    const payload = await verifySignedData(jws, this.options.rootCertificate);
    return gracePeriodRenewalSchema.parse(payload).gracePeriodExpiresDate;
  }

  async decodeNotification(jws: string): Promise<AppStoreNotification> {
    const {appAppleId, rootCertificate} = this.options;
    const payload = await verifySignedData(jws, rootCertificate);
    const notification = notificationSchema.parse(payload);
    const {data} = notification;
    if (data) {
      this.assertBundleId(data.bundleId);
    }
    if (data?.environment === 'production' && data.appAppleId !== appAppleId) {
      throw new Error(
        `Expected appAppleId ${appAppleId}, received ${data.appAppleId}.`,
      );
    }
    return notification;
  }

  private assertBundleId(bundleId: string): void {
    if (bundleId !== this.options.bundleId) {
      throw new Error(
        `Expected bundleId ${this.options.bundleId}, received ${bundleId}.`,
      );
    }
  }
}
