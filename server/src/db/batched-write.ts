import {
  buildInputQuery,
  defineBatchLoader,
  type InputTypes,
} from './batch-loader.ts';
import {isConnectionError} from './database-errors.ts';
import type {QueryExecutor} from './database.ts';

/** Limits a shared statement's lock waits, so that one input cannot block or deadlock the others. */
const BATCH_LOCK_TIMEOUT_MS = 50;

interface BatchedWriteDefinition<Input> {
  name: string;
  inputTypes: InputTypes<Input>;
  /**
   * Returns the exact text of the input's `key` column. Inputs that could affect
   * each other need equal keys, which keeps them in separate statements.
   */
  getKey: (input: Input) => string;
  /** WITH queries by name. They run with `text`, which can read their rows. */
  auxiliaryStatements?: Record<string, string>;
  /** Writes all rows of `input`, and returns at most one row for each, with a `key` column. */
  text: string;
}

/**
 * Defines a write whose parallel calls share a statement and its commit. A call
 * resolves after the statement, with its returned row or with undefined.
 */
export function defineBatchedWrite<Input, Row = object>({
  name,
  inputTypes,
  getKey,
  auxiliaryStatements,
  text,
}: BatchedWriteDefinition<Input>): (
  executor: QueryExecutor,
  input: Input,
) => Promise<Row | undefined> {
  const statements = Object.entries({
    input: `
      select item.* from (${buildInputQuery(inputTypes)}) as item,
        set_config('lock_timeout', coalesce($2, current_setting('lock_timeout')), true)`,
    ...auxiliaryStatements,
    output: text,
  }).map(([tableName, statement]) => `${tableName} as (${statement})`);
  const batchText = `with ${statements.join()} select key, to_json(output) as output from output`;

  async function runStatement(
    {$client}: QueryExecutor,
    inputs: readonly Input[],
  ): Promise<(Row | undefined)[]> {
    const {rows} = await $client.query<{key: string; output: Row}>({
      name,
      text: batchText,
      values: [
        JSON.stringify(inputs),
        inputs.length > 1 ? BATCH_LOCK_TIMEOUT_MS : null,
      ],
    });
    const outputsByKey = new Map(rows.map(({key, output}) => [key, output]));
    return inputs.map(input => outputsByKey.get(getKey(input)));
  }

  const writeInBatch = defineBatchLoader<
    QueryExecutor,
    Input,
    Row | undefined | 'retryAlone'
  >(async (executor, inputs) => {
    if (new Set(inputs.map(getKey)).size < inputs.length) {
      return inputs.map(() => 'retryAlone');
    }
    try {
      return await runStatement(executor, inputs);
    } catch (error) {
      // After a connection error, the statement may have been committed.
      if (inputs.length === 1 || isConnectionError(error)) {
        throw error;
      }
      // The statement was rolled back, and only the input that caused it may fail.
      return inputs.map(() => 'retryAlone');
    }
  });

  return async (executor, input) => {
    const output = await writeInBatch(executor, input);
    return output === 'retryAlone'
      ? (await runStatement(executor, [input]))[0]
      : output;
  };
}
