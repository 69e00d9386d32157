import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RainbowSlot} from '../../../shared/api';
import {
  defineStyles,
  Icon,
  MAX_BAR_FONT_SCALE,
  radii,
  ScalePressable,
  spacing,
  Text,
  useTheme,
} from '../../../shared/ui';
import {SLOT_APPEARANCE} from '../lib/slotAppearance';

interface SlotTabProps {
  slot: RainbowSlot;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export const SlotTab: FC<SlotTabProps> = ({
  slot,
  isSelected,
  isLocked,
  onPress,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useSlotTabStyles();
  const slotName = t(`daily.rainbow.slots.${slot}.name`);
  const color = isSelected ? 'primary' : 'secondaryText';

  return (
    <ScalePressable
      role="tab"
      aria-label={
        isLocked ? t('daily.rainbow.lockedTab', {slot: slotName}) : slotName
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon
          name={isLocked ? 'lock-outline' : SLOT_APPEARANCE[slot].icon}
          color={colors[color]}
        />
      </View>
      <Text
        variant="smallLabel"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {slotName}
      </Text>
    </ScalePressable>
  );
};

const useSlotTabStyles = defineStyles(({colors}) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  indicator: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedIndicator: {backgroundColor: colors.container},
}));
