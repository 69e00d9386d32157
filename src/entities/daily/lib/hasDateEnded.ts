import type {Moment} from 'moment';

import type {Home} from '../../../shared/api';

/** True when a cached Home describes an earlier date, as it does offline or just after foreground. */
export function hasDateEnded(home: Home, currentTime: Moment): boolean {
  return currentTime.isSameOrAfter(home.dateEndsAt);
}
