import timers from 'node:timers/promises';

// Read at import, so that polling stays on real time when a test replaces the timers.
const { setTimeout: sleep } = timers;

const POLL_INTERVAL_MS = 50;
export const WAIT_TIMEOUT_MS = 180_000;

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`timeoutMs=${timeoutMs} elapsed while waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
