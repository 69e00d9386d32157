import {createHash} from 'node:crypto';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/errors.ts';
import {enforceRateLimit} from '../../http/rate-limits.ts';
import {enqueueJob} from '../../jobs/job-queue.ts';
import {isInEffect, serializeEntitlement} from '../entitlements/access.ts';
import {findUserContext} from '../users/user-context.ts';
import {syncPurchaseJob} from './jobs.ts';
import {recordPurchase, type PurchaseRecord} from './purchase-records.ts';
import type {StorePurchase} from './receipt-verifier.ts';
import type {PurchaseOutcome, PurchaseVerification} from './schemas.ts';

export async function verifyPurchase(
  dependencies: Dependencies,
  userId: string,
  {store, receipt, transferConfirmed}: PurchaseVerification,
): Promise<PurchaseOutcome> {
  const verifier = dependencies.receiptVerifiers[store];
  if (!verifier) {
    throw new ApiError(
      'receipt_invalid',
      `The server has no credentials for store "${store}".`,
    );
  }
  const purchase = await verifier.verifyReceipt(receipt);
  const record = await grantPurchase(dependencies, purchase);

  // An expired or refunded purchase has nothing to transfer, and the app must be able to finish it.
  if (
    record &&
    record.ownerId !== userId &&
    isInEffect(record.entitlement, dependencies.clock.getCurrentTime())
  ) {
    if (!transferConfirmed) {
      throw new ApiError(
        'transfer_required',
        'The purchase is not linked to this account. Set transferConfirmed to move it.',
      );
    }
    await transferPurchase(dependencies, purchase, userId);
  }

  const userContext = await findUserContext(dependencies, userId);
  if (!userContext) {
    throw new ApiError('unauthorized', 'The user has been deleted.');
  }
  return {
    status: purchase.state === 'pending' ? 'pending' : 'verified',
    entitlements: userContext.entitlements.map(serializeEntitlement),
    access: userContext.access,
  };
}

async function transferPurchase(
  dependencies: Dependencies,
  purchase: StorePurchase,
  newOwnerId: string,
): Promise<void> {
  // Counted per purchase, so that a group cannot share one by passing it between accounts.
  const purchaseHash = createHash('sha256')
    .update(`${purchase.store}:${purchase.storeToken}`)
    .digest('hex');
  await enforceRateLimit(
    dependencies.rateLimiters.transfersPerPurchase,
    purchaseHash,
  );
  await grantPurchase(dependencies, purchase, newOwnerId);
}

/** The entitlement and the job that confirms it to the store commit together. */
function grantPurchase(
  {database, jobQueue}: Dependencies,
  purchase: StorePurchase,
  newOwnerId?: string,
): Promise<PurchaseRecord | null> {
  const {store, storeToken, environment, product, needsAcknowledgement} =
    purchase;
  return database.transaction(async transaction => {
    const record = await recordPurchase(transaction, purchase, newOwnerId);
    if (record?.ownerId && (needsAcknowledgement || newOwnerId)) {
      const reference = {
        store,
        storeToken,
        environment,
        isSubscription: product.kind === 'allAccess',
      };
      await enqueueJob(jobQueue, syncPurchaseJob, reference, transaction);
    }
    return record;
  });
}
