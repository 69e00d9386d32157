import {ApiError} from '../../../http/errors.ts';
import type {
  PurchaseReference,
  StoreNotification,
  StoreRefund,
} from '../receipt-verifier.ts';
import {
  developerNotificationSchema,
  pushBodySchema,
  type DeveloperNotification,
} from './payloads.ts';

const NOTIFICATION_TYPE_SUBSCRIPTION_REVOKED = 12;
const PRODUCT_TYPE_SUBSCRIPTION = 1;

/** Decodes a Pub/Sub push body. Apps can share a topic, so another package's message refers to no purchase. */
export function parsePushMessage(
  body: unknown,
  packageName: string,
): StoreNotification {
  try {
    const {message} = pushBodySchema.parse(body);
    const notification = developerNotificationSchema.parse(
      JSON.parse(Buffer.from(message.data, 'base64').toString()),
    );
    const isOwnPackage = notification.packageName === packageName;
    return {
      store: 'googlePlay',
      notificationId: message.messageId,
      reference: isOwnPackage ? getReference(notification) : null,
      refund: isOwnPackage ? getRefund(notification) : null,
    };
  } catch (cause) {
    throw new ApiError(
      'invalid_request',
      'message.data is not a Play developer notification.',
      {cause},
    );
  }
}

function getReference({
  subscriptionNotification,
  oneTimeProductNotification,
  voidedPurchaseNotification,
}: DeveloperNotification): PurchaseReference | null {
  const event =
    subscriptionNotification ??
    oneTimeProductNotification ??
    voidedPurchaseNotification;
  if (!event) {
    return null;
  }
  return {
    store: 'googlePlay',
    storeToken: event.purchaseToken,
    isSubscription:
      subscriptionNotification !== undefined ||
      voidedPurchaseNotification?.productType === PRODUCT_TYPE_SUBSCRIPTION,
  };
}

function getRefund({
  subscriptionNotification,
  voidedPurchaseNotification,
}: DeveloperNotification): StoreRefund | null {
  if (voidedPurchaseNotification) {
    return {
      storeToken: voidedPurchaseNotification.purchaseToken,
      transactionId: voidedPurchaseNotification.orderId,
    };
  }
  if (
    subscriptionNotification?.notificationType ===
    NOTIFICATION_TYPE_SUBSCRIPTION_REVOKED
  ) {
    return {
      storeToken: subscriptionNotification.purchaseToken,
      transactionId: null,
    };
  }
  return null;
}
