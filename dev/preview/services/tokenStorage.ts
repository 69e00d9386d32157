import type {Credentials, TokenStorage} from '../../../src/shared/services';

export const tokenStorage: TokenStorage = {
  getCredentials: async key =>
    JSON.parse(localStorage.getItem(key) ?? 'null') as Credentials | null,
  setCredentials: async (key, credentials) =>
    localStorage.setItem(key, JSON.stringify(credentials)),
  removeCredentials: async key => localStorage.removeItem(key),
};
