import type {FC} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {durationsMs} from './theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** Shrinks while pressed; with Reduce Motion it dims instead. */
export const ScalePressable: FC<ScalePressableProps> = ({
  style,
  ...pressableProps
}) => {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);

  const pressedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? {opacity: 1 - 0.3 * pressProgress.get()}
      : {
          transform: [{scale: 1 - 0.035 * pressProgress.get()}],
          opacity: 1 - 0.1 * pressProgress.get(),
        },
  );

  const animatePress = (target: number): void =>
    pressProgress.set(withTiming(target, {duration: durationsMs.short}));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
};
