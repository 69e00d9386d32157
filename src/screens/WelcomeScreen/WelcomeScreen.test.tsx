import {screen} from '@testing-library/react-native';

import {createTestDevice} from '../../../test/createTestDevice';
import {createErrorBody} from '../../../test/fixtures/errors';
import {pressButton, typeText} from '../../../test/userActions';

it('says that the app is not advice', async () => {
  await createTestDevice().launch();

  expect(
    await screen.findByText(/entertainment only. Not advice/),
  ).toBeVisible();
});

it('requests a code for the trimmed address', async () => {
  const device = createTestDevice();
  device.server.onPost('/auth/code').reply(204);
  await device.launch();

  await typeText('Your e-mail', ' user@example.com ');
  await pressButton('Send me a code');

  await screen.findByText('Check your inbox');
  expect(device.getRequestBodies('POST', '/auth/code')).toEqual([
    {email: 'user@example.com'},
  ]);
});

it('asks for an address when the field is empty', async () => {
  await createTestDevice().launch();

  await pressButton('Send me a code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter your e-mail/);
});

it('explains an address that the server refuses', async () => {
  const device = createTestDevice();
  device.server
    .onPost('/auth/code')
    .reply(400, createErrorBody('invalid_request'));
  await device.launch();

  await typeText('Your e-mail', 'user@');
  await pressButton('Send me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /doesn’t look like an e-mail/,
  );
});

it('offers Retry when offline', async () => {
  const device = createTestDevice();
  await device.launch();
  await device.setOnline(false);

  await typeText('Your e-mail', 'user@example.com');
  await pressButton('Send me a code');

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeEnabled();
});
