import {memo, useId, type FC} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {formatAngle, type Fold, type PageSize} from '../lib/foldGeometry';
import type {GradientStop} from '../lib/paperShading';

interface FoldGradientProps {
  size: PageSize;
  fold: DerivedValue<Fold>;
  side: 'front' | 'back';
  stops: GradientStop[];
  maxWidth: number;
}

/** The gradient is drawn once at this size, then only transformed. */
const TEXTURE = {width: 128, height: 32};

/** A band along the lifted side of the fold, which widens as the page rises. */
export const FoldGradient: FC<FoldGradientProps> = memo(
  ({size, fold, side, stops, maxWidth}) => {
    const gradientId = useId();
    const {width, height} = size;
    const centeredPosition = {
      left: (width - TEXTURE.width) / 2,
      top: (height - TEXTURE.height) / 2,
    };

    const bandStyle = useAnimatedStyle(() => {
      const {angle, offset, elevation} = fold.get();
      const bandWidth = Math.max(maxWidth * elevation, 1);
      return {
        transform: [
          {rotate: formatAngle(side === 'front' ? angle : Math.PI - angle)},
          // Starts half a point early, so that antialiasing leaves no seam at the fold.
          {translateX: offset + bandWidth / 2 - 0.5},
          {scaleX: bandWidth / TEXTURE.width},
          {scaleY: (width + height) / TEXTURE.height},
        ],
      };
    });

    return (
      <Animated.View style={[styles.band, centeredPosition, bandStyle]}>
        <Svg {...TEXTURE}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
              {stops.map(([offset, color, opacity]) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={color}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect {...TEXTURE} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({band: {position: 'absolute', ...TEXTURE}});
