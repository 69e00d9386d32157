import type {PillList} from '../../src/shared/api/generated';
import {
  getCurrentPage,
  movePointer,
  openBook,
  openChapter,
  startDrag,
} from '../flows/book';
import {pressButton} from '../flows/quiz';
import {responders, test} from '../support';
import {STANDARD_PHONE} from '../support/phones';

test('Book without every purchase', async ({
  page,
  account,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await openBook(page);
  await captureScreen('book-empty');

  await account.submitAttempt({pillId: 'love'});
  await account.submitAttempt({pillId: 'career', choiceIndex: 2});
  await page.reload();
  await page.getByText('2 of 8 chapters').waitFor();
  await openBook(page);
  await page.getByText('Your Love chapter').waitFor();
  await captureScreen('book-locked');

  await account.setEntitlement({kind: 'book'});
  await page.reload();
  await openBook(page);
  await page.getByText('Comes with the Love pill').waitFor();
  await captureScreen('book-locked-chapters');

  await openChapter(page, 2);
  await pressButton(page, 'Next page');
  await captureScreen('reader-locked');

  await pressButton(page, 'Next page');
  await captureScreen('reader-end');
});

test('Book and reader', async ({
  page,
  account,
  signIn,
  setOffline,
  captureScreen,
}) => {
  await account.setEntitlement({kind: 'allAccess'});
  await account.submitAttempt({pillId: 'love'});
  await account.submitAttempt({pillId: 'career', choiceIndex: 2});
  await account.api.get('/book');
  await account.submitAttempt({pillId: 'career', setIndex: 2});
  await signIn();
  await openBook(page);
  await pressButton(page, 'Start reading');
  await captureScreen('reader-cover');

  await pressButton(page, 'Back');
  await openChapter(page, 1);
  await captureScreen('reader-title');
  await pressButton(page, 'Next page');
  await captureScreen('reader-first-page');
  await pressButton(page, 'Next page');
  await captureScreen('reader');

  await pressButton(page, 'Text size and page');
  await captureScreen('reader-appearance');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Listen');
  await page.getByRole('button', {name: 'Pause'}).click({timeout: 90_000});
  await captureScreen('reader-listening');
  await pressButton(page, 'Stop listening');

  await pressButton(page, 'Text size and page');
  await page.getByRole('button', {name: 'Larger text'}).click({clickCount: 3});
  await pressButton(page, 'Dismiss');
  await captureScreen('reader-large-text');

  await pressButton(page, 'Back');
  await captureScreen('book');
  await setOffline(true);
  await captureScreen('book-offline');
  await setOffline(false);

  await pressButton(page, /rewrite\?$/);
  await captureScreen('book-rewrite');
  await pressButton(page, 'Rewrite chapter');
  await page.getByText('Your new chapter is ready').waitFor();
  await captureScreen('book-rewritten');
});

test('Book without a cache', async ({page, account, signIn, captureScreen}) => {
  await account.submitAttempt({pillId: 'love'});
  await page.route('**/book', () => {});
  await signIn();
  await openBook(page);
  await captureScreen('book-loading');

  await page.route('**/book', route => route.abort());
  await page.reload();
  await openBook(page);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen('book-error');
});

test('Summary card', async ({page, account, signIn, captureScreen}) => {
  const {pills} = (await account.api.get<PillList>('/pills')).data;
  await signIn();

  for (const [name, pillCount] of [
    ['summary-empty', 0],
    ['summary-partial', 2],
    ['summary', pills.length],
  ] as const) {
    for (const [index, {id}] of pills.slice(0, pillCount).entries()) {
      await account.submitAttempt({pillId: id, choiceIndex: index % 3});
    }
    await page.reload();
    await page.getByText(`${pillCount} of 8 chapters`).waitFor();
    await pressButton(page, /^Eight sides of me/);
    await captureScreen(name);
  }

  await pressButton(page, 'Back');
  await page.getByText('Eight sides of me').scrollIntoViewIfNeeded();
  await captureScreen('summary-tile');
});

test.describe('with a language service', () => {
  test.use({hasLanguageService: true});

  test('Chapter being written', async ({
    page,
    account,
    signIn,
    languageService,
    captureScreen,
  }) => {
    await account.api.patch('/me', {aiConsent: false});
    await account.submitAttempt({pillId: 'love'});
    await account.api.patch('/me', {aiConsent: true});
    await account.setEntitlement({kind: 'allAccess'});
    languageService.responder = responders.refusal;
    await signIn();
    await openBook(page);
    await openChapter(page, 1);
    await pressButton(page, 'Next page');
    await page.getByRole('button', {name: 'Retry'}).waitFor();
    await captureScreen('reader-failed');

    languageService.responder = responders.hang;
    await pressButton(page, 'Retry');
    await page
      .getByRole('progressbar', {name: 'Writing your chapter'})
      .waitFor();
    await captureScreen('reader-writing');
  });

  test('Chapter from the service', async ({
    page,
    account,
    signIn,
    languageService,
    captureScreen,
  }) => {
    await account.setEntitlement({kind: 'allAccess'});
    await account.submitAttempt({pillId: 'love'});
    await signIn();
    await openBook(page);
    await pressButton(page, /^Chapter 1 .* min read$/);
    await captureScreen('reader-title-ai');

    await account.submitAttempt({pillId: 'love', setIndex: 2});
    await page.reload();
    await openBook(page);
    await pressButton(page, /rewrite\?$/);
    languageService.responder = responders.refusal;
    await pressButton(page, 'Rewrite chapter');
    await page.getByRole('button', {name: 'Retry'}).waitFor();
    await captureScreen('book-rewrite-failed');
  });
});

// A held page cannot be resized, so these are captured on one phone.
for (const colorScheme of ['light', 'dark'] as const) {
  test(`Page curl, ${colorScheme}`, async ({
    page,
    context,
    account,
    signIn,
  }) => {
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: STANDARD_PHONE.insets,
    });
    await page.emulateMedia({colorScheme, reducedMotion: 'no-preference'});
    await account.setEntitlement({kind: 'allAccess'});
    await account.submitAttempt({pillId: 'love'});
    await signIn();
    await openBook(page);
    await openChapter(page, 1);
    await pressButton(page, 'Next page');

    for (const [name, pageNumber, startX] of [
      ['curl', 1, 0.97],
      ['curl-back', 2, 0.03],
    ] as const) {
      await getCurrentPage(page).getByText(`${pageNumber} of `).waitFor();
      await startDrag(page, [startX, 0.84], [startX, 0.84]);
      for (const percentage of [25, 50, 75]) {
        await movePointer(page, [Math.abs(startX - percentage / 100), 0.8], 40);
        await page.screenshot({
          path: `build/screenshots/reader-${name}-${percentage}.${colorScheme}.390.png`,
        });
      }
      await page.mouse.up();
    }
  });
}
