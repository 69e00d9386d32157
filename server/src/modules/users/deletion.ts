import {defineBatchLoader} from '../../db/batch-loader.ts';
import type {Dependencies} from '../../dependencies.ts';
import {enqueueJob} from '../../jobs/job-queue.ts';
import {deleteUsersJob} from './jobs.ts';

const DEACTIVATE_USERS = `
  with deleted_sessions as (delete from sessions where user_id = any($1))
  update users set delete_requested_at = $2 where id = any($1)`;

/** Takes one user id. Parallel calls share a transaction and a job. */
export const requestUserDeletion = defineBatchLoader<
  Dependencies,
  string,
  void
>(async ({clock, database, jobQueue}, userIds) => {
  await database.transaction(async transaction => {
    await transaction.$client.query({
      name: 'deactivate_users',
      text: DEACTIVATE_USERS,
      values: [userIds, clock.getCurrentTime()],
    });
    await enqueueJob(jobQueue, deleteUsersJob, {}, transaction);
  });
  return userIds.map(() => undefined);
});
