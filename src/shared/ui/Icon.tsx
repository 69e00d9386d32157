import type {FC} from 'react';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {ICONS} from './icons';
import {useTheme} from './theme';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon: FC<IconProps> = ({name, size = 24, color}) => {
  const {colors} = useTheme();

  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 24 24">${ICONS[name].body}</svg>`}
        width={size}
        height={size}
        color={color ?? colors.text}
      />
    </View>
  );
};
