import {isNotNull, isNull} from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type {Answer, CardText, PillId, TopTraits} from '../../content/index.ts';
import type {ContentSource} from '../../generation/schemas.ts';
import {users} from '../users/tables.ts';

export interface StoredCard extends CardText {
  traits: TopTraits;
  imageKey: string;
  source: ContentSource;
  createdAt: string;
}

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    /** The order of receipt. It breaks ties between equal submittedAt values. */
    sequenceNumber: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    pillId: text().$type<PillId>().notNull(),
    setIndex: integer().notNull(),
    setRevision: integer().notNull(),
    answers: jsonb().$type<Answer[]>().notNull(),
    startedAt: timestamp({withTimezone: true}).notNull(),
    submittedAt: timestamp({withTimezone: true}).notNull(),
    /** Written once. */
    card: jsonb().$type<StoredCard>(),
    /** Set while a job writes the card. */
    generationDeadline: timestamp({withTimezone: true}),
  },
  table => [
    index('attempts_history_index').on(
      table.userId,
      table.pillId,
      table.submittedAt,
      table.sequenceNumber,
    ),
    index('attempts_set_results_index')
      .on(
        table.userId,
        table.pillId,
        table.setIndex,
        table.submittedAt,
        table.sequenceNumber,
      )
      .where(isNotNull(table.card)),
    index('attempts_unfinished_index')
      .on(table.userId)
      .where(isNull(table.card)),
  ],
);

export type AttemptRow = typeof attempts.$inferSelect;
