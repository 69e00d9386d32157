import moment, {type Moment} from 'moment';
import {useMemo, useSyncExternalStore} from 'react';

import {subscribeToClock} from './subscribeToClock';

const QUARTER_HOUR_MS = 15 * 60_000;

/** The string includes the UTC offset, so it also changes with the time zone. */
function formatQuarterHourStart(): string {
  const nowMs = Date.now();
  return moment(nowMs - (nowMs % QUARTER_HOUR_MS)).format();
}

/**
 * The device time, rounded down to the quarter hour to avoid a render each minute. Dates and
 * Rainbow slots start on a quarter hour in every time zone.
 */
export function useCurrentTime(): Moment {
  const time = useSyncExternalStore(subscribeToClock, formatQuarterHourStart);

  return useMemo(() => moment(time), [time]);
}
