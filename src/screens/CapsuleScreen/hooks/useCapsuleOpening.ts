import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import {
  cacheCapsule,
  getCurrentCapsuleSummary,
  useCapsuleHistoryQuery,
} from '../../../entities/capsule';
import {refreshHome, useHomeQuery} from '../../../entities/home';
import {
  getErrorCode,
  useApi,
  zCapsule,
  type Capsule,
} from '../../../shared/api';
import {useCurrentTime} from '../../../shared/lib/useCurrentTime';
import {useServices} from '../../../shared/services';

export type CapsuleStatus =
  | {phase: 'opening'}
  | {phase: 'opened'; capsule: Capsule}
  | {phase: 'locked'; nextFreeDate: string}
  | {phase: 'closed' | 'failed'; openCapsule: () => void};

/** Opens today's capsule on focus, then keeps that capsule, also after midnight. */
export function useCapsuleOpening(): CapsuleStatus {
  const api = useApi();
  const {haptics} = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const currentTime = useCurrentTime();
  const home = useHomeQuery().data;
  const history = useCapsuleHistoryQuery({isCacheOnly: true}).data ?? [];
  const summary = home && getCurrentCapsuleSummary(home, currentTime);
  const [initialSummary] = useState(summary);

  const opening = useMutation({
    mutationFn: () =>
      api.sendRequest({
        method: 'PUT',
        path: '/capsules/today',
        schema: zCapsule,
      }),
    onSuccess(capsule) {
      cacheCapsule(queryClient, capsule);
      haptics.playFeedback('impact');
    },
    async onError(error) {
      if (getErrorCode(error) === 'quota_exceeded') {
        await refreshHome(queryClient);
      }
    },
  });
  const openedCapsule = initialSummary?.today ?? opening.data;

  const handleFocus = useEffectEvent(() => {
    if (!openedCapsule && summary?.state !== 'locked') {
      opening.mutate();
    }
  });
  useEffect(() => {
    if (isFocused) {
      handleFocus();
    }
  }, [isFocused]);

  if (openedCapsule) {
    const cachedCapsule = [home?.capsule.today, ...history].find(
      capsule => capsule?.id === openedCapsule.id,
    );
    return {phase: 'opened', capsule: cachedCapsule ?? openedCapsule};
  }
  const nextFreeDate = home?.capsule.nextFreeDate;
  const isLocked =
    summary?.state === 'locked' ||
    getErrorCode(opening.error) === 'quota_exceeded';
  if (isLocked && nextFreeDate) {
    return {phase: 'locked', nextFreeDate};
  }
  if (opening.isError) {
    return {phase: 'failed', openCapsule: opening.mutate};
  }
  // A lock that ends while the screen is shown waits for a press, because opening uses quota.
  return opening.isIdle && initialSummary?.state === 'locked'
    ? {phase: 'closed', openCapsule: opening.mutate}
    : {phase: 'opening'};
}
