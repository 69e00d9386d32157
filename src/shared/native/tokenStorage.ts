import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {TokenKey, TokenStorage} from '../services';

function getServiceName(key: TokenKey): string {
  return `app.octavo.${key}`;
}

export const tokenStorage: TokenStorage = {
  async getCredentials(key) {
    const entry = await getGenericPassword({service: getServiceName(key)});
    return entry ? {userId: entry.username, token: entry.password} : null;
  },

  async setCredentials(key, {userId, token}) {
    const result = await setGenericPassword(userId, token, {
      service: getServiceName(key),
      // Readable while the screen is locked, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the "${key}" credentials.`);
    }
  },

  async removeCredentials(key) {
    await resetGenericPassword({service: getServiceName(key)});
  },
};
