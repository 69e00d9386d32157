import {defineBatchLoader} from '../../db/batch-loader.ts';
import {defineBatchedWrite} from '../../db/batched-write.ts';
import type {Dependencies} from '../../dependencies.ts';
import {enqueueJob} from '../../jobs/job-queue.ts';
import {deleteUsersJob} from './jobs.ts';

const deactivateUser = defineBatchedWrite<{userId: string; now: Date}>({
  name: 'deactivate_users',
  inputTypes: {userId: 'uuid', now: 'timestamptz'},
  getKey: input => input.userId,
  auxiliaryStatements: {
    deleted_sessions:
      'delete from sessions using input where user_id = input."userId"',
  },
  text: `
    update users set delete_requested_at = input.now
    from input where id = input."userId"
    returning id as key`,
});

/** One job deletes every deactivated user, so parallel calls share it. */
const enqueueDeletion = defineBatchLoader<Dependencies, string, void>(
  async ({jobQueue}, userIds) => {
    await enqueueJob(jobQueue, deleteUsersJob, {});
    return userIds.map(() => undefined);
  },
);

export async function requestUserDeletion(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const {clock, database} = dependencies;
  await deactivateUser(database, {userId, now: clock.getCurrentTime()});
  // If the process ends before this, the job's hourly run deletes the user.
  await enqueueDeletion(dependencies, userId);
}
