import type {Moment} from 'moment';

import {zRainbowSlot, type RainbowSlot} from '../../../shared/api';

export const SLOT_HOURS: Record<
  RainbowSlot,
  {startTime: string; endTime: string}
> = {
  morning: {startTime: '05:00', endTime: '11:00'},
  midday: {startTime: '11:00', endTime: '17:00'},
  evening: {startTime: '17:00', endTime: '05:00'},
};

export function getSlotAt(time: Moment): RainbowSlot {
  const clockTime = time.format('HH:mm');
  const startedSlots = zRainbowSlot.options.filter(
    slot => SLOT_HOURS[slot].startTime <= clockTime,
  );
  return startedSlots.at(-1) ?? 'evening';
}
