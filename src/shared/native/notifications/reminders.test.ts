import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import {Linking, Platform} from 'react-native';

import {createNotificationEvents} from './notificationEvents';
import {createReminders} from './reminders';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const mockNotifee = jest.mocked(notifee);
const notification = {id: 'reminder-2027-01-09'};

function createPlatformReminders(platform = Platform.OS) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createReminders(
    createAsyncStorage('test'),
    createNotificationEvents(),
  );
}

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  mockNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  } as NotificationSettings);
}

beforeEach(() => {
  clearAllMockStorages();
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2027-01-09T08:00')});
});

describe('scheduling', () => {
  it('creates a one-shot inexact trigger', async () => {
    await createPlatformReminders().schedule('09:00');

    expect(mockNotifee.createTriggerNotification).toHaveBeenNthCalledWith(
      1,
      {
        id: 'reminder-2027-01-09',
        title: 'A moment for you',
        body: 'No rush. Octavo is here when you are.',
        android: {
          channelId: 'reminders',
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: new Date('2027-01-09T09:00').getTime(),
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  });

  it('mentions a capsule in none of the 30 reminders', async () => {
    await createPlatformReminders().schedule('09:00');

    const {calls} = mockNotifee.createTriggerNotification.mock;
    expect(
      calls.filter(([{title, body}]) => !/capsule/i.test(`${title} ${body}`)),
    ).toHaveLength(30);
  });

  it('removes the previous triggers first', async () => {
    await createPlatformReminders().schedule('09:00');

    expect(
      mockNotifee.cancelTriggerNotifications.mock.invocationCallOrder[0],
    ).toBeLessThan(
      Math.min(
        ...mockNotifee.createTriggerNotification.mock.invocationCallOrder,
      ),
    );
  });

  it('cancels only after an active schedule call has finished', async () => {
    const reminders = createPlatformReminders();

    await Promise.all([reminders.schedule('09:00'), reminders.cancel()]);

    expect(
      mockNotifee.cancelAllNotifications.mock.invocationCallOrder[0],
    ).toBeGreaterThan(
      Math.max(
        ...mockNotifee.createTriggerNotification.mock.invocationCallOrder,
      ),
    );
  });
});

describe('permission', () => {
  it.each([
    ['ios', 'NOT_DETERMINED', 'undetermined'],
    ['ios', 'DENIED', 'denied'],
    ['ios', 'AUTHORIZED', 'granted'],
    ['android', 'DENIED', 'undetermined'],
    ['android', 'AUTHORIZED', 'granted'],
  ] as const)(
    'on %s reads %s before any request as %s',
    async (platform, status, expected) => {
      setAuthorizationStatus(AuthorizationStatus[status]);

      expect(await createPlatformReminders(platform).getPermission()).toBe(
        expected,
      );
    },
  );

  it('is denied on Android after a refused request', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await createPlatformReminders('android').requestPermission()).toBe(
      'denied',
    );
  });

  it('is denied when the Android channel is blocked', async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
    mockNotifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createPlatformReminders('android').getPermission()).toBe(
      'denied',
    );
  });

  it('opens the notification settings on Android', async () => {
    await createPlatformReminders('android').openSystemSettings();

    expect(mockNotifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the app settings on iOS', async () => {
    await createPlatformReminders('ios').openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('onPress', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a press from %s',
    async source => {
      const listener = jest.fn();
      createPlatformReminders().onPress(listener);

      await mockNotifee[source].mock.lastCall?.[0]({
        type: EventType.PRESS,
        detail: {notification},
      });

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  it.each([
    ['a delivery', {type: EventType.DELIVERED, detail: {notification}}],
    [
      'a press on the playback notification',
      {type: EventType.PRESS, detail: {notification: {id: 'playback'}}},
    ],
  ])('ignores %s', (_description, event) => {
    const listener = jest.fn();
    createPlatformReminders().onPress(listener);

    mockNotifee.onForegroundEvent.mock.lastCall?.[0](event);

    expect(listener).not.toHaveBeenCalled();
  });
});
