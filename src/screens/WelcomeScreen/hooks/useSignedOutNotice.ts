import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useSessionManager, useSessionStatus} from '../../../features/session';

/** Says why the player is signed out, and retries a pending account deletion with backoff. */
export function useSignedOutNotice(): string | undefined {
  const {t} = useTranslation();
  const {sendPendingDeletion} = useSessionManager();
  const status = useSessionStatus();
  const notice = status.phase === 'signedOut' ? status.notice : undefined;

  useQuery({
    queryKey: ['pendingDeletion'],
    queryFn: () => sendPendingDeletion().then(() => null),
    enabled: notice === 'deletionPending',
    retry: true,
  });

  return notice && t(`signIn.${notice}`);
}
