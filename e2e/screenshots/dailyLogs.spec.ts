import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('daily log list, detail and editor', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openProjectTab('Logs');
  await phone.waitUntilSynced();
  await captureScreen(page, 'logs');
  await phone.pressButton(/Light snow/);
  await captureScreen(page, 'log-detail');
  await phone.pressButton('Delete log');
  await captureScreen(page, 'log-delete');
  await phone.pressButton('Cancel');
  await phone.pressButton('Edit log');
  await phone.pressButton('Increase crew');
  await captureScreen(page, 'log-editor');

  await page.reload();
  await phone.openProjectTab('Logs', 'Municipal Hangar 4');
  await expect(phone.getText('No daily logs yet')).toBeVisible();
  await captureScreen(page, 'logs-empty');
  await phone.setOnline(false);
  await phone.pressButton('New log');
  await page.getByLabel('Weather').fill('Freezing rain until noon, '.repeat(8));
  await captureScreen(page, 'log-editor-error');
  await page.getByLabel('Weather').fill('Freezing rain until noon, then gusts to 40 mph, 29°F');
  await phone.pressButton('Save');
  await expect(phone.getText('Waiting')).toBeVisible();
  await captureScreen(page, 'logs-offline');
});

test('photos of a daily log', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openProjectTab('Logs', 'Municipal Hangar 4');
  await phone.pressButton('New log');
  await phone.denyPermission('camera');
  await phone.pressButton('Take a photo');
  await phone.getButton('Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'log-editor-camera-denied');

  await phone.pressButton('Open settings');
  for (let photoCount = 1; photoCount <= 20; photoCount += 1) {
    await phone.pressButton('Take a photo');
    await expect(phone.getButton(`Remove photo ${photoCount}`)).toBeEnabled();
  }
  await phone.getButton('Discard draft').scrollIntoViewIfNeeded();
  await captureScreen(page, 'log-editor-photo-limit');

  await phone.pressButton('Discard draft');
  await captureScreen(page, 'log-editor-discard');
});
