import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const NO_PROJECTS_EMAIL = 'noah@northline.example';

const isListUrl = (url: URL) => url.pathname === '/wiki/articles';

test('wiki list, search and article', async ({ phone, page }) => {
  await phone.signIn(NO_PROJECTS_EMAIL);
  await phone.openTab('Wiki');
  await phone.pressButton(/^Device mounting heights/);
  await expect(page.frameLocator('iframe').getByRole('table')).toBeVisible();
  await captureScreen(page, 'wiki-article');
  await phone.pressButton('Back');
  await captureScreen(page, 'wiki');
  await page.getByLabel('Search articles').fill('stadium');
  await expect(phone.getText('No matches')).toBeVisible();
  await captureScreen(page, 'wiki-no-match');
  await phone.setOnline(false);
  await page.getByLabel('Search articles').fill('detector');
  await expect(phone.getButton(/Needs signal$/)).toBeVisible();
  await captureScreen(page, 'wiki-search-offline');
  await phone.pressButton(/Needs signal$/);
  await captureScreen(page, 'wiki-article-offline');
});

test('wiki loading, error and empty', async ({ phone, page }) => {
  let abortRequest = async () => {};
  await page.route(isListUrl, (route) => void (abortRequest = () => route.abort()));
  await phone.signIn(NO_PROJECTS_EMAIL);
  await phone.openTab('Wiki');
  await captureScreen(page, 'wiki-loading');
  await abortRequest();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'wiki-error');
  await page.route(isListUrl, (route) => route.fulfill({ json: [] }));
  await phone.pressButton('Try again');
  await expect(phone.getText('No articles yet')).toBeVisible();
  await captureScreen(page, 'wiki-empty');
});

test('removed article', async ({ phone, page }) => {
  const refusal = { status: 404, json: { code: 'not_found', detail: 'The article was deleted' } };
  await page.route('**/wiki/articles/*', (route) => route.fulfill(refusal));
  await phone.signIn(NO_PROJECTS_EMAIL);
  await phone.openTab('Wiki');
  await phone.pressButton(/^Device mounting heights/);
  await expect(phone.getText('No longer here')).toBeVisible();
  await captureScreen(page, 'wiki-article-removed');
});
