import {
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../users/tables.ts';
import type {ReportSubmission} from './schemas.ts';

export const reports = pgTable(
  'reports',
  {
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    contentKind: text().$type<ReportSubmission['contentKind']>().notNull(),
    contentId: uuid().notNull(),
    /** A copy of the content at the time of the report. */
    content: jsonb().$type<object>().notNull(),
    reason: text().$type<ReportSubmission['reason']>().notNull(),
    createdAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [
    primaryKey({name: 'reports_pkey', columns: [table.userId, table.id]}),
  ],
);
