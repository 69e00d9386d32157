import type {FC} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {Icon, type IconName} from './Icon';
import {ScalePressable} from './ScalePressable';
import {Text} from './Text';
import {radii, sizes, spacing, useTheme, type ColorRoles} from './theme';

type ButtonAppearance = 'filled' | 'outlined' | 'link' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  appearance?: ButtonAppearance;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  colors: ColorRoles,
  appearance: ButtonAppearance,
  isDisabled: boolean,
): {backgroundColor: string; color: string} {
  if (appearance === 'outlined' || appearance === 'link') {
    return {
      backgroundColor: 'transparent',
      color: isDisabled ? colors.secondaryText : colors.primary,
    };
  }
  if (isDisabled) {
    return {backgroundColor: colors.outline, color: colors.secondaryText};
  }
  return appearance === 'destructive'
    ? {backgroundColor: colors.error, color: colors.onError}
    : {backgroundColor: colors.primary, color: colors.onPrimary};
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  appearance = 'filled',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}) => {
  const {colors} = useTheme();
  const {backgroundColor, color} = getButtonColors(
    colors,
    appearance,
    isDisabled,
  );
  const isLink = appearance === 'link';

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor, borderColor: color},
        appearance === 'outlined' && styles.outlined,
        isLink && styles.link,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden size={18} color={color} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="label"
        isCentered
        style={[styles.label, {color}, isLink && styles.linkLabel]}>
        {label}
      </Text>
    </ScalePressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  outlined: {minHeight: sizes.touchTarget, borderWidth: 1.5},
  link: {minHeight: sizes.touchTarget},
  label: {flexShrink: 1},
  linkLabel: {textDecorationLine: 'underline'},
});
