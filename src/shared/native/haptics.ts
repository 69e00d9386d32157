import {trigger} from 'react-native-haptic-feedback';

import type {Haptics} from '../services';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  playFeedback: kind => trigger(FEEDBACK_TYPES[kind]),
};
