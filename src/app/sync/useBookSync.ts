import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {getBookQueryOptions, refreshBook} from '../../entities/book';
import {useAccess} from '../../entities/entitlement';
import {useHomeQuery} from '../../entities/home';
import {useApi} from '../../shared/api';
import {BACKGROUND_POLL_INTERVAL_MS} from '../../shared/config';

/** Keeps every readable chapter on the phone. */
export function useBookSync(): void {
  const queryClient = useQueryClient();
  const access = useAccess();
  const pills = useHomeQuery().data?.pills;

  useQuery({
    ...getBookQueryOptions(useApi(), BACKGROUND_POLL_INTERVAL_MS),
    enabled: access.hasBook,
    refetchOnMount: false,
  });

  // The query cache keeps the identity of `access` and `pills` until their contents change.
  useEffect(() => {
    void refreshBook(queryClient);
  }, [access, pills, queryClient]);
}
