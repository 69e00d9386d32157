import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {getHomeQueryOptions, refreshHome} from '../../entities/home';
import {useApi, type Home} from '../../shared/api';
import {useCurrentTime} from '../../shared/lib/useCurrentTime';

const CARD_POLL_INTERVAL_MS = 3_000;

function isCardBeingWritten(home: Home | undefined): boolean {
  const attempts = home?.pills.flatMap(pill => pill.unfinishedAttempts) ?? [];
  return attempts.some(({status}) => status === 'submitted');
}

/** Fetches Home at launch, on foreground, on reconnection, and each minute while its date is behind the device's. */
export function useHomeSync(): void {
  const queryClient = useQueryClient();
  const currentTime = useCurrentTime();
  const homeDate = useQuery({
    ...getHomeQueryOptions(useApi()),
    staleTime: 0,
    refetchOnMount: 'always',
    refetchInterval: ({state}) =>
      isCardBeingWritten(state.data) && CARD_POLL_INTERVAL_MS,
  }).data?.date;

  useEffect(() => {
    if (homeDate !== undefined && currentTime.isAfter(homeDate, 'day')) {
      void refreshHome(queryClient);
    }
  }, [homeDate, currentTime, queryClient]);
}
