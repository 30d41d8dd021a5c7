import { NETWORK_FAULTS } from './FaultyNetwork';
import type { SimulationContext } from './FaultyPhone';
import { ignoreInjectedError, PhoneDriver } from './PhoneDriver';
import { RunLog } from './RunLog';
import { ScaledClock } from './ScaledClock';
import type { Topology } from '../../dev/topology/Topology';
import { LEAD_EMAIL, listQueueItems, PM_EMAIL, TECH_EMAIL } from '../support/phoneState';
import { waitForJobs } from '../support/serverState';

const MAX_STEP_INTERVAL_MS = 12_000;
const MAX_SAVES_PER_STEP = 7;
const STEPS_PER_PHONE_FAULT = 4;
const STEPS_PER_DISCARD = 10;
// Long enough for every waiting item to reach the last retry delay of 5 min.
const OUTAGE_DURATION_MS = 7 * 60_000;
const DRAIN_TIMEOUT_MS = 30 * 60_000;
const TWO_PULL_INTERVALS_MS = 60_000;

const PHONE_FAULTS: Record<string, (driver: PhoneDriver) => unknown> = {
  airplaneMode: ({ phone }) => phone.setAirplaneMode(true),
  restart: ({ phone }) => phone.restartApp().catch(ignoreInjectedError),
  reconnect: ({ phone }) => phone.setAirplaneMode(false),
  crash: ({ phone }) => phone.crashApp().catch(ignoreInjectedError),
  userSwitch: (driver) => driver.switchUser({ deletesCache: driver.random.drawBoolean() }),
  revokedSession: ({ phone }) => phone.revokeServerSession(),
  // "Try again" on the recovery screen does this, while the old workspace's requests are in flight.
  reopenedWorkspace: ({ phone }) => phone.app.startWorkspace(),
};
const PHONE_FAULT_NAMES = Object.keys(PHONE_FAULTS);

export const FAULT_NAMES = [...NETWORK_FAULTS, ...PHONE_FAULT_NAMES, 'expiredToken', 'failedWrite'];

/** Three phones save `operationCount` operations under faults, lose the server, and recover. */
export async function runSimulation(topology: Topology, seed: string, operationCount: number) {
  const [clock, runLog] = [new ScaledClock(), new RunLog()];
  const context = { serverUrl: topology.url, seed, clock, runLog };
  const drivers = [
    new PhoneDriver(context, 'phone-1', [LEAD_EMAIL, TECH_EMAIL]),
    new PhoneDriver(context, 'phone-2', [TECH_EMAIL, PM_EMAIL]),
    new PhoneDriver(context, 'phone-3', [PM_EMAIL, LEAD_EMAIL]),
  ];
  const runOnEachPhone = <Result>(task: (driver: PhoneDriver) => Promise<Result>) =>
    Promise.all(drivers.map(task));

  try {
    await runOnEachPhone((driver) => saveUnderFaults(context, driver, operationCount));
    await runOnEachPhone((driver) => saveDuringOutage(context, driver));
    const remainingItems = await runOnEachPhone(async (driver) => {
      const firstUserItems = await drainQueues(context, driver);
      await driver.switchUser({ deletesCache: false });
      return [...firstUserItems, ...(await drainQueues(context, driver))];
    });
    const jobs = await clock.runInRealTime(() => waitForJobs(topology));
    const projectViews = await runOnEachPhone(async (driver) => {
      const firstUserViews = await loadViewsAfterPull(context, driver);
      await driver.switchUser({ deletesCache: false });
      return [firstUserViews, await loadViewsAfterPull(context, driver)];
    });
    return {
      runLog,
      jobs,
      remainingItems: remainingItems.flat(),
      projectViewsByQueue: projectViews.flat(),
      simulatedMs: clock.elapsedMs,
    };
  } finally {
    drivers.forEach(({ phone }) => phone.app.killProcess());
    clock.stopClock();
  }
}

async function saveUnderFaults(
  { clock, runLog }: SimulationContext,
  driver: PhoneDriver,
  operationCount: number,
) {
  // Each fault occurs once in order before any is drawn, so that a short run has them all.
  const initialFaultNames = [...PHONE_FAULT_NAMES];
  for (let step = 1; runLog.savedOperations.length < operationCount; step += 1) {
    await driver.ensureSignedIn();
    if (step % STEPS_PER_DISCARD === 0) {
      await driver.discardRefusedEntries();
    }
    const saveCount = 1 + driver.random.drawInteger(MAX_SAVES_PER_STEP);
    for (let index = 0; index < saveCount; index += 1) {
      await driver.saveRandomOperation();
    }
    if (step % STEPS_PER_PHONE_FAULT === 0) {
      const faultName = initialFaultNames.shift() ?? driver.random.drawItem(PHONE_FAULT_NAMES)!;
      runLog.countFault(faultName);
      await PHONE_FAULTS[faultName]!(driver);
    }
    await clock.waitForDuration(driver.random.drawInteger(MAX_STEP_INTERVAL_MS));
  }
}

/** The network monitor reports neither the outage nor its end, so only timers can resume sending. */
async function saveDuringOutage({ clock }: SimulationContext, driver: PhoneDriver) {
  await driver.ensureSignedIn();
  driver.phone.setAirplaneMode(false);
  driver.phone.network.state = 'down';
  await driver.saveRandomOperation();
  await clock.waitForDuration(OUTAGE_DURATION_MS);
  driver.phone.network.state = 'healthy';
}

/** Resolves to the items that are still queued at the timeout. */
async function drainQueues({ clock }: SimulationContext, driver: PhoneDriver) {
  const deadlineMs = clock.elapsedMs + DRAIN_TIMEOUT_MS;
  await driver.ensureSignedIn();
  while (listQueueItems(driver.phone).length > 0 && clock.elapsedMs < deadlineMs) {
    await driver.discardRefusedEntries();
    await clock.waitForDuration(MAX_STEP_INTERVAL_MS);
    await driver.ensureSignedIn();
  }
  return listQueueItems(driver.phone);
}

async function loadViewsAfterPull({ clock }: SimulationContext, { phone }: PhoneDriver) {
  await clock.waitForDuration(TWO_PULL_INTERVALS_MS);
  return phone.loadProjectViews();
}
