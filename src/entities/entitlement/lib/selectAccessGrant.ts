import type {Access, AccessGrant} from '../../../shared/api';

/** Picks between the two grants that the server computed; the second applies after a long time offline. */
export function selectAccessGrant(
  {current, currentUntil, afterExpiry}: Access,
  nowMs: number,
): AccessGrant {
  const hasExpired = currentUntil !== null && nowMs >= Date.parse(currentUntil);
  return hasExpired ? afterExpiry : current;
}
