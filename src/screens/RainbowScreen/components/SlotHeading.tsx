import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatLongDate} from '../../../entities/daily';
import {SLOT_HOURS} from '../../../entities/rainbow';
import type {RainbowSlot} from '../../../shared/api';
import {spacing, Text} from '../../../shared/ui';

interface SlotHeadingProps {
  slot: RainbowSlot;
  title: string;
  /** Shown in place of the slot's hours. */
  date?: string;
}

export const SlotHeading: FC<SlotHeadingProps> = ({slot, title, date}) => {
  const {t} = useTranslation();
  const slotName = t(`daily.rainbow.slots.${slot}.name`);

  return (
    <View style={styles.heading}>
      <Text variant="caption" color="primary">
        {date === undefined
          ? t('daily.rainbow.hours', {slot: slotName, ...SLOT_HOURS[slot]})
          : t('daily.rainbow.datedSlot', {
              slot: slotName,
              date: formatLongDate(date),
            })}
      </Text>
      <Text role="heading" variant="display">
        {title}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({heading: {gap: spacing.xxs}});
