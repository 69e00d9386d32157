import type {UseQueryResult} from '@tanstack/react-query';

import {hasDateEnded} from '../../../entities/daily';
import {useAccess} from '../../../entities/entitlement';
import {useHomeQuery} from '../../../entities/home';
import {useRainbowQuery} from '../../../entities/rainbow';
import type {RainbowDay, RainbowPart, RainbowSlot} from '../../../shared/api';
import {useCurrentTime} from '../../../shared/lib/useCurrentTime';

export type SlotStatus =
  | {phase: 'loading'; query: UseQueryResult<RainbowDay>}
  | {phase: 'closed'; date: string}
  | {phase: 'locked'}
  | {phase: 'opened'; part: RainbowPart; text: string; isToday: boolean};

export function useSlotStatuses(): Record<RainbowSlot, SlotStatus> {
  const query = useRainbowQuery();
  const home = useHomeQuery().data;
  const {isPaid} = useAccess();
  const currentTime = useCurrentTime();
  const {data: day, fetchStatus, failureCount, isFetchedAfterMount} = query;

  const isUnconfirmed = fetchStatus !== 'idle' || failureCount > 0;
  const isOutdated =
    isUnconfirmed &&
    day !== undefined &&
    home !== undefined &&
    (day.date < home.date || hasDateEnded(home, currentTime));
  const isFirstRequestRunning =
    fetchStatus === 'fetching' && failureCount === 0 && !isFetchedAfterMount;

  function getSlotStatus(slot: RainbowSlot): SlotStatus {
    if (!day || (isOutdated && isFirstRequestRunning)) {
      return {phase: 'loading', query};
    }
    const text = day[slot];
    const part = day.parts.find(candidate => candidate.slot === slot);
    // A cached part locks with the entitlement, offline too.
    if (text !== null && part && (isPaid || part.isFree || !isUnconfirmed)) {
      return {
        phase: 'opened',
        part,
        text,
        isToday: !isOutdated && part.date === day.date,
      };
    }
    if (isOutdated) {
      return {phase: 'closed', date: currentTime.format('YYYY-MM-DD')};
    }
    return !isPaid && day.lockedSlots.includes(slot)
      ? {phase: 'locked'}
      : {phase: 'closed', date: day.date};
  }

  return {
    morning: getSlotStatus('morning'),
    midday: getSlotStatus('midday'),
    evening: getSlotStatus('evening'),
  };
}
