import type {AxiosInstance} from 'axios';
import type {ComponentType} from 'react';

import {createRequiredContext} from '../lib/createRequiredContext';
import type {AppConfig} from './appConfig';
import type {AudioFileCache, AudioPlayer} from './audio';
import type {Billing} from './billing';
import type {Clipboard} from './clipboard';
import type {Haptics} from './haptics';
import type {KeyValueStorage} from './keyValueStorage';
import type {NetworkMonitor} from './networkMonitor';
import type {Reminders} from './reminders';
import type {ShareSheet, ViewCapture} from './sharing';
import type {TimePickerProps} from './timePicker';
import type {TokenStorage} from './tokenStorage';

/** Everything that an entry point passes to `App`. */
export interface AppServices {
  config: AppConfig;
  /** A plain `axios.create()`; the API client sets the address and headers per request. */
  httpClient: AxiosInstance;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  haptics: Haptics;
  clipboard: Clipboard;
  viewCapture: ViewCapture;
  shareSheet: ShareSheet;
  audioFiles: AudioFileCache;
  audioPlayer: AudioPlayer;
  billing: Billing;
  reminders: Reminders;
  TimePicker: ComponentType<TimePickerProps>;
}

export const [ServicesContext, useServices] =
  createRequiredContext<AppServices>('ServicesContext');
