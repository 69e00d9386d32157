import {describe, expect, it} from 'vitest';
import type {HeldEntitlement} from '../entitlements/access.ts';
import {getDailyCallLimit} from './sandbox-quota.ts';

const NOW = new Date('2027-01-04T09:00:00Z');

function createEntitlement(
  environment: HeldEntitlement['environment'],
  state: HeldEntitlement['state'] = 'active',
): HeldEntitlement {
  return {
    kind: 'book',
    pillId: null,
    productId: 'book',
    store: 'appStore',
    expiresAt: null,
    environment,
    state,
  };
}

describe('getDailyCallLimit', () => {
  it('lowers the limit for a user with only sandbox purchases', () => {
    expect(getDailyCallLimit([createEntitlement('sandbox')], NOW, 100)).toBe(
      20,
    );
  });

  it('keeps the limit for a user without purchases', () => {
    expect(getDailyCallLimit([], NOW, 100)).toBe(100);
  });

  it('keeps the limit for a user who also has a production purchase', () => {
    const entitlements = [
      createEntitlement('sandbox'),
      createEntitlement('production'),
    ];

    expect(getDailyCallLimit(entitlements, NOW, 100)).toBe(100);
  });

  it('ignores a refunded production purchase', () => {
    const entitlements = [
      createEntitlement('sandbox'),
      createEntitlement('production', 'revoked'),
    ];

    expect(getDailyCallLimit(entitlements, NOW, 100)).toBe(20);
  });
});
