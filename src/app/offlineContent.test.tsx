import {screen} from '@testing-library/react-native';

import {advanceTime} from '../../test/advanceTime';
import {createTestDevice, type TestDevice} from '../../test/createTestDevice';
import {createErrorBody} from '../../test/fixtures/errors';
import {createAccess, createPillProgress} from '../../test/fixtures/home';
import {createExplanation, createGuide} from '../../test/fixtures/quiz';
import {
  completeQuiz,
  mockAttemptRoutes,
  openLoveCard,
  pressButton,
} from '../../test/userActions';
import type {PillId} from '../shared/api';

const GUIDE_PATH = /guide$/;
const GENERATED_GUIDE = {status: 'generated', guide: createGuide()};

function createDeviceWithResult(unlockedPillIds: PillId[] = []) {
  const device = createTestDevice({
    pills: createPillProgress(['love']),
    access: createAccess({unlockedPillIds}),
  });
  mockAttemptRoutes(device);
  device.server.onGet(/explanation$/).reply(200, createExplanation());
  device.server.onGet(GUIDE_PATH).reply(200, GENERATED_GUIDE);
  return device;
}

async function restartOfflineAfterMonth(device: TestDevice) {
  await advanceTime(5_000);
  await device.setOnline(false);
  jest.setSystemTime(Date.now() + 31 * 24 * 60 * 60_000);
  await device.restart();
}

describe('an offline cold start a month later', () => {
  it('opens a card that this phone has never shown', async () => {
    const device = createDeviceWithResult();
    await device.launchSignedIn();

    await restartOfflineAfterMonth(device);
    await openLoveCard();

    expect(await screen.findByText('In love, I am')).toBeOnTheScreen();
  });

  it('opens a card that was written after Generating was closed', async () => {
    const device = createTestDevice();
    mockAttemptRoutes(device, {status: 'submitted', card: null});
    await device.launchSignedIn();
    await completeQuiz();
    await pressButton('Close');
    const attemptId = device.server.history.put[0].url!.split('/')[2];
    device.home.pills = createPillProgress(['love'], attemptId);
    mockAttemptRoutes(device);
    await device.returnToForeground();

    await restartOfflineAfterMonth(device);
    await openLoveCard();

    expect(await screen.findByText('In love, I am')).toBeOnTheScreen();
  });

  it('opens an explanation that this phone has never shown', async () => {
    const device = createDeviceWithResult();
    await device.launchSignedIn();

    await restartOfflineAfterMonth(device);
    await openLoveCard();
    await pressButton(/^Why this result/);

    expect(await screen.findByText('You might like to wait.')).toBeVisible();
  });

  it('opens an unlocked guide that was still being written at launch', async () => {
    const device = createDeviceWithResult(['love']);
    device.server
      .onGet(GUIDE_PATH)
      .reply(200, {status: 'pending', guide: null});
    await device.launchSignedIn();
    await advanceTime();
    device.server.onGet(GUIDE_PATH).reply(200, GENERATED_GUIDE);

    await restartOfflineAfterMonth(device);
    await openLoveCard();
    await pressButton('Open full guide');

    expect(await screen.findByText('Strength 1')).toBeVisible();
  });
});

it('requests no guide of a locked pill', async () => {
  const device = createDeviceWithResult();

  await device.launchSignedIn();
  await advanceTime();

  expect(device.getRequestBodies('GET', GUIDE_PATH)).toEqual([]);
});

it('does not download a stored result again', async () => {
  const device = createDeviceWithResult(['love']);
  await device.launchSignedIn();
  await restartOfflineAfterMonth(device);
  device.server.resetHistory();

  await device.setOnline(true);
  await advanceTime();

  expect(device.getRequestBodies('GET', /^\/attempts/)).toEqual([]);
});

it('repeats a failed download of illustrations on foreground', async () => {
  const device = createTestDevice();
  device.server
    .onGet(/illustrations$/)
    .reply(503, createErrorBody('service_unavailable'));
  await device.launchSignedIn();
  await advanceTime(10_000);
  device.server.resetHistory();

  await device.returnToForeground();
  await advanceTime(100);

  expect(
    device.getRequestBodies('GET', '/pills/love/illustrations'),
  ).toHaveLength(1);
});

it('does not store an unchanged response at every poll', async () => {
  const device = createTestDevice();
  mockAttemptRoutes(device, {status: 'submitted', card: null});
  await device.launchSignedIn();
  await completeQuiz();
  await advanceTime();
  const setItem = jest.spyOn(device.services.storage, 'setItem');

  await advanceTime(2_000);

  expect(setItem).not.toHaveBeenCalled();
});
