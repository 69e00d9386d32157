import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {ScalePressable} from './ScalePressable';
import {Text} from './Text';
import {spacing, useTheme} from './theme';
import {useIsTextLarge} from './useIsTextLarge';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  description?: string;
  /** Replaces the chevron of a pressable row. */
  control?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export const SettingsRow: FC<SettingsRowProps> = ({
  icon,
  label,
  description,
  control,
  isDestructive = false,
  onPress,
}) => {
  const {colors} = useTheme();
  const isTextLarge = useIsTextLarge();

  const content = (
    <>
      {!isTextLarge && <IconBadge name={icon} />}
      <View style={styles.texts}>
        <Text variant="label" color={isDestructive ? 'error' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="small" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {control}
    </>
  );

  return onPress ? (
    <ScalePressable
      aria-label={description ? `${label}, ${description}` : label}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
      {!control && <Icon name="chevron-right" color={colors.secondaryText} />}
    </ScalePressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
