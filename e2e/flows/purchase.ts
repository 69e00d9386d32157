import type {Page} from '@playwright/test';

import type {FakeOutcome} from '../../dev/fakes/billing';
import {openCard, openPill, pressButton} from './quiz';

export function setStoreOutcome(
  page: Page,
  outcome: FakeOutcome,
): Promise<void> {
  return page.evaluate(value => window.fakeBilling.setOutcome(value), outcome);
}

/** Opens the Paywall from Home through a pill's locked set 2. */
export async function openLockedSet(
  page: Page,
  pillTitle: string,
): Promise<void> {
  await openPill(page, pillTitle);
  await pressButton(page, /^Set 2.*Locked/);
}

/** Opens the Paywall from Home through Settings. */
export async function openPlans(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, /^(See plans|Change plan)/);
}

/** Opens the Paywall from Home, once another Rainbow slot is the day's free one. */
export async function openLockedMidday(page: Page): Promise<void> {
  await pressButton(page, /^Rainbow,/);
  await page.getByRole('tab', {name: 'Midday, locked'}).click();
  await pressButton(page, 'Get all three every day');
}

/** From Home, buys a pill through the card of its only played set, and opens the guide. */
export async function unlockGuide(
  page: Page,
  pillTitle: string,
): Promise<void> {
  await openCard(page, pillTitle);
  await pressButton(page, 'Open full guide');
  await pressButton(page, `Unlock ${pillTitle} for $2.99`);
  await pressButton(page, 'Read your guide');
}
