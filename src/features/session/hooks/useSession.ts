import {useSyncExternalStore} from 'react';

import {createRequiredContext} from '../../../shared/lib/createRequiredContext';
import type {
  ActiveSession,
  SessionManager,
  SessionStatus,
} from '../model/types';

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

export const [ActiveSessionContext, useActiveSession] =
  createRequiredContext<ActiveSession>('ActiveSessionContext');

export function useSessionStatus(): SessionStatus {
  const {subscribe, getStatus} = useSessionManager();

  return useSyncExternalStore(subscribe, getStatus);
}
