import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';

import {i18n} from '../../config';
import {createSerialQueue} from '../createSerialQueue';
import {ANDROID_DEFAULTS} from './androidDefaults';
import type {NotificationEvents} from './notificationEvents';

const PAUSE_ACTION_ID = 'pause';

interface PlaybackClient {
  onPausePress(): void;
}

/** Android's media foreground service. Since Android 17, background audio is silenced without one. */
export interface PlaybackService {
  /** Returns the stop function, which does nothing once another client has started. */
  start(client: PlaybackClient): () => void;
}

async function startForegroundService(): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'playback',
    name: i18n.t('native.playback.channelName'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'playback',
    title: i18n.t('native.playback.title'),
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      ],
      ongoing: true,
      actions: [
        {
          title: i18n.t('native.playback.pause'),
          pressAction: {id: PAUSE_ACTION_ID},
        },
      ],
    },
  });
}

export function createPlaybackService(
  events: NotificationEvents,
): PlaybackService {
  const enqueueTask = createSerialQueue();
  let activeClient: PlaybackClient | null = null;

  // The task never settles: the service runs until `stopForegroundService`.
  notifee.registerForegroundService(() => new Promise(() => {}));

  events.subscribe(({detail}) => {
    if (detail.pressAction?.id === PAUSE_ACTION_ID) {
      activeClient?.onPausePress();
    }
  });

  return {
    start(client) {
      activeClient = client;
      void enqueueTask(startForegroundService);

      return () => {
        if (activeClient === client) {
          activeClient = null;
          void enqueueTask(() => notifee.stopForegroundService());
        }
      };
    },
  };
}
