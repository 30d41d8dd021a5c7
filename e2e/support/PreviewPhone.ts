import { expect, type Page } from '@playwright/test';

export const TEST_PASSWORD = 'redloop-dev-password';
export const ADMIN_EMAIL = 'erin@northline.example';
export const PM_EMAIL = 'dana@northline.example';
export const LEAD_EMAIL = 'luis@northline.example';
export const TECH_EMAIL = 'sam@northline.example';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

// What a phone has installed; every other path needs the network.
const isApiUrl = (url: URL) => !/^\/($|_expo\/|assets\/)/.test(url.pathname);

/** The app's browser preview, operated as a user would operate a phone. */
export class PreviewPhone {
  constructor(readonly page: Page) {}

  async launchApp() {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.page.goto('/');
  }

  async openSignInPage() {
    const [popup] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.pressButton('Sign in with your company'),
    ]);
    return popup;
  }

  async signIn(email = LEAD_EMAIL, password = TEST_PASSWORD) {
    const popup = await this.openSignInPage();
    await popup.getByLabel('Work email').fill(email);
    await popup.getByLabel('Password').fill(password);
    await popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
    await expect(this.getButton('Sign in with your company')).toBeHidden();
  }

  async setOnline(isOnline: boolean) {
    if (isOnline) {
      await this.page.unroute(isApiUrl);
    } else {
      await this.page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
      await this.page.waitForEvent('requestfailed', (request) =>
        request.url().endsWith('/health/live'),
      );
    }
  }

  /** The permission stays denied until the user opens the settings. */
  async denyPermission(name: string) {
    await this.page.evaluate(
      (value) => localStorage.setItem('preview.deniedPermissions', value),
      name,
    );
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Leaves out the screens that are mounted below the visible one. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(tabName: string) {
    await this.page.getByRole('tab', { name: tabName }).click();
  }

  async openProjectTab(tabName: string, projectName = 'Cedar Ridge Medical') {
    await this.pressButton(new RegExp(`^${projectName}`));
    await this.openTab(tabName);
    await expect(this.getButton(/^Sync status/)).toBeVisible();
  }

  async waitUntilSynced() {
    await expect(this.getButton('Sync status: Synced')).toBeVisible();
  }
}
