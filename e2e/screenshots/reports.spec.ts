import { expect } from '@playwright/test';

import type { ProjectChanges, WalkRecord } from '../../src/api/generated/schema';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { PreviewPhone } from '../support/PreviewPhone';
import { takePhotos } from '../support/walkSteps';

const NO_REPORT = { report: null, reportVersion: 0 };

// States that are too brief to capture, or that need a failing mail server.
const WALK_STATES: [name: string, expectedText: string, fields: Partial<WalkRecord>][] = [
  [
    'missing-file',
    'Continue without it',
    { ...NO_REPORT, status: 'uploading', missingMediaIds: ['missing'] },
  ],
  ['drafting', 'Writing the report', { ...NO_REPORT, status: 'drafting' }],
  ['failed', 'Write it myself', { ...NO_REPORT, status: 'failed', draftFailureCount: 3 }],
  ['sending', 'Sending', { sendStatus: 'sending' }],
  ['send-failed', 'The report was not sent', { sendStatus: 'failed' }],
  ['send-unconfirmed', 'The report may have been sent', { sendStatus: 'unconfirmed' }],
];

async function openReport(phone: PreviewPhone) {
  await phone.signIn();
  await phone.openProjectTab('Walks');
  await phone.pressButton(/^Level 2 rough-in/);
}

test('report, editor, conflict and confirmation', async ({ phone, page, otherPhone }) => {
  test.slow();
  await openReport(phone);
  await expect(phone.getButton(/^Open photo 1/).locator('img')).toBeVisible();
  await captureScreen(page, 'report');
  await Promise.all([page.waitForEvent('download'), phone.pressButton('Share PDF')]);

  await phone.pressButton('Edit');
  await captureScreen(page, 'report-editor');
  await page.getByLabel('Text of section 1').fill('Boxes are set. Two still need mud rings.');
  await phone.pressButton('Play narration of North corridor');
  await expect(phone.getText(/^Stop 0:0/)).toBeVisible();
  await phone.getButton(/^Edit photo 1/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-editor-section');
  await phone.pressButton(/^Edit photo 1/);
  await captureScreen(page, 'report-editor-photo');
  await phone.pressButton('Done');
  await phone.pressButton('Options for section 2');
  await captureScreen(page, 'report-editor-menu');
  await phone.pressButton('Close');

  await phone.setOnline(false);
  await phone.pressButton('Save');
  await captureScreen(page, 'report-offline');
  await openReport(otherPhone);
  await otherPhone.pressButton('Edit');
  await otherPhone.page.getByLabel('Summary').fill('Level 2 is ready for inspection.');
  await Promise.all([otherPhone.page.waitForResponse(/\/report$/), otherPhone.pressButton('Save')]);
  await phone.setOnline(true);
  await expect(phone.getText('Level 2 is ready for inspection.')).toBeVisible();
  await captureScreen(page, 'report-conflict');
  await phone.pressButton('Compare');
  await page.getByRole('radio', { name: /ready for inspection/ }).click();
  await captureScreen(page, 'report-conflict-choice');
  await page.getByRole('radio', { name: /mud rings/ }).click();
  await phone.pressButton('Continue');
  await phone.pressButton('Save');

  await phone.pressButton('Send to PM');
  await expect(phone.getButton('View report')).toBeVisible();
  await captureScreen(page, 'report-sent-confirmation');
  await phone.pressButton('View report');
  await captureScreen(page, 'report-sent');
});

test('report without a PM', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openProjectTab('Walks', 'Foundry Lofts');
  await phone.pressButton(/^Third floor corridor/);
  await expect(phone.getText(/^This project has no PM/)).toBeVisible();
  await captureScreen(page, 'report-no-pm');
});

test('report in each status', async ({ phone, page }) => {
  test.slow();
  let walkFields: Partial<WalkRecord> = {};
  await page.route(/\/changes/, async (route) => {
    const response = await route.fetch({ url: route.request().url().split('?')[0] });
    const changes: ProjectChanges = await response.json();
    changes.project.pmUserId ??= 'pm';
    changes.collections.walks.forEach((walk) => Object.assign(walk, walkFields));
    await route.fulfill({ json: { ...changes, cursor: 'stale' } });
  });
  await phone.signIn();
  for (const [name, expectedText, fields] of WALK_STATES) {
    walkFields = { recipientName: 'Dana Whitfield', ...fields };
    await page.reload();
    await phone.openProjectTab('Walks', 'Foundry Lofts');
    await phone.waitUntilSynced();
    await phone.pressButton(/^(Third floor corridor|Walk at)/);
    await expect(phone.getText(expectedText)).toBeVisible();
    await captureScreen(page, `report-${name}`);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await phone.pressButton('Back');
  await phone.setOnline(false);
  await phone.pressButton('Start walk');
  await takePhotos(phone, 2);
  await phone.pressButton('Finish');
  await expect(phone.getText('3 pending items')).toBeVisible();
  await captureScreen(page, 'report-uploading');
});
