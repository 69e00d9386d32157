import type {FC, PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

interface ArchFrameProps extends PropsWithChildren {
  width: number;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** Clips its children to an arch. */
export const ArchFrame: FC<ArchFrameProps> = ({
  width,
  height,
  style,
  children,
}) => {
  const archStyle: ViewStyle = {
    width,
    height,
    overflow: 'hidden',
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderBottomLeftRadius: width / 14,
    borderBottomRightRadius: width / 14,
  };

  return <View style={[archStyle, style]}>{children}</View>;
};
