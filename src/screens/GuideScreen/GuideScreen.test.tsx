import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {advanceTime} from '../../../test/advanceTime';
import {createTestDevice} from '../../../test/createTestDevice';
import {createAccess, createPillProgress} from '../../../test/fixtures/home';
import {ATTEMPT_ID, createGuide} from '../../../test/fixtures/quiz';
import {
  mockAttemptRoutes,
  openLoveCard,
  pressButton,
  startListening,
} from '../../../test/userActions';
import type {GuideResult} from '../../shared/api';

async function openGuide(
  guideResult: GuideResult = {status: 'generated', guide: createGuide()},
) {
  const device = createTestDevice({
    pills: createPillProgress(['love']),
    access: createAccess({unlockedPillIds: ['love']}),
  });
  mockAttemptRoutes(device);
  device.server.onGet(/guide$/).reply(200, guideResult);
  await device.launchSignedIn();
  await openLoveCard();
  await pressButton('Open full guide');
  return device;
}

it.each([
  'Strengths',
  'Blind spots',
  'Try this month',
  'Questions to sit with',
])('has the section %s', async name => {
  await openGuide();

  expect(await screen.findByRole('heading', {name})).toBeVisible();
});

it('quotes a choice for each strength', async () => {
  await openGuide();

  expect(await screen.findAllByText(/^You chose “Choice \dA”$/)).toHaveLength(
    3,
  );
});

it('uses the quick result after a failed generation', async () => {
  const device = await openGuide({status: 'failed', guide: null});
  device.server
    .onPost(/guide\/template-result$/)
    .reply(200, {status: 'generated', guide: createGuide()});

  await pressButton('Use quick result');

  expect(await screen.findByText('Strength 1')).toBeVisible();
});

it('keeps the quick result when an earlier response arrives after it', async () => {
  const device = await openGuide({status: 'failed', guide: null});
  device.server
    .onPost(/guide\/template-result$/)
    .reply(200, {status: 'generated', guide: createGuide()});
  await advanceTime();
  const sendEarlierResponse = device.deferNextResponse(
    `/attempts/${ATTEMPT_ID}/guide`,
  );
  await device.returnToForeground();
  await pressButton('Use quick result');
  await screen.findByText('Strength 1');

  await sendEarlierResponse();

  expect(screen.getByText('Strength 1')).toBeVisible();
});

it('closes when a sync reports that the pill is locked', async () => {
  const device = await openGuide();
  await screen.findByText('Strength 1');
  device.home.access = createAccess();

  await device.returnToForeground();

  await waitFor(() => expect(screen.queryByText('Strength 1')).toBeNull());
});

describe('audio', () => {
  it('shows the elapsed and total time', async () => {
    const {services} = await openGuide();
    services.audioPlayer.track.getProgress.mockResolvedValue({
      positionSeconds: 42,
      isPlaying: true,
    });

    await startListening();

    expect(await screen.findByText('0:42 / 2:58')).toBeVisible();
  });

  it('pauses the track', async () => {
    const {services} = await openGuide();
    await startListening();

    await pressButton('Pause');

    expect(services.audioPlayer.track.pause).toHaveBeenCalledTimes(1);
  });

  it('seeks to the slider position', async () => {
    const {services} = await openGuide();
    await startListening();

    await fireEvent(
      screen.getByLabelText('Audio position'),
      'slidingComplete',
      90,
    );

    expect(services.audioPlayer.track.seekTo).toHaveBeenCalledWith(90);
  });

  it('releases the track when the screen closes', async () => {
    const {services} = await openGuide();
    await startListening();

    await pressButton('Back');

    await waitFor(() =>
      expect(services.audioPlayer.track.release).toHaveBeenCalledTimes(1),
    );
  });

  it('plays after Retry when the download failed', async () => {
    const {services} = await openGuide();
    services.audioFiles.downloadFile.mockRejectedValueOnce(
      new Error('Connection reset'),
    );
    await pressButton('Listen');

    await pressButton('Retry');

    expect(await screen.findByText('Listening')).toBeVisible();
  });

  it('locks the guide when the server refuses its audio after a refund', async () => {
    const device = await openGuide();
    device.home.access = createAccess();
    device.services.audioFiles.downloadFile.mockResolvedValue({
      status: 'refused',
      httpStatus: 403,
    });

    await pressButton('Listen');

    await waitFor(() => expect(screen.queryByText('Strength 1')).toBeNull());
  });

  it('plays offline after a restart without a second download', async () => {
    const device = await openGuide();
    await startListening();
    await device.setOnline(false);

    await device.restart();
    await openLoveCard();
    await pressButton('Open full guide');
    await startListening();

    expect(device.services.audioFiles.downloadFile).toHaveBeenCalledTimes(1);
  });
});
