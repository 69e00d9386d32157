import type {Page} from '@playwright/test';

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

export function openPill(page: Page, pillTitle: string): Promise<void> {
  return pressButton(page, new RegExp(`^${pillTitle},`));
}

export async function answerQuestions(
  page: Page,
  {questionCount = 6, choiceIndex = 0} = {},
): Promise<void> {
  for (let index = 0; index < questionCount; index++) {
    await page.getByRole('radio').nth(choiceIndex).click();
    await pressButton(page, /^(Next|See my result)$/);
  }
}

/** Plays a pill's first set from Home. */
export async function completeFirstSet(
  page: Page,
  pillTitle: string,
): Promise<void> {
  await openPill(page, pillTitle);
  await pressButton(page, 'Play set 1');
  await answerQuestions(page);
}

/** Opens the card of a pill's only played set from Home. */
export async function openCard(page: Page, pillTitle: string): Promise<void> {
  await openPill(page, pillTitle);
  await pressButton(page, /You were/);
}
