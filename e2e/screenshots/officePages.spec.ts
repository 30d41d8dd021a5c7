import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getSamplePath } from '../support/OfficeBrowser';
import { ADMIN_EMAIL, LEAD_EMAIL, PM_EMAIL, TECH_EMAIL } from '../support/PreviewPhone';

// Each page is reached from the one before it.
const LINKS_BY_PAGE = {
  projects: [],
  progress: [/^Cedar Ridge Medical/],
  'progress-enlarged': [/^Enlarge/],
  plans: ['Plans'],
  sheet: [/^FA-102/],
  devices: ['Devices'],
  rfis: ['RFIs'],
  rfi: [/^RFI 14/],
  tasks: ['Tasks'],
  task: [/^Firestop sleeves/],
  walks: ['Walks'],
  report: [/Level 2 rough-in/],
  logs: ['Logs'],
  team: ['Team and contacts'],
  contact: ['Edit Priya Nair'],
  wiki: ['Wiki'],
  article: [/^Device mounting heights/],
  'article-editor': ['Edit article'],
  standards: ['Standards and AHJs'],
  standard: ['Edit'],
};

test('pages of a project manager', async ({ office }) => {
  test.slow();
  await office.signIn(PM_EMAIL);
  for (const [name, links] of Object.entries(LINKS_BY_PAGE)) {
    await office.followLinks(...links);
    await captureScreen(office.page, `office-${name}`);
  }
  await office.followLinks('Projects', /^Cedar Ridge Medical/, 'Devices');
  await office.submitForm('Search', { Search: 'boiler' });
  await captureScreen(office.page, 'office-devices-no-match');
});

test('device timeline', async ({ office }) => {
  await office.signIn(PM_EMAIL);
  await office.followLinks(/^Cedar Ridge Medical/, /^Wire run/, 'L2D004');
  await captureScreen(office.page, 'office-device');
});

test('RFI response with photos', async ({ office }) => {
  const { page } = office;
  const photoInput = page.getByLabel('Photos');
  await office.signIn(PM_EMAIL);
  await office.followLinks(/^Cedar Ridge Medical/, 'RFIs', /^RFI 11/);
  await photoInput.setInputFiles(getSamplePath('plan-set.pdf'));
  await office.submitForm('Add response', { 'Your response': 'Mount it on the mullion.' });
  await captureScreen(page, 'office-rfi-photo-error');
  await photoInput.setInputFiles(getSamplePath('photos/horn-strobe.jpg'));
  await office.pressButton('Add response');
  await captureScreen(page, 'office-rfi-photo-response');
});

test('pages of an admin', async ({ office }) => {
  const { page } = office;
  await office.signIn(ADMIN_EMAIL);
  await office.followLinks('Company');
  await captureScreen(page, 'office-company');
  await office.followLinks('People');
  await captureScreen(page, 'office-people');
  await office.submitForm('Send invitation', { Name: 'Sam Kerr', 'Work email': TECH_EMAIL });
  await captureScreen(page, 'office-people-error');
  await office.followLinks(/^Sam Kerr/);
  await captureScreen(page, 'office-person');
  await office.pressButton('Disable account');
  await captureScreen(page, 'office-person-confirmation');
  await office.pressButton('Cancel');
  await office.pressButton('Get a link to pass on');
  await captureScreen(page, 'office-person-link');
  await office.signIn(TECH_EMAIL);
  await page.goto('/office/people');
  await captureScreen(page, 'office-forbidden');
});

test('assistant', async ({ office, server }) => {
  const { page } = office;
  await office.signIn(LEAD_EMAIL);
  await office.followLinks('Assistant');
  await captureScreen(page, 'office-assistant');
  await office.followLinks(/^Module address 37/);
  await captureScreen(page, 'office-conversation');
  await server.setSwitches('dropNextStream');
  await office.followLinks('New conversation');
  await office.pressButton(/^Which DIP switches/);
  await expect(office.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'office-conversation-interrupted');
});

test('walk without a report', async ({ office, phone }) => {
  await phone.signIn();
  await phone.openProjectTab('Walks', 'Municipal Hangar 4');
  await phone.pressButton('Start walk');
  await Promise.all([phone.page.waitForResponse(/\/walks$/), phone.pressButton('Take photo')]);
  await office.signIn(PM_EMAIL);
  await office.followLinks(/^Municipal Hangar 4/, 'Walks', /In progress/);
  await captureScreen(office.page, 'office-report-pending');
});
