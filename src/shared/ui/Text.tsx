import type {FC, ReactNode} from 'react';
import {StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {Text as PaperText} from 'react-native-paper';

import {
  MAX_FONT_SCALE,
  textStyles,
  useTheme,
  type ColorRoles,
  type TextVariant,
} from './theme';

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: keyof ColorRoles;
  isCentered?: boolean;
}

/** Headings scale less than body text, so that a long word still fits 320 points. */
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.55,
  subtitle: 1.7,
};

export const Text: FC<TextProps> = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) => {
  const {colors} = useTheme();

  return (
    <PaperText
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({centered: {textAlign: 'center'}});
