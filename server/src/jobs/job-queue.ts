import {hash} from 'node:crypto';
import {PgBoss, type Db, type Queue} from 'pg-boss';
import type {Logger} from 'pino';
import type {Transaction} from '../db/database.ts';
import {POOL_OPTIONS} from '../db/pool-options.ts';
import type {Dependencies} from '../dependencies.ts';

/** A job without a heartbeat for this long is given to another worker. */
export const HEARTBEAT_TIMEOUT_SECONDS = 10;

export interface JobDefinition<Data extends object = object> {
  name: string;
  /** Jobs that one process runs at a time. The default is 1. */
  concurrency?: number;
  /** The default is 2 seconds. */
  pollingIntervalMs?: number;
  /** A cron expression, in UTC, that also enqueues the job. */
  cron?: string;
  /** Within a queue, a higher priority runs first. The default is 0. */
  priority?: number;
  retryOptions?: Pick<
    Queue,
    'retryLimit' | 'retryDelay' | 'retryBackoff' | 'retryDelayMax'
  >;
  /** May run more than once. `data` outlives a deleted user, so it holds no user id or address. */
  run(dependencies: Dependencies, data: Data): Promise<void>;
}

export async function startJobQueue(
  databaseUrl: string,
  logger: Logger,
  definitions: JobDefinition[],
): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    ...POOL_OPTIONS,
    connectionString: databaseUrl,
    max: 4,
    superviseIntervalSeconds: 2,
    monitorIntervalSeconds: 2,
  });
  jobQueue.on('error', error => logger.error({err: error}, 'Job queue failed'));
  await jobQueue.start();
  for (const {name} of definitions) {
    await jobQueue.createQueue(name, {
      heartbeatSeconds: HEARTBEAT_TIMEOUT_SECONDS,
      deleteAfterSeconds: 24 * 60 * 60,
    });
  }
  return jobQueue;
}

/** Planning pg-boss's INSERT takes longer than running it, so each text is prepared once. */
function createPreparingAdapter({$client}: Transaction): Db {
  return {
    executeSql: (text, values) =>
      $client.query({name: hash('sha256', text, 'base64url'), text, values}),
  };
}

/** With a `transaction`, the job exists only if that transaction commits. */
export async function enqueueJob<Data extends object>(
  jobQueue: PgBoss,
  definition: JobDefinition<Data>,
  data: Data,
  transaction?: Transaction,
): Promise<void> {
  await jobQueue.send(definition.name, data, {
    ...definition.retryOptions,
    priority: definition.priority ?? 0,
    db: transaction && createPreparingAdapter(transaction),
  });
}
