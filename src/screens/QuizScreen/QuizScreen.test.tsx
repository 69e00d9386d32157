import {screen} from '@testing-library/react-native';

import {createTestDevice} from '../../../test/createTestDevice';
import {createPillList} from '../../../test/fixtures/quiz';
import {
  ATTEMPT_PATH,
  completeQuiz,
  mockAttemptRoutes,
  pressButton,
  selectChoice,
  startQuiz,
} from '../../../test/userActions';

async function openQuiz() {
  const device = createTestDevice();
  await device.launchSignedIn();
  await startQuiz();
  return device;
}

it('disables Next until a choice is selected', async () => {
  await openQuiz();

  expect(await screen.findByRole('button', {name: 'Next'})).toBeDisabled();
});

it('lets a choice change before Next', async () => {
  await openQuiz();

  await selectChoice('Choice 1A');
  await selectChoice('Choice 1C');

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    'Choice 1C',
  );
});

it('advances once on a double tap', async () => {
  await openQuiz();
  await selectChoice('Choice 1A');

  await pressButton('Next');
  await pressButton('Next');

  expect(screen.getByText('2 of 3')).toBeVisible();
});

it('restores an unconfirmed choice after a restart', async () => {
  const device = await openQuiz();
  await selectChoice('Choice 1A');
  await pressButton('Next');
  await selectChoice('Choice 2B');

  await device.restart();
  await startQuiz();

  expect(
    await screen.findByRole('radio', {checked: true}),
  ).toHaveAccessibleName('Choice 2B');
});

it('continues a draft with its own revision after a content update', async () => {
  const device = await openQuiz();
  await selectChoice('Choice 1A');
  const updatedPills = createPillList();
  Object.assign(updatedPills.pills[0].sets[0], {
    revision: 2,
    title: 'Revised story',
  });
  updatedPills.pills[0].sets[0].questions[0].scenario = 'Revised scenario';
  device.server.onGet('/pills').reply(200, updatedPills);
  jest.setSystemTime(Date.now() + 24 * 60 * 60_000);

  await device.restart();
  await pressButton(/^Love/);
  await pressButton(/Revised story/);

  expect(await screen.findByText('Scenario 1')).toBeOnTheScreen();
});

it('submits one answer per question', async () => {
  const device = createTestDevice();
  mockAttemptRoutes(device);
  await device.launchSignedIn();

  await completeQuiz();

  await screen.findByText('Your result');
  expect(device.getRequestBodies('PUT', ATTEMPT_PATH)).toMatchObject([
    {
      pillId: 'love',
      setIndex: 1,
      setRevision: 1,
      answers: [
        {questionId: 'question-1', choiceId: 'choice-1A'},
        {questionId: 'question-2', choiceId: 'choice-2A'},
        {questionId: 'question-3', choiceId: 'choice-3A'},
      ],
    },
  ]);
});
