import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { TECH_EMAIL } from './support/PreviewPhone';

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await phone.openProjectTab('RFIs');
  await phone.waitUntilSynced();
});

test('an RFI raised, responded to and answered offline reaches a teammate', async ({
  phone,
  page,
  otherPhone,
}) => {
  await phone.setOnline(false);
  await phone.pressButton('New RFI');
  await phone.pressButton('Use this spot');
  await page.getByLabel('Subject').fill('Beam in the way');
  await page.getByLabel('Question').fill('May we mount below it?');
  await phone.pressButton('Raise RFI');
  await phone.pressButton('Respond');
  await page.getByLabel('Your response').fill('The engineer agreed on site.');
  await phone.pressButton('Take a photo');
  await expect(phone.getButton('Remove photo 1')).toBeEnabled();
  await phone.pressButton('Save');
  await phone.pressButton(/^Change status/);
  await page.getByRole('checkbox', { name: /^Answered/ }).click();
  await expect(phone.getButton('Change status, now Answered')).toBeVisible();
  await page.reload();

  await phone.setOnline(true);

  await phone.waitUntilSynced();
  await otherPhone.signIn(TECH_EMAIL);
  await otherPhone.openProjectTab('RFIs');
  await otherPhone.page.getByRole('radio', { name: /^Answered/ }).click();
  await otherPhone.pressButton(/^RFI 16, Beam in the way/);
  await expect(otherPhone.getText('The engineer agreed on site.')).toBeVisible();
  await expect(otherPhone.getButton('Open photo 1 of 1').locator('img')).toBeVisible();
});

test('a response deleted offline stays deleted after syncing', async ({ phone, page }) => {
  await page.getByRole('radio', { name: /^Answered/ }).click();
  await phone.setOnline(false);
  await phone.pressButton(/Pull station covers.*2 responses$/);
  await phone.pressButton(/^Delete response from Sam/);
  await phone.pressButton('Delete');
  await phone.pressButton('Back');

  await phone.setOnline(true);

  await phone.waitUntilSynced();
  await expect(phone.getButton(/Pull station covers.*1 response$/)).toBeVisible();
});

test('a double tap sends one email with a response that was written offline', async ({
  phone,
  page,
  server,
}) => {
  await phone.setOnline(false);
  await phone.pressButton(/^RFI 14/);
  await phone.pressButton('Respond');
  await page.getByLabel('Your response').fill('Clearance is <b>3 in.</b>');
  await phone.pressButton('Save');
  await phone.pressButton('Email');
  await page.getByRole('checkbox', { name: /^Priya Nair/ }).click();
  await phone.pressButton('Add an email address');
  await page.getByRole('textbox', { name: 'Email address' }).fill('inspector@city.example');
  await phone.pressButton('Add');
  await phone.setOnline(true);

  await phone.getButton('Send').dblclick();

  await expect(phone.getText('Emailed to Priya Nair, inspector@city.example')).toBeVisible();
  const emails = (await server.listEmails()).filter(({ subject }) => subject?.includes('RFI 14'));
  expect(emails).toHaveLength(1);
  expect(emails[0].html).toContain('Clearance is &lt;b&gt;3 in.&lt;/b&gt;');
});
