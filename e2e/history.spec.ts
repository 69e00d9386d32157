import type {Page} from '@playwright/test';

import {openPill, pressButton} from './flows/quiz';
import {expect, test} from './support';

const RESULT_COUNT = 45;
const OLDEST_ROW_NAME = / 1 Jan 2026,/;

async function openResultHistory(page: Page): Promise<void> {
  await openPill(page, 'Love');
  await pressButton(page, 'All your results');
}

async function scrollToOldestRow(page: Page): Promise<void> {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(
      page.getByRole('button', {name: OLDEST_ROW_NAME}),
    ).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
}

test.beforeEach(async ({account, signIn}) => {
  await account.setEntitlement({kind: 'pill', pillId: 'love'});
  for (let day = 1; day <= RESULT_COUNT; day++) {
    const submittedAt = new Date(Date.UTC(2026, 0, day, 12)).toISOString();
    await account.submitAttempt({pillId: 'love', submittedAt});
  }
  await signIn();
});

test('the oldest guide opens offline after the list was refreshed', async ({
  page,
  setOffline,
}) => {
  await openResultHistory(page);
  await scrollToOldestRow(page);
  await pressButton(page, OLDEST_ROW_NAME);
  await pressButton(page, 'Open full guide');
  await page.getByRole('heading', {name: 'Strengths'}).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await Promise.all([
    page.waitForResponse(/cursor=/),
    pressButton(page, 'All your results'),
  ]);

  await setOffline(true);
  await page.reload();
  await openResultHistory(page);
  await scrollToOldestRow(page);
  await pressButton(page, OLDEST_ROW_NAME);
  await pressButton(page, 'Open full guide');

  await expect(page.getByRole('heading', {name: 'Strengths'})).toBeVisible();
});
