import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type { Email } from 'postal-mime';

import { ROOT_DIRECTORY } from '../../dev/topology/paths';
import { waitForEmail } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { ADMIN_EMAIL, PM_EMAIL } from '../support/PreviewPhone';

async function captureEmail(page: Page, { html = '', attachments }: Email, name: string) {
  const htmlWithImages = html.replace(/cid:([^"]+)/g, (_, id) => {
    const { mimeType, content } = attachments.find(({ contentId }) => contentId === `<${id}>`)!;
    return `data:${mimeType};base64,${Buffer.from(content as ArrayBuffer).toString('base64')}`;
  });
  // The content security policy of an office page would block the email's inline styles.
  await page.goto('about:blank');
  await page.setContent(htmlWithImages);
  await captureScreen(page, `email-${name}`);
}

test('invitation email', async ({ office, server }) => {
  const email = 'jo@northline.example';
  await office.signIn(ADMIN_EMAIL);
  await office.followLinks('People');
  await office.submitForm('Send invitation', { Name: 'Jo Park', 'Work email': email });
  await captureEmail(office.page, await waitForEmail(server, email), 'invitation');
});

test('RFI and report emails', async ({ phone, page, office, server }) => {
  test.slow();
  await phone.signIn();
  await phone.openProjectTab('RFIs');
  await phone.pressButton(/^RFI 14/);
  await phone.pressButton('Email');
  await page.getByRole('checkbox', { name: /^Priya Nair/ }).click();
  await phone.pressButton('Send');
  const rfiEmail = await waitForEmail(server, 'priya@nair-engineering.example');
  await captureEmail(office.page, rfiEmail, 'rfi');

  await page.reload();
  await phone.openProjectTab('Walks');
  await phone.pressButton(/^Level 2 rough-in/);
  await phone.pressButton('Send to PM');
  await captureEmail(office.page, await waitForEmail(server, PM_EMAIL), 'report');
});

test('report PDF', async ({ office }, testInfo) => {
  await office.signIn(PM_EMAIL);
  await office.followLinks(/^Cedar Ridge Medical/, 'Walks', /Level 2 rough-in/);
  const [download] = await Promise.all([
    office.page.waitForEvent('download'),
    office.followLinks('Download PDF'),
  ]);
  const pdfPath = testInfo.outputPath('report-pdf.pdf');
  await download.saveAs(pdfPath);
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots');
  const options = [`--output=${outputDirectory}`, '--format=png', '--scale=2'];
  execFileSync('poetry', ['-P', 'server', 'run', 'pypdfium2', 'render', pdfPath, ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: 'pipe',
  });
});
