// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';

import axios from 'axios';
import {Platform} from 'react-native';

import type {AppConfig, AppServices} from '../services';
import {createAudioFileCache} from './audio/audioFileCache';
import {createAudioPlayer} from './audio/audioPlayer';
import {createStoreBilling} from './billing/createStoreBilling';
import {clipboard} from './clipboard';
import {haptics} from './haptics';
import {createKeyValueStorage} from './keyValueStorage';
import {createNetworkMonitor} from './networkMonitor';
import {createNotificationEvents} from './notifications/notificationEvents';
import {createPlaybackService} from './notifications/playbackService';
import {createReminders} from './notifications/reminders';
import {shareSheet} from './shareSheet';
import {AndroidTimePicker} from './timePicker/AndroidTimePicker';
import {IosTimePicker} from './timePicker/IosTimePicker';
import {tokenStorage} from './tokenStorage';
import {viewCapture} from './viewCapture';

// Renaming the database would orphan the data of installed apps.
const DATABASE_NAME = 'octavo';

/** Call once, while the entry module loads: it registers the background notification handlers. */
export function createNativeServices(config: AppConfig): AppServices {
  const isAndroid = Platform.OS === 'android';
  const storage = createKeyValueStorage(DATABASE_NAME);
  const notificationEvents = createNotificationEvents();

  return {
    config,
    httpClient: axios.create(),
    tokenStorage,
    storage,
    network: createNetworkMonitor(),
    haptics,
    clipboard,
    viewCapture,
    shareSheet,
    audioFiles: createAudioFileCache(),
    audioPlayer: createAudioPlayer(
      isAndroid ? createPlaybackService(notificationEvents) : null,
    ),
    billing: createStoreBilling(storage),
    reminders: createReminders(storage, notificationEvents),
    TimePicker: isAndroid ? AndroidTimePicker : IosTimePicker,
  };
}
