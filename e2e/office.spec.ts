import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { createCompany, extractUrl, waitForEmail } from './support/accountSteps';
import { test } from './support/fixtures';
import { getSamplePath, type OfficeBrowser } from './support/OfficeBrowser';

const FIRST_ADMIN_EMAIL = 'alex@granite.example';
const INVITED_EMAIL = 'jo@granite.example';
const MAX_PIN_DISTANCE = 0.015;
// At this size a whole sheet is in view, and no two pins merge into a cluster.
const UNCLUSTERED_VIEWPORT = { width: 3700, height: 2800 };

async function createProjectFromSamples(office: OfficeBrowser) {
  await office.followLinks('Projects', 'New project');
  await office.page.getByLabel('Jo Park').check();
  await office.submitForm('Create project', { 'Project name': 'Clinic', 'Site city': 'Boise' });
  await office.followLinks('Upload plans');
  await office.uploadPlans(getSamplePath('plan-set.pdf'));
  await office.waitForReview();
  await office.pressButton('Save sheets');
  await office.followLinks('Import devices');
  await office.uploadDeviceList(getSamplePath('device-list.csv'));
  await office.waitForReview();
  await office.pressButton('Save 328 devices');
}

function readExpectedPositions() {
  const [, ...lines] = readFileSync(getSamplePath('device-positions.csv'), 'utf8')
    .trim()
    .split('\n');
  return lines
    .map((line) => line.split(','))
    .map(([label, sheetNumber, x, y]) => ({ label, sheetNumber, x: Number(x), y: Number(y) }));
}

/** Returns the center of each pin on the screen, in fractions of the sheet. */
async function measurePins(page: Page, sheetNumber: string) {
  const sheetPicker = page.getByRole('combobox', { name: 'Sheet' });
  const option = sheetPicker.locator('option', { hasText: sheetNumber });
  await sheetPicker.selectOption(await option.getAttribute('value'));
  const plan = page.getByRole('img', { name: `Plan ${sheetNumber}` });
  const pins = page.getByRole('button', { name: /, Not started$/ });
  await expect(plan).toBeVisible();
  await expect(pins.first()).toBeVisible();
  const positions = await pins.evaluateAll(
    (elements, sheet) =>
      elements.map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return {
          label: element.ariaLabel?.split(',')[0],
          x: (x + width / 2 - sheet.x) / sheet.width,
          y: (y + height / 2 - sheet.y) / sheet.height,
        };
      }),
    (await plan.boundingBox())!,
  );
  return positions.map((position) => ({ ...position, sheetNumber }));
}

test('the invited tech of a new company sees each imported device at its position', async ({
  server,
  office,
  phone,
  page,
}) => {
  test.slow();
  await office.setPassword(await createCompany(server, FIRST_ADMIN_EMAIL));
  await office.signIn(FIRST_ADMIN_EMAIL);
  await office.followLinks('Invite your crew');
  await office.submitForm('Send invitation', { Name: 'Jo Park', 'Work email': INVITED_EMAIL });
  await createProjectFromSamples(office);
  await office.setPassword(extractUrl((await waitForEmail(server, INVITED_EMAIL)).text));

  await phone.signIn(INVITED_EMAIL);
  await phone.openProjectTab('Markers', 'Clinic');
  await page.setViewportSize(UNCLUSTERED_VIEWPORT);
  await phone.pressButton('Plan');

  const pins = [
    ...(await measurePins(page, 'FA-101')),
    ...(await measurePins(page, 'FA-102')),
    ...(await measurePins(page, 'FA-103')),
  ];
  expect(pins).toHaveLength(328);
  for (const { label, sheetNumber, x, y } of readExpectedPositions()) {
    const pin = pins.find((candidate) => candidate.label === label)!;
    expect(pin, label).toMatchObject({ sheetNumber });
    expect(Math.hypot(pin.x - x, pin.y - y), label).toBeLessThanOrEqual(MAX_PIN_DISTANCE);
  }
});
