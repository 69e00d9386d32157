/** `pendingDeletion` holds the token of an account whose deletion the server has not confirmed. */
export type TokenKey = 'session' | 'pendingDeletion';

export interface Credentials {
  userId: string;
  token: string;
}

export interface TokenStorage {
  getCredentials(key: TokenKey): Promise<Credentials | null>;
  setCredentials(key: TokenKey, credentials: Credentials): Promise<void>;
  removeCredentials(key: TokenKey): Promise<void>;
}
