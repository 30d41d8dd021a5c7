import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { waitUntil } from './waitUntil';

export type CommandLine = [program: string, ...programArguments: string[]];

/** A child process that can be ended and started again. */
export class ManagedProcess {
  private child: ChildProcess | null = null;

  constructor(
    private readonly commandLine: CommandLine,
    private readonly options: SpawnOptions,
    private readonly isReady: () => boolean | Promise<boolean>,
  ) {}

  get processId(): number | undefined {
    return this.child?.pid;
  }

  /** Resolves once the process is ready. It does nothing if the process is running. */
  async startProcess(): Promise<void> {
    if (this.child) {
      return;
    }
    const [program, ...programArguments] = this.commandLine;
    const child = spawn(program, programArguments, this.options);
    this.child = child;
    child.once('exit', () => (this.child = null));
    await once(child, 'spawn');
    const name = `"${this.commandLine.join(' ')}"`;
    await waitUntil(`${name} is ready`, () => {
      if (!this.child) {
        throw new Error(`${name} ended during its start with exitCode=${child.exitCode}`);
      }
      return this.isReady();
    });
  }

  /** Asks for a graceful shutdown and waits for it. */
  async stopProcess(): Promise<void> {
    if (this.child?.kill('SIGTERM')) {
      await once(this.child, 'exit');
    }
  }

  /** Sends SIGKILL synchronously. A `detached` process is killed together with its children. */
  async killProcess(): Promise<void> {
    if (this.child?.pid) {
      process.kill(this.options.detached ? -this.child.pid : this.child.pid, 'SIGKILL');
      await once(this.child, 'exit');
    }
  }
}
