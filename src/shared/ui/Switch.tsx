import type {FC} from 'react';
import {Switch as PaperSwitch} from 'react-native-paper';

import {areaTones, palette, spacing, useTheme} from './theme';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const Switch: FC<SwitchProps> = ({label, isOn, onChange}) => {
  const {colors} = useTheme();

  return (
    <PaperSwitch
      accessible
      // The native switch does not map `aria-label`.
      accessibilityLabel={label}
      hitSlop={spacing.sm}
      color={palette.white}
      trackColor={{true: areaTones.purpose.main, false: colors.track}}
      value={isOn}
      onValueChange={onChange}
    />
  );
};
