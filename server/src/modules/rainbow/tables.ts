import {
  date,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type {RainbowSlot} from '../../content/index.ts';
import type {DailyContent} from '../daily/generation.ts';
import {users} from '../users/tables.ts';

export const rainbowDays = pgTable(
  'rainbow_days',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    date: date().notNull(),
    openedSlots: text().array().$type<RainbowSlot[]>().notNull(),
    /** Written once. A part opened by a paid user leaves it null. */
    freeSlot: text().$type<RainbowSlot>(),
    /** The template selected for `date`, also when the language service wrote the text. */
    templateId: text().notNull(),
    /** All three parts, written when the first is opened, so that they share a theme. */
    content: jsonb().$type<DailyContent<'rainbow'>>().notNull(),
  },
  table => [
    uniqueIndex('rainbow_days_date_index').on(table.userId, table.date),
  ],
);

export type RainbowRow = typeof rainbowDays.$inferSelect;
