import {PILL_IDS, type PillId} from '../../content/index.ts';
import {ApiError} from '../../http/errors.ts';
import type {Access, AccessGrant, Entitlement} from './schemas.ts';
import type {EntitlementRow} from './tables.ts';

const OFFLINE_GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export type HeldEntitlement = Pick<
  EntitlementRow,
  | 'kind'
  | 'pillId'
  | 'expiresAt'
  | 'state'
  | 'productId'
  | 'store'
  | 'environment'
>;

export function isInEffect(
  {state, expiresAt}: HeldEntitlement,
  now: Date,
): boolean {
  return (
    (state === 'active' || state === 'grace') &&
    (expiresAt === null || expiresAt > now)
  );
}

/** Ignores state and expiry: over all of a user's entitlements it means "ever held". */
export function coversPill(
  entitlements: HeldEntitlement[],
  pillId: PillId,
): boolean {
  return entitlements.some(
    entitlement =>
      entitlement.kind === 'allAccess' ||
      (entitlement.kind === 'pill' && entitlement.pillId === pillId),
  );
}

function combineEntitlements(entitlements: HeldEntitlement[]): AccessGrant {
  const hasAllAccess = entitlements.some(({kind}) => kind === 'allAccess');
  return {
    unlockedPillIds: PILL_IDS.filter(pillId =>
      coversPill(entitlements, pillId),
    ),
    hasBook: hasAllAccess || entitlements.some(({kind}) => kind === 'book'),
    isPaid: entitlements.length > 0,
    hasAllAccess,
  };
}

/** The one function that decides what a user may read. */
export function getAccess(entitlements: HeldEntitlement[], now: Date): Access {
  const effectiveEntitlements = entitlements.filter(entitlement =>
    isInEffect(entitlement, now),
  );
  const expiryTimes = effectiveEntitlements.flatMap(
    ({expiresAt}) => expiresAt?.getTime() ?? [],
  );
  return {
    current: combineEntitlements(effectiveEntitlements),
    currentUntil:
      expiryTimes.length > 0
        ? new Date(
            Math.max(...expiryTimes) + OFFLINE_GRACE_PERIOD_MS,
          ).toISOString()
        : null,
    afterExpiry: combineEntitlements(
      effectiveEntitlements.filter(({expiresAt}) => expiresAt === null),
    ),
  };
}

export function isPillUnlocked(access: Access, pillId: PillId): boolean {
  return access.current.unlockedPillIds.includes(pillId);
}

export function requireUnlockedPill(access: Access, pillId: PillId): void {
  if (!isPillUnlocked(access, pillId)) {
    throw new ApiError('content_locked', `Pill "${pillId}" is locked.`);
  }
}

export function isFreeSet(setIndex: number): boolean {
  return setIndex === 1;
}

export function serializeEntitlement({
  kind,
  pillId,
  expiresAt,
  state,
  productId,
  store,
}: HeldEntitlement): Entitlement {
  return {
    kind,
    pillId,
    expiresAt: expiresAt?.toISOString() ?? null,
    state,
    productId,
    store,
  };
}
