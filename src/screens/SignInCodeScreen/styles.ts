import {StyleSheet} from 'react-native';

import {fontFamilies} from '../../shared/ui';

export const styles = StyleSheet.create({
  codeInput: {
    minHeight: 68,
    fontFamily: fontFamilies.heading,
    fontSize: 28,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
