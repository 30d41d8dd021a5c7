import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sync', async ({ phone, page }) => {
  const refusal = { status: 410, json: { code: 'record_deleted', detail: 'The task was deleted' } };
  await page.route('**/comments', (route) => route.fulfill(refusal));
  await phone.signIn();
  await phone.pressButton('Sync status: Synced');
  await captureScreen(page, 'sync-empty');

  await phone.pressButton('Back');
  await phone.openProjectTab('Tasks');
  await phone.pressButton(/^Firestop sleeves/);
  await phone.pressButton('Comment');
  await page.getByLabel('Your comment').fill('Both sleeves are packed and labeled.');
  await phone.pressButton('Save');
  await expect(phone.getButton('Sync status: 1 not sent')).toBeVisible();
  await phone.setOnline(false);
  await phone.pressButton('Mark done');
  await phone.pressButton(/^Sync status/);
  await captureScreen(page, 'sync-offline');
  await phone.pressButton('View');
  await phone.pressButton('Discard');
  await captureScreen(page, 'sync-discard');
});
