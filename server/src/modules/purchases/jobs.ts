import {and, gt, isNull, lt, ne, or} from 'drizzle-orm';
import moment from 'moment-timezone';
import {enqueueJob, type JobDefinition} from '../../jobs/job-queue.ts';
import {isInEffect} from '../entitlements/access.ts';
import {storeSchema} from '../entitlements/schemas.ts';
import {entitlements} from '../entitlements/tables.ts';
import {recordPurchase, recordRevocation} from './purchase-records.ts';
import type {PurchaseReference} from './receipt-verifier.ts';
import {storeNotifications} from './tables.ts';

// Both stores stop retrying a failed renewal within this period.
const BILLING_RETRY_DAYS = 60;
const NOTIFICATION_RETENTION_DAYS = 30;

const BACKOFF_OPTIONS = {
  retryDelay: 15,
  retryBackoff: true,
  retryDelayMax: 3600,
};

/** Refetches one purchase, updates its entitlement and confirms the grant to the store. */
export const syncPurchaseJob: JobDefinition<PurchaseReference> = {
  name: 'sync-purchase',
  concurrency: 4,
  // Outlasts the three days in which Play accepts an acknowledgement.
  retryOptions: {...BACKOFF_OPTIONS, retryLimit: 84},
  async run({clock, database, receiptVerifiers}, reference) {
    const verifier = receiptVerifiers[reference.store];
    const purchase = await verifier?.fetchPurchase(reference);
    if (!verifier || !purchase) {
      return;
    }
    const record = await database.transaction(transaction =>
      recordPurchase(transaction, purchase),
    );
    if (
      record?.ownerId &&
      isInEffect(record.entitlement, clock.getCurrentTime())
    ) {
      await verifier.confirmGrant(purchase, record.ownerId);
    }
  },
};

/** Covers missed notifications by refetching every purchase whose state can still change. */
export const reconcilePurchasesJob: JobDefinition = {
  name: 'reconcile-purchases',
  cron: '0 4 * * *',
  async run({clock, database, jobQueue}) {
    const earliestExpiry = moment
      .utc(clock.getCurrentTime())
      .subtract(BILLING_RETRY_DAYS, 'days')
      .toDate();
    const rows = await database
      .select()
      .from(entitlements)
      .where(
        or(
          and(
            isNull(entitlements.expiresAt),
            ne(entitlements.state, 'revoked'),
          ),
          gt(entitlements.expiresAt, earliestExpiry),
        ),
      );
    // Renewals, refunds and acknowledgements must not wait behind these jobs.
    const lowPriorityJob = {...syncPurchaseJob, priority: -1};
    for (const {store, storeToken, environment, kind} of rows) {
      await enqueueJob(jobQueue, lowPriorityJob, {
        store,
        storeToken,
        environment,
        isSubscription: kind === 'allAccess',
      });
    }
  },
};

export const importRefundsJob: JobDefinition = {
  name: 'import-refunds',
  cron: '45 3 * * *',
  retryOptions: {...BACKOFF_OPTIONS, retryLimit: 12},
  async run({database, receiptVerifiers}) {
    for (const store of storeSchema.options) {
      const refunds = (await receiptVerifiers[store]?.listRefunds()) ?? [];
      for (const refund of refunds) {
        await database.transaction(transaction =>
          recordRevocation(transaction, {...refund, store, state: 'revoked'}),
        );
      }
    }
  },
};

export const deleteOldNotificationsJob: JobDefinition = {
  name: 'delete-old-store-notifications',
  cron: '15 4 * * *',
  async run({clock, database}) {
    const cutoff = moment
      .utc(clock.getCurrentTime())
      .subtract(NOTIFICATION_RETENTION_DAYS, 'days')
      .toDate();
    await database
      .delete(storeNotifications)
      .where(lt(storeNotifications.receivedAt, cutoff));
  },
};

export const purchaseJobs = [
  syncPurchaseJob,
  reconcilePurchasesJob,
  importRefundsJob,
  deleteOldNotificationsJob,
];
