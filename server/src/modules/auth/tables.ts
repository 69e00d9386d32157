import {
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../users/tables.ts';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: timestamp({withTimezone: true}).notNull(),
  failureCount: integer().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    createdAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);
