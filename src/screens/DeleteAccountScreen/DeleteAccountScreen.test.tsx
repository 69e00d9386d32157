import {screen} from '@testing-library/react-native';

import {createTestDevice} from '../../../test/createTestDevice';
import {createErrorBody} from '../../../test/fixtures/errors';
import {createUser} from '../../../test/fixtures/home';
import {pressButton, signIn, typeText} from '../../../test/userActions';

async function openDeletionScreen() {
  const device = createTestDevice();
  device.server.onDelete('/me').reply(204);
  await device.launchSignedIn();
  await pressButton('Settings');
  await pressButton(/^Delete my data/);
  return device;
}

async function confirmDeletion() {
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my data');
  await screen.findByLabelText('Your e-mail');
}

it('disables deletion for another word', async () => {
  await openDeletionScreen();

  await typeText('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', {name: 'Delete my data'})).toBeDisabled();
});

it('accepts the word as a keyboard completes it', async () => {
  await openDeletionScreen();

  await typeText('Type DELETE to confirm', 'Delete ');

  expect(screen.getByRole('button', {name: 'Delete my data'})).toBeEnabled();
});

it('clears the phone while offline', async () => {
  const device = await openDeletionScreen();
  await device.setOnline(false);

  await confirmDeletion();

  expect(await device.services.storage.getAllKeys()).toEqual([]);
});

it('removes an exported file', async () => {
  const device = await openDeletionScreen();

  await confirmDeletion();

  expect(device.services.shareSheet.removeFiles).toHaveBeenCalledTimes(1);
});

it('sends an offline deletion after a restart and reconnection', async () => {
  const device = await openDeletionScreen();
  await device.setOnline(false);
  await confirmDeletion();
  await device.restart();
  await screen.findByText(/waiting for a connection/);

  await device.setOnline(true);

  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeVisible();
});

it('takes a 401 as confirmation of an earlier request', async () => {
  const device = await openDeletionScreen();
  device.server.onDelete('/me').reply(401, createErrorBody('unauthorized'));

  await confirmDeletion();

  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeVisible();
});

it('requests no sign-in code while the deletion is unconfirmed', async () => {
  const device = await openDeletionScreen();
  device.server.onDelete('/me').reply(200, '<html>Wi-Fi login</html>');
  await confirmDeletion();

  await typeText('Your e-mail', 'user@example.com');
  await pressButton('Send me a code');

  await screen.findByRole('button', {name: 'Retry'});
  expect(device.getRequestBodies('POST', '/auth/code')).toEqual([]);
});

describe('when the keychain cannot remove a confirmed deletion', () => {
  async function signInAfterDeletion() {
    const device = await openDeletionScreen();
    jest
      .spyOn(device.services.tokenStorage, 'removeCredentials')
      .mockRejectedValue(new Error('Keystore unavailable'));
    await confirmDeletion();
    device.home.user = createUser({id: '00000000-0000-4000-8000-000000000002'});
    await signIn(device);
    return device;
  }

  it('allows a new sign-in', async () => {
    await signInAfterDeletion();

    expect(await screen.findByText('Your eight pills')).toBeVisible();
  });

  it('keeps the new session after a restart', async () => {
    const device = await signInAfterDeletion();
    await screen.findByText('Your eight pills');

    await device.restart();

    expect(await screen.findByText('Your eight pills')).toBeVisible();
  });
});
