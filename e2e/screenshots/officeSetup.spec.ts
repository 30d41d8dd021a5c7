import { createCompany } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { TEST_PASSWORD } from '../support/PreviewPhone';

const LINKS_BY_EMPTY_PAGE = {
  plans: 'Plans',
  devices: 'Devices',
  rfis: 'RFIs',
  tasks: 'Tasks',
  walks: 'Walks',
  logs: 'Logs',
  team: 'Team and contacts',
  wiki: 'Wiki',
  standards: 'Standards and AHJs',
  company: 'Company',
};

test('sign-in and password pages', async ({ office, server }) => {
  const { page } = office;
  const email = 'alex@granite.example';
  const linkUrl = await createCompany(server, email);
  await page.goto(linkUrl);
  await captureScreen(page, 'account-password');
  await office.submitForm('Save password', {
    'New password': TEST_PASSWORD,
    'Repeat password': 'another-password',
  });
  await captureScreen(page, 'account-password-error');
  await office.setPassword(linkUrl);
  await captureScreen(page, 'account-password-saved');
  await office.followLinks('Sign in to the office');
  await captureScreen(page, 'account-sign-in');
  await office.submitForm('Sign in', { 'Work email': email, Password: 'another-password' });
  await captureScreen(page, 'account-sign-in-error');
  await page.goto(linkUrl);
  await captureScreen(page, 'account-link-expired');
  await office.followLinks('Get a new link');
  await captureScreen(page, 'account-forgot-password');
  await office.submitForm('Email me a link', { 'Work email': email });
  await captureScreen(page, 'account-reset-requested');
});

test('empty pages of a new company', async ({ office, server }) => {
  const { page } = office;
  test.slow();
  const email = 'owner@granite.example';
  await office.setPassword(await createCompany(server, email));
  await office.signIn(email);
  await captureScreen(page, 'office-projects-empty');
  await office.followLinks('New project');
  await office.submitForm('Create project', {
    'Project name': 'Granite Valley Regional Medical Center, North Tower Renovation, Phase 2',
    'Site city': ' ',
  });
  await captureScreen(page, 'office-new-project-error');
  await office.submitForm('Create project', { 'Site city': 'Boise' });
  await captureScreen(page, 'office-progress-empty');
  for (const [name, link] of Object.entries(LINKS_BY_EMPTY_PAGE)) {
    await office.followLinks(link);
    await captureScreen(page, `office-${name}-empty`);
  }
});
