import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('task list and detail', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openProjectTab('Tasks');
  await phone.waitUntilSynced();
  await captureScreen(page, 'tasks');
  await phone.pressButton(/^Firestop sleeves/);
  await captureScreen(page, 'task-detail');
  await phone.pressButton('Comment');
  await phone.pressButton('Save');
  await captureScreen(page, 'task-comment-error');
});

test('no tasks', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openProjectTab('Tasks', 'Municipal Hangar 4');
  await expect(phone.getText('Nothing on your list')).toBeVisible();
  await captureScreen(page, 'tasks-empty');
});
