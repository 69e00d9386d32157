import Config from 'react-native-config';

import {readAppConfig} from './appConfig';

jest.mock('react-native-config', () => ({}));

it('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readAppConfig().apiUrl).toBe('https://api.example.com');
});

it('prefers API_URL to the default', () => {
  Config.API_URL = 'https://api.example.com';

  expect(readAppConfig('http://localhost:3000').apiUrl).toBe(
    'https://api.example.com',
  );
});

it('uses the default for an empty API_URL', () => {
  Config.API_URL = '';

  expect(readAppConfig('http://localhost:3000').apiUrl).toBe(
    'http://localhost:3000',
  );
});

it('throws without API_URL or a default', () => {
  Config.API_URL = undefined;

  expect(() => readAppConfig()).toThrow('API_URL is not set');
});
