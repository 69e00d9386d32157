import {useQueries, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useAccess} from '../../entities/entitlement';
import {
  getIllustrationsQueryOptions,
  refreshPills,
  usePillsQuery,
} from '../../entities/pill';
import {useApi, type Pill} from '../../shared/api';

function listImageKeys({sets}: Pill): string[] {
  return sets.flatMap(set => [
    set.coverImageKey,
    ...set.questions.map(question => question.imageKey),
  ]);
}

/** Keeps the questions and illustrations of every unlocked set on the phone. */
export function useQuizPrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const {unlockedPillIds} = useAccess();
  const pills = usePillsQuery().data?.pills ?? [];
  const isUnlockedSetMissing = pills.some(
    ({id, sets}) =>
      unlockedPillIds.includes(id) &&
      sets.some(set => set.questions.length === 0),
  );

  useEffect(() => {
    if (isUnlockedSetMissing) {
      void refreshPills(queryClient);
    }
  }, [isUnlockedSetMissing, unlockedPillIds, queryClient]);

  useQueries({
    queries: pills.map(pill =>
      getIllustrationsQueryOptions(api, pill.id, listImageKeys(pill)),
    ),
  });
}
