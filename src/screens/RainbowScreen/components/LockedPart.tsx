import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import type {RainbowSlot} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {Button, Text} from '../../../shared/ui';
import {SkyScreen} from './SkyScreen';
import {SlotHeading} from './SlotHeading';
import {UnopenedPanel} from './UnopenedPanel';

interface LockedPartProps {
  slot: RainbowSlot;
}

export const LockedPart: FC<LockedPartProps> = ({slot}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const slotName = t(`daily.rainbow.slots.${slot}.name`);

  return (
    <SkyScreen
      slot={slot}
      footer={
        <Button
          label={t('daily.rainbow.locked.unlock')}
          icon="lock-outline"
          onPress={() =>
            navigation.navigate('Paywall', {offer: {kind: 'rainbow'}})
          }
        />
      }>
      <SlotHeading
        slot={slot}
        title={t('daily.rainbow.locked.title', {slot: slotName})}
      />
      <Text variant="readingSmall">
        {t(`daily.rainbow.slots.${slot}.description`)}
      </Text>
      <UnopenedPanel
        icon="lock-outline"
        message={t('daily.rainbow.locked.notice')}
      />
    </SkyScreen>
  );
};
