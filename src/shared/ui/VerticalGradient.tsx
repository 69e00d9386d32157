import {useId, type FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface VerticalGradientProps {
  topColor: string;
  bottomColor: string;
  topOpacity?: number;
  bottomOpacity?: number;
  /** Fraction of the height at which `topColor` starts to blend. */
  startOffset?: number;
}

/** Fills its parent. */
export const VerticalGradient: FC<VerticalGradientProps> = ({
  topColor,
  bottomColor,
  topOpacity = 1,
  bottomOpacity = 1,
  startOffset = 0,
}) => {
  const gradientId = useId();

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop
            offset={startOffset}
            stopColor={topColor}
            stopOpacity={topOpacity}
          />
          <Stop
            offset={1}
            stopColor={bottomColor}
            stopOpacity={bottomOpacity}
          />
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
};
