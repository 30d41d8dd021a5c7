import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getSamplePath } from '../support/OfficeBrowser';
import { PM_EMAIL } from '../support/PreviewPhone';

const PLAN_SET_PATH = getSamplePath('plan-set.pdf');

function buildTextFile(name: string, ...lines: string[]) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(lines.join('\n')) };
}

/** Keeps the next progress page open until it is reloaded. */
function blockProgressPolling(page: Page) {
  return page.route('**/job-progress.js', (route) => route.abort(), { times: 1 });
}

test.beforeEach(({ office }) => office.signIn(PM_EMAIL));

test('plan import, and the sheet limit of the assistant', async ({ office }) => {
  const { page } = office;
  test.slow();
  await office.followLinks(/^Harbor Point Garage/, 'Plans', 'Upload plans');
  await captureScreen(page, 'office-plan-upload');
  await office.uploadPlans(buildTextFile('truncated.pdf', '%PDF-1.7'));
  await captureScreen(page, 'office-plan-upload-error');
  await blockProgressPolling(page);
  await office.uploadPlans([PLAN_SET_PATH, PLAN_SET_PATH]);
  await captureScreen(page, 'office-plan-progress');
  await page.reload();
  await office.waitForReview();
  await captureScreen(page, 'office-plan-review');
  await office.pressButton('Save sheets');
  await captureScreen(page, 'office-plan-review-error');
  for (const pageIndex of [3, 4, 5]) {
    await page.getByLabel('Sheet number').nth(pageIndex).fill(`FA-20${pageIndex}`);
  }
  await office.pressButton('Save sheets');

  await office.followLinks('Assistant');
  await page.getByLabel('Advanced').check();
  await page.getByLabel('Project').selectOption('Harbor Point Garage');
  for (const sheetNumber of ['FA-101', 'FA-102', 'FA-103', 'FA-203', 'FA-204']) {
    await page.getByLabel(sheetNumber).check();
  }
  await expect(page.getByLabel('FA-205')).toBeDisabled();
  await captureScreen(page, 'office-assistant-sheet-limit');
});

test('plan upload in progress', async ({ office }) => {
  await office.followLinks(/^Harbor Point Garage/, 'Plans', 'Upload plans');
  // Chromium takes no screenshot during a navigation. After a 204 it keeps the submitting page.
  await office.page.route('**/plans/import', (route) => route.fulfill({ status: 204 }));
  await office.uploadPlans(PLAN_SET_PATH);
  await expect(office.page.getByRole('progressbar', { name: /^Uploading/ })).toBeVisible();
  await captureScreen(office.page, 'office-plan-uploading');
});

test('failed plan import', async ({ office }) => {
  const buffer = readFileSync(getSamplePath('photos/box-set.jpg')).subarray(0, 4000);
  await office.followLinks(/^Municipal Hangar/, 'Upload plans');
  await office.uploadPlans({ name: 'truncated.jpg', mimeType: 'image/jpeg', buffer });
  await expect(office.getButton('Upload other files')).toBeVisible();
  await captureScreen(office.page, 'office-plan-failure');
});

test('device import', async ({ office }) => {
  const { page } = office;
  test.slow();
  await office.followLinks(/^Cedar Ridge Medical/, 'Import devices');
  await captureScreen(page, 'office-device-upload');
  await office.uploadDeviceList(buildTextFile('list.csv', 'Label,Type', 'A1,', 'A1,', ',Strobe'));
  await captureScreen(page, 'office-device-upload-error');
  await blockProgressPolling(page);
  await office.uploadDeviceList(getSamplePath('device-list.csv'));
  await captureScreen(page, 'office-device-progress');
  await page.reload();
  await office.waitForReview();
  await captureScreen(page, 'office-device-review');
  await office.followLinks('Cancel', 'Import devices');
  await office.uploadDeviceList(
    buildTextFile(
      'addendum.csv',
      'Label;Type;Location',
      'EXAM;Smoke detector;Exam rooms',
      'L4D001;Heat detector;Penthouse',
    ),
  );
  await office.waitForReview();
  await captureScreen(page, 'office-device-review-ambiguous');
  await office.pressButton('Save 2 devices');
  await captureScreen(page, 'office-devices-unplaced');
  await office.followLinks('EXAM');
  await captureScreen(page, 'office-device-unplaced');
  await office.followLinks('Devices', 'Start placing');
  await page.getByRole('group', { name: 'Sheet FA-101' }).click();
  await captureScreen(page, 'office-device-position');
});
