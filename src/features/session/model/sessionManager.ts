import {
  createApiClient,
  getErrorCode,
  type ApiClient,
  type User,
} from '../../../shared/api';
import {
  createRecordStore,
  type RecordCollection,
} from '../../../shared/lib/recordStore';
import type {
  AppServices,
  Credentials,
  TokenKey,
} from '../../../shared/services';
import type {
  ActiveSession,
  SessionManager,
  SessionStatus,
  SignedOutNotice,
} from './types';

export function createSessionManager(
  services: AppServices,
  onStorageError: () => void,
): SessionManager {
  const {
    audioFiles,
    config,
    httpClient,
    reminders,
    shareSheet,
    storage,
    tokenStorage,
  } = services;
  const listeners = new Set<() => void>();
  let status: SessionStatus = {phase: 'restoring'};
  let cleanup: Promise<unknown> = Promise.resolve();

  function setStatus(nextStatus: SessionStatus): void {
    status = nextStatus;
    listeners.forEach(listener => listener());
  }

  function getActiveSession(): ActiveSession | undefined {
    return status.phase === 'signedIn' ? status.session : undefined;
  }

  /** An unreadable keychain entry counts as absent, so that signing in stays possible. */
  function readCredentials(key: TokenKey): Promise<Credentials | null> {
    return tokenStorage.getCredentials(key).catch(() => null);
  }

  function createSessionApi(token: string): ApiClient {
    const onUnauthorized = (): void => {
      const session = getActiveSession();
      if (session?.credentials.token === token) {
        // Drafts and the queue stay stored for this user's next sign-in.
        void endSession(session, 'sessionEnded', 'queries');
      }
    };
    return createApiClient({
      httpClient,
      apiUrl: config.apiUrl,
      token,
      onUnauthorized,
    });
  }

  function createSession(
    credentials: Credentials,
    initialUser?: User,
  ): ActiveSession {
    return {
      credentials,
      initialUser,
      api: createSessionApi(credentials.token),
      records: createRecordStore(storage, credentials.userId, onStorageError),
    };
  }

  async function endSession(
    {credentials, records}: ActiveSession,
    notice?: SignedOutNotice,
    clearedCollection?: RecordCollection,
  ): Promise<void> {
    cleanup = Promise.allSettled([
      tokenStorage.removeCredentials('session').catch(onStorageError),
      records.closeAndClear(clearedCollection).catch(onStorageError),
      audioFiles.removeFiles(credentials.userId),
      shareSheet.removeFiles(),
      reminders.cancel(),
    ]);
    setStatus({phase: 'signedOut', notice});
    await cleanup;
  }

  return {
    getStatus: () => status,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async restoreSession() {
      const [credentials, deletedCredentials] = await Promise.all([
        readCredentials('session'),
        readCredentials('pendingDeletion'),
      ]);
      if (credentials && credentials.userId !== deletedCredentials?.userId) {
        setStatus({phase: 'signedIn', session: createSession(credentials)});
      } else if (deletedCredentials) {
        await endSession(createSession(deletedCredentials), 'deletionPending');
      } else {
        setStatus({phase: 'signedOut'});
      }
    },

    async startSession({token, user}) {
      const credentials = {token, userId: user.id};
      await cleanup;
      await tokenStorage
        .setCredentials('session', credentials)
        .catch(onStorageError);
      setStatus({phase: 'signedIn', session: createSession(credentials, user)});
    },

    async signOut() {
      const session = getActiveSession();
      if (session) {
        // Offline the revocation fails; the phone holds the token's only copy and removes it.
        await Promise.allSettled([
          session.api.sendRequest({method: 'DELETE', path: '/auth/session'}),
          endSession(session),
        ]);
      }
    },

    async deleteAccount() {
      const session = getActiveSession();
      if (session) {
        await tokenStorage.setCredentials(
          'pendingDeletion',
          session.credentials,
        );
        await endSession(session, 'deletionPending');
      }
    },

    async sendPendingDeletion() {
      const credentials = await readCredentials('pendingDeletion');
      if (!credentials) {
        return;
      }
      try {
        await createSessionApi(credentials.token).sendRequest({
          method: 'DELETE',
          path: '/me',
        });
      } catch (error) {
        // Deletion ends the session, so a repeated request gets a 401.
        if (getErrorCode(error) !== 'unauthorized') {
          throw error;
        }
      }
      // An entry that stays in the keychain only repeats the request, so it must not block sign-in.
      await tokenStorage
        .removeCredentials('pendingDeletion')
        .catch(onStorageError);
      if (status.phase === 'signedOut') {
        setStatus({phase: 'signedOut', notice: 'deletionConfirmed'});
      }
    },
  };
}
