import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createKeyValueStorage} from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

it('opens the named database', () => {
  createKeyValueStorage('octavo');

  expect(createAsyncStorage).toHaveBeenCalledWith('octavo');
});
