import {expect, it} from 'vitest';
import {PILL_IDS} from '../../content/index.ts';
import {getAccess, type HeldEntitlement} from './access.ts';

function getAccessOf(...entitlements: Partial<HeldEntitlement>[]) {
  return getAccess(
    entitlements.map(overrides => ({
      kind: 'allAccess',
      pillId: null,
      expiresAt: null,
      state: 'active',
      productId: 'product',
      store: 'appStore',
      environment: 'production',
      ...overrides,
    })),
    new Date('2027-01-04T09:00:00Z'),
  );
}

it('unlocks nothing without an entitlement', () => {
  expect(getAccessOf().current).toEqual({
    unlockedPillIds: [],
    hasBook: false,
    isPaid: false,
    hasAllAccess: false,
  });
});

it('unlocks only its own pill with a pill entitlement', () => {
  expect(getAccessOf({kind: 'pill', pillId: 'career'}).current).toEqual({
    unlockedPillIds: ['career'],
    hasBook: false,
    isPaid: true,
    hasAllAccess: false,
  });
});

it('unlocks no pill with the book', () => {
  expect(getAccessOf({kind: 'book'}).current).toEqual({
    unlockedPillIds: [],
    hasBook: true,
    isPaid: true,
    hasAllAccess: false,
  });
});

it('unlocks everything with allAccess', () => {
  expect(getAccessOf({kind: 'allAccess'}).current).toEqual({
    unlockedPillIds: PILL_IDS,
    hasBook: true,
    isPaid: true,
    hasAllAccess: true,
  });
});

it.each([
  ['active', true],
  ['grace', true],
  ['expired', false],
  ['revoked', false],
] as const)('in the state %s sets isPaid to %s', (state, expected) => {
  expect(getAccessOf({state}).current.isPaid).toBe(expected);
});

it('ends an active subscription at expiresAt', () => {
  expect(
    getAccessOf({expiresAt: new Date('2027-01-04T09:00:00Z')}).current.isPaid,
  ).toBe(false);
});

it('keeps a bought pill when allAccess is revoked', () => {
  const access = getAccessOf(
    {state: 'revoked'},
    {kind: 'pill', pillId: 'love'},
  );

  expect(access.current.unlockedPillIds).toEqual(['love']);
});

it('holds a subscription offline until three days after expiresAt', () => {
  const access = getAccessOf({expiresAt: new Date('2027-02-01T00:00:00Z')});

  expect(access.currentUntil).toBe('2027-02-04T00:00:00.000Z');
});

it('keeps only one-time unlocks after the subscription', () => {
  const access = getAccessOf(
    {expiresAt: new Date('2027-02-01T00:00:00Z')},
    {kind: 'book'},
  );

  expect(access.afterExpiry).toEqual({
    unlockedPillIds: [],
    hasBook: true,
    isPaid: true,
    hasAllAccess: false,
  });
});
