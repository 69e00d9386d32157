import type {Page} from '@playwright/test';

import type {Book, ChapterBody} from '../src/shared/api/generated';
import {
  getCurrentPage,
  openBook,
  openChapter,
  startDrag,
  swipeToNextPage,
} from './flows/book';
import {pressButton} from './flows/quiz';
import {downloadSharedFile, expect, test} from './support';

/** Returns the words whose boxes lie wholly inside the current page's text column. */
function listVisibleWords(page: Page): Promise<string[]> {
  return getCurrentPage(page)
    .getByRole('article')
    .evaluate(column => {
      const bounds = column.getBoundingClientRect();
      return [...column.children].flatMap(({firstChild: textNode}) =>
        [...textNode!.textContent!.matchAll(/\p{L}+/gu)]
          .filter(match => {
            const range = new Range();
            range.setStart(textNode!, match.index);
            range.setEnd(textNode!, match.index + match[0].length);
            const {top, bottom} = range.getBoundingClientRect();
            return top >= bounds.top && bottom <= bounds.bottom;
          })
          .map(match => match[0]),
      );
    });
}

/** The title page shows before its chapter is measured; a preloaded page has text only afterwards. */
function waitForPagination(page: Page): Promise<void> {
  return page
    .getByRole('article', {includeHidden: true})
    .filter({hasText: /\w/})
    .first()
    .waitFor({state: 'attached'});
}

test.beforeEach(async ({account}) => {
  await account.submitAttempt({pillId: 'love'});
  await account.submitAttempt({pillId: 'career'});
});

for (const {purchases, pillIds, expectedText} of [
  {
    purchases: 'only the book',
    pillIds: [],
    expectedText: 'This chapter is waiting',
  },
  {
    purchases: 'the book and its pills',
    pillIds: ['love', 'career'],
    expectedText: /1 of \d/,
  },
] as const) {
  test(`acceptance 8: with ${purchases}, two chapters are listed, a swipe turns a page and reopening returns to it`, async ({
    page,
    account,
    signIn,
  }) => {
    await account.setEntitlement({kind: 'book'});
    for (const pillId of pillIds) {
      await account.setEntitlement({kind: 'pill', pillId});
    }
    await signIn();
    await openBook(page);
    await expect(page.getByRole('button', {name: /^Chapter \d/})).toHaveCount(
      2,
    );
    await openChapter(page, 1);
    await expect(getCurrentPage(page)).not.toContainText(expectedText);

    await swipeToNextPage(page);
    await expect(getCurrentPage(page)).toContainText(expectedText);

    await page.reload();
    await openBook(page);
    await pressButton(page, 'Continue reading');
    await expect(getCurrentPage(page)).toContainText(expectedText);
  });
}

test('ten fast swipes turn ten pages', async ({page, account, signIn}) => {
  await account.setEntitlement({kind: 'allAccess'});
  await page.setViewportSize({width: 320, height: 568});
  await signIn();
  await openBook(page);
  await openChapter(page, 1);
  await waitForPagination(page);

  for (let swipeIndex = 0; swipeIndex < 10; swipeIndex++) {
    await swipeToNextPage(page, 2);
  }

  await expect(getCurrentPage(page).getByText(/^10 of \d+$/)).toBeVisible();
});

test.describe('with Reduce Motion', () => {
  test.beforeEach(async ({page, account, signIn}) => {
    await account.setEntitlement({kind: 'book'});
    await page.emulateMedia({reducedMotion: 'reduce'});
    await signIn();
    await openBook(page);
    await openChapter(page, 1);
  });

  test('a dragged page fades', async ({page}) => {
    await startDrag(page, [0.9, 0.8], [0.5, 0.8]);

    await expect(getCurrentPage(page).locator('..')).toHaveCSS(
      'opacity',
      '0.75',
    );
  });

  test('a button on a page that is fading out ignores taps', async ({page}) => {
    await pressButton(page, 'Next page');
    const unlockButton = getCurrentPage(page).getByRole('button', {
      name: 'Unlock Love',
    });
    const {x, y, width, height} = (await unlockButton.boundingBox())!;

    await pressButton(page, 'Next page');
    await page.mouse.click(x + width / 2, y + height / 2);

    await expect(
      getCurrentPage(page).getByText('Career').first(),
    ).toBeVisible();
  });
});

test('tapping through a chapter shows each word once and unclipped', async ({
  page,
  account,
  signIn,
}) => {
  await account.setEntitlement({kind: 'allAccess'});
  const {chapters} = (await account.api.get<Book>('/book')).data;
  const {body} = (
    await account.api.get<ChapterBody>(`/book/chapters/${chapters[0].id}`)
  ).data;
  await signIn();
  await openBook(page);
  await openChapter(page, 1);
  await waitForPagination(page);
  const words: string[] = [];

  for (
    let pageNumber = 1, pageCount = 1;
    pageNumber <= pageCount;
    pageNumber++
  ) {
    await pressButton(page, 'Next page');
    const footer = getCurrentPage(page).getByText(
      new RegExp(`^${pageNumber} of \\d+$`),
    );
    pageCount = Number((await footer.innerText()).split(' ')[2]);
    words.push(...(await listVisibleWords(page)));
  }

  expect(words).toEqual(body.match(/\p{L}+/gu));
});

test('the summary card is free and shares at 1080×1920', async ({
  page,
  signIn,
}) => {
  await signIn();
  await pressButton(page, /^Eight sides of me/);

  await pressButton(page, 'Share as image');

  const {content} = await downloadSharedFile(page);
  expect([content.readUInt32BE(16), content.readUInt32BE(20)]).toEqual([
    1080, 1920,
  ]);
});
