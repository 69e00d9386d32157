import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useApi, zSession} from '../../../shared/api';
import {getDeviceTimezone} from '../../../shared/lib/getDeviceTimezone';
import {useSessionManager} from './useSession';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const {sendPendingDeletion} = useSessionManager();

  return useMutation({
    mutationFn: async email => {
      await sendPendingDeletion();
      await api.sendRequest({
        method: 'POST',
        path: '/auth/code',
        body: {email},
      });
    },
  });
}

export function useVerifyCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const api = useApi();
  const {startSession} = useSessionManager();

  return useMutation({
    mutationFn: async code => {
      const body = {email, code, timezone: getDeviceTimezone()};
      await startSession(
        await api.sendRequest({
          method: 'POST',
          path: '/auth/verify',
          body,
          schema: zSession,
        }),
      );
    },
  });
}
