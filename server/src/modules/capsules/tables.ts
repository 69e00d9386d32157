import {isNotNull} from 'drizzle-orm';
import {
  boolean,
  date,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type {DailyContent} from '../daily/generation.ts';
import {users} from '../users/tables.ts';

export const capsules = pgTable(
  'capsules',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    date: date().notNull(),
    /** The Monday of `date`. */
    weekStart: date().notNull(),
    /** The index among the week's free capsules. Null when opened by a paid user. */
    quotaIndex: integer(),
    /** The template selected for `date`, also when the language service wrote the text. */
    templateId: text().notNull(),
    /** Written once. */
    content: jsonb().$type<DailyContent<'capsule'>>().notNull(),
    done: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex('capsules_date_index').on(table.userId, table.date),
    // Keeps parallel requests on both sides of midnight within the quota.
    uniqueIndex('capsules_quota_index')
      .on(table.userId, table.weekStart, table.quotaIndex)
      .where(isNotNull(table.quotaIndex)),
  ],
);

export type CapsuleRow = Pick<
  typeof capsules.$inferSelect,
  'id' | 'date' | 'quotaIndex' | 'content' | 'done'
>;
