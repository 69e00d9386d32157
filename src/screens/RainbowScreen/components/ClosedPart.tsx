import {useIsFocused} from '@react-navigation/native';
import {useEffect, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {formatWeekday} from '../../../entities/daily';
import {useAccess} from '../../../entities/entitlement';
import {useOpenSlotMutation} from '../../../entities/rainbow';
import type {RainbowSlot} from '../../../shared/api';
import {useIsOnline} from '../../../shared/lib/useIsOnline';
import {Button, ErrorText, Text} from '../../../shared/ui';
import {SkyScreen} from './SkyScreen';
import {SlotHeading} from './SlotHeading';
import {UnopenedPanel} from './UnopenedPanel';

interface ClosedPartProps {
  slot: RainbowSlot;
  date: string;
}

export const ClosedPart: FC<ClosedPartProps> = ({slot, date}) => {
  const {t} = useTranslation();
  const {isPaid} = useAccess();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const {mutate: openSlot, isPending, isError} = useOpenSlotMutation(slot);
  const slotName = t(`daily.rainbow.slots.${slot}.name`);

  useEffect(() => {
    if (isPaid && isFocused && isOnline) {
      // The entitlement may have ended since the last sync.
      openSlot({useFreeSlot: false});
    }
  }, [isPaid, isFocused, isOnline, openSlot]);

  return (
    <SkyScreen
      slot={slot}
      footer={
        <>
          {isError && isOnline && (
            <ErrorText message={t('daily.rainbow.failed')} />
          )}
          <Button
            label={t('daily.rainbow.open', {slot: slotName})}
            isLoading={isPending}
            isDisabled={!isOnline}
            onPress={() => openSlot({useFreeSlot: !isPaid})}
          />
        </>
      }>
      <SlotHeading
        slot={slot}
        title={t(`daily.rainbow.slots.${slot}.heading`)}
      />
      <Text variant="readingSmall">
        {t(`daily.rainbow.slots.${slot}.description`)}
      </Text>
      {!isOnline && (
        <UnopenedPanel
          icon="cloud-off-outline"
          message={t('daily.rainbow.offline')}
        />
      )}
      {isOnline && !isPaid && (
        <UnopenedPanel
          icon="ticket-outline"
          message={t('daily.rainbow.freeSlotNotice', {
            weekday: formatWeekday(date),
          })}
        />
      )}
    </SkyScreen>
  );
};
