import type {FC} from 'react';
import {Text, type TextProps} from 'react-native';

import {fontFamilies, palette} from '../../../shared/ui';
import {useStoryScale} from '../model/storyLayout';

interface StoryTextProps extends TextProps {
  font: keyof typeof fontFamilies;
  /** In grid units. */
  size: number;
  lineHeightRatio?: number;
  color?: string;
}

/** Text that scales with its story and ignores the system text size. */
export const StoryText: FC<StoryTextProps> = ({
  font,
  size,
  lineHeightRatio = 1.2,
  color = palette.cream,
  style,
  ...textProps
}) => {
  const fontSize = size * useStoryScale();

  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          fontFamily: fontFamilies[font],
          fontSize,
          lineHeight: fontSize * lineHeightRatio,
          color,
        },
        style,
      ]}
      {...textProps}
    />
  );
};
