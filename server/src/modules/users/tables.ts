import {isNotNull, isNull} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    createdAt: timestamp({withTimezone: true}).notNull(),
    aiConsent: boolean().notNull().default(true),
    consentConfirmedAt: timestamp({withTimezone: true}),
    /** The provider that was named when aiConsent was confirmed. */
    consentProvider: text(),
    reminderTime: text(),
    timezone: text().notNull(),
    /** This column and the next are described in calendar/local-date.ts. */
    timezoneChangeDate: date(),
    timezoneEffectiveAt: timestamp({withTimezone: true}),
    deleteRequestedAt: timestamp({withTimezone: true}),
  },
  table => [
    // Partial, so that requesting deletion releases the address.
    uniqueIndex('users_email_index')
      .on(table.email)
      .where(isNull(table.deleteRequestedAt)),
    index('users_deletion_index')
      .on(table.deleteRequestedAt)
      .where(isNotNull(table.deleteRequestedAt)),
  ],
);

export type UserRow = typeof users.$inferSelect;
