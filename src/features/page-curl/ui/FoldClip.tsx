import type {FC, PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import {formatAngle, type Fold, type PageSize} from '../lib/foldGeometry';

interface FoldClipProps extends PropsWithChildren {
  size: PageSize;
  fold: DerivedValue<Fold>;
  /** `back` places the page's rectangle at its mirror image across the fold. */
  side: 'front' | 'back';
}

/**
 * Shows a page-sized view on the flat side of the fold only. A square that hides its overflow is
 * rotated until its right edge lies on the fold, and its child is moved back into place.
 */
export const FoldClip: FC<FoldClipProps> = ({size, fold, side, children}) => {
  const {width, height} = size;
  const sideLength = Math.ceil(Math.hypot(width, height));
  const left = (sideLength - width) / 2;
  const top = (sideLength - height) / 2;

  const clipStyle = useAnimatedStyle(() => {
    const {angle, offset} = fold.get();
    return {
      transform: [
        {rotate: formatAngle(angle)},
        {translateX: offset - sideLength / 2},
      ],
    };
  });
  const pageStyle = useAnimatedStyle(() => {
    const {angle, offset} = fold.get();
    const sign = side === 'front' ? -1 : 1;
    return {
      transform: [
        {translateX: sideLength / 2 + sign * offset},
        {rotate: formatAngle(sign * angle)},
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.clip,
        {left: -left, top: -top, width: sideLength, height: sideLength},
        clipStyle,
      ]}>
      <Animated.View style={[{left, top, width, height}, pageStyle]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  clip: {position: 'absolute', overflow: 'hidden'},
});
