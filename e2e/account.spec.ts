import {completeFirstSet, pressButton} from './flows/quiz';
import {downloadSharedFile, expect, test} from './support';

test('acceptance 12: after deletion, signing in again starts from an empty Home', async ({
  page,
  account,
  signIn,
  signInThroughUi,
}) => {
  await account.submitAttempt({pillId: 'love'});
  await signIn();
  await page.getByText('1 of 24 sets').waitFor();

  await pressButton(page, 'Settings');
  await pressButton(page, /^Delete my data/);
  await page
    .getByRole('textbox', {name: 'Type DELETE to confirm'})
    .fill('DELETE');
  await pressButton(page, 'Delete my data');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await signInThroughUi();
  await pressButton(page, 'Continue');

  await expect(page.getByText('0 of 24 sets')).toBeVisible();
});

test('the exported file holds the card', async ({page, account, signIn}) => {
  const {card} = await account.submitAttempt({pillId: 'love'});
  await signIn();

  await pressButton(page, 'Settings');
  await pressButton(page, /^Export my data/);

  const {content} = await downloadSharedFile(page);
  expect(content.toString()).toContain(card!.portrait);
});

test('a quiz finished offline is submitted once after a 401 and a new sign-in', async ({
  page,
  account,
  signIn,
  signInThroughUi,
  setOffline,
}) => {
  await signIn();
  await page.waitForLoadState('networkidle');
  await setOffline(true);
  await completeFirstSet(page, 'Love');
  await account.api.delete('/auth/session');
  await setOffline(false);
  await page.getByText(/You’ve been signed out/).waitFor();

  await signInThroughUi();

  await pressButton(page, /^Love, The /);
  await pressButton(page, 'All your results');
  await expect(page.getByRole('button', {name: /^Set 1 ·/})).toHaveCount(1);
});

test.describe('with a language service', () => {
  test.use({hasLanguageService: true});

  test('a lost response and a restart give one attempt and one generation', async ({
    page,
    account,
    signIn,
    languageService,
  }) => {
    await signIn();
    await page.route('**/attempts/*', async route => {
      await route.fetch();
      await route.abort();
    });
    await completeFirstSet(page, 'Love');
    await page.getByText(/We’ll keep trying/).waitFor();

    await page.goto('about:blank');
    await page.unrouteAll({behavior: 'ignoreErrors'});
    const repeatedSubmission = page.waitForResponse(
      response => response.request().method() === 'PUT',
    );
    await page.goto('/');
    await repeatedSubmission;

    await page.getByText('1 of 24 sets').waitFor();
    const history = await account.api.get('/attempts?pillId=love');
    expect(history.data.attempts).toHaveLength(1);
    expect(languageService.requests).toHaveLength(1);
  });
});
