import {
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
  jsonb,
} from 'drizzle-orm/pg-core';
import type {PillId, TopTraits} from '../../content/index.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {users} from '../users/tables.ts';

export const chapters = pgTable(
  'chapters',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    pillId: text().$type<PillId>().notNull(),
    order: integer().notNull(),
    /** When the pill's first result was submitted. */
    completedAt: timestamp({withTimezone: true}).notNull(),
    /** The results from which the traits, title, image and body are derived. */
    attemptIds: jsonb().$type<string[]>().notNull(),
    traits: jsonb().$type<TopTraits>().notNull(),
    title: text().notNull(),
    imageKey: text().notNull(),
    /** Null, like the next four columns, until the chapter has been readable. */
    body: text(),
    wordCount: integer(),
    audioUrl: text(),
    source: text().$type<ContentSource>(),
    generatedAt: timestamp({withTimezone: true}),
    /** Incremented by each rewrite. */
    revision: integer().notNull().default(1),
    /** Set from the request for a text until it is stored. A past deadline is a failure. */
    generationDeadline: timestamp({withTimezone: true}),
  },
  table => [
    unique('chapters_user_pill_unique').on(table.userId, table.pillId),
    unique('chapters_user_order_unique').on(table.userId, table.order),
  ],
);

export const readingStates = pgTable('reading_states', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, {onDelete: 'cascade'}),
  /** Null in the introduction. A chapter is deleted only together with its user. */
  chapterId: uuid(),
  revision: integer().notNull(),
  position: integer().notNull(),
  page: integer().notNull(),
  pageCount: integer().notNull(),
  readAt: timestamp({withTimezone: true}).notNull(),
});

export type ChapterRow = typeof chapters.$inferSelect;
