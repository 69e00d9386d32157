import type {QueryClient} from '@tanstack/react-query';

import {
  useApi,
  zCapsulePage,
  type Capsule,
  type Home,
} from '../../../shared/api';
import {
  cacheHistoryItem,
  useCachedHistoryItem,
  usePagedHistory,
  type History,
  type PagedHistory,
} from '../../../shared/lib/pagedHistory';
import {HOME_QUERY_KEY, refreshHome, useHomeQuery} from '../../home';

const CAPSULE_HISTORY: History<'capsules', Capsule> = {
  queryKey: ['capsuleHistory'],
  itemsField: 'capsules',
  getItemDate: capsule => capsule.date,
};

/** Stores a server response in the history and Home, which keeps it readable offline. */
export function cacheCapsule(queryClient: QueryClient, capsule: Capsule): void {
  cacheHistoryItem(queryClient, CAPSULE_HISTORY, capsule);
  queryClient.setQueryData<Home>(HOME_QUERY_KEY, home =>
    home?.date === capsule.date
      ? {...home, capsule: {...home.capsule, state: 'opened', today: capsule}}
      : undefined,
  );
  void refreshHome(queryClient);
}

export function useCapsuleHistory(): PagedHistory<Capsule> {
  const api = useApi();

  return usePagedHistory(CAPSULE_HISTORY, (cursor, signal) =>
    api.sendRequest({
      path: '/capsules',
      query: {cursor},
      schema: zCapsulePage,
      signal,
    }),
  );
}

/** The latest server state of a capsule that this phone has received. Sends no request. */
export function useCachedCapsule(
  capsuleId: string | undefined,
): Capsule | undefined {
  const today = useHomeQuery().data?.capsule.today;
  const listedCapsule = useCachedHistoryItem(CAPSULE_HISTORY, capsuleId);

  return today && today.id === capsuleId ? today : listedCapsule;
}
