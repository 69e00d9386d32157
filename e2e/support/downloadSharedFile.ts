import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';

/** Downloads the file in the preview's share sheet, then closes the sheet. */
export async function downloadSharedFile(
  page: Page,
): Promise<{fileName: string; content: Buffer}> {
  const shareSheet = page.getByRole('dialog', {name: 'Share sheet'});
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shareSheet.getByRole('link', {name: 'Download'}).click(),
  ]);
  await shareSheet.getByRole('button', {name: 'Close'}).click();

  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}
