import {EventEmitter, once} from 'node:events';
import {expect, it, onTestFinished} from 'vitest';
import {
  FAKE_OUTPUTS,
  type FakeContentWriter,
} from '../../test/fake-content-writer.ts';
import {
  createConsentingUser,
  createTestServer,
  submitQuiz,
} from '../../test/support/index.ts';
import type {Dependencies} from '../dependencies.ts';
import {generateCardJob} from '../modules/attempts/jobs.ts';
import {deleteUsersJob} from '../modules/users/jobs.ts';
import {enqueueJob, type JobDefinition} from './job-queue.ts';
import {startWorkers} from './workers.ts';

async function startTestWorkers(
  dependencies: Dependencies,
  definition: JobDefinition = generateCardJob,
) {
  const workers = await startWorkers(dependencies, [definition]);
  onTestFinished(() => workers.stop());
  return workers;
}

/** Makes calls wait until the returned function is called. */
function blockWriter(writer: FakeContentWriter) {
  const emitter = new EventEmitter();
  const output = once(emitter, 'unblock').then(() => FAKE_OUTPUTS.card);
  writer.handler = () => output;
  return () => emitter.emit('unblock');
}

it('runs more generations at a time than the pool has connections', async () => {
  const {client, dependencies, writer} = await createConsentingUser();
  const unblockWriter = blockWriter(writer);
  await startTestWorkers(dependencies);

  await Promise.all(Array.from({length: 30}, () => submitQuiz(client)));

  await expect.poll(() => writer.inputs.length).toBe(30);
  unblockWriter();
});

it('finishes a running job before it stops', async () => {
  const {client, dependencies, writer} = await createConsentingUser();
  const unblockWriter = blockWriter(writer);
  const workers = await startTestWorkers(dependencies);
  const {body: attempt} = await submitQuiz(client);
  await expect.poll(() => writer.inputs.length).toBe(1);

  const stopping = workers.stop();
  unblockWriter();
  await stopping;

  expect((await client.get(`/attempts/${attempt.id}`)).body.status).toBe(
    'generated',
  );
});

it('reruns a job whose worker stopped sending heartbeats', async () => {
  const {client, database, dependencies} = await createConsentingUser();
  const {body: attempt} = await submitQuiz(client);
  await dependencies.jobQueue.fetch(generateCardJob.name);
  await database.execute(
    "update pgboss.job set heartbeat_on = now() - interval '11 seconds'",
  );

  await startTestWorkers(dependencies);

  await expect
    .poll(async () => (await client.get(`/attempts/${attempt.id}`)).body.status)
    .toBe('generated');
});

it('retries a job that throws', async () => {
  const {dependencies} = await createTestServer();
  let runCount = 0;
  const definition = {
    name: deleteUsersJob.name,
    run: () =>
      ++runCount === 1
        ? Promise.reject(new Error('First run fails'))
        : Promise.resolve(),
  };
  await enqueueJob(dependencies.jobQueue, definition, {});

  await startTestWorkers(dependencies, definition);

  await expect.poll(() => runCount).toBe(2);
});

it('discards a job whose transaction rolls back', async () => {
  const {database, dependencies, runJobs} = await createTestServer();

  const result = database.transaction(async transaction => {
    await enqueueJob(dependencies.jobQueue, deleteUsersJob, {}, transaction);
    transaction.rollback();
  });

  await expect(result).rejects.toThrow('Rollback');
  expect(await runJobs()).toBe(0);
});
