import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('settings, storage and lock', async ({ phone, page }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await phone.openTab('Settings');
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch').click();
  await captureScreen(page, 'settings');
  await phone.pressButton('Sign out');
  await captureScreen(page, 'settings-sign-out');
  await phone.pressButton('Cancel');
  await phone.pressButton('Storage used');
  await captureScreen(page, 'storage');
  page.once('dialog', (prompt) => prompt.dismiss());
  await page.reload();
  await expect(phone.getText('Not unlocked')).toBeVisible();
  await captureScreen(page, 'lock');

  page.on('dialog', (prompt) => prompt.dismiss());
  await phone.pressButton('Unlock');
  await expect(phone.getText(/^1 attempt left/)).toBeVisible();
  await phone.pressButton('Unlock');
  await expect(phone.getText('Sign in again')).toBeVisible();
  await captureScreen(page, 'sign-in-again');
});

test('recovery', async ({ phone, page }) => {
  await page.evaluate(() => localStorage.setItem('phone/theme', 'unreadable'));
  await page.reload();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'recovery');
});
