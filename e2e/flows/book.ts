import type {Locator, Page} from '@playwright/test';

import {pressButton} from './quiz';

/** A point as fractions of the viewport's width and height. */
type RelativePoint = [x: number, y: number];

export function openBook(page: Page): Promise<void> {
  return pressButton(page, /^Your book,/);
}

export function getCurrentPage(page: Page): Locator {
  return page.getByTestId('current-page');
}

/** Opens a chapter from the Book screen. */
export async function openChapter(page: Page, order: number): Promise<void> {
  await pressButton(page, new RegExp(`^Chapter ${order} `));
  await getCurrentPage(page).waitFor();
}

export function movePointer(
  page: Page,
  [x, y]: RelativePoint,
  stepCount = 8,
): Promise<void> {
  const {width, height} = page.viewportSize()!;
  return page.mouse.move(x * width, y * height, {steps: stepCount});
}

/** Leaves the pointer pressed at `end`. */
export async function startDrag(
  page: Page,
  start: RelativePoint,
  end: RelativePoint,
  stepCount?: number,
): Promise<void> {
  await movePointer(page, start, 1);
  await page.mouse.down();
  await movePointer(page, end, stepCount);
}

export async function swipeToNextPage(
  page: Page,
  stepCount?: number,
): Promise<void> {
  await startDrag(page, [0.9, 0.8], [0.25, 0.75], stepCount);
  await page.mouse.up();
}
