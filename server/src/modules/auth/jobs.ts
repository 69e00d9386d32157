import {lt} from 'drizzle-orm';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {signInCodes} from './tables.ts';

export const deleteExpiredCodesJob: JobDefinition = {
  name: 'delete-expired-codes',
  cron: '30 3 * * *',
  async run({clock, database}) {
    await database
      .delete(signInCodes)
      .where(lt(signInCodes.expiresAt, clock.getCurrentTime()));
  },
};
