import type {PillId, RainbowSlot} from '../../../shared/api';
import type {IconName} from '../../../shared/ui';

/** Each slot borrows the tones of one life area. */
export const SLOT_APPEARANCE: Record<
  RainbowSlot,
  {icon: IconName; pillId: PillId}
> = {
  morning: {icon: 'weather-sunset-up', pillId: 'career'},
  midday: {icon: 'white-balance-sunny', pillId: 'family'},
  evening: {icon: 'weather-night', pillId: 'purpose'},
};
