import {
  customType,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../users/tables.ts';

const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});

export const audioClips = pgTable(
  'audio_clips',
  {
    textHash: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    data: bytea().notNull(),
    lastUsedAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [
    primaryKey({
      name: 'audio_clips_pkey',
      columns: [table.textHash, table.userId],
    }),
    index('audio_clips_user_index').on(table.userId),
  ],
);
