import axios from 'axios';

import {version} from '../../../app.json';
import type {AppServices} from '../../../src/shared/services';
import {createFakeBilling, type FakeBilling} from '../../fakes/billing';
import {FakeReminders} from '../../fakes/FakeReminders';
import {audioFileCache, audioPlayer} from './audio';
import {createKeyValueStorage} from './createKeyValueStorage';
import {networkMonitor} from './networkMonitor';
import {shareSheet} from './shareSheet';
import {TimePicker} from './TimePicker';
import {tokenStorage} from './tokenStorage';
import {viewCapture} from './viewCapture';

interface PreviewServices extends AppServices {
  billing: FakeBilling;
  reminders: FakeReminders;
}

export function createPreviewServices(apiUrl: string): PreviewServices {
  return {
    config: {apiUrl, appVersion: version},
    httpClient: axios.create(),
    tokenStorage,
    storage: createKeyValueStorage('octavo'),
    network: networkMonitor,
    // A desktop has no haptic hardware.
    haptics: {playFeedback: () => {}},
    clipboard: {copyText: text => void navigator.clipboard.writeText(text)},
    viewCapture,
    shareSheet,
    audioFiles: audioFileCache,
    audioPlayer,
    billing: createFakeBilling({
      storage: createKeyValueStorage('fake-store'),
      apiUrl,
    }),
    reminders: new FakeReminders(),
    TimePicker,
  };
}
