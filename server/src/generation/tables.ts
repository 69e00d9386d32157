import {date, integer, pgTable, uuid} from 'drizzle-orm/pg-core';
import {users} from '../modules/users/tables.ts';

/** One row per user: the call count of the latest UTC date with a call. */
export const languageServiceUsage = pgTable('language_service_usage', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, {onDelete: 'cascade'}),
  date: date().notNull(),
  callCount: integer().notNull(),
});
