import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { type PreviewPhone, TECH_EMAIL } from './support/PreviewPhone';

async function openAllTasks(phone: PreviewPhone, email?: string) {
  await phone.signIn(email);
  await phone.openProjectTab('Tasks');
  await phone.page.getByRole('radio', { name: /^Everyone/ }).click();
}

test('a task checked offline reaches a teammate after reconnecting', async ({
  phone,
  otherPhone,
}) => {
  await openAllTasks(phone);
  await phone.setOnline(false);
  await phone.page.getByRole('checkbox', { name: 'Pretest elevator recall' }).click();
  await expect(phone.getButton('Sync status: Offline · 1 waiting')).toBeVisible();

  await phone.setOnline(true);

  await phone.waitUntilSynced();
  await openAllTasks(otherPhone, TECH_EMAIL);
  await expect(
    otherPhone.page.getByRole('checkbox', { name: 'Pretest elevator recall' }),
  ).toBeChecked();
});

test('a comment saved offline survives a reload and reaches a teammate', async ({
  phone,
  otherPhone,
}) => {
  await openAllTasks(phone);
  await phone.setOnline(false);
  await phone.pressButton(/^Order bases/);
  await phone.pressButton('Comment');
  await phone.page.getByLabel('Your comment').fill('We need 40 more.');
  await phone.pressButton('Save');
  await expect(phone.getText('Waiting')).toBeVisible();
  await phone.page.reload();

  await phone.setOnline(true);

  await phone.waitUntilSynced();
  await openAllTasks(otherPhone, TECH_EMAIL);
  await otherPhone.pressButton(/^Order bases/);
  await expect(otherPhone.getText('We need 40 more.')).toBeVisible();
});
