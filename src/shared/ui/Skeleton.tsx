import {useEffect, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {defineStyles, radii, spacing} from './theme';

export interface SkeletonRow {
  height: number;
  columnCount?: number;
  width?: `${number}%`;
  alignSelf?: 'center';
}

interface SkeletonProps {
  rows: SkeletonRow[];
}

const PULSE_DURATION_MS = 900;

export const Skeleton: FC<SkeletonProps> = ({rows}) => {
  const {t} = useTranslation();
  const styles = useSkeletonStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, pulseStyle]}>
      {rows.map(({columnCount = 1, ...rowStyle}, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowStyle]}>
          {Array.from({length: columnCount}, (_, columnIndex) => (
            <View key={columnIndex} style={styles.block} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
};

const useSkeletonStyles = defineStyles(({colors}) => ({
  rows: {gap: spacing.sm, alignSelf: 'stretch'},
  row: {flexDirection: 'row', gap: spacing.sm},
  block: {flex: 1, borderRadius: radii.tile, backgroundColor: colors.outline},
}));
