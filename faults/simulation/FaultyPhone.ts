import { FaultyNetwork } from './FaultyNetwork';
import type { RunLog } from './RunLog';
import type { ScaledClock } from './ScaledClock';
import { SeededRandom } from './SeededRandom';
import { sendHttpRequest, SimulatedPhone } from '../../dev/topology/SimulatedPhone';
import { revokeSession } from '../../src/api/endpoints/auth';
import { createHttpClient } from '../../src/api/httpClient';
import { createCredentialStorage } from '../../src/auth/credentialStorage';

const WRITE_FAILURE_PROBABILITY = 0.03;
const CRASH_WINDOW_MS = 10_000;

export interface SimulationContext {
  serverUrl: string;
  seed: string;
  clock: ScaledClock;
  runLog: RunLog;
}

/** A phone on a faulty network, whose storage fails some writes until it recovers. */
export class FaultyPhone extends SimulatedPhone {
  readonly network: FaultyNetwork;

  private readonly random: SeededRandom;
  private crashesAtNextWrite = false;

  constructor(
    private readonly context: SimulationContext,
    readonly name: string,
  ) {
    const { serverUrl, seed, clock, runLog } = context;
    const network = new FaultyNetwork(clock, new SeededRandom(`${seed}/${name}/network`), runLog);
    super(serverUrl, network.sendRequest);
    this.network = network;
    this.random = new SeededRandom(`${seed}/${name}/storage`);
    // Each fake reads `failsWrites` once per write.
    for (const storage of [this.keyValueStorage, this.secureStorage, this.fileStore]) {
      Object.defineProperty(storage, 'failsWrites', { get: () => this.injectWriteFault() });
    }
  }

  /** Kills the app just after its next write, which is usually one of a sequence. */
  async crashApp() {
    this.crashesAtNextWrite = true;
    await this.context.clock.waitForDuration(CRASH_WINDOW_MS);
    this.crashesAtNextWrite = false;
    await this.restartApp();
  }

  setAirplaneMode(isEnabled: boolean) {
    this.network.state = isEnabled ? 'down' : 'faulty';
    this.networkMonitor.setOnline(!isEnabled);
  }

  /** Ends the session on the server, without telling the app. */
  async revokeServerSession() {
    const { serverUrl, clock } = this.context;
    const session = await createCredentialStorage(this).loadSession();
    if (session) {
      const http = createHttpClient({ serverUrl, httpAdapter: sendHttpRequest });
      const { refreshToken } = session.tokens;
      await clock.runInRealTime(() => revokeSession(http, { refreshToken }));
    }
  }

  private injectWriteFault() {
    if (this.crashesAtNextWrite) {
      this.app.killProcess();
    }
    const isFailing =
      this.network.state !== 'healthy' && this.random.drawBoolean(WRITE_FAILURE_PROBABILITY);
    if (isFailing) {
      this.context.runLog.countFault('failedWrite');
    }
    return isFailing;
  }
}
