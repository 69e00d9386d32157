import {StyleSheet} from 'react-native';

import {spacing} from '../../shared/ui';

export const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xxs,
  },
  headingTexts: {flex: 1},
});
