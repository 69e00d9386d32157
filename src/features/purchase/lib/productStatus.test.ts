import {
  createEntitlement,
  createPurchases,
} from '../../../../test/fixtures/purchases';
import type {StoreProductId} from '../../../shared/services';
import {findCurrentPlan, getProductStatus} from './productStatus';

const APP_STORE = {store: 'appStore' as const, pendingProductIds: []};

function createOwnership(...productIds: StoreProductId[]) {
  const {access, entitlements} = createPurchases(...productIds);
  return {access: access.current, entitlements};
}

it.each([
  ['pill.love', 'pill.love', 'owned'],
  ['pill.love', 'pill.money', 'available'],
  ['pill.love', 'book', 'available'],
  ['book', 'book', 'owned'],
  ['book', 'all_access.yearly', 'available'],
  ['all_access.monthly', 'all_access.monthly', 'owned'],
  ['all_access.monthly', 'all_access.yearly', 'available'],
  ['all_access.monthly', 'pill.love', 'included'],
  ['all_access.monthly', 'book', 'included'],
] as const)('for the holder of %s, %s is %s', (heldId, productId, expected) => {
  expect(getProductStatus(productId, createOwnership(heldId), APP_STORE)).toBe(
    expected,
  );
});

it('does not sell a second plan through the other store', () => {
  const status = getProductStatus(
    'all_access.yearly',
    createOwnership('all_access.monthly'),
    {store: 'googlePlay', pendingProductIds: []},
  );

  expect(status).toBe('included');
});

it('sells a revoked product again', () => {
  const ownership = {
    ...createOwnership(),
    entitlements: [createEntitlement('book', {state: 'revoked'})],
  };

  expect(getProductStatus('book', ownership, APP_STORE)).toBe('available');
});

it('sells a lapsed plan again while its entitlement is still active', () => {
  const ownership = {
    ...createOwnership(),
    entitlements: [createEntitlement('all_access.yearly')],
  };

  expect(getProductStatus('all_access.yearly', ownership, APP_STORE)).toBe(
    'available',
  );
});

it('reports an owned product as owned while the store lists it as pending', () => {
  const status = getProductStatus('book', createOwnership('book'), {
    store: 'appStore',
    pendingProductIds: ['book'],
  });

  expect(status).toBe('owned');
});

it('takes the plan with the latest expiry as the current plan', () => {
  const plan = findCurrentPlan({
    ...createOwnership('all_access.monthly'),
    entitlements: [
      createEntitlement('all_access.yearly', {
        expiresAt: '2026-12-01T00:00:00.000Z',
      }),
      createEntitlement('all_access.monthly', {
        expiresAt: '2027-02-01T00:00:00.000Z',
      }),
    ],
  });

  expect(plan?.productId).toBe('all_access.monthly');
});
