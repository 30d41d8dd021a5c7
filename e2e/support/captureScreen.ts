import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './playwrightConfig';
import { ROOT_DIRECTORY } from '../../dev/topology/paths';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const MAX_CAPTURE_COUNT = 5;

/** Writes the page as it is now in dark, narrow and light, and checks both themes with axe. */
export async function captureScreen(page: Page, name: string) {
  const viewport = page.viewportSize() ?? PHONE_VIEWPORT;
  await page.emulateMedia({ colorScheme: 'dark' });
  await writeScreenshot(page, `${name}-dark`);
  await checkAccessibility(page, `${name}-dark`);

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(NARROW_VIEWPORT);
  await writeScreenshot(page, `${name}-narrow`);

  await page.setViewportSize(viewport);
  await writeScreenshot(page, `${name}-light`);
  await checkAccessibility(page, `${name}-light`);
}

// Captures until two images in a row are equal; the count is limited because a spinner never stops.
async function writeScreenshot(page: Page, name: string) {
  const options = {
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`),
    animations: 'disabled',
    fullPage: true,
  } as const;
  let previousImage = await page.screenshot(options);
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

async function checkAccessibility(page: Page, name: string) {
  // axe cannot run inside the frames that stand in for WebViews, since those allow no scripts.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, name).toEqual([]);
}
