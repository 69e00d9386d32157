import type {FC} from 'react';

import {useBookSync} from './useBookSync';
import {useDailySync} from './useDailySync';
import {useHomeSync} from './useHomeSync';
import {usePurchaseSync} from './usePurchaseSync';
import {useQuizPrefetch} from './useQuizPrefetch';
import {useResultPrefetch} from './useResultPrefetch';
import {useTimezoneSync} from './useTimezoneSync';

/** A component, so that the state of these hooks never re-renders the navigator. */
export const BackgroundSync: FC = () => {
  useHomeSync();
  useTimezoneSync();
  useQuizPrefetch();
  useResultPrefetch();
  useDailySync();
  useBookSync();
  usePurchaseSync();

  return null;
};
