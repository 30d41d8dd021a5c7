import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getSamplePath } from './support/OfficeBrowser';
import { ADMIN_EMAIL } from './support/PreviewPhone';

const MEGABYTE = 1024 * 1024;
const REFUSED_SELECTIONS = [
  { fileCount: 21, byteCount: 1, message: 'Choose up to 20 photos.' },
  { fileCount: 1, byteCount: 25 * MEGABYTE + 1, message: 'duct.jpg is over 25 MB.' },
];

test.beforeEach(({ office }) => office.signIn(ADMIN_EMAIL));

for (const { fileCount, byteCount, message } of REFUSED_SELECTIONS) {
  test(`the photo field says "${message}" before any upload`, async ({ office }) => {
    const file = { name: 'duct.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(byteCount) };
    const photoInput = office.page.getByLabel('Photos');
    await office.followLinks(/^Cedar Ridge Medical/, 'RFIs', /^RFI 14/);

    await photoInput.setInputFiles(Array.from({ length: fileCount }, () => file));

    await expect(photoInput).toHaveJSProperty('validationMessage', message);
  });
}

test('an RFI response needs no photo', async ({ office }) => {
  await office.followLinks(/^Cedar Ridge Medical/, 'RFIs', /^RFI 14/);

  await office.submitForm('Add response', { 'Your response': 'Move it west.' });

  await expect(office.page.getByRole('article').last()).toContainText('Move it west.');
});

test('leaving an edited plan review asks first', async ({ office }) => {
  await office.followLinks(/^Municipal Hangar/, 'Upload plans');
  await office.uploadPlans(getSamplePath('photos/box-set.jpg'));
  await office.waitForReview();
  await office.page.getByLabel('Sheet number').fill('FA-900');
  const dialogTypes: string[] = [];
  office.page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await office.followLinks('Devices');

  expect(dialogTypes).toEqual(['beforeunload']);
});

test('a password link is copied to the clipboard', async ({ office }) => {
  await office.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await office.followLinks('People', /^Sam Kerr/);
  await office.pressButton('Get a link to pass on');

  await office.pressButton('Copy link');

  await expect
    .poll(() => office.page.evaluate(() => navigator.clipboard.readText()))
    .toContain('/auth/set-password?token=');
});
