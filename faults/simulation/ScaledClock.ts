import { mock } from 'node:test';

const TICK_MS = 2;
const SPEEDUP = 250;

/**
 * Drives `setTimeout` and `setInterval`, and so the app's own timers, faster than real time. While
 * the real server works it runs at real speed, so that a slow machine causes no extra timeouts.
 */
export class ScaledClock {
  elapsedMs = 0;

  private realTimeTaskCount = 0;
  private readonly realTimer = setInterval(() => this.advanceTimers(), TICK_MS);

  constructor() {
    mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  }

  stopClock() {
    mock.timers.reset();
    clearInterval(this.realTimer);
  }

  waitForDuration(durationMs: number) {
    return new Promise<void>((resolve) => setTimeout(resolve, durationMs));
  }

  async runInRealTime<Result>(task: () => Promise<Result>) {
    this.realTimeTaskCount += 1;
    try {
      return await task();
    } finally {
      this.realTimeTaskCount -= 1;
    }
  }

  private advanceTimers() {
    const stepMs = this.realTimeTaskCount > 0 ? TICK_MS : TICK_MS * SPEEDUP;
    this.elapsedMs += stepMs;
    mock.timers.tick(stepMs);
  }
}
