import type {FC} from 'react';
import {Switch as PaperSwitch} from 'react-native-paper';

import {spacing} from './theme';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const Switch: FC<SwitchProps> = ({label, isOn, onChange}) => (
  <PaperSwitch
    aria-label={label}
    hitSlop={spacing.sm}
    value={isOn}
    onValueChange={onChange}
  />
);
