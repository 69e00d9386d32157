import {
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
} from 'drizzle-orm/pg-core';
import type {Store} from '../entitlements/schemas.ts';

/**
 * Overrides the state that Play keeps reporting after a refund or plan change. A row identifies
 * no user and outlives the account, so that a new account cannot replay the receipt.
 */
export const purchaseRevocations = pgTable(
  'purchase_revocations',
  {
    store: text().$type<Store>().notNull(),
    storeToken: text().notNull(),
    /** Null covers every charge of the purchase. */
    transactionId: text(),
    /** `revoked` after a refund, `expired` after replacement by another subscription. */
    state: text({enum: ['revoked', 'expired']}).notNull(),
  },
  table => [
    unique('purchase_revocations_unique')
      .on(table.store, table.storeToken, table.transactionId)
      .nullsNotDistinct(),
  ],
);

export type PurchaseRevocation = typeof purchaseRevocations.$inferSelect;

/** The notifications already handled. */
export const storeNotifications = pgTable(
  'store_notifications',
  {
    store: text().$type<Store>().notNull(),
    notificationId: text().notNull(),
    receivedAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [primaryKey({columns: [table.store, table.notificationId]})],
);
