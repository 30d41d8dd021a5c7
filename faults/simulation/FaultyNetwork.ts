import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { RunLog } from './RunLog';
import type { ScaledClock } from './ScaledClock';
import type { SeededRandom } from './SeededRandom';
import { sendHttpRequest } from '../../dev/topology/SimulatedPhone';

export const NETWORK_FAULTS = [
  'droppedRequest',
  'droppedResponse',
  'duplicatedRequest',
  'delayedRequest',
  'delayedResponse',
  'captivePortal',
] as const;

const FAULT_PROBABILITY = 0.18;
// Three times the request timeout, so that a request can arrive after its retry and its successors.
const MAX_DELAY_MS = 60_000;
// Each sign-out clears the cached images. Downloading them at full speed would dominate the run.
const DOWNLOAD_DURATION_MS = 30_000;
const PORTAL_RESPONSES = [
  { headers: { 'content-type': 'text/html' }, data: '<h1>Guest Wi-Fi</h1>' },
  { headers: { 'content-type': 'text/plain' }, data: 'Sign in to the guest network' },
  { headers: { 'content-type': 'application/json' }, data: '{"captive":true}' },
];

/** One phone's link to the server. */
export class FaultyNetwork {
  state: 'faulty' | 'down' | 'healthy' = 'faulty';

  constructor(
    private readonly clock: ScaledClock,
    private readonly random: SeededRandom,
    private readonly runLog: RunLog,
  ) {}

  readonly sendRequest: AxiosAdapter = async (config) => {
    const isDownload = config.responseType === 'arraybuffer';
    await this.clock.waitForDuration(isDownload ? DOWNLOAD_DURATION_MS : 1);
    if (this.state === 'down') {
      throw buildNetworkError(config);
    }
    const hasFault = this.state === 'faulty' && this.random.drawBoolean(FAULT_PROBABILITY);
    if (!hasFault) {
      return this.deliverRequest(config);
    }
    const faultName = this.random.drawItem(NETWORK_FAULTS)!;
    this.runLog.countFault(faultName);
    return this.enforceTimeout(config, this.faultyAdapters[faultName](config));
  };

  private readonly faultyAdapters: Record<(typeof NETWORK_FAULTS)[number], AxiosAdapter> = {
    droppedRequest: (config) => Promise.reject(buildNetworkError(config)),

    droppedResponse: async (config) => {
      await Promise.allSettled([this.deliverRequest(config)]);
      throw buildNetworkError(config);
    },

    duplicatedRequest: (config) => {
      void Promise.allSettled([this.deliverRequest(config)]);
      return this.deliverRequest(config);
    },

    delayedRequest: async (config) => {
      await this.waitForRandomDelay();
      return this.deliverRequest({ ...config, signal: undefined });
    },

    delayedResponse: (config) =>
      this.deliverRequest(config).finally(() => this.waitForRandomDelay()),

    captivePortal: async (config) => {
      return { ...this.random.drawItem(PORTAL_RESPONSES)!, status: 200, statusText: 'OK', config };
    },
  };

  private deliverRequest(config: InternalAxiosRequestConfig) {
    if (config.url === '/auth/refresh') {
      this.runLog.countFault('expiredToken');
    }
    return this.clock.runInRealTime(() => sendHttpRequest(config));
  }

  private waitForRandomDelay() {
    return this.clock.waitForDuration(this.random.drawInteger(MAX_DELAY_MS));
  }

  private enforceTimeout<Result>(config: InternalAxiosRequestConfig, response: Promise<Result>) {
    if (!config.timeout) {
      return response;
    }
    const timeout = this.clock.waitForDuration(config.timeout);
    return Promise.race([response, timeout.then(() => Promise.reject(buildNetworkError(config)))]);
  }
}

function buildNetworkError(config: InternalAxiosRequestConfig) {
  return new AxiosError('Simulated network failure', AxiosError.ERR_NETWORK, config);
}
