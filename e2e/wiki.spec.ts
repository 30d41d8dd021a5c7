import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.signIn('noah@northline.example');
  await phone.openTab('Wiki');
});

test('an article found by its text opens offline after a reload', async ({ phone, page }) => {
  const article = page.getByTitle('Article', { exact: true }).contentFrame();
  await page.getByLabel('Search articles').fill('casework mirror');
  await expect(phone.getText('1 article')).toBeVisible();
  await phone.pressButton(/^Device mounting heights/);
  await expect(article.getByRole('table')).toBeVisible();
  await phone.setOnline(false);

  await page.reload();

  await phone.openTab('Wiki');
  await phone.pressButton(/^Device mounting heights.*On this phone/);
  await expect(article.getByText('46 in. to the handle')).toBeVisible();
});

test('the content security policy blocks an image in an article', async ({
  phone,
  page,
  server,
}) => {
  const imageUrl = `${server.url}/tracker.png`;
  await page.route('**/wiki/articles/*', async (route) => {
    const article = await (await route.fetch()).json();
    await route.fulfill({ json: { ...article, bodyHtml: `<img src="${imageUrl}">` } });
  });
  const violation = page.waitForEvent('console', (message) => message.text().includes(imageUrl));

  await phone.pressButton(/^Lift safety/);

  expect((await violation).text()).toContain('Content Security Policy');
});
