import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { PHONE_VIEWPORT } from '../support/playwrightConfig';

test('sign-in', async ({ phone, page }) => {
  await expect(phone.getButton('Sign in with your company')).toBeVisible();
  await captureScreen(page, 'sign-in');

  const signInPage = await phone.openSignInPage();
  await signInPage.setViewportSize(PHONE_VIEWPORT);
  await expect(signInPage.getByLabel('Work email')).toBeVisible();
  await captureScreen(signInPage, 'sign-in-page');
});

test('inactive company', async ({ phone, page }) => {
  await phone.signIn('owen@valley.example');
  await expect(phone.getText('Your company account is not active')).toBeVisible();
  await captureScreen(page, 'inactive-company');
});

test('projects', async ({ phone, page }) => {
  await phone.signIn();
  await expect(phone.getText('On this phone')).toHaveCount(4);
  await captureScreen(page, 'projects');
  await page.getByRole('searchbox').fill('stadium');
  await captureScreen(page, 'projects-no-match');
});

test('no projects', async ({ phone, page }) => {
  await phone.signIn('noah@northline.example');
  await phone.waitUntilSynced();
  await captureScreen(page, 'projects-empty');
});

test('projects loading', async ({ phone, page }) => {
  await page.route('**/projects', () => undefined);
  await phone.signIn();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'projects-loading');
});

test('projects error', async ({ phone, page }) => {
  await page.route('**/projects', (route) => route.abort());
  await phone.signIn();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'projects-error');
  await phone.setOnline(false);
  await captureScreen(page, 'projects-offline');
});

test('project that is not on the phone', async ({ phone, page }) => {
  await page.route('**/changes', (route) => route.abort());
  await phone.signIn();
  await phone.pressButton(/^Cedar Ridge Medical/);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'project-error');

  await page.route('**/projects', (route) => route.fulfill({ json: [] }));
  await phone.pressButton('Try again');
  await expect(phone.getText('Not available to your company.')).toBeVisible();
  await captureScreen(page, 'project-unassigned');
});
