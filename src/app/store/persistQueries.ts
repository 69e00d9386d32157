import type {QueryClient} from '@tanstack/react-query';
import {z} from 'zod/v3';

import type {RecordStore} from '../../shared/lib/recordStore';

const zStoredQuery = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

type StoredQuery = z.infer<typeof zStoredQuery>;

const TIMESTAMP_TOLERANCE_MS = 60_000;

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

/** Fills the cache from the phone, then stores each query whenever it succeeds. Nothing expires. */
export async function persistQueries(
  queryClient: QueryClient,
  records: RecordStore,
): Promise<void> {
  const storedQueries = await records.readRecords('queries', zStoredQuery);
  for (const {queryKey, data, updatedAt} of Object.values(storedQueries)) {
    queryClient.setQueryData(queryKey, data, {updatedAt});
  }

  queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') {
      return;
    }
    const {queryHash, state} = event.query;
    const storedQuery: StoredQuery = {
      queryKey: event.query.queryKey as unknown[],
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    };
    if (!isRedundantWrite(storedQueries[queryHash], storedQuery)) {
      storedQueries[queryHash] = storedQuery;
      records.writeRecord('queries', queryHash, storedQuery);
    }
  });
}
