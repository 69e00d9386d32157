import NativeClipboard from '@react-native-clipboard/clipboard';

import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

it('copies the text unchanged', () => {
  clipboard.copyText('The Lantern Keeper\nYou notice things.');

  expect(NativeClipboard.setString).toHaveBeenCalledWith(
    'The Lantern Keeper\nYou notice things.',
  );
});
