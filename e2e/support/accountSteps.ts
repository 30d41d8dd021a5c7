import { expect } from '@playwright/test';

import type { DevServer } from './DevServer';

export function extractUrl(text = '') {
  return /http\S+/.exec(text)![0];
}

/** Returns the URL at which the company's first admin chooses a password. */
export async function createCompany(server: DevServer, adminEmail: string) {
  const options = ['--admin-name=Alex Reyes', `--admin-email=${adminEmail}`];
  return extractUrl(await server.runCommand('create-company', 'Granite Alarm', ...options));
}

export async function waitForEmail(server: DevServer, recipient: string) {
  const findEmail = async () =>
    (await server.listEmails()).findLast(({ to }) => to?.[0]?.address === recipient);
  await expect.poll(findEmail).toBeDefined();
  return (await findEmail())!;
}
