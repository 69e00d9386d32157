import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/errors.ts';
import {enqueueJob} from '../../jobs/job-queue.ts';
import type {Store} from '../entitlements/schemas.ts';
import {syncPurchaseJob} from './jobs.ts';
import {recordRevocation} from './purchase-records.ts';
import type {
  NotificationRequest,
  StoreNotification,
} from './receipt-verifier.ts';
import {storeNotifications} from './tables.ts';

export async function receiveNotification(
  dependencies: Dependencies,
  store: Store,
  request: NotificationRequest,
): Promise<void> {
  const verifier = dependencies.receiptVerifiers[store];
  if (!verifier) {
    throw new ApiError(
      'unauthorized',
      `The server has no credentials for store "${store}".`,
    );
  }
  await recordNotification(
    dependencies,
    await verifier.verifyNotification(request),
  );
}

/** Delivery is unordered, so a notification sets no state except a refund: a job refetches the purchase. */
export async function recordNotification(
  {clock, database, jobQueue}: Dependencies,
  {store, notificationId, reference, refund}: StoreNotification,
): Promise<void> {
  await database.transaction(async transaction => {
    const {rowCount} = await transaction
      .insert(storeNotifications)
      .values({store, notificationId, receivedAt: clock.getCurrentTime()})
      .onConflictDoNothing();
    if (rowCount === 0) {
      return;
    }
    if (refund) {
      await recordRevocation(transaction, {...refund, store, state: 'revoked'});
    }
    if (reference) {
      await enqueueJob(jobQueue, syncPurchaseJob, reference, transaction);
    }
  });
}
