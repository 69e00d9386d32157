import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createTestDevice} from '../../../test/createTestDevice';
import {createPillProgress} from '../../../test/fixtures/home';
import {createExplanation} from '../../../test/fixtures/quiz';
import {completeQuiz, pressButton, signOut} from '../../../test/userActions';

it('keeps an offline AI opt-out after a restart', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  await device.setOnline(false);
  await pressButton('Settings');
  await fireEvent(
    screen.getByRole('switch', {name: 'AI writing'}),
    'valueChange',
    false,
  );

  await device.restart();
  await pressButton('Settings');

  expect(screen.getByText(/comes from Octavo’s library/)).toBeVisible();
});

it('shows the choice labels that are sent for a card', async () => {
  const device = createTestDevice({pills: createPillProgress(['love'])});
  device.server.onGet(/explanation$/).reply(200, createExplanation());
  await device.launchSignedIn();

  await pressButton('Settings');
  await pressButton(/See what is sent/);

  expect(await screen.findByText('“Choice 1A”')).toBeVisible();
});

it('shares the export as JSON', async () => {
  const device = createTestDevice();
  device.server.onGet('/me/export').reply(200, {attempts: []});
  await device.launchSignedIn();

  await pressButton('Settings');
  await pressButton(/Export my data/);

  await waitFor(() =>
    expect(device.services.shareSheet.shareJson).toHaveBeenCalledWith({
      baseName: 'octavo-data',
      json: '{\n  "attempts": []\n}',
    }),
  );
});

describe('sign-out', () => {
  it('warns about unsent answers', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();
    await device.setOnline(false);
    await completeQuiz();
    await pressButton('Back to Home');

    await pressButton('Settings');
    await pressButton(/^Sign out/);

    expect(screen.getByText(/haven’t been sent yet/)).toBeOnTheScreen();
  });

  it('revokes the session', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();

    await signOut();

    expect(device.server.history.delete).toMatchObject([
      {url: '/auth/session', headers: {Authorization: 'Bearer token-1'}},
    ]);
  });

  it('clears the stored records', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();

    await signOut();

    expect(await device.services.storage.getAllKeys()).toEqual([]);
  });

  it('clears the audio files', async () => {
    const device = createTestDevice();
    await device.services.audioFiles.downloadFile({
      url: '',
      token: '',
      fileName: `${device.home.user.id}-guide.mp3`,
    });
    await device.launchSignedIn();

    await signOut();

    expect(device.services.audioFiles.listFiles()).toEqual([]);
  });

  it('cancels the reminders', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();
    await device.services.reminders.schedule('09:00');

    await signOut();

    expect(device.services.reminders.scheduledTime).toBeNull();
  });
});
