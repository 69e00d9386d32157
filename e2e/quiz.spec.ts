import {
  answerQuestions,
  completeFirstSet,
  openCard,
  openPill,
  pressButton,
} from './flows/quiz';
import {downloadSharedFile, expect, test} from './support';

test('a new user signs in with an e-mailed code and gets a card', async ({
  page,
  signInThroughUi,
}) => {
  await signInThroughUi();
  await pressButton(page, 'Continue');

  await completeFirstSet(page, 'Love');

  await expect(page.getByText('In love, I am')).toBeVisible();
});

test('other answers give another card', async ({page, account, signIn}) => {
  const firstAttempt = await account.submitAttempt({
    pillId: 'love',
    choiceIndex: 0,
  });
  await signIn();
  await openPill(page, 'Love');

  await pressButton(page, 'Replay set 1');
  await answerQuestions(page, {choiceIndex: 1});

  await page.getByText('In love, I am').waitFor();
  await expect(page.getByRole('heading', {name: /^The /})).not.toHaveText(
    firstAttempt.card!.title,
  );
});

test('every free set can be played', async ({page, signIn}) => {
  test.slow();
  await page.emulateMedia({reducedMotion: 'reduce'});
  await signIn();

  for (const pillTitle of [
    'Love',
    'Career',
    'Money',
    'Mind',
    'Friendship',
    'Family',
    'Purpose',
    'Creativity',
  ]) {
    await completeFirstSet(page, pillTitle);
    await page.getByRole('heading', {name: 'Your result'}).waitFor();
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
  }

  await expect(page.getByText('8 of 24 sets')).toBeVisible();
});

test('acceptance 2: a quiz resumes at question 3 after quitting and reopening', async ({
  page,
  signIn,
}) => {
  await signIn();
  await openPill(page, 'Love');
  await pressButton(page, 'Play set 1');
  await answerQuestions(page, {questionCount: 2});
  await pressButton(page, 'Close');

  await page.reload();
  await openPill(page, 'Love');
  await pressButton(page, 'Continue set 1');

  await expect(page.getByText('3 of 6', {exact: true})).toBeVisible();
});

test('acceptance 3: Share opens the share sheet with a 1080×1920 image', async ({
  page,
  account,
  signIn,
}) => {
  await account.submitAttempt({pillId: 'love'});
  await signIn();
  await openCard(page, 'Love');

  await pressButton(page, 'Share as image');

  const {content} = await downloadSharedFile(page);
  const pngHeader = {
    format: content.toString('ascii', 1, 4),
    width: content.readUInt32BE(16),
    height: content.readUInt32BE(20),
  };
  expect(pngHeader).toEqual({format: 'PNG', width: 1080, height: 1920});
});
