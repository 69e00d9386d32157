import {useCallback} from 'react';

import {useUserQuery} from '../../../entities/user';
import type {User, UserUpdate} from '../../../shared/api';
import {useEnqueueWrite, useUnsentWrites} from '../../offline-queue';

function applyUpdate(user: User, update: UserUpdate): User {
  return {
    ...user,
    ...update,
    isConsentRequired: user.isConsentRequired && update.aiConsent === undefined,
  };
}

/** The user, including changes that are still queued. */
export function useUser(): User | undefined {
  const storedUser = useUserQuery().data;
  const updates = useUnsentWrites<UserUpdate>('settings').map(
    write => write.body,
  );

  return storedUser && updates.reduce(applyUpdate, storedUser);
}

/** Queues `update`, replacing an unsent update of the same fields. */
export function useUpdateUser(): (update: UserUpdate) => void {
  const enqueueWrite = useEnqueueWrite();

  return useCallback(
    update =>
      enqueueWrite({
        kind: 'settings',
        resourceId: Object.keys(update).sort().join(),
        body: update,
      }),
    [enqueueWrite],
  );
}

/** Records consent together with its time and the provider that the player was shown. */
export function useSetAiConsent(): (aiConsent: boolean) => void {
  const updateUser = useUpdateUser();
  const languageServiceProvider = useUser()?.languageServiceProvider ?? null;

  return aiConsent =>
    updateUser({
      aiConsent,
      aiConsentChosenAt: new Date().toISOString(),
      languageServiceProvider,
    });
}
