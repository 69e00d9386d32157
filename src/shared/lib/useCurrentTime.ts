import moment, {type Moment} from 'moment';
import {useEffect, useState} from 'react';

import {useOnForeground} from './useOnForeground';

const MINUTE_MS = 60_000;

/** The device time, updated at the start of each minute and on foreground. */
export function useCurrentTime(): Moment {
  const [currentTime, setCurrentTime] = useState(() => moment());

  useOnForeground(() => setCurrentTime(moment()));

  useEffect(() => {
    const timer = setTimeout(
      () => setCurrentTime(moment()),
      MINUTE_MS - (currentTime.valueOf() % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [currentTime]);

  return currentTime;
}
