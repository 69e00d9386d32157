import {createRoute} from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../../http/contract.ts';
import {
  purchaseOutcomeSchema,
  purchaseVerificationSchema,
  storeNotificationBodySchema,
  storeParamsSchema,
} from './schemas.ts';

export const verifyPurchaseRoute = createRoute({
  operationId: 'verifyPurchase',
  method: 'post',
  path: '/purchases/verify',
  description:
    "Grants from the store's current state. 409 transfer_required: the purchase is not linked to this account. 503: keep the receipt and retry.",
  request: {body: describeJsonBody(purchaseVerificationSchema)},
  responses: {
    200: describeJsonResponse(
      purchaseOutcomeSchema,
      "The user's entitlements after verification.",
    ),
    ...errorResponses,
  },
});

export const receiveStoreNotificationRoute = createRoute({
  operationId: 'receiveStoreNotification',
  method: 'post',
  path: '/purchases/notifications/{store}',
  description: 'Called by the stores and authenticated by their signatures.',
  security: [],
  request: {
    params: storeParamsSchema,
    body: describeJsonBody(storeNotificationBodySchema),
  },
  responses: {
    200: {description: 'The notification is stored.'},
    ...errorResponses,
  },
});
