import assert from 'node:assert/strict';
import { cpSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { buildLogContent, saveDailyLog, saveOperation } from './support/fieldWork';
import {
  downloadMediaHash,
  listRefusedEntries,
  loadMainProject,
  sortCollections,
  startLeadPhone,
  syncPhone,
} from './support/phoneState';
import { calculateSha256, createSampleMedia } from './support/sampleMedia';
import { sendHttpRequest, type SimulatedPhone } from '../dev/topology/SimulatedPhone';
import { Topology } from '../dev/topology/Topology';
import { waitUntil } from '../dev/topology/waitUntil';
import { RequestError } from '../src/api/RequestError';

/** Follows docs/deployment.md. Resolves to the function that restores the backup. */
async function createBackup(topology: Topology) {
  const dumpPath = path.join(topology.directory, 'redloop.dump');
  const mediaBackupDirectory = path.join(topology.directory, 'media-backup');
  await topology.runCommand([
    'pg_dump',
    '--format=custom',
    `--file=${dumpPath}`,
    topology.databaseUrl,
  ]);
  cpSync(topology.mediaDirectory, mediaBackupDirectory, { recursive: true });

  return async () => {
    const { api, worker, scheduler } = topology.parts;
    await Promise.all([api, worker, scheduler].map((part) => part.killProcess()));
    await topology.replaceDatabase();
    const options = ['--no-owner', '--single-transaction', `--dbname=${topology.databaseUrl}`];
    await topology.runCommand(['pg_restore', ...options, dumpPath]);
    rmSync(topology.mediaDirectory, { recursive: true });
    renameSync(mediaBackupDirectory, topology.mediaDirectory);
    await topology.startParts();
  };
}

describe('after a database restore', () => {
  const photo = createSampleMedia('photo');
  let topology: Topology;
  let phone: SimulatedPhone;
  let lostLogId: string;
  let unsentLogId: string;
  let unsentEditId: string;
  let photoId: string;
  let logIds: string[];

  before(async () => {
    let dropsOperations = false;
    topology = await Topology.startTopology();
    phone = await startLeadPhone(topology.url, (config) =>
      dropsOperations && config.headers.has('Idempotency-Key')
        ? Promise.reject(new RequestError('unreachable', 'Simulated network failure'))
        : sendHttpRequest(config),
    );
    const restoreBackup = await createBackup(topology);
    lostLogId = await saveDailyLog(phone, 'Confirmed after the backup');
    await syncPhone(phone);

    dropsOperations = true;
    photoId = await phone.storeMedia('photo', photo);
    unsentLogId = await saveDailyLog(phone, 'Unsent, with an uploaded photo', [photoId]);
    const content = buildLogContent('Unsent edit of a lost log');
    unsentEditId = await saveOperation(phone, 'updateDailyLog', { logId: lostLogId, content });
    const { uploads } = phone.workspace.syncEngine;
    await waitUntil('the photo is uploaded', () => uploads.store.getState().items.length === 0);

    await restoreBackup();
    dropsOperations = false;
    await syncPhone(phone);
    logIds = (await loadMainProject(phone)).dailyLogs.map(({ id }) => id);
  });

  after(async () => {
    phone?.app.killProcess();
    await topology?.stopTopology();
  });

  test('the phone equals a fresh pull', async (context) => {
    const freshPhone = await startLeadPhone(topology.url);
    context.after(() => freshPhone.app.killProcess());

    assert.deepEqual(
      sortCollections(await loadMainProject(phone)),
      sortCollections(await loadMainProject(freshPhone)),
    );
  });

  test('work that was confirmed after the backup is gone', () => {
    assert.equal(logIds.includes(lostLogId), false);
  });

  test('unsent work reaches the server', () => {
    assert.equal(logIds.includes(unsentLogId), true);
  });

  test('a photo of unsent work is uploaded again', async () => {
    assert.equal(await downloadMediaHash(phone, photoId), calculateSha256(photo));
  });

  test('an unsent edit of a lost record stays on the Sync screen', () => {
    const refusals = listRefusedEntries(phone).map(({ id, failureCode }) => ({ id, failureCode }));

    assert.deepEqual(refusals, [{ id: unsentEditId, failureCode: 'not_found' }]);
  });
});
