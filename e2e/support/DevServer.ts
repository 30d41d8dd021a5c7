import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';

import { ROOT_DIRECTORY } from './paths';

export const SERVER_START_TIMEOUT_MS = 180_000;

/** The real server from its dev entry, on a temporary database. It also serves the preview. */
export class DevServer {
  private constructor(
    readonly url: string,
    private readonly dataDirectory: string,
    private readonly serverProcess: ChildProcess,
  ) {}

  static async startServer() {
    const port = await findFreePort();
    const url = `http://localhost:${port}`;
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'redloop-e2e-'));
    const options = [
      `--port=${port}`,
      `--preview-url=${url}`,
      '--preview-directory=build/preview',
      `--data-directory=${dataDirectory}`,
      '--temporary-database',
    ];
    const serverProcess = spawn(
      'poetry',
      ['-P', 'server', 'run', 'python', '-m', 'dev.server', ...options],
      {
        cwd: ROOT_DIRECTORY,
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
    const hasStartedOrExited = async () =>
      serverProcess.exitCode !== null ||
      fetch(`${url}/health/ready`).then(
        ({ ok }) => ok,
        () => false,
      );
    await expect.poll(hasStartedOrExited, { timeout: SERVER_START_TIMEOUT_MS }).toBe(true);
    expect(serverProcess.exitCode, 'exit code of the dev server').toBeNull();
    return new DevServer(url, dataDirectory, serverProcess);
  }

  async stopServer() {
    this.serverProcess.kill();
    await once(this.serverProcess, 'exit');
    await rm(this.dataDirectory, { recursive: true });
  }

  /** Turns on the named switches of the /dev page, and turns off the others. */
  async setSwitches(...names: string[]) {
    await fetch(`${this.url}/dev`, {
      method: 'POST',
      body: new URLSearchParams(names.map((name) => [name, 'on'])),
    });
  }

  async listEmails() {
    const mailDirectory = path.join(this.dataDirectory, 'mail');
    const fileNames = await readdir(mailDirectory).catch(() => []);
    const emailNames = fileNames.filter((name) => name.endsWith('.eml')).sort();
    return Promise.all(
      emailNames.map(async (name) =>
        PostalMime.parse(await readFile(path.join(mailDirectory, name))),
      ),
    );
  }
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}
