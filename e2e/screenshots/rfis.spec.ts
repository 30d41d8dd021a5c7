import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { TECH_EMAIL } from '../support/PreviewPhone';

const LONG_SUBJECT =
  'Structural beam and two sprinkler mains cross the corridor where the smoke detector and the speaker strobe are shown';

// The dev mailer never fails, so the pulled records are changed.
async function reportEmailsAsFailed(page: Page) {
  await page.route('**/changes?*', async (route) => {
    const changes = await (await route.fetch()).json();
    for (const email of changes.collections.rfiEmails) {
      Object.assign(email, { status: 'failed', failure: 'not_sent', sentAt: null });
    }
    await route.fulfill({ json: changes });
  });
}

test('RFI list, detail and email', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openProjectTab('RFIs');
  await expect(phone.getButton(/^RFI 11/).locator('img')).toBeVisible();
  await captureScreen(page, 'rfis');
  await phone.pressButton(/^RFI 14/);
  await expect(phone.getButton('Open photo 1 of 1').locator('img')).toBeVisible();
  await captureScreen(page, 'rfi-detail');
  await phone.pressButton(/^Change status/);
  await captureScreen(page, 'rfi-status');
  await phone.pressButton('Close');
  await phone.pressButton('Respond');
  await phone.pressButton('Save');
  await captureScreen(page, 'rfi-response-error');
  await phone.pressButton('Close');

  await page.route('**/email-preview', (route) => route.abort(), { times: 1 });
  await phone.pressButton('Email');
  await captureScreen(page, 'rfi-email-error');
  await phone.pressButton('Try again');
  await page.getByRole('checkbox', { name: /^Priya Nair/ }).click();
  await page.getByRole('checkbox', { name: /^Tom Becker/ }).click();
  await expect(phone.getButton('Send')).toBeEnabled();
  await captureScreen(page, 'rfi-email');
  await phone.pressButton('Add an email address');
  await page.getByRole('textbox', { name: 'Email address' }).fill('inspector@city');
  await phone.pressButton('Add');
  await captureScreen(page, 'rfi-email-address-error');
  await phone.pressButton('Close');
  await reportEmailsAsFailed(page);
  await phone.pressButton('Send');
  await phone.getButton('Email again').scrollIntoViewIfNeeded();
  await expect(page.getByText('Email queued')).toBeHidden();
  await captureScreen(page, 'rfi-email-failed');
});

test('new RFI offline', async ({ phone, page }) => {
  await phone.signIn();
  await expect(phone.getButton(/^Cedar Ridge Medical/)).toContainText('On this phone');
  await phone.openProjectTab('RFIs');
  await phone.setOnline(false);
  await phone.pressButton('New RFI');
  await captureScreen(page, 'rfi-new-spot');
  await phone.pressButton('Use this spot');
  await page.getByLabel('Subject').fill(LONG_SUBJECT);
  await phone.pressButton('Raise RFI');
  await captureScreen(page, 'rfi-new-error');
  await page.getByLabel('Question').fill('May we mount both on the underside of the beam?');
  await phone.pressButton('Raise RFI');
  await captureScreen(page, 'rfi-detail-waiting');
  await phone.pressButton('Email');
  await captureScreen(page, 'rfi-email-offline');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await captureScreen(page, 'rfis-offline');
});

test('RFIs as a tech', async ({ phone, page }) => {
  await phone.signIn(TECH_EMAIL);
  await phone.openProjectTab('RFIs', 'Harbor Point Garage');
  await page.getByRole('radio', { name: /^Closed/ }).click();
  await captureScreen(page, 'rfis-empty');
  await phone.pressButton('Back');
  await phone.openProjectTab('RFIs');
  await phone.pressButton(/^RFI 11/);
  await captureScreen(page, 'rfi-detail-tech');
});

test('refused RFI', async ({ phone, page }) => {
  const refusal = { status: 403, json: { code: 'company_forbidden', detail: 'Simulated refusal' } };
  await page.route('**/rfis', (route) => route.fulfill(refusal));
  await phone.signIn();
  await phone.openProjectTab('RFIs');
  await phone.pressButton('New RFI');
  await phone.pressButton('Use this spot');
  await page.getByLabel('Subject').fill('Beam at the detector');
  await page.getByLabel('Question').fill('May we mount it on the beam?');
  await phone.pressButton('Raise RFI');
  await expect(phone.getText('RFI not sent')).toBeVisible();
  await captureScreen(page, 'rfi-refused');
});
