import {
  answerQuestions,
  completeFirstSet,
  openCard,
  openPill,
  pressButton,
} from '../flows/quiz';
import {responders, test} from '../support';

test('quiz and result', async ({page, signIn, setOffline, captureScreen}) => {
  await signIn();
  await openPill(page, 'Love');
  await captureScreen('pill-new');

  await pressButton(page, 'Play set 1');
  await captureScreen('quiz');
  await answerQuestions(page, {questionCount: 2});
  await page.getByRole('radio').nth(1).click();
  await captureScreen('quiz-selected');

  await pressButton(page, 'Close');
  await page.getByText('Paused at scene 3 of 6').waitFor();
  await captureScreen('pill-draft');
  await pressButton(page, 'Continue set 1');

  await setOffline(true);
  await answerQuestions(page, {questionCount: 4});
  await captureScreen('generating-offline');

  await setOffline(false);
  await page.getByText('In love, I am').waitFor();
  await captureScreen('result');

  await pressButton(page, 'Why this result?');
  await page.getByText('Scene by scene').waitFor();
  await captureScreen('explanation');
  await page
    .getByText('What it might suggest')
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen('explanation-scene');
});

test('rejected submission', async ({page, signIn, captureScreen}) => {
  await page.route('**/attempts/*', route => route.continue({postData: {}}));
  await signIn();
  await completeFirstSet(page, 'Mind');
  await page.getByRole('heading', {name: 'That got tangled'}).waitFor();
  await captureScreen('generating-rejected');

  await pressButton(page, 'Back to Home');
  await page.getByRole('button', {name: 'Dismiss'}).waitFor();
  await captureScreen('home-rejected-write');
});

test('Pill Detail without a cache', async ({page, signIn, captureScreen}) => {
  await page.route('**/pills', () => {});
  await signIn();
  await openPill(page, 'Family');
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureScreen('pill-loading');
});

test('earlier results and guide', async ({
  page,
  account,
  signIn,
  setOffline,
  captureScreen,
}) => {
  await account.setEntitlement({kind: 'pill', pillId: 'career'});
  for (const choiceIndex of [0, 1, 2]) {
    await account.submitAttempt({pillId: 'career', choiceIndex});
  }
  await signIn();
  await openPill(page, 'Career');
  await captureScreen('pill-replayed');

  await pressButton(page, 'All your results');
  await captureScreen('result-history');

  await page.reload();
  await openCard(page, 'Career');
  await pressButton(page, 'Open full guide');
  await page.getByRole('button', {name: 'Listen'}).waitFor();
  await captureScreen('guide');

  await setOffline(true);
  await pressButton(page, 'Listen');
  await captureScreen('guide-audio-offline');

  await setOffline(false);
  await pressButton(page, 'Retry');
  await page.getByText('Listening', {exact: true}).waitFor({timeout: 45_000});
  await page.getByText('Questions to sit with').scrollIntoViewIfNeeded();
  await captureScreen('guide-listening');
});

test.describe('with a language service', () => {
  test.use({hasLanguageService: true});

  test('generation', async ({page, signIn, languageService, captureScreen}) => {
    languageService.responder = responders.status500;
    await signIn();
    await completeFirstSet(page, 'Love');
    await page.getByRole('button', {name: 'Retry'}).waitFor();
    await captureScreen('generating-failed');

    languageService.responder = responders.hang;
    await pressButton(page, 'Retry');
    await captureScreen('generating');
  });

  test('guide generation', async ({
    page,
    account,
    signIn,
    setOffline,
    languageService,
    captureScreen,
  }) => {
    await account.submitAttempt({pillId: 'purpose'});
    await signIn();
    await openCard(page, 'Purpose');
    await pressButton(page, 'Written by AI, Report');
    await page.getByText('Report this text').waitFor();
    await captureScreen('report');
    await pressButton(page, 'Cancel');

    languageService.responder = responders.status500;
    await pressButton(page, 'Open full guide');
    await pressButton(page, /^Unlock Purpose/);
    await pressButton(page, 'Read your guide');
    await page.getByRole('button', {name: 'Use quick result'}).waitFor();
    await captureScreen('guide-failed');

    languageService.responder = responders.hang;
    await pressButton(page, 'Retry');
    await page.getByText('Writing your guide').waitFor();
    await captureScreen('guide-generating');

    await setOffline(true);
    await page.getByText('Your answers are saved').waitFor();
    await captureScreen('guide-offline');
  });

  test('the longest card', async ({page, account, signIn, captureScreen}) => {
    await account.submitAttempt({pillId: 'love'});
    await page.route('**/attempts/*', async route => {
      const response = await route.fetch();
      const json = await response.json();
      json.card.title = 'The Wonderfully Unhurried Harbourmasters';
      json.card.portrait =
        'You remember whatever somebody mentioned on Wednesday. '
          .repeat(6)
          .slice(0, 280);
      await route.fulfill({response, json});
    });
    await signIn();
    await openCard(page, 'Love');
    await captureScreen('result-longest-ai');
  });
});
