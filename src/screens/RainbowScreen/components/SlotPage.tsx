import type {FC} from 'react';

import type {RainbowSlot} from '../../../shared/api';
import {QueryFallback, type SkeletonRow} from '../../../shared/ui';
import type {SlotStatus} from '../hooks/useSlotStatuses';
import {ClosedPart} from './ClosedPart';
import {LockedPart} from './LockedPart';
import {OpenedPart} from './OpenedPart';
import {SkyScreen} from './SkyScreen';

interface SlotPageProps {
  slot: RainbowSlot;
  status: SlotStatus;
}

const SKELETON_ROWS: SkeletonRow[] = [
  {height: 16, width: '45%'},
  {height: 32, width: '70%'},
  {height: 150},
];

export const SlotPage: FC<SlotPageProps> = ({slot, status}) => {
  switch (status.phase) {
    case 'loading':
      return (
        <SkyScreen slot={slot}>
          <QueryFallback query={status.query} skeletonRows={SKELETON_ROWS} />
        </SkyScreen>
      );
    case 'closed':
      return <ClosedPart slot={slot} date={status.date} />;
    case 'locked':
      return <LockedPart slot={slot} />;
    case 'opened':
      return (
        <OpenedPart
          part={status.part}
          text={status.text}
          isToday={status.isToday}
        />
      );
  }
};
