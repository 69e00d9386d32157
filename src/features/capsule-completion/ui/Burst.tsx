import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import {areaTones, radii} from '../../../shared/ui';

interface BurstProps {
  /** Runs from 0 to 1, at which the burst is invisible. */
  progress: SharedValue<number>;
}

const RAY_COLORS = Object.values(areaTones).map(tones => tones.main);

/** Rays around the centre of its parent. */
export const Burst: FC<BurstProps> = ({progress}) => {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [{scale: 0.3 + progress.get()}],
  }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.burst, animatedStyle]}>
      {RAY_COLORS.map((backgroundColor, index) => {
        const rotate = `${(index * 360) / RAY_COLORS.length}deg`;
        return (
          <View
            key={backgroundColor}
            style={[
              styles.ray,
              {backgroundColor, transform: [{rotate}, {translateY: -26}]},
            ]}
          />
        );
      })}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  burst: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ray: {position: 'absolute', width: 5, height: 11, borderRadius: radii.round},
});
