import type {FC} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {defineStyles, radii, spacing} from './theme';

interface SegmentedProgressProps {
  label: string;
  filledCount: number;
  segmentCount: number;
  style?: StyleProp<ViewStyle>;
}

export const SegmentedProgress: FC<SegmentedProgressProps> = ({
  label,
  filledCount,
  segmentCount,
  style,
}) => {
  const styles = useSegmentedProgressStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={filledCount}
      style={[styles.bar, style]}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount && styles.filled]}
        />
      ))}
    </View>
  );
};

const useSegmentedProgressStyles = defineStyles(({colors}) => ({
  bar: {flexDirection: 'row', gap: spacing.xxs},
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  filled: {backgroundColor: colors.highlight},
}));
