import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { type PreviewPhone, TECH_EMAIL } from './support/PreviewPhone';

const TASK_CHECKBOX = { name: 'Pretest elevator recall' };

async function signOut(phone: PreviewPhone) {
  await phone.openTab('Settings');
  await phone.pressButton('Sign out');
  await phone.pressButton('Yes, sign out');
}

test('unlocking after a reload opens the last screen', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openTab('Settings');
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  page.once('dialog', (prompt) => prompt.dismiss());
  await page.reload();
  await expect(phone.getText('Not unlocked')).toBeVisible();
  page.once('dialog', (prompt) => prompt.accept());

  await phone.pressButton('Unlock');

  await expect(phone.getText('Luis Ortega')).toBeVisible();
});

test('work saved offline outlasts a sign-out and then syncs', async ({ phone, otherPhone }) => {
  await phone.signIn();
  await phone.openProjectTab('Tasks');
  await phone.setOnline(false);
  await phone.page.getByRole('checkbox', TASK_CHECKBOX).click();
  await phone.pressButton('Back');
  await signOut(phone);
  await phone.setOnline(true);

  await phone.signIn();

  await phone.waitUntilSynced();
  await otherPhone.signIn(TECH_EMAIL);
  await otherPhone.openProjectTab('Tasks');
  await otherPhone.page.getByRole('radio', { name: 'Done' }).click();
  await expect(otherPhone.page.getByRole('checkbox', TASK_CHECKBOX)).toBeChecked();
});
