import {screen} from '@testing-library/react-native';

import {advanceTime} from '../../../test/advanceTime';
import {createTestDevice} from '../../../test/createTestDevice';
import {createAttempt} from '../../../test/fixtures/quiz';
import {
  completeQuiz,
  mockAttemptRoutes,
  pressButton,
} from '../../../test/userActions';
import type {AttemptStatus} from '../../shared/api';

async function submitQuizWithoutCard(status: AttemptStatus) {
  const device = createTestDevice();
  mockAttemptRoutes(device, {status, card: null});
  await device.launchSignedIn();
  await completeQuiz();
  return device;
}

it('shows the offline sentence', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  await device.setOnline(false);

  await completeQuiz();

  expect(
    await screen.findByText("You're offline. We'll write it when you're back."),
  ).toBeVisible();
});

it('opens the card once it is written', async () => {
  const device = await submitQuizWithoutCard('submitted');
  await screen.findByText('Reading your choices');

  mockAttemptRoutes(device);

  expect(await screen.findByText('Your result')).toBeVisible();
});

it('offers the quick result after waiting 30 seconds', async () => {
  await submitQuizWithoutCard('submitted');
  await screen.findByText('Reading your choices');

  await advanceTime(30_000);

  expect(
    await screen.findByRole('button', {name: 'Use quick result'}),
  ).toBeVisible();
});

it.each([
  ['Retry', /\/retry$/],
  ['Use quick result', /\/template-result$/],
])('opens the card after %s', async (buttonName, path) => {
  const device = await submitQuizWithoutCard('failed');
  device.server
    .onPost(path)
    .reply(({url}) => [200, createAttempt({id: url?.split('/')[2]})]);

  await pressButton(buttonName);

  expect(await screen.findByText('Your result')).toBeVisible();
});
