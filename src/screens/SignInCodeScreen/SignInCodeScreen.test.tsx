import {screen} from '@testing-library/react-native';

import {createTestDevice} from '../../../test/createTestDevice';
import {createErrorBody} from '../../../test/fixtures/errors';
import {pressButton, typeText} from '../../../test/userActions';

async function openCodeScreen() {
  const device = createTestDevice();
  device.server.onPost('/auth/code').reply(204);
  device.server
    .onPost('/auth/verify')
    .reply(200, {token: 'token-1', user: device.home.user});
  await device.launch();
  await typeText('Your e-mail', 'user@example.com');
  await pressButton('Send me a code');
  return device;
}

it.each(['012345', '012 345', ' 012-345\n'])(
  'sends %j as one request with code 012345',
  async text => {
    const device = await openCodeScreen();

    await typeText('Six-digit code', text);

    await screen.findByText('Your eight pills');
    expect(device.getRequestBodies('POST', '/auth/verify')).toMatchObject([
      {code: '012345'},
    ]);
  },
);

it('keeps the session after a restart', async () => {
  const device = await openCodeScreen();
  await typeText('Six-digit code', '012345');
  await screen.findByText('Your eight pills');

  await device.restart();

  expect(await screen.findByText('Your eight pills')).toBeVisible();
});

it.each([
  ['code_invalid', /doesn’t match/],
  ['code_expired', /has expired/],
  ['code_locked', /Too many tries/],
] as const)('explains the error %s', async (code, expectedMessage) => {
  const device = await openCodeScreen();
  device.server.onPost('/auth/verify').reply(400, createErrorBody(code));

  await typeText('Six-digit code', '999999');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('requests a new code for the same address', async () => {
  const device = await openCodeScreen();

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(device.getRequestBodies('POST', '/auth/code')[1]).toEqual({
    email: 'user@example.com',
  });
});
