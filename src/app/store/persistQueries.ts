import {hashKey, type Query, type QueryClient} from '@tanstack/react-query';
import {z} from 'zod/v3';

import {HOME_QUERY_KEY} from '../../entities/home';
import {zHome} from '../../shared/api';
import type {RecordStore} from '../../shared/lib/recordStore';

const zStoredQuery = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

type StoredQuery = z.infer<typeof zStoredQuery>;

const TIMESTAMP_TOLERANCE_MS = 60_000;

/** The queries keyed `[name, attemptId]`. Only their number grows with the player's history. */
const RESULT_QUERY_NAMES = ['attempt', 'explanation', 'guide'];

function isResultQuery(queryHash: string): boolean {
  return RESULT_QUERY_NAMES.some(name => queryHash.startsWith(`["${name}",`));
}

/** The cached Home is validated, because the error boundary does not cover the launch. */
function listHomeAttemptIds(queryClient: QueryClient): string[] {
  const home = zHome.safeParse(queryClient.getQueryData(HOME_QUERY_KEY)).data;
  return (home?.pills ?? [])
    .flatMap(pill => [...pill.setResults, ...pill.unfinishedAttempts])
    .map(({attemptId}) => attemptId);
}

/** True for a poll that changed nothing but `updatedAt`. The cache keeps the identity of equal data. */
function isRedundantWrite(
  previous: StoredQuery | undefined,
  next: StoredQuery,
): boolean {
  return (
    previous !== undefined &&
    previous.data === next.data &&
    Math.abs(next.updatedAt - previous.updatedAt) < TIMESTAMP_TOLERANCE_MS
  );
}

/**
 * Fills the cache from the phone, then stores each query whenever it succeeds, unless its `meta` has
 * `isTransient`. Nothing expires. A result that Home does not list is restored when one of its
 * queries is first used, so that opening its card restores its explanation and guide.
 */
export async function persistQueries(
  queryClient: QueryClient,
  records: RecordStore,
): Promise<void> {
  const storedQueries = new Map<string, StoredQuery>();
  const restoredAttemptIds = new Set<string>();

  async function restoreQueries(queryHashes: string[]): Promise<void> {
    const queries = await records.readRecords(
      'queries',
      zStoredQuery,
      queryHashes,
    );
    for (const [queryHash, storedQuery] of Object.entries(queries)) {
      const {queryKey, data, updatedAt} = storedQuery;
      // Data that was cached during the read is newer than the record.
      if (queryClient.getQueryData(queryKey) === undefined) {
        storedQueries.set(queryHash, storedQuery);
        queryClient.setQueryData(queryKey, data, {updatedAt});
      }
    }
  }

  function restoreResults(attemptIds: string[]): Promise<void> {
    attemptIds.forEach(attemptId => restoredAttemptIds.add(attemptId));
    return restoreQueries(
      attemptIds.flatMap(attemptId =>
        RESULT_QUERY_NAMES.map(name => hashKey([name, attemptId])),
      ),
    );
  }

  function handleQueryAdded({queryHash, queryKey}: Query): void {
    const attemptId = String(queryKey[1]);
    if (isResultQuery(queryHash) && !restoredAttemptIds.has(attemptId)) {
      void restoreResults([attemptId]);
    }
  }

  function storeQuery({queryHash, queryKey, meta, state}: Query): void {
    const storedQuery: StoredQuery = {
      queryKey: [...queryKey],
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    };
    if (
      !meta?.isTransient &&
      !isRedundantWrite(storedQueries.get(queryHash), storedQuery)
    ) {
      storedQueries.set(queryHash, storedQuery);
      records.writeRecord('queries', queryHash, storedQuery);
    }
  }

  const queryHashes = await records.listKeys('queries');
  await restoreQueries(queryHashes.filter(hash => !isResultQuery(hash)));
  await restoreResults(listHomeAttemptIds(queryClient));

  queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'added') {
      handleQueryAdded(event.query as Query);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      storeQuery(event.query as Query);
    }
  });
}
