import {isNotNull} from 'drizzle-orm';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {users} from './tables.ts';

/** Removes every user who requested deletion. Their other rows cascade. */
export const deleteUsersJob: JobDefinition = {
  name: 'delete-users',
  cron: '0 * * * *',
  async run({database}) {
    await database.delete(users).where(isNotNull(users.deleteRequestedAt));
  },
};
