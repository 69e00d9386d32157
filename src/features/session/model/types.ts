import type {ApiClient, Session, User} from '../../../shared/api';
import type {RecordStore} from '../../../shared/lib/recordStore';
import type {Credentials} from '../../../shared/services';

export interface ActiveSession {
  credentials: Credentials;
  api: ApiClient;
  records: RecordStore;
  /** Set after a sign-in; a restored session reads its user from the cache. */
  initialUser?: User;
}

export type SignedOutNotice =
  'sessionEnded' | 'deletionPending' | 'deletionConfirmed';

export type SessionStatus =
  | {phase: 'restoring'}
  | {phase: 'signedOut'; notice?: SignedOutNotice}
  | {phase: 'signedIn'; session: ActiveSession};

export interface SessionManager {
  getStatus: () => SessionStatus;
  subscribe: (listener: () => void) => () => void;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
  /** Signs out and clears the phone at once; `sendPendingDeletion` then tells the server. */
  deleteAccount: () => Promise<void>;
  /** Resolves when no deletion awaits the server's confirmation. */
  sendPendingDeletion: () => Promise<void>;
}
