import {useSyncExternalStore} from 'react';

import type {AccessGrant, PillId} from '../../../shared/api';
import {subscribeToClock} from '../../../shared/lib/subscribeToClock';
import {useHomeQuery} from '../../home';
import {selectAccessGrant} from '../lib/selectAccessGrant';

const FREE_ACCESS: AccessGrant = {
  unlockedPillIds: [],
  hasBook: false,
  isPaid: false,
  hasAllAccess: false,
};

export function useAccess(): AccessGrant {
  const access = useHomeQuery().data?.access;

  return useSyncExternalStore(subscribeToClock, () =>
    access ? selectAccessGrant(access, Date.now()) : FREE_ACCESS,
  );
}

export function useIsPillUnlocked(pillId: PillId): boolean {
  return useAccess().unlockedPillIds.includes(pillId);
}
