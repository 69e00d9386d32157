import {StyleSheet} from 'react-native';

import {spacing} from '../../shared/ui';

export const styles = StyleSheet.create({
  brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  disclaimer: {fontSize: 13, lineHeight: 17},
});
