import type { SpawnOptions } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { isApiReady } from './isApiReady';
import { ManagedProcess } from './ManagedProcess';
import { ROOT_DIRECTORY } from './paths';
import { findFreePort, isPortOpen, LOOPBACK_ADDRESS } from './ports';
import { type ProtocolName, ProtocolServer } from './ProtocolServer';

export type TopologyParts = Record<'redis' | 'api' | 'worker' | 'scheduler', ManagedProcess> &
  Record<ProtocolName, ProtocolServer>;

export type TopologyPorts = Record<'redis' | 'api' | ProtocolName, number>;

export async function findTopologyPorts(): Promise<TopologyPorts> {
  const [redis, api, smtp, chat, transcription] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  return { redis, api, smtp, chat, transcription };
}

export function buildLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_ADDRESS}:${port}`;
}

/** An empty value unsets a variable of the developer's shell, so that no real service is called. */
export function buildServiceSettings(ports: TopologyPorts): Record<string, string> {
  return {
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: buildLoopbackUrl(ports.api),
    REDIRECT_URIS: '',
    REDIS_URL: `redis://${LOOPBACK_ADDRESS}:${ports.redis}/0`,
    SMTP_HOST: LOOPBACK_ADDRESS,
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
    SMTP_PASSWORD: '',
    SMTP_FROM_ADDRESS: 'reports@redloop.example',
    LANGUAGE_MODEL_URL: `${buildLoopbackUrl(ports.chat)}/v1`,
    TRANSCRIPTION_URL: `${buildLoopbackUrl(ports.transcription)}/inference`,
    SEARCH_URL: '',
    no_proxy: '*',
  };
}

/** Each part appends its output to `<name>.log` in `directory`, and reads `environment` at a start. */
export function createTopologyParts(
  ports: TopologyPorts,
  directory: string,
  environment: NodeJS.ProcessEnv,
): TopologyParts {
  function buildSpawnOptions(name: string): SpawnOptions {
    const logFile = openSync(path.join(directory, `${name}.log`), 'a');
    return {
      cwd: ROOT_DIRECTORY,
      env: environment,
      stdio: ['ignore', logFile, logFile],
      detached: true,
    };
  }

  function createProtocolServer(name: ProtocolName): ProtocolServer {
    const stateDirectory = path.join(directory, name);
    return new ProtocolServer(name, ports[name], stateDirectory, buildSpawnOptions(name));
  }

  // Celery opens no port, so each start is detected by one more `readyText` in its log.
  function createCeleryProcess(name: string, readyText: string, options: string[]): ManagedProcess {
    let startCount = 0;
    function hasLoggedNewStart(): boolean {
      const previousCount = startCount;
      const log = readFileSync(path.join(directory, `${name}.log`), 'utf8');
      startCount = log.split(readyText).length - 1;
      return startCount > previousCount;
    }
    return new ManagedProcess(
      ['python', '-m', 'celery', '-A', 'redloop.worker', ...options],
      buildSpawnOptions(name),
      hasLoggedNewStart,
    );
  }

  const redisOptions = ['--bind', LOOPBACK_ADDRESS, '--dir', directory, '--save', ''];
  return {
    redis: new ManagedProcess(
      ['redis-server', '--port', String(ports.redis), ...redisOptions],
      buildSpawnOptions('redis'),
      () => isPortOpen(ports.redis),
    ),
    api: new ManagedProcess(
      ['python', '-m', 'uvicorn', 'redloop.main:app', `--port=${ports.api}`, '--workers=2'],
      buildSpawnOptions('api'),
      () => isApiReady(buildLoopbackUrl(ports.api)),
    ),
    worker: createCeleryProcess('worker', ' ready.', ['worker', '--concurrency=4']),
    scheduler: createCeleryProcess('scheduler', 'beat: Starting', [
      'beat',
      `--schedule=${path.join(directory, 'schedule')}`,
    ]),
    smtp: createProtocolServer('smtp'),
    chat: createProtocolServer('chat'),
    transcription: createProtocolServer('transcription'),
  };
}
