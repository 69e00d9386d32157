import {createPublicRouter, createRouter} from '../../http/router.ts';
import {receiveNotification} from './notifications.ts';
import {receiveStoreNotificationRoute, verifyPurchaseRoute} from './routes.ts';
import {verifyPurchase} from './service.ts';

export const purchasesRouter = createRouter();

purchasesRouter.openapi(verifyPurchaseRoute, async context => {
  const {dependencies, userContext} = context.var;
  return context.json(
    await verifyPurchase(
      dependencies,
      userContext.user.id,
      context.req.valid('json'),
    ),
    200,
  );
});

export const storeNotificationsRouter = createPublicRouter();

storeNotificationsRouter.openapi(
  receiveStoreNotificationRoute,
  async context => {
    await receiveNotification(
      context.var.dependencies,
      context.req.valid('param').store,
      {
        body: context.req.valid('json'),
        authorization: context.req.header('Authorization'),
      },
    );
    return context.body(null, 200);
  },
);
