import type {FC} from 'react';

import {useServices} from '../../../shared/services';
import {
  Icon,
  palette,
  ScalePressable,
  Text,
  useIsCompactWindow,
  useTheme,
} from '../../../shared/ui';
import {useQuizStyles} from '../styles';

interface ChoiceRowProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export const ChoiceRow: FC<ChoiceRowProps> = ({
  label,
  isSelected,
  onSelect,
}) => {
  const {colors, isDark} = useTheme();
  const styles = useQuizStyles();
  const {haptics} = useServices();
  const isCompact = useIsCompactWindow();
  const checkColor = isDark ? colors.onPrimary : palette.accent;

  const handlePress = (): void => {
    haptics.playFeedback('selection');
    onSelect();
  };

  return (
    <ScalePressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.choice,
        isCompact && styles.compactChoice,
        isSelected && styles.selectedChoice,
      ]}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? checkColor : colors.highlight}
      />
      <Text
        variant="bodyMedium"
        color={isSelected ? 'onPrimary' : 'text'}
        style={styles.choiceLabel}>
        {label}
      </Text>
    </ScalePressable>
  );
};
