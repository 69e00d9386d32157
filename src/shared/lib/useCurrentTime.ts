import moment, {type Moment} from 'moment';
import {useEffect, useState} from 'react';

import {subscribeToClock} from './subscribeToClock';

/** The device time, updated at the start of each minute and on foreground. */
export function useCurrentTime(): Moment {
  const [currentTime, setCurrentTime] = useState(() => moment());

  useEffect(() => subscribeToClock(() => setCurrentTime(moment())), []);

  return currentTime;
}
