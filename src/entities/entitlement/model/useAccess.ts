import type {AccessGrant, PillId} from '../../../shared/api';
import {useCurrentTime} from '../../../shared/lib/useCurrentTime';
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
  const currentTime = useCurrentTime();

  return access
    ? selectAccessGrant(access, currentTime.valueOf())
    : FREE_ACCESS;
}

export function useIsPillUnlocked(pillId: PillId): boolean {
  return useAccess().unlockedPillIds.includes(pillId);
}
