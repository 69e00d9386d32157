import {completeFirstSet, openCard, pressButton} from './flows/quiz';
import {expect, responders, test} from './support';

const NONZERO_PROGRESS = /^0:(?!00)\d\d \/ \d:\d\d$/;

test('acceptance 9: a guide plays online, and again offline', async ({
  page,
  account,
  signIn,
  setOffline,
}) => {
  await account.setEntitlement({kind: 'pill', pillId: 'love'});
  await account.submitAttempt({pillId: 'love'});
  await signIn();
  await openCard(page, 'Love');
  await pressButton(page, 'Open full guide');
  await pressButton(page, 'Listen');
  await expect(page.getByText(NONZERO_PROGRESS)).toBeVisible({timeout: 45_000});

  await setOffline(true);
  await page.reload();
  await openCard(page, 'Love');
  await pressButton(page, 'Open full guide');
  await pressButton(page, 'Listen');

  await expect(page.getByText(NONZERO_PROGRESS)).toBeVisible();
});

test.describe('with a language service', () => {
  test.use({hasLanguageService: true});

  test('a card from the service is labelled as AI', async ({page, signIn}) => {
    await signIn();

    await completeFirstSet(page, 'Love');

    await expect(
      page.getByRole('button', {name: /Written by AI/}),
    ).toBeVisible();
  });

  test('acceptance 6: with AI off the result is a template and the service is not called', async ({
    page,
    account,
    signIn,
    languageService,
  }) => {
    await signIn();
    await pressButton(page, 'Settings');
    await page.getByRole('switch', {name: 'AI writing'}).click();
    await pressButton(page, 'Back');

    await completeFirstSet(page, 'Love');

    await page.getByText('In love, I am').waitFor();
    const history = await account.api.get('/attempts?pillId=love');
    expect(history.data.attempts).toMatchObject([{card: {source: 'template'}}]);
    expect(languageService.requests).toEqual([]);
  });

  test('acceptance 10: after a 30 s timeout, the quick result gives a template card', async ({
    page,
    account,
    signIn,
    languageService,
  }) => {
    languageService.responder = responders.hang;
    await signIn();
    await completeFirstSet(page, 'Love');
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible({
      timeout: 45_000,
    });

    await pressButton(page, 'Use quick result');

    await page.getByText('In love, I am').waitFor();
    const history = await account.api.get('/attempts?pillId=love');
    expect(history.data.attempts).toMatchObject([{card: {source: 'template'}}]);
  });
});
