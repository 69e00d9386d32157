import {useEffect, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';

import {areaTones, Logo, spacing, Text, useTheme} from '../../../shared/ui';

interface GenerationWaitProps {
  title: string;
}

const RING_SIZE = 232;
const ROTATION_DURATION_MS = 6_000;
const STAR_PATH = 'M0-112l3 9 9 3-9 3-3 9-3-9-9-3 9-3z';

export const GenerationWait: FC<GenerationWaitProps> = ({title}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const rotation = withTiming(1, {
      duration: ROTATION_DURATION_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(
      withRepeat(rotation, -1, false, undefined, ReduceMotion.Never),
    );
  }, [progress]);

  const ringStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? {opacity: 0.7 + 0.3 * Math.cos(progress.get() * 4 * Math.PI)}
      : {transform: [{rotate: `${progress.get() * 360}deg`}]},
  );

  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        style={styles.ring}>
        <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
          <Svg width={RING_SIZE} height={RING_SIZE} viewBox="-116 -116 232 232">
            <Circle r={100} fill={colors.surface} opacity={0.45} />
            <Circle r={76} fill={colors.surface} />
            {Object.values(areaTones).map(({main}, index) => (
              <Path
                key={main}
                d={STAR_PATH}
                fill={main}
                transform={`rotate(${index * 45})`}
              />
            ))}
          </Svg>
        </Animated.View>
        <View style={styles.logo}>
          <Logo width={112} />
        </View>
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {t('generation.waitMessage')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  logo: {marginBottom: spacing.sm},
  message: {maxWidth: 280},
});
