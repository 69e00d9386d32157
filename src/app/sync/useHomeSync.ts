import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {hasDateEnded} from '../../entities/daily';
import {getHomeQueryOptions, refreshHome} from '../../entities/home';
import {useApi, type Home} from '../../shared/api';
import {BACKGROUND_POLL_INTERVAL_MS} from '../../shared/config';
import {subscribeToClock} from '../../shared/lib/subscribeToClock';
import {useCurrentTime} from '../../shared/lib/useCurrentTime';

function isCardBeingWritten(home: Home | undefined): boolean {
  const attempts = home?.pills.flatMap(pill => pill.unfinishedAttempts) ?? [];
  return attempts.some(({status}) => status === 'submitted');
}

/** Fetches Home at launch, on foreground, on reconnection, and each minute once its date has ended. */
export function useHomeSync(): void {
  const queryClient = useQueryClient();
  const currentTime = useCurrentTime();
  const home = useQuery({
    ...getHomeQueryOptions(useApi()),
    staleTime: 0,
    refetchOnMount: 'always',
    refetchInterval: ({state}) =>
      isCardBeingWritten(state.data) && BACKGROUND_POLL_INTERVAL_MS,
  }).data;
  const isOutdated = home !== undefined && hasDateEnded(home, currentTime);

  useEffect(() => {
    if (isOutdated) {
      void refreshHome(queryClient);
      return subscribeToClock(() => void refreshHome(queryClient));
    }
  }, [isOutdated, queryClient]);
}
