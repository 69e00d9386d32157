import {screen} from '@testing-library/react-native';

import {createTestDevice} from '../../../test/createTestDevice';
import {createAccess, createPillProgress} from '../../../test/fixtures/home';
import {
  ATTEMPT_ID,
  createAttempt,
  createCard,
  createExplanation,
} from '../../../test/fixtures/quiz';
import {mockAttemptRoutes, pressButton} from '../../../test/userActions';

it('says before play that the card is free and the guide is paid', async () => {
  await createTestDevice().launchSignedIn();

  await pressButton(/^Love/);

  expect(
    await screen.findByText(/its card are free. The full guide/),
  ).toBeVisible();
});

it('marks sets 2 and 3 as locked for a free user', async () => {
  await createTestDevice().launchSignedIn();

  await pressButton(/^Love/);

  expect(await screen.findAllByText('Locked · 3 scenes')).toHaveLength(2);
});

it('plays an unlocked set out of order', async () => {
  await createTestDevice({
    access: createAccess({unlockedPillIds: ['love']}),
  }).launchSignedIn();

  await pressButton(/^Love/);
  await pressButton(/Story 3/);

  expect(await screen.findByText('Scenario 1')).toBeOnTheScreen();
});

it('downloads the questions of a pill that becomes unlocked', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  await pressButton(/^Love/);
  device.home.access = createAccess({unlockedPillIds: ['love']});
  await device.returnToForeground();
  await screen.findByText(/in this pill is yours/);

  await pressButton(/Story 2/);

  expect(await screen.findByText('Scenario 1')).toBeOnTheScreen();
});

it('leads back to an attempt whose generation failed', async () => {
  const device = createTestDevice();
  device.home.pills[0].unfinishedAttempts = [
    {attemptId: ATTEMPT_ID, setIndex: 1, status: 'failed'},
  ];
  mockAttemptRoutes(device, {status: 'failed', card: null});
  await device.launchSignedIn();

  await pressButton(/^Love/);
  await pressButton(/tap to get your result/);

  expect(
    await screen.findByRole('button', {name: 'Use quick result'}),
  ).toBeVisible();
});

it('says what changed since the previous play', async () => {
  const device = createTestDevice({pills: createPillProgress(['love'])});
  const explanation = createExplanation({
    comparison: {
      previousAttemptId: ATTEMPT_ID,
      previousTitle: 'The First Wave',
      previousSubmittedAt: '2027-01-02T12:00:00.000Z',
      changedAnswerCount: 2,
      addedTraits: ['tender'],
      removedTraits: ['bold'],
    },
  });
  device.server.onGet(/explanation$/).reply(200, explanation);
  await device.launchSignedIn();

  await pressButton(/^Love/);

  expect(
    await screen.findByText(
      'You made 2 choices differently. Last time you were The First Wave. New in your top three: Tender. Stepping back: Bold.',
    ),
  ).toBeVisible();
});

it('opens an earlier result', async () => {
  const device = createTestDevice({pills: createPillProgress(['love'])});
  const card = createCard({
    title: 'The First Wave',
    portrait: 'Earlier portrait.',
  });
  device.server
    .onGet('/attempts')
    .reply(200, {attempts: [createAttempt({card})], nextCursor: null});
  await device.launchSignedIn();

  await pressButton(/^Love/);
  await pressButton('All your results');
  await pressButton(/The First Wave/);

  expect(await screen.findByText('Earlier portrait.')).toBeOnTheScreen();
});
