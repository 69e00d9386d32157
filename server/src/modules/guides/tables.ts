import {jsonb, pgTable, timestamp, uuid} from 'drizzle-orm/pg-core';
import type {JsonRow} from '../../db/batched-query.ts';
import {attempts} from '../attempts/tables.ts';
import type {Guide} from './schemas.ts';

export type StoredGuide = Omit<Guide, 'id' | 'attemptId' | 'audioUrl'>;

export const guides = pgTable('guides', {
  /** Also the guide's id in the API. */
  attemptId: uuid()
    .primaryKey()
    .references(() => attempts.id, {onDelete: 'cascade'}),
  /** Written once. */
  content: jsonb().$type<StoredGuide>(),
  /** Set while a job writes the guide. */
  generationDeadline: timestamp({withTimezone: true}),
});

export type GuideRow = JsonRow<typeof guides.$inferSelect>;
