export {
  ActiveSessionContext,
  SessionManagerContext,
  useActiveSession,
  useSessionManager,
  useSessionStatus,
} from './hooks/useSession';
export {useRequestCode, useVerifyCode} from './hooks/useSignIn';
export {describeSignInError} from './lib/describeSignInError';
export {createSessionManager} from './model/sessionManager';
export type {ActiveSession} from './model/types';
