import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {hasDateEnded} from '../../../entities/daily';
import {getSlotAt, RainbowArcs, SLOT_HOURS} from '../../../entities/rainbow';
import type {Home} from '../../../shared/api';
import {useCurrentTime} from '../../../shared/lib/useCurrentTime';
import {useRootNavigation} from '../../../shared/routes';
import {ShortcutTile} from './ShortcutTile';

interface RainbowTileProps {
  home: Home;
}

export const RainbowTile: FC<RainbowTileProps> = ({home}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const currentTime = useCurrentTime();
  const slot = getSlotAt(currentTime);
  const slotName = t(`daily.rainbow.slots.${slot}.name`);
  const isLocked =
    home.rainbow.lockedSlots.includes(slot) && !hasDateEnded(home, currentTime);

  return (
    <ShortcutTile
      picture={<RainbowArcs size={58} />}
      title={t('daily.rainbow.title')}
      status={
        isLocked
          ? t('daily.rainbow.tileLocked', {slot: slotName})
          : t('daily.rainbow.tileUntil', {
              slot: slotName,
              endTime: SLOT_HOURS[slot].endTime,
            })
      }
      onPress={() => navigation.navigate('Rainbow')}
    />
  );
};
