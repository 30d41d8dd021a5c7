import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { ROOT_DIRECTORY } from './paths';

/** An empty database on the server at DATABASE_URL. It is dropped even if this process is killed. */
export class TemporaryDatabase {
  private constructor(
    readonly url: string,
    private readonly ownerProcess: ChildProcess,
  ) {}

  static async createDatabase(environment: NodeJS.ProcessEnv): Promise<TemporaryDatabase> {
    const ownerProcess = spawn('python', ['-m', 'dev.topology.temporary_database'], {
      cwd: ROOT_DIRECTORY,
      env: environment,
      stdio: ['pipe', 'pipe', 'inherit'],
      detached: true,
    });
    for await (const url of createInterface(ownerProcess.stdout)) {
      return new TemporaryDatabase(url, ownerProcess);
    }
    throw new Error('Cannot create a database on the server at DATABASE_URL');
  }

  async dropDatabase(): Promise<void> {
    this.ownerProcess.stdin?.end();
    await once(this.ownerProcess, 'exit');
  }
}
