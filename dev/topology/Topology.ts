import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { CommandLine } from './ManagedProcess';
import { ROOT_DIRECTORY } from './paths';
import { TemporaryDatabase } from './TemporaryDatabase';
import {
  buildLoopbackUrl,
  buildServiceSettings,
  createTopologyParts,
  findTopologyPorts,
  type TopologyParts,
  type TopologyPorts,
} from './topologyParts';

const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/topology-logs');

// The default handlers end the process without the `exit` event.
process.once('SIGINT', () => process.exit(130));
process.once('SIGTERM', () => process.exit(143));

/**
 * The processes of docs/deployment.md on loopback, with their own Redis, a seeded temporary
 * database and local protocol servers. Their logs are left in build/topology-logs.
 */
export class Topology {
  readonly url: string;
  readonly directory = mkdtempSync(path.join(tmpdir(), 'redloop-topology-'));
  readonly mediaDirectory = path.join(this.directory, 'media');
  readonly parts: TopologyParts;

  private readonly environment: NodeJS.ProcessEnv;
  private database: TemporaryDatabase | null = null;
  private readonly exitListener = (): void => {
    void this.killParts();
    this.deleteDirectory();
  };

  private constructor(
    private readonly pythonEnvironment: NodeJS.ProcessEnv,
    ports: TopologyPorts,
    settings: Record<string, string>,
  ) {
    this.url = buildLoopbackUrl(ports.api);
    this.environment = {
      ...pythonEnvironment,
      ...buildServiceSettings(ports),
      MEDIA_DIRECTORY: this.mediaDirectory,
      ...settings,
    };
    this.parts = createTopologyParts(ports, this.directory, this.environment);
    process.once('exit', this.exitListener);
  }

  /** `settings` holds further environment variables of the server, such as JOB_LEASE_SECONDS. */
  static async startTopology(settings: Record<string, string> = {}): Promise<Topology> {
    const pythonEnvironment = await loadPythonEnvironment();
    const topology = new Topology(pythonEnvironment, await findTopologyPorts(), settings);
    try {
      const { redis, smtp, chat, transcription } = topology.parts;
      await topology.replaceDatabase();
      await Promise.all([redis, smtp, chat, transcription].map((part) => part.startProcess()));
      await topology.runCommand(['python', '-m', 'dev.topology.seed']);
      await topology.startParts();
      return topology;
    } catch (error) {
      await topology.stopTopology();
      throw new Error(`The topology did not start; see ${LOG_DIRECTORY}`, { cause: error });
    }
  }

  get databaseUrl(): string {
    if (!this.database) {
      throw new Error('The topology is stopped');
    }
    return this.database.url;
  }

  /** Starts each part that is not running. */
  async startParts(): Promise<void> {
    await Promise.all(Object.values(this.parts).map((part) => part.startProcess()));
  }

  async stopTopology(): Promise<void> {
    await this.killParts();
    await this.database?.dropDatabase();
    this.database = null;
    process.off('exit', this.exitListener);
    this.deleteDirectory();
  }

  /** Drops the database, and points the processes that start later at an empty one. */
  async replaceDatabase(): Promise<void> {
    const previousDatabase = this.database;
    this.database = await TemporaryDatabase.createDatabase(this.pythonEnvironment);
    this.environment.DATABASE_URL = this.database.url;
    await previousDatabase?.dropDatabase();
  }

  /** Runs a command with the server's Python and settings. Resolves to its standard output. */
  runCommand(commandLine: CommandLine): Promise<string> {
    return readCommandOutput(commandLine, this.environment);
  }

  /** `statement` is a SELECT, or a write with a RETURNING clause. */
  async queryDatabase<Row>(statement: string): Promise<Row[]> {
    const query = `WITH result AS (${statement}) SELECT coalesce(json_agg(result), '[]') FROM result`;
    const options = ['--no-psqlrc', '--no-align', '--tuples-only', `--command=${query}`];
    return JSON.parse(await this.runCommand(['psql', ...options, this.databaseUrl]));
  }

  private async killParts(): Promise<void> {
    await Promise.all(Object.values(this.parts).map((part) => part.killProcess()));
  }

  private deleteDirectory(): void {
    const outputDirectory = path.join(LOG_DIRECTORY, path.basename(this.directory));
    for (const logName of Object.keys(this.parts).map((name) => `${name}.log`)) {
      cpSync(path.join(this.directory, logName), path.join(outputDirectory, logName));
    }
    rmSync(this.directory, { recursive: true, force: true, maxRetries: 5 });
  }
}

// Activating the virtual environment once avoids Poetry's start time in each process.
async function loadPythonEnvironment(): Promise<NodeJS.ProcessEnv> {
  const commandLine: CommandLine = ['poetry', '-P', 'server', 'run', 'printenv', 'PATH'];
  return { ...process.env, PATH: await readCommandOutput(commandLine, process.env) };
}

async function readCommandOutput(
  [program, ...programArguments]: CommandLine,
  environment: NodeJS.ProcessEnv,
): Promise<string> {
  const options = { cwd: ROOT_DIRECTORY, env: environment, maxBuffer: Infinity };
  const { stdout } = await promisify(execFile)(program, programArguments, options);
  return stdout.trim();
}
