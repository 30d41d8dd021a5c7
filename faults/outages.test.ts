import assert from 'node:assert/strict';
import { readdirSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { saveDailyLog, saveOperation, sendReport, uploadWalk } from './support/fieldWork';
import { downloadMediaHash, listQueueItems, startLeadPhone, syncPhone } from './support/phoneState';
import { calculateSha256, createSampleMedia } from './support/sampleMedia';
import { waitForJobs } from './support/serverState';
import type { ProtocolServer } from '../dev/topology/ProtocolServer';
import type { SimulatedPhone } from '../dev/topology/SimulatedPhone';
import { Topology } from '../dev/topology/Topology';
import { WAIT_TIMEOUT_MS, waitUntil } from '../dev/topology/waitUntil';
import { getWalk } from '../src/api/endpoints/walks';

const LARGE_PHOTO_PADDING_BYTES = 24_000_000;

let topology: Topology;
let phone: SimulatedPhone;

before(async () => {
  topology = await Topology.startTopology({ JOB_LEASE_SECONDS: '8' });
  phone = await startLeadPhone(topology.url);
});

after(async () => {
  phone?.app.killProcess();
  await topology?.stopTopology();
});

async function getFinalState(walkId: string) {
  await waitForJobs(topology);
  const { status, reportVersion, sendStatus } = await getWalk(phone.workspace.http, walkId);
  return { status, reportVersion, sendStatus };
}

async function createReadyWalk() {
  const walkId = await uploadWalk(phone);
  await waitForJobs(topology);
  return walkId;
}

/** Kills the worker while it waits for `server`, and starts it again. */
async function killWorkerDuring<Result>(server: ProtocolServer, startJob: () => Promise<Result>) {
  const requestCount = server.listRequests().length;
  server.setLatency(WAIT_TIMEOUT_MS);
  const result = await startJob();
  await waitUntil('the job sends its request', () => server.listRequests().length > requestCount);
  await topology.parts.worker.killProcess();
  server.setLatency(0);
  await topology.startParts();
  return result;
}

function listTemporaryFiles() {
  return readdirSync(topology.mediaDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.tmp'))
    .map((name) => path.join(topology.mediaDirectory, name));
}

const DRAFTED_ONCE = { status: 'ready', reportVersion: 1, sendStatus: null };

test('a walk whose worker is killed while drafting gets one report', async () => {
  const walkId = await killWorkerDuring(topology.parts.chat, () => uploadWalk(phone));

  assert.deepEqual(await getFinalState(walkId), DRAFTED_ONCE);
});

test('a walk that is finished while Redis is down gets one report once Redis is back', async () => {
  await topology.parts.redis.killProcess();
  const walkId = await uploadWalk(phone);

  await topology.startParts();

  assert.deepEqual(await getFinalState(walkId), DRAFTED_ONCE);
});

for (const partName of ['chat', 'transcription'] as const) {
  describe(`a walk that is finished while the ${partName} server is down`, () => {
    let walkId: string;

    before(async () => {
      await topology.parts[partName].killProcess();
      walkId = await uploadWalk(phone);
      await waitForJobs(topology);
      await topology.startParts();
    });

    test('fails without a report', async () => {
      const expectedState = { status: 'failed', reportVersion: 0, sendStatus: null };

      assert.deepEqual(await getFinalState(walkId), expectedState);
    });

    test('gets one report from a retry', async () => {
      await saveOperation(phone, 'retryWalkReport', { walkId, draftFailureCount: 1 });
      await syncPhone(phone);

      assert.deepEqual(await getFinalState(walkId), DRAFTED_ONCE);
    });
  });
}

describe('a report that is sent while SMTP is down', () => {
  let walkId: string;

  before(async () => {
    walkId = await createReadyWalk();
    await topology.parts.smtp.killProcess();
    await sendReport(phone, walkId);
    await waitForJobs(topology);
    await topology.startParts();
  });

  test('returns to ready, marked as failed', async () => {
    assert.deepEqual(await getFinalState(walkId), { ...DRAFTED_ONCE, sendStatus: 'failed' });
  });

  test('is delivered once when it is sent again', async () => {
    const emailCount = topology.parts.smtp.listRequests().length;

    await sendReport(phone, walkId);

    assert.equal((await getFinalState(walkId)).status, 'sent');
    assert.equal(topology.parts.smtp.listRequests().length, emailCount + 1);
  });
});

test('an email whose worker is killed is marked as unconfirmed and not sent again', async () => {
  const walkId = await createReadyWalk();
  const emailCount = topology.parts.smtp.listRequests().length;

  await killWorkerDuring(topology.parts.smtp, () => sendReport(phone, walkId));

  assert.equal((await getFinalState(walkId)).sendStatus, 'unconfirmed');
  assert.equal(topology.parts.smtp.listRequests().length, emailCount + 1);
});

describe('an upload whose API is killed while it writes the file', () => {
  const content = createSampleMedia('photo', LARGE_PHOTO_PADDING_BYTES);
  let mediaId: string;

  before(async () => {
    mediaId = await phone.storeMedia('photo', content);
    await saveDailyLog(phone, 'Large photo', [mediaId]);
    // The write takes milliseconds, which is less than the poll interval of waitUntil.
    while (listTemporaryFiles().length === 0 && listQueueItems(phone).length > 0) {
      await setImmediate();
    }
    await topology.parts.api.killProcess();
    await topology.startParts();
    await syncPhone(phone);
  });

  test('is stored intact after the restart', async () => {
    assert.equal(await downloadMediaHash(phone, mediaId), calculateSha256(content));
  });

  test('leaves no partial file a day later', async (context) => {
    const partialPaths = listTemporaryFiles();
    context.diagnostic(`partialFiles=${partialPaths.length}`);
    const previousDay = new Date(Date.now() - 24 * 60 * 60_000);

    partialPaths.forEach((partialPath) => utimesSync(partialPath, previousDay, previousDay));

    await assert.doesNotReject(
      waitUntil('the partial files are deleted', () => listTemporaryFiles().length === 0),
    );
  });
});
