import { expect, type Page } from '@playwright/test';

import type { MessageRecord, ProjectChanges } from '../../src/api/generated/schema';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { type PreviewPhone, TECH_EMAIL } from '../support/PreviewPhone';

const SAVE_LABEL = 'Save as a standard or AHJ note';

/** Opens the seeded conversation in a state that a real stream leaves too quickly to capture. */
async function captureAnswer(phone: PreviewPhone, name: string, fields: Partial<MessageRecord>) {
  await phone.page.route('**/conversations/*', async (route) => {
    const json = await (await route.fetch()).json();
    Object.assign(json.messages[1], { sources: [], webSearch: 'not_used' }, fields);
    await route.fulfill({ json });
  });
  await Promise.all([
    phone.page.waitForResponse('**/conversations/*'),
    phone.pressButton(/^Module address 37/),
  ]);
  await captureScreen(phone.page, name);
  await phone.pressButton('Back');
  await phone.page.unrouteAll({ behavior: 'wait' });
}

/** The sample plan set has too few sheets to reach the limit. */
async function duplicateSheets(page: Page) {
  await page.route('**/changes', async (route) => {
    const json: ProjectChanges = await (await route.fetch()).json();
    json.collections.sheets = json.collections.sheets.flatMap((sheet) => [
      sheet,
      { ...sheet, id: `${sheet.id}-copy`, sheetNumber: sheet.sheetNumber.replace('1', '2') },
    ]);
    await route.fulfill({ json });
  });
}

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('chat', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openTab('Assistant');
  await expect(phone.getText('Module address 37')).toBeVisible();
  await captureScreen(page, 'assistant');
  await page.getByLabel('Search conversations').fill('stadium');
  await captureScreen(page, 'assistant-no-match');
  await phone.pressButton('Clear search');
  await phone.pressButton(/^Module address 37/);
  await expect(phone.getButton(SAVE_LABEL)).toBeVisible();
  await phone.getText(/^Which DIP switches/).hover();
  await page.mouse.wheel(0, -1_000);
  await captureScreen(page, 'chat');
  await phone.pressButton(SAVE_LABEL);
  await captureScreen(page, 'chat-save-line');
  await phone.pressButton('Close');
  await phone.pressButton('New conversation');
  await captureScreen(page, 'chat-new');
});

test('advanced mode and offline', async ({ phone, page }) => {
  await duplicateSheets(page);
  await phone.signIn();
  await phone.openTab('Assistant');
  await phone.pressButton('Ask a question');
  await selectOption(page, 'Advanced');
  await captureScreen(page, 'chat-pick-project');
  await phone.pressButton(/^Cedar Ridge Medical/);
  for (const sheetNumber of ['101', '102', '103', '201', '202', '203']) {
    await page.getByRole('checkbox', { name: sheetNumber }).click();
  }
  await captureScreen(page, 'chat-sheet-limit');
  await page.getByRole('checkbox', { name: '201' }).click();
  await page.getByRole('checkbox', { name: '202' }).click();
  await phone.pressButton('Done');
  await phone.pressButton(/^How many devices/);
  await phone.pressButton('Send');
  await expect(phone.getButton(SAVE_LABEL)).toBeInViewport();
  await captureScreen(page, 'chat-advanced');
  await phone.setOnline(false);
  await page.getByLabel('Your question').fill('And on level 2?');
  await captureScreen(page, 'chat-offline');
  await phone.pressButton('Back');
  await captureScreen(page, 'assistant-offline');
  await phone.pressButton(/^Garage panel batteries/);
  await captureScreen(page, 'chat-not-on-phone');
});

test('answer states and editing', async ({ phone, page }) => {
  const partialAnswer = { text: 'Turn on switches **1, 3 and 6**. Leave the' };
  await phone.signIn();
  await phone.openTab('Assistant');
  await captureAnswer(phone, 'chat-thinking', { status: 'streaming', text: '' });
  await captureAnswer(phone, 'chat-stopped', { ...partialAnswer, status: 'stopped' });
  await captureAnswer(phone, 'chat-failed', {
    ...partialAnswer,
    status: 'failed',
    webSearch: 'failed',
  });
  await phone.pressButton('Rename or delete Module address 37');
  await captureScreen(page, 'assistant-rename');
  await phone.pressButton('Delete');
  await captureScreen(page, 'assistant-delete');
  await phone.pressButton('Cancel');
  await phone.pressButton(/^Company memory/);
  await expect(phone.getText('AHJ notes')).toBeVisible();
  await captureScreen(page, 'assistant-memory');
});

test('no conversations', async ({ phone, page }) => {
  await page.route('**/conversations', (route) => route.abort());
  await phone.signIn(TECH_EMAIL);
  await phone.openTab('Assistant');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'assistant-error');
  await page.unrouteAll();
  await phone.pressButton('Try again');
  await expect(phone.getText('No conversations yet')).toBeVisible();
  await captureScreen(page, 'assistant-empty');
  await page.route('**/assistant/status', (route) =>
    route.fulfill({ json: { isConfigured: false } }),
  );
  await phone.pressButton('Ask a question');
  await expect(phone.getButton('Calculators')).toBeVisible();
  await captureScreen(page, 'chat-not-configured');
  await phone.pressButton('Back');
  await captureScreen(page, 'assistant-not-configured');
});

test('calculators', async ({ phone, page }) => {
  await page.route('**/conversations', () => undefined);
  await phone.signIn();
  await phone.openTab('Assistant');
  await captureScreen(page, 'assistant-loading');
  await phone.pressButton(/^Calculators/);
  await page.getByLabel('Standby amps').fill('500');
  await captureScreen(page, 'calculator-error');
  await page.getByLabel('Standby amps').fill('0.5');
  await page.getByLabel('Alarm amps').fill('3');
  await captureScreen(page, 'calculator-battery');
  await selectOption(page, 'Voltage drop');
  await page.getByLabel('Load amps').fill('1.2');
  await page.getByLabel('One-way feet').fill('450');
  await captureScreen(page, 'calculator-voltage-pass');
  await selectOption(page, '16');
  await captureScreen(page, 'calculator-voltage-fail');
  await selectOption(page, 'DIP switch');
  await page.getByLabel('Address', { exact: true }).fill('37');
  await page.getByLabel('Address', { exact: true }).blur();
  await captureScreen(page, 'calculator-dip-switch');
});

test('no company memory', async ({ phone, page }) => {
  await page.route('**/company-memory', (route) => route.fulfill({ json: [] }));
  await phone.signIn();
  await phone.openTab('Assistant');
  await phone.pressButton(/^Company memory/);
  await expect(phone.getText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'assistant-memory-empty');
});
