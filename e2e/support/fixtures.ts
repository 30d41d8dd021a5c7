import { test as baseTest } from '@playwright/test';

import { DevServer } from './DevServer';
import { DESKTOP_VIEWPORT, OfficeBrowser } from './OfficeBrowser';
import { PreviewPhone } from './PreviewPhone';
import { WAIT_TIMEOUT_MS } from '../../dev/topology/waitUntil';

interface Clients {
  phone: PreviewPhone;
  /** Shares no storage with `phone`. */
  otherPhone: PreviewPhone;
  office: OfficeBrowser;
}

export const test = baseTest.extend<Clients, { server: DevServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
    async ({}, provide) => {
      const server = await DevServer.startServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: WAIT_TIMEOUT_MS },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  phone: async ({ page }, provide) => {
    const phone = new PreviewPhone(page);
    await phone.launchApp();
    await provide(phone);
  },

  otherPhone: async ({ browser }, provide) => {
    const phone = new PreviewPhone(await (await browser.newContext()).newPage());
    await phone.launchApp();
    await provide(phone);
    await phone.page.context().close();
  },

  office: async ({ browser }, provide) => {
    const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
    await provide(new OfficeBrowser(page));
    await page.close();
  },
});
