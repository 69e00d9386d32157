import {useState, type FC} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {ErrorText} from './ErrorText';
import {Text} from './Text';
import {
  defineStyles,
  fontFamilies,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from './theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export const TextField: FC<TextFieldProps> = ({
  label,
  errorMessage,
  style,
  ...inputProps
}) => {
  const {colors, isDark} = useTheme();
  const styles = useTextFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="smallLabel" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
    </View>
  );
};

const useTextFieldStyles = defineStyles(({colors}) => ({
  field: {gap: spacing.xxs},
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
  },
  focused: {borderColor: colors.highlight},
  invalid: {borderColor: colors.error},
}));
