import Config from 'react-native-config';

import {version} from '../../../app.json';
import type {AppConfig} from '../services';

/** Reads the settings that the native build embedded from its environment file. */
export function readAppConfig(defaultApiUrl?: string): AppConfig {
  const apiUrl = Config.API_URL || defaultApiUrl;
  if (!apiUrl) {
    throw new Error(
      'API_URL is not set. Add it to the environment file and rebuild the app.',
    );
  }
  return {apiUrl: apiUrl.trim().replace(/\/+$/, ''), appVersion: version};
}
