import {screen} from '@testing-library/react-native';

import {advanceTime} from '../../../test/advanceTime';
import {createTestDevice} from '../../../test/createTestDevice';
import {createErrorBody} from '../../../test/fixtures/errors';
import {createPillProgress} from '../../../test/fixtures/home';
import {pressButton} from '../../../test/userActions';

it('shows a pill with its newest title and set count', async () => {
  await createTestDevice({
    pills: createPillProgress(['love']),
  }).launchSignedIn();

  expect(
    screen.getByRole('button', {name: 'Love, The Harbour Light, 1 of 3 sets'}),
  ).toBeVisible();
});

it('shows a skeleton until the first response', async () => {
  const device = createTestDevice();
  device.server.onGet('/home').reply(() => new Promise(() => {}));
  await device.storeSession();

  await device.launch();

  expect(
    await screen.findByRole('progressbar', {name: 'Loading'}),
  ).toBeVisible();
});

it('opens from the cache while no request is answered', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  device.server.resetHandlers();
  device.server.onAny().reply(() => new Promise(() => {}));

  await device.restart();

  expect(await screen.findByText('Your eight pills')).toBeVisible();
});

it('loads on Retry after an error', async () => {
  const device = createTestDevice();
  device.server.onGet('/home').reply(400, createErrorBody('invalid_request'));
  await device.storeSession();
  await device.launch();
  await screen.findByText('That got tangled');
  device.server.onGet('/home').reply(200, device.home);

  await pressButton('Retry');

  expect(await screen.findByText('Your eight pills')).toBeVisible();
});

it('refreshes on foreground', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  device.home.pills = createPillProgress(['love', 'mind']);

  await device.returnToForeground();

  expect(await screen.findByText('2 of 24 sets')).toBeVisible();
});

it('refreshes when the server’s date ends before the device’s, after travel west', async () => {
  jest.setSystemTime(Date.parse('2027-01-09T18:59:30-05:00'));
  const device = createTestDevice({
    dateEndsAt: '2027-01-10T00:00:00.000Z',
  });
  await device.launchSignedIn();
  device.server.resetHistory();

  await advanceTime(61_000);

  expect(device.getRequestBodies('GET', '/home')).toHaveLength(1);
});
