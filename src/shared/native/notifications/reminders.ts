import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import moment, {type Moment} from 'moment';
import {Linking, Platform} from 'react-native';

import {i18n} from '../../config';
import type {
  KeyValueStorage,
  ReminderPermission,
  Reminders,
} from '../../services';
import {createSerialQueue} from '../createSerialQueue';
import {ANDROID_DEFAULTS} from './androidDefaults';
import {getReminderDates} from './getReminderDates';
import type {NotificationEvents} from './notificationEvents';

const CHANNEL_ID = 'reminders';
const NOTIFICATION_ID_PREFIX = 'reminder-';
const PERMISSION_REQUESTED_KEY = 'reminders.isPermissionRequested';

type IsoWeekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

function isReminder(notification: Notification | undefined): boolean {
  return notification?.id?.startsWith(NOTIFICATION_ID_PREFIX) ?? false;
}

/** One-shot, because Android repeats a trigger every 24 hours regardless of daylight saving. */
async function createReminder(date: Moment): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id: NOTIFICATION_ID_PREFIX + date.format('YYYY-MM-DD'),
      title: i18n.t('native.reminders.title'),
      body: i18n.t(
        `native.reminders.bodyByIsoWeekday.${date.isoWeekday() as IsoWeekday}`,
      ),
      android: {...ANDROID_DEFAULTS, channelId: CHANNEL_ID},
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: date.valueOf(),
      // Fires during Doze and, being inexact, needs no exact-alarm permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function replaceReminders(time: string): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('native.reminders.channelName'),
    sound: 'default',
  });
  await notifee.cancelTriggerNotifications();
  for (const date of getReminderDates(time, moment())) {
    await createReminder(date);
  }
}

export function createReminders(
  storage: KeyValueStorage,
  events: NotificationEvents,
): Reminders {
  // A cancellation must not interleave with the 30 calls of an earlier `schedule`.
  const enqueueTask = createSerialQueue();

  async function getPermission(): Promise<ReminderPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android also reports DENIED before the first request.
      const isRequested =
        Platform.OS === 'ios' ||
        (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
      return isRequested ? 'denied' : 'undetermined';
    }
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }

  return {
    schedule: time => enqueueTask(() => replaceReminders(time)),
    cancel: () => enqueueTask(() => notifee.cancelAllNotifications()),
    getPermission,

    async requestPermission() {
      await notifee.requestPermission({
        alert: true,
        sound: true,
        badge: false,
        carPlay: false,
      });
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    onPress(listener) {
      return events.subscribe(({type, detail}) => {
        if (type === EventType.PRESS && isReminder(detail.notification)) {
          listener();
        }
      });
    },
  };
}
