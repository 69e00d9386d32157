import type {Page} from '@playwright/test';

import type {Session} from '../../src/shared/api/generated';

export async function openWithSession(
  page: Page,
  {user, token}: Session,
  previewUrl: string,
): Promise<void> {
  // An init script would store the session again after a sign-out and a reload.
  const blankUrl = new URL('/blank', previewUrl).href;
  await page.route(
    blankUrl,
    route => route.fulfill({contentType: 'text/html'}),
    {times: 1},
  );
  await page.goto(blankUrl);
  await page.evaluate(
    credentials => localStorage.setItem('session', credentials),
    JSON.stringify({userId: user.id, token}),
  );
  await page.goto(previewUrl);
}
