import type { SpawnOptions } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ManagedProcess } from './ManagedProcess';
import { isPortOpen } from './ports';

export type ProtocolName = 'smtp' | 'chat' | 'transcription';

/** One process of protocol_server.py. Its latency and its requests survive a restart. */
export class ProtocolServer extends ManagedProcess {
  constructor(
    protocol: ProtocolName,
    port: number,
    private readonly stateDirectory: string,
    options: SpawnOptions,
  ) {
    super(
      ['python', '-m', 'dev.topology.protocol_server', protocol, String(port), stateDirectory],
      options,
      () => isPortOpen(port),
    );
    mkdirSync(path.join(stateDirectory, 'requests'), { recursive: true });
    this.setLatency(0);
  }

  /** Applies to later requests. For transcription, `latencyMs` is per second of audio. */
  setLatency(latencyMs: number): void {
    const latencyPath = path.join(this.stateDirectory, 'latency-ms');
    writeFileSync(`${latencyPath}.tmp`, String(latencyMs));
    renameSync(`${latencyPath}.tmp`, latencyPath);
  }

  /** Each email, chat request body or audio duration, from the moment that it arrives. */
  listRequests(): string[] {
    const requestDirectory = path.join(this.stateDirectory, 'requests');
    return readdirSync(requestDirectory)
      .sort()
      .map((name) => readFileSync(path.join(requestDirectory, name), 'utf8'));
  }
}
