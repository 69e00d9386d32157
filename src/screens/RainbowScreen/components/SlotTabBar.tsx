import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import {View} from 'react-native';

import {zRainbowSlot, type RainbowSlot} from '../../../shared/api';
import {AreaTheme, defineStyles, spacing} from '../../../shared/ui';
import type {SlotStatus} from '../hooks/useSlotStatuses';
import {SLOT_APPEARANCE} from '../lib/slotAppearance';
import {SlotTab} from './SlotTab';

interface SlotTabBarProps extends BottomTabBarProps {
  statuses: Record<RainbowSlot, SlotStatus>;
}

export const SlotTabBar: FC<SlotTabBarProps> = ({
  state,
  navigation,
  insets,
  statuses,
}) => {
  const styles = useSlotTabBarStyles();
  // Screen already reserves the bottom inset, so the bar overlaps that space.
  const insetStyle = {
    marginTop: Math.min(spacing.xs - insets.bottom, 0),
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, insetStyle]}>
      {zRainbowSlot.options.map((slot, index) => (
        <AreaTheme key={slot} pillId={SLOT_APPEARANCE[slot].pillId}>
          <SlotTab
            slot={slot}
            isSelected={index === state.index}
            isLocked={statuses[slot].phase === 'locked'}
            onPress={() => navigation.navigate(slot)}
          />
        </AreaTheme>
      ))}
    </View>
  );
};

const useSlotTabBarStyles = defineStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
