import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a user of a second company sees only its projects', async ({ phone }) => {
  await phone.signIn('mia@summit.example');

  await expect(phone.getText('Union Depot')).toBeVisible();
  await expect(phone.getText('Cedar Ridge Medical')).toBeHidden();
});

test('a user of an inactive company sees the inactive screen', async ({ phone }) => {
  await phone.signIn('owen@valley.example');

  await expect(phone.getText('Your company account is not active')).toBeVisible();
});

test('an expired access token is refreshed silently', async ({ phone, server }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  const refreshResponse = phone.page.waitForResponse('**/auth/refresh');
  await server.setSwitches('expireTokens');

  await phone.page.reload();

  expect((await refreshResponse).status()).toBe(200);
  await phone.waitUntilSynced();
});
