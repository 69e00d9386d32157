import {trigger} from 'react-native-haptic-feedback';

import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it.each([
  ['selection', 'selection'],
  ['impact', 'impactLight'],
  ['success', 'notificationSuccess'],
] as const)('plays %s as %s', (kind, expected) => {
  haptics.playFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});
