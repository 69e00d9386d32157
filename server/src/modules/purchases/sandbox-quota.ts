import {isInEffect, type HeldEntitlement} from '../entitlements/access.ts';

const SANDBOX_DAILY_CALL_LIMIT = 20;

/** Sandbox purchases are free, so access that rests on them alone gets fewer language-service calls. */
export function getDailyCallLimit(
  entitlements: HeldEntitlement[],
  now: Date,
  standardLimit: number,
): number {
  const effectiveEntitlements = entitlements.filter(entitlement =>
    isInEffect(entitlement, now),
  );
  const isSandboxOnly =
    effectiveEntitlements.length > 0 &&
    effectiveEntitlements.every(({environment}) => environment === 'sandbox');
  return isSandboxOnly
    ? Math.min(SANDBOX_DAILY_CALL_LIMIT, standardLimit)
    : standardLimit;
}
