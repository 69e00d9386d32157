import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

it('stores credentials on this device only and without a biometric prompt', async () => {
  jest
    .mocked(setGenericPassword)
    .mockResolvedValue({service: 'app.octavo.session', storage: 'keychain'});

  await tokenStorage.setCredentials('session', {
    userId: 'user-1',
    token: 'token-1',
  });

  expect(setGenericPassword).toHaveBeenLastCalledWith('user-1', 'token-1', {
    service: 'app.octavo.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain stores nothing', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(
    tokenStorage.setCredentials('session', {
      userId: 'user-1',
      token: 'token-1',
    }),
  ).rejects.toThrow('did not store');
});

it('returns stored credentials', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({
    username: 'user-1',
    password: 'token-1',
    service: 'app.octavo.session',
    storage: 'keychain',
  });

  expect(await tokenStorage.getCredentials('session')).toEqual({
    userId: 'user-1',
    token: 'token-1',
  });
});

it('returns null for a missing entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await tokenStorage.getCredentials('session')).toBeNull();
});

it('removes only the named entry', async () => {
  await tokenStorage.removeCredentials('pendingDeletion');

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'app.octavo.pendingDeletion',
  });
});
