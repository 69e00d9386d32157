import {screen} from '@testing-library/react-native';

import {createTestDevice} from '../../test/createTestDevice';
import {createPillList} from '../../test/fixtures/quiz';
import {
  completeQuiz,
  pressButton,
  selectChoice,
  signOut,
  startQuiz,
} from '../../test/userActions';

const KEY_PREFIX = 'users/00000000-0000-4000-8000-000000000001/v1';

it('opens a draft stored in format version 1', async () => {
  const device = createTestDevice();
  const draft = {
    attemptId: '00000000-0000-4000-8000-0000000000a1',
    pillId: 'love',
    setIndex: 1,
    setRevision: 1,
    questions: createPillList().pills[0].sets[0].questions,
    answers: [{questionId: 'question-1', choiceId: 'choice-1A'}],
    questionIndex: 1,
    startedAt: '2027-01-09T09:00:00.000Z',
  };
  await device.services.storage.setItem(
    `${KEY_PREFIX}/drafts/love/1`,
    JSON.stringify(draft),
  );
  await device.launchSignedIn();

  await startQuiz();

  expect(await screen.findByText('2 of 3')).toBeVisible();
});

it('launches when a record is not JSON', async () => {
  const device = createTestDevice();
  await device.services.storage.setItem(
    `${KEY_PREFIX}/drafts/love/1`,
    '{"attem',
  );

  await device.launchSignedIn();

  expect(
    screen.getByRole('button', {name: /^Love, Not opened yet/}),
  ).toBeVisible();
});

it('launches when storage cannot be read', async () => {
  const device = createTestDevice();
  jest
    .spyOn(device.services.storage, 'getAllKeys')
    .mockRejectedValue(new Error('Disk I/O error'));

  await device.launchSignedIn();

  expect(screen.getByText('0 of 24 sets')).toBeVisible();
});

it('shows Welcome when the keychain cannot be read', async () => {
  const device = createTestDevice();
  jest
    .spyOn(device.services.tokenStorage, 'getCredentials')
    .mockRejectedValue(new Error('Decryption failed'));

  await device.launch();

  expect(await screen.findByLabelText('Your e-mail')).toBeVisible();
});

it('tells the user when an answer cannot be stored', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  await startQuiz();
  jest
    .spyOn(device.services.storage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  await selectChoice('Choice 1A');

  expect(
    await screen.findByText(/couldn’t save that on this phone/),
  ).toBeOnTheScreen();
});

it('tells the user when sign-out cannot remove the session from the keychain', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  jest
    .spyOn(device.services.tokenStorage, 'removeCredentials')
    .mockRejectedValue(new Error('Keystore unavailable'));

  await signOut();

  expect(
    await screen.findByText(/couldn’t save that on this phone/),
  ).toBeOnTheScreen();
});

it('recovers from a cached response that crashes a screen', async () => {
  const device = createTestDevice();
  const storedQuery = {queryKey: ['home'], data: {pills: 7}, updatedAt: 1};
  await device.services.storage.setItem(
    `${KEY_PREFIX}/queries/["home"]`,
    JSON.stringify(storedQuery),
  );
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await device.storeSession();
  await device.launch();

  await pressButton('Start again');

  expect(await screen.findByText('Your eight pills')).toBeVisible();
});

it('stores a submission that fits only after its draft is removed', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  await device.setOnline(false);
  const {storage} = device.services;
  const setItem = storage.setItem.bind(storage);
  jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
    const hasDraft = (await storage.getAllKeys()).some(storedKey =>
      storedKey.includes('/drafts/'),
    );
    return key.includes('/queue/') && hasDraft
      ? Promise.reject(new Error('Disk full'))
      : setItem(key, value);
  });
  await completeQuiz();
  await screen.findByText('Your answers are saved');

  await device.restart();

  expect(
    await screen.findByRole('button', {name: /^Love, In progress/}),
  ).toBeVisible();
});
