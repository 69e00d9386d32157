import {pressButton} from '../flows/quiz';
import {test} from '../support';

test.use({hasLanguageService: true});

test('sign-in and consent', async ({
  page,
  email,
  getSignInCode,
  captureScreen,
}) => {
  const emailField = page.getByRole('textbox', {name: 'Your e-mail'});
  const codeField = page.getByRole('textbox', {name: 'Six-digit code'});
  await page.goto('/');
  await emailField.waitFor();
  await captureScreen('welcome');

  await emailField.fill('user@example');
  await pressButton(page, 'Send me a code');
  await page.getByRole('alert').waitFor();
  await captureScreen('welcome-error');

  await emailField.fill(email);
  await pressButton(page, 'Send me a code');
  await codeField.waitFor();
  await captureScreen('code');

  const code = await getSignInCode();
  await codeField.fill(code === '204817' ? '204818' : '204817');
  await page.getByRole('alert').waitFor();
  await captureScreen('code-error');

  await codeField.fill(code);
  await page.getByText('Who writes your results?').waitFor();
  await captureScreen('consent');
});

test('settings', async ({page, account, signIn, setOffline, captureScreen}) => {
  await account.submitAttempt({pillId: 'love'});
  await signIn();
  await pressButton(page, 'Settings');
  await captureScreen('settings');

  await pressButton(page, /^See what is sent/);
  await page.getByText('Trait tags', {exact: true}).waitFor();
  await captureScreen('settings-sent-data');
  await pressButton(page, 'Back');

  await pressButton(page, /^Sign out/);
  await captureScreen('settings-sign-out');
  await pressButton(page, 'Stay signed in');

  await pressButton(page, /^Delete my data/);
  await page.getByRole('textbox').fill('DELETE');
  await captureScreen('settings-delete');

  await setOffline(true);
  await pressButton(page, 'Delete my data');
  await page.getByText(/waiting for a connection/).waitFor();
  await captureScreen('welcome-deletion-pending');
});

test.describe('without a language service', () => {
  test.use({hasLanguageService: false});

  test('consent', async ({page, signInThroughUi, captureScreen}) => {
    await signInThroughUi();
    await page.getByText('Who writes your results?').waitFor();
    await captureScreen('consent-no-provider');
  });
});
