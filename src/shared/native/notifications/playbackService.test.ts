import notifee, {
  AndroidForegroundServiceType,
  EventType,
} from 'react-native-notify-kit';

import {createNotificationEvents} from './notificationEvents';
import {createPlaybackService} from './playbackService';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const mockNotifee = jest.mocked(notifee);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

it('starts a media playback foreground service', async () => {
  createPlaybackService(createNotificationEvents()).start({
    onPausePress: jest.fn(),
  });
  await jest.runAllTimersAsync();

  expect(
    mockNotifee.displayNotification.mock.lastCall?.[0].android,
  ).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
    ],
  });
});

it('stops the service once for repeated stop calls', async () => {
  const stopService = createPlaybackService(createNotificationEvents()).start({
    onPausePress: jest.fn(),
  });

  stopService();
  stopService();
  await jest.runAllTimersAsync();

  expect(mockNotifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('keeps running when a previous client stops', async () => {
  const service = createPlaybackService(createNotificationEvents());
  const stopPreviousClient = service.start({onPausePress: jest.fn()});
  service.start({onPausePress: jest.fn()});

  stopPreviousClient();
  await jest.runAllTimersAsync();

  expect(mockNotifee.stopForegroundService).not.toHaveBeenCalled();
});

it('reports the Pause action from the background', async () => {
  const onPausePress = jest.fn();
  createPlaybackService(createNotificationEvents()).start({onPausePress});

  await mockNotifee.onBackgroundEvent.mock.lastCall?.[0]({
    type: EventType.ACTION_PRESS,
    detail: {pressAction: {id: 'pause'}},
  });

  expect(onPausePress).toHaveBeenCalledTimes(1);
});
