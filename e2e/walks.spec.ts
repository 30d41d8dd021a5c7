import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { tagLocation, takePhotos } from './support/walkSteps';

const EDITED_TEXT = 'Two boxes by the elevator still need mud rings.';

test('a walk captured offline survives a reload and reaches the PM as an edited report', async ({
  phone,
  page,
  server,
}) => {
  await phone.signIn();
  await phone.openProjectTab('Walks');
  await phone.setOnline(false);

  await test.step('capture without signal, across a reload', async () => {
    await phone.pressButton('Start walk');
    await tagLocation(phone, 'North corridor');
    await takePhotos(phone, 2);
    await page.reload();
    await phone.openProjectTab('Walks');
    await phone.pressButton('Resume');
    await takePhotos(phone, 3, 2);
    await phone.pressButton('Finish');
    await expect(phone.getText('4 pending items')).toBeVisible();
    await page.reload();
  });

  await test.step('upload on reconnect', async () => {
    await phone.openProjectTab('Walks');
    await phone.pressButton(/^Walk at .*, Uploading/);
    await phone.setOnline(true);
    await expect(phone.getText('Ready')).toBeVisible();
  });

  await test.step('edit and send', async () => {
    await phone.pressButton('Edit');
    await page.getByLabel('Text of section 1').fill(EDITED_TEXT);
    await phone.pressButton('Save');
    await phone.pressButton('Send to PM');
    await expect(phone.getText('Sent to Dana Whitfield')).toBeVisible();
  });

  const emails = await server.listEmails();
  expect(emails).toHaveLength(1);
  const { html = '', attachments } = emails[0];
  expect(html).toContain(EDITED_TEXT);
  expect(html).toContain('This is a sample transcript');
  const referenceCounts = attachments
    .filter(({ mimeType }) => mimeType === 'image/jpeg')
    .map(({ contentId = '' }) => html.split(`cid:${contentId.slice(1, -1)}"`).length - 1);
  expect(referenceCounts).toEqual([1, 1, 1]);
});

test('a report that failed is drafted by a retry', async ({ phone, server }) => {
  await phone.signIn();
  await phone.openProjectTab('Walks');
  await server.setSwitches('failNextReport');
  await phone.pressButton('Start walk');
  await takePhotos(phone, 1);
  await phone.pressButton('Finish');
  await expect(phone.getText('Failed')).toBeVisible();

  await phone.pressButton('Try again');

  await expect(phone.getText('Ready')).toBeVisible();
});
