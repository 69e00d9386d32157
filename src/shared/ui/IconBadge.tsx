import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {radii, useTheme} from './theme';

interface IconBadgeProps {
  name: IconName;
  isFilled?: boolean;
}

export const IconBadge: FC<IconBadgeProps> = ({name, isFilled = false}) => {
  const {colors} = useTheme();
  const backgroundColor = isFilled ? colors.primary : colors.container;

  return (
    <View style={[styles.badge, {backgroundColor}]}>
      <Icon
        name={name}
        size={22}
        color={isFilled ? colors.onPrimary : colors.onContainer}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    width: 42,
    height: 42,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
