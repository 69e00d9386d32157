import type {NotificationAndroid} from 'react-native-notify-kit';

export const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: {id: 'default'},
};
