import {screen} from '@testing-library/react-native';

import {createTestDevice} from '../../../test/createTestDevice';
import {createPurchases} from '../../../test/fixtures/purchases';
import {
  findProductRow,
  openLovePaywall,
  openPlans,
  selectProduct,
} from '../../../test/purchaseActions';
import {pressButton} from '../../../test/userActions';

it('lists the pressed pill first, and selects it', async () => {
  await createTestDevice().launchSignedIn();

  await openLovePaywall();

  const [firstRow] = await screen.findAllByRole('radio');
  expect(firstRow).toHaveAccessibleName(/^The Love pill, \$2\.99/);
  expect(firstRow).toBeChecked();
});

it('states the renewal terms of a selected plan', async () => {
  await createTestDevice().launchSignedIn();
  await openLovePaywall();

  await selectProduct(/^All-access, monthly/);

  expect(screen.getByText('Subscribe for $4.99 a month')).toBeVisible();
  expect(screen.getByText(/^Renews monthly until you cancel/)).toBeVisible();
});

it('offers any locked pill when none was pressed', async () => {
  await createTestDevice().launchSignedIn();
  await openPlans();

  await selectProduct(/^The Love pill/);
  await selectProduct(/^Family$/);

  expect(screen.getByText('Unlock Family for $2.99')).toBeVisible();
});

it('marks an owned product and disables it', async () => {
  await createTestDevice(createPurchases('book')).launchSignedIn();

  await openLovePaywall();

  expect(await findProductRow(/^The book, Owned/)).toBeDisabled();
});

it('marks a product that All-access includes and disables it', async () => {
  await createTestDevice(createPurchases('all_access.yearly')).launchSignedIn();

  await openPlans();

  expect(await findProductRow(/^The book, Included/)).toBeDisabled();
});

it('marks a product bought on another phone since launch', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  Object.assign(device.home, createPurchases('book'));

  await openLovePaywall();

  expect(await findProductRow(/^The book, Owned/)).toBeDisabled();
});

it('shows a skeleton, not cached prices, until the store answers', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  await openPlans();
  await findProductRow(/^The book/);
  await pressButton('Close');
  jest
    .spyOn(device.services.billing, 'listProducts')
    .mockReturnValue(new Promise(() => {}));

  await pressButton(/^See plans/);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  expect(screen.queryByText('$6.99')).toBeNull();
});

it.each(['storeUnavailable', 'emptyCatalogue'] as const)(
  'loads the prices with Retry after the outcome %s',
  async outcome => {
    const device = createTestDevice();
    await device.services.billing.setOutcome(outcome);
    await device.launchSignedIn();
    await openLovePaywall();
    await screen.findByText('The store isn’t answering');
    await device.services.billing.setOutcome('success');

    await pressButton('Retry');

    expect(await screen.findByText('Unlock Love for $2.99')).toBeVisible();
  },
);

it('replaces the offline state with prices on reconnection', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  await device.setOnline(false);
  await openPlans();
  await screen.findByText(/^Prices and purchases need a connection/);

  await device.setOnline(true);

  expect(await screen.findByText('Subscribe for $29.99 a year')).toBeVisible();
});

it('returns to the previous screen on Close', async () => {
  await createTestDevice().launchSignedIn();
  await openLovePaywall();

  await pressButton('Close');

  expect(screen.getByRole('button', {name: 'Play set 1'})).toBeVisible();
});
