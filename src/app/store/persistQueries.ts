import type {QueryClient} from '@tanstack/react-query';
import {z} from 'zod/v3';

import type {RecordStore} from '../../shared/lib/recordStore';

const zStoredQuery = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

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
    const {queryHash, state} = event.query;
    if (event.type === 'removed') {
      records.removeRecord('queries', queryHash);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      const storedQuery: z.infer<typeof zStoredQuery> = {
        queryKey: event.query.queryKey as unknown[],
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      };
      records.writeRecord('queries', queryHash, storedQuery);
    }
  });
}
