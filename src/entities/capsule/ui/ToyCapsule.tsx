import {useEffect, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {
  durationsMs,
  Icon,
  palette,
  radii,
  SvgPicture,
} from '../../../shared/ui';
import {capsuleLayers} from './capsuleLayers';

export type ToyCapsuleState = 'closed' | 'shaking' | 'open' | 'locked';

interface ToyCapsuleProps {
  size: number;
  state?: ToyCapsuleState;
}

const TILT_DEGREES = -22;
const SHAKE_DEGREES = 12;

/** Drawn for a dark background. It animates to `open` on mount and on a change of state. */
export const ToyCapsule: FC<ToyCapsuleProps> = ({size, state = 'closed'}) => {
  const openProgress = useSharedValue(0);
  const tiltDegrees = useSharedValue(TILT_DEGREES);

  useEffect(() => {
    const animateTilt = (degrees: number): number =>
      withTiming(TILT_DEGREES + degrees, {duration: durationsMs.short});
    tiltDegrees.set(
      state === 'shaking'
        ? withRepeat(
            withSequence(
              animateTilt(SHAKE_DEGREES),
              animateTilt(-SHAKE_DEGREES),
              animateTilt(0),
            ),
            -1,
          )
        : animateTilt(0),
    );
    openProgress.set(
      withTiming(state === 'open' ? 1 : 0, {
        duration: durationsMs.long,
        easing: Easing.out(Easing.back(3)),
      }),
    );
  }, [state, openProgress, tiltDegrees]);

  const lidStyle = useAnimatedStyle(() => ({
    transform: [
      {rotate: `${tiltDegrees.get()}deg`},
      {translateY: -0.14 * size * openProgress.get()},
    ],
  }));
  const baseStyle = useAnimatedStyle(() => ({
    transform: [
      {rotate: `${tiltDegrees.get()}deg`},
      {translateY: 0.15 * size * openProgress.get()},
    ],
  }));
  const starStyle = useAnimatedStyle(() => {
    const remainder = 1 - openProgress.get();
    return {
      transform: [
        {translateX: -0.03 * size * remainder},
        {translateY: -0.11 * size * remainder},
        {scale: 1 - 0.35 * remainder},
      ],
    };
  });

  return (
    <View aria-hidden style={{width: size, height: size}}>
      <SvgPicture xml={capsuleLayers.halo} />
      <Animated.View style={[styles.layer, lidStyle]}>
        <SvgPicture xml={capsuleLayers.lid} />
      </Animated.View>
      <Animated.View style={[styles.layer, starStyle]}>
        <SvgPicture xml={capsuleLayers.star} />
      </Animated.View>
      <Animated.View style={[styles.layer, baseStyle]}>
        <SvgPicture xml={capsuleLayers.base} />
      </Animated.View>
      {state === 'locked' && (
        <View style={styles.lock}>
          <Icon name="lock" size={size * 0.17} color={palette.ink} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
  },
  lock: {
    position: 'absolute',
    right: '8%',
    bottom: '12%',
    width: '30%',
    height: '30%',
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
  },
});
