import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { TEST_PASSWORD } from './PreviewPhone';
import { ROOT_DIRECTORY } from '../../dev/topology/paths';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

const IMPORT_TIMEOUT_MS = 150_000;

type UploadFiles = Parameters<Locator['setInputFiles']>[0];

export function getSamplePath(fileName: string) {
  return path.join(ROOT_DIRECTORY, 'dev', 'samples', fileName);
}

/** The office pages, operated as a user would operate a desktop browser. */
export class OfficeBrowser {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
    await this.page.waitForLoadState();
  }

  /** Follows one link after the other. */
  async followLinks(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.page.getByRole('link', { name, exact: true }).first().click();
      await this.page.waitForLoadState();
    }
  }

  async submitForm(buttonName: string, valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.page.getByLabel(label, { exact: true }).fill(value);
    }
    await this.pressButton(buttonName);
  }

  async setPassword(linkUrl: string) {
    await this.page.goto(linkUrl);
    await this.submitForm('Save password', {
      'New password': TEST_PASSWORD,
      'Repeat password': TEST_PASSWORD,
    });
  }

  async signIn(email: string) {
    await this.page.goto('/office/sign-in');
    await this.submitForm('Sign in', { 'Work email': email, Password: TEST_PASSWORD });
  }

  async uploadPlans(files: UploadFiles) {
    await this.page.getByLabel('Plan files').setInputFiles(files);
    await this.pressButton('Upload');
  }

  async uploadDeviceList(file: UploadFiles) {
    await this.page.getByLabel('Device list').setInputFiles(file);
    await this.pressButton('Upload and review');
  }

  async waitForReview() {
    const heading = this.page.getByRole('heading', { name: /^Review / });
    await expect(heading).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
  }
}
