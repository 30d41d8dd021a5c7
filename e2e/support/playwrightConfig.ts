import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/topology/paths';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export function buildPlaywrightConfig(testDirectory: string) {
  const fileNames = readdirSync(testDirectory).filter((name) => name.endsWith('.spec.ts'));
  return defineConfig({
    testDir: testDirectory,
    outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
    // A project gets its own worker, so each file starts with its own server and seed data.
    projects: fileNames.map((name) => ({ name, testMatch: path.join(testDirectory, name) })),
    timeout: 180_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
      actionTimeout: 30_000,
      viewport: PHONE_VIEWPORT,
      timezoneId: 'America/Boise',
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium() },
    },
  });
}
