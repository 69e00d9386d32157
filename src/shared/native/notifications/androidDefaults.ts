import type {NotificationAndroid} from '@notifee/react-native';

export const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  // Without a press action, pressing the notification does not open the app.
  pressAction: {id: 'default'},
};
