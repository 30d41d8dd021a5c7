import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { searchMarkers } from '../support/markerSteps';

const TITLE_SUFFIX = ' of the north patient tower and central utility plant, phase 2B';
const NAME_SUFFIX = ' de la Fuente-Montgomery';
const SUFFIXES_BY_KEY: Partial<Record<string, string>> = {
  assigneeName: NAME_SUFFIX,
  authorName: NAME_SUFFIX,
  caption: TITLE_SUFFIX,
  heading: TITLE_SUFFIX,
  label: '-NODE12-LOOP04-ADDRESS159',
  location: TITLE_SUFFIX,
  name: NAME_SUFFIX,
  siteCity: ' Industrial Park North',
  subject: TITLE_SUFFIX,
  title: TITLE_SUFFIX,
  userName: NAME_SUFFIX,
  weather: ', then freezing rain and gusts to 40 mph',
};

function lengthenValue(key: string, value: unknown) {
  return typeof value === 'string' ? value + (SUFFIXES_BY_KEY[key] ?? '') : value;
}

async function lengthenResponses(page: Page) {
  await page.route(/\/(me|projects|changes|conversations|articles)(\?|$)/, async (route) => {
    const text = await (await route.fetch()).text();
    await route.fulfill({ json: JSON.parse(text, lengthenValue) });
  });
}

test.beforeEach(async ({ phone, page }) => {
  await lengthenResponses(page);
  await phone.signIn();
  await phone.waitUntilSynced();
});

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('long text on the home tabs', async ({ phone, page }) => {
  for (const tabName of ['Projects', 'Assistant', 'Wiki', 'Settings']) {
    await phone.openTab(tabName);
    await captureScreen(page, `long-${tabName.toLowerCase()}`);
  }
});

test('long text in a project', async ({ phone, page }) => {
  test.slow();
  await phone.openProjectTab('Markers');
  await searchMarkers(phone, 'Mech. 206');
  const rowNamesByTab = {
    Markers: /^L2D005/,
    Walks: /^Level 2 rough-in/,
    RFIs: /^RFI 14/,
    Tasks: /^Firestop sleeves/,
    Logs: /Light snow/,
  };
  for (const [tabName, rowName] of Object.entries(rowNamesByTab)) {
    await phone.openTab(tabName);
    await captureScreen(page, `long-${tabName.toLowerCase()}`);
    await phone.pressButton(rowName);
    await captureScreen(page, `long-${tabName.toLowerCase()}-detail`);
    await phone.pressButton('Back');
  }
});
