import type {FC} from 'react';

import {Icon, type IconName} from './Icon';
import {ScalePressable} from './ScalePressable';
import {defineStyles, radii, sizes} from './theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Adds an opaque disc, for use over a picture. */
  hasBackground?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  hasBackground = false,
}) => {
  const styles = useIconButtonStyles();

  return (
    <ScalePressable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, hasBackground && styles.background]}>
      <Icon name={icon} size={26} />
    </ScalePressable>
  );
};

const useIconButtonStyles = defineStyles(({colors}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  background: {backgroundColor: colors.background},
}));
