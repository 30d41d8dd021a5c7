import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import PostalMime from 'postal-mime';

import { isApiReady } from '../../dev/topology/isApiReady';
import { ManagedProcess } from '../../dev/topology/ManagedProcess';
import { ROOT_DIRECTORY } from '../../dev/topology/paths';
import { findFreePort } from '../../dev/topology/ports';

/** The real server from its dev entry, on a temporary database. It also serves the preview. */
export class DevServer {
  private constructor(
    readonly url: string,
    private readonly dataDirectory: string,
    private readonly serverProcess: ManagedProcess,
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
    const serverProcess = new ManagedProcess(
      ['poetry', '-P', 'server', 'run', 'python', '-m', 'dev.server', ...options],
      { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
      () => isApiReady(url),
    );
    await serverProcess.startProcess();
    return new DevServer(url, dataDirectory, serverProcess);
  }

  async stopServer() {
    await this.serverProcess.stopProcess();
    await rm(this.dataDirectory, { recursive: true });
  }

  /** Turns on the named switches of the /dev page, and turns off the others. */
  async setSwitches(...names: string[]) {
    await fetch(`${this.url}/dev`, {
      method: 'POST',
      body: new URLSearchParams(names.map((name) => [name, 'on'])),
    });
  }

  /** Runs `redloop` on this server's database and returns its standard output. */
  async runCommand(...commandArguments: string[]) {
    const databaseUrl = await readFile(path.join(this.dataDirectory, 'database-url'), 'utf8');
    return execFileSync('poetry', ['-P', 'server', 'run', 'redloop', ...commandArguments], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: this.url },
      encoding: 'utf8',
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
