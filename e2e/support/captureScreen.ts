import path from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, type CDPSession, type Page} from '@playwright/test';

import {SMALL_PHONE, STANDARD_PHONE} from './phones';

const OUTPUT_DIRECTORY = path.join(
  import.meta.dirname,
  '../../build/screenshots',
);

/** Resolves when the DOM is unchanged for 10 frames, or after 90 frames of a looping animation. */
function waitUntilStable(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      stableFrameCount = 0;
    });
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });

    for (
      let frameCount = 0;
      frameCount < 90 && stableFrameCount < 10;
      frameCount++
    ) {
      await new Promise(requestAnimationFrame);
      stableFrameCount++;
    }
    observer.disconnect();
  });
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens for cross-origin frames.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Ends on the standard phone in the light theme, as every test begins. */
export async function captureScreen(
  page: Page,
  cdpSession: CDPSession,
  name: string,
): Promise<void> {
  for (const {viewport, insets} of [SMALL_PHONE, STANDARD_PHONE]) {
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize(viewport);

    for (const colorScheme of ['dark', 'light'] as const) {
      const fileName = `${name}.${colorScheme}.${viewport.width}.png`;
      await page.emulateMedia({colorScheme});
      await waitUntilStable(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        animations: 'disabled',
      });

      expect
        .soft(
          await findAccessibilityViolations(page),
          `axe findings in ${fileName}`,
        )
        .toEqual([]);
    }
  }
}
