import {integer, json, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import type {PillId, QuestionSet, Templates} from '../content/index.ts';
import type {PillDefinition} from '../content/schemas/pill-schemas.ts';

/** Holds one row, the latest seed. Its version rises with every change. */
export const seeds = pgTable('seeds', {
  version: integer().primaryKey().generatedAlwaysAsIdentity(),
  contentHash: text().notNull(),
  pills: json().$type<PillDefinition[]>().notNull(),
  templates: json().$type<Templates>().notNull(),
  blockedTerms: json().$type<string[]>().notNull(),
});

/** Append-only, because attempts and drafts refer to earlier revisions. */
export const setRevisions = pgTable(
  'set_revisions',
  {
    pillId: text().$type<PillId>().notNull(),
    setIndex: integer().notNull(),
    revision: integer().notNull(),
    content: json().$type<QuestionSet>().notNull(),
  },
  table => [
    primaryKey({
      name: 'set_revisions_pkey',
      columns: [table.pillId, table.setIndex, table.revision],
    }),
  ],
);

/** Rows are never deleted, because earlier revisions and cards name them. */
export const illustrations = pgTable(
  'illustrations',
  {
    pillId: text().$type<PillId>().notNull(),
    imageKey: text().notNull(),
    svg: text().notNull(),
  },
  table => [
    primaryKey({
      name: 'illustrations_pkey',
      columns: [table.pillId, table.imageKey],
    }),
  ],
);
