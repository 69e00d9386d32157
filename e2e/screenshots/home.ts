import {pressButton} from '../flows/quiz';
import {test} from '../support';

test('Home', async ({page, account, signIn, setOffline, captureScreen}) => {
  await signIn();
  await page.getByText('0 of 24 sets').waitFor();
  await captureScreen('home-new');

  await account.submitAttempt({pillId: 'love'});
  await account.submitAttempt({pillId: 'career', choiceIndex: 2});
  await page.reload();
  await page.getByText('2 of 24 sets').waitFor();
  await captureScreen('home');

  await setOffline(true);
  await captureScreen('home-offline');
});

test('Home without a cache', async ({page, signIn, captureScreen}) => {
  await page.route('**/home', () => {});
  await signIn();
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureScreen('home-loading');

  await page.route('**/home', route => route.abort());
  await page.reload();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen('home-error');
});

test('render error', async ({page, signIn, captureScreen}) => {
  await signIn();
  await page.getByText('0 of 24 sets').waitFor();
  await page.evaluate(() => {
    // Settings reads `store` while it renders, and React logs the error.
    console.error = () => {};
    Object.defineProperty(window.fakeBilling, 'store', {
      get() {
        throw new Error('Injected render error.');
      },
    });
  });
  await pressButton(page, 'Settings');
  await page.getByText('We lost our page').waitFor();
  await captureScreen('crash');
});
