import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import {
  cacheCapsule,
  getCurrentCapsuleSummary,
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

/** Outlasts the screen transition, so that the capsule is in view when it opens. */
const MIN_OPENING_DURATION_MS = 500;

/** Opens today's capsule on focus, then keeps that capsule, also after midnight. */
export function useCapsuleOpening(): CapsuleStatus {
  const api = useApi();
  const {haptics} = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const currentTime = useCurrentTime();
  const home = useHomeQuery().data;
  const summary = home && getCurrentCapsuleSummary(home, currentTime);
  const [initialSummary] = useState(summary);

  const opening = useMutation({
    async mutationFn() {
      const [capsule] = await Promise.all([
        api.sendRequest({
          method: 'PUT',
          path: '/capsules/today',
          schema: zCapsule,
        }),
        new Promise<void>(resolve =>
          setTimeout(resolve, MIN_OPENING_DURATION_MS),
        ),
      ]);
      return capsule;
    },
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
    return {phase: 'opened', capsule: openedCapsule};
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
