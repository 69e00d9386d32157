import {useQueries} from '@tanstack/react-query';

import {
  getAttemptQueryOptions,
  getExplanationQueryOptions,
} from '../../entities/attempt';
import {useAccess} from '../../entities/entitlement';
import {getGuideQueryOptions} from '../../entities/guide';
import {useHomeQuery} from '../../entities/home';
import {useApi, type PillProgress} from '../../shared/api';
import {BACKGROUND_POLL_INTERVAL_MS} from '../../shared/config';

function listAttemptIds(pills: PillProgress[]): string[] {
  return pills.flatMap(pill => pill.setResults.map(result => result.attemptId));
}

/** Keeps the card, the explanation and the unlocked guide of each set's newest result on the phone. */
export function useResultPrefetch(): void {
  const api = useApi();
  const {unlockedPillIds} = useAccess();
  const pills = useHomeQuery().data?.pills ?? [];
  const attemptIds = listAttemptIds(pills);
  const unlockedAttemptIds = listAttemptIds(
    pills.filter(({id}) => unlockedPillIds.includes(id)),
  );

  useQueries({
    queries: attemptIds.map(id => getAttemptQueryOptions(api, id)),
  });
  useQueries({
    queries: attemptIds.map(id => ({
      ...getExplanationQueryOptions(api, id),
      staleTime: Infinity,
    })),
  });
  useQueries({
    queries: unlockedAttemptIds.map(id =>
      getGuideQueryOptions(api, id, BACKGROUND_POLL_INTERVAL_MS),
    ),
  });
}
