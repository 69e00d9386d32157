import type {Moment} from 'moment';

import type {CapsuleSummary, Home} from '../../../shared/api';
import {hasDateEnded} from '../../daily';

/** Corrects a cached summary that a new date or a purchase has outdated. */
export function getCurrentCapsuleSummary(
  home: Home,
  currentTime: Moment,
): CapsuleSummary {
  const {state, nextFreeDate} = home.capsule;
  const {isPaid} = home.access.current;
  const isOutdated =
    hasDateEnded(home, currentTime) || (isPaid && state === 'locked');
  if (!isOutdated) {
    return home.capsule;
  }
  return !isPaid && nextFreeDate !== null && currentTime.isBefore(nextFreeDate)
    ? {state: 'locked', remainingCount: 0, nextFreeDate, today: null}
    : {
        state: 'available',
        remainingCount: null,
        nextFreeDate: null,
        today: null,
      };
}
