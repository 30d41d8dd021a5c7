import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { type PreviewPhone, TECH_EMAIL } from './support/PreviewPhone';

const LOG_LABEL = /Luis Ortega · Crew of 5 · Overcast, 35°F/;

async function reloadLogs(phone: PreviewPhone) {
  await phone.page.reload();
  await phone.openProjectTab('Logs');
}

async function syncPhones(sourcePhone: PreviewPhone, targetPhone: PreviewPhone) {
  await expect(sourcePhone.getButton(/^Sync status: Offline · \d waiting/)).toBeVisible();
  await reloadLogs(sourcePhone);
  await sourcePhone.setOnline(true);
  await sourcePhone.waitUntilSynced();
  await reloadLogs(targetPhone);
  await targetPhone.waitUntilSynced();
}

test('a log written, edited and deleted offline reaches a teammate each time', async ({
  phone,
  page,
  otherPhone,
}) => {
  test.slow();
  await Promise.all([phone.signIn(), otherPhone.signIn(TECH_EMAIL)]);
  await phone.openProjectTab('Logs');

  await test.step('write', async () => {
    await phone.setOnline(false);
    await phone.pressButton('New log');
    await phone.pressButton('Increase crew');
    await page.getByLabel('Weather').fill('35°F');
    await page.getByLabel('Conditions').selectOption('Overcast');
    await page.getByLabel('Notes', { exact: true }).fill('Lift was late.');
    await phone.pressButton('Take a photo');
    await expect(phone.getButton('Remove photo 1')).toBeVisible();
    await phone.pressButton('Save');

    await syncPhones(phone, otherPhone);

    await otherPhone.pressButton(LOG_LABEL);
    await expect(otherPhone.getText('Lift was late.')).toBeVisible();
    await expect(otherPhone.getButton('Open photo 1 of 1').locator('img')).toBeVisible();
  });

  await test.step('edit', async () => {
    await phone.setOnline(false);
    await phone.pressButton(LOG_LABEL);
    await phone.pressButton('Edit log');
    await page.getByLabel('Notes', { exact: true }).fill('Lift came at noon.');
    await phone.pressButton('Save');

    await syncPhones(phone, otherPhone);

    await expect(otherPhone.getButton(LOG_LABEL)).toContainText('Lift came at noon.');
  });

  await test.step('delete', async () => {
    await phone.setOnline(false);
    await phone.pressButton(LOG_LABEL);
    await phone.pressButton('Delete log');
    await phone.pressButton('Delete');

    await syncPhones(phone, otherPhone);

    await expect(otherPhone.getButton(/Light snow/)).toBeVisible();
    await expect(otherPhone.getButton(LOG_LABEL)).toBeHidden();
  });
});
