import {fireEvent, screen} from '@testing-library/react-native';

import type {StoreProductId} from '../src/shared/services';
import type {TestDevice} from './createTestDevice';
import {createErrorBody} from './fixtures/errors';
import {createPurchases} from './fixtures/purchases';
import {pressButton} from './userActions';

export const VERIFY_PATH = '/purchases/verify';

/** Makes the server grant the product of each fake receipt; another account's needs a transfer. */
export function mockVerification(device: TestDevice) {
  device.server.onPost(VERIFY_PATH).reply(({data}) => {
    const {receipt, transferConfirmed} = JSON.parse(data);
    const {productId, accountToken} = JSON.parse(receipt);
    if (accountToken !== device.home.user.id && !transferConfirmed) {
      return [409, createErrorBody('transfer_required')];
    }

    const oneTimeProductIds = device.home.entitlements
      .filter(({kind}) => kind !== 'allAccess')
      .map(entitlement => entitlement.productId as StoreProductId);
    const purchases = createPurchases(...oneTimeProductIds, productId);
    Object.assign(device.home, purchases);
    return [200, {status: 'verified', ...purchases}];
  });
}

export function mockVerificationOutage({server}: TestDevice) {
  server.onPost(VERIFY_PATH).reply(503, createErrorBody('service_unavailable'));
}

/** Opens the Paywall from Home through Love's locked set 2. */
export async function openLovePaywall() {
  await pressButton(/^Love/);
  await pressButton(/Set 2/);
}

/** Opens the Paywall from Home through Settings. */
export async function openPlans() {
  await pressButton('Settings');
  await pressButton(/^(See plans|Change plan)/);
}

export function findProductRow(name: RegExp) {
  return screen.findByRole('radio', {name});
}

export async function selectProduct(name: RegExp) {
  await fireEvent.press(await findProductRow(name));
}
