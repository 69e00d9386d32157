import {
  index,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type {PillId} from '../../content/index.ts';
import {users} from '../users/tables.ts';
import type {EntitlementKind, EntitlementState, Store} from './schemas.ts';

export const entitlements = pgTable(
  'entitlements',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    kind: text().$type<EntitlementKind>().notNull(),
    pillId: text().$type<PillId>(),
    /** Null for a one-time unlock. In the grace state, the end of the grace period. */
    expiresAt: timestamp({withTimezone: true}),
    state: text().$type<EntitlementState>().notNull(),
    productId: text().notNull(),
    store: text().$type<Store>().notNull(),
    environment: text({enum: ['production', 'sandbox']})
      .notNull()
      .default('production'),
    /** The App Store's originalTransactionId or Google Play's purchase token. */
    storeToken: text().notNull(),
    transactionId: text(),
    /** When the store reported this state. */
    observedAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [
    index('entitlements_user_index').on(table.userId),
    unique('entitlements_purchase_unique').on(
      table.store,
      table.storeToken,
      table.environment,
    ),
  ],
);

export type EntitlementRow = typeof entitlements.$inferSelect;
