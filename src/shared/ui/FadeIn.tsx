import {useEffect, type FC, type PropsWithChildren} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {durationsMs} from './theme';

interface FadeInProps extends PropsWithChildren {
  initialOffsetY?: number;
  initialScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades in on mount. Reduce Motion keeps the fade and omits the offset and scale. */
export const FadeIn: FC<FadeInProps> = ({
  initialOffsetY = 0,
  initialScale = 1,
  style,
  children,
}) => {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationsMs.long,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const remainder = isMotionReduced ? 0 : 1 - progress.get();
    return {
      opacity: progress.get(),
      transform: [
        {translateY: initialOffsetY * remainder},
        {scale: 1 + (initialScale - 1) * remainder},
      ],
    };
  });

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
};
