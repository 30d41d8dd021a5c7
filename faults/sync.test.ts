import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { buildExpectedRecords, listRecordMismatches } from './simulation/expectedRecords';
import { OPERATION_TYPES } from './simulation/generators/generateOperation';
import { FAULT_NAMES, runSimulation } from './simulation/runSimulation';
import { downloadMediaHash, sortCollections, startLeadPhone } from './support/phoneState';
import { listAppliedOperations } from './support/serverState';
import type { SimulatedPhone } from '../dev/topology/SimulatedPhone';
import { Topology } from '../dev/topology/Topology';
import type { ProjectData } from '../src/domain/projectData';

const SEED = process.env.FAULT_SEED ?? '1';
const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 10_000);

describe(`three phones under faults (FAULT_SEED=${SEED})`, () => {
  let topology: Topology;
  let run: Awaited<ReturnType<typeof runSimulation>>;
  let appliedOperations: { id: string; userId: string }[];
  let appliedIds: Set<string>;
  let freshPhone: SimulatedPhone;
  let freshProjects: ProjectData[];

  before(async () => {
    topology = await Topology.startTopology({ ACCESS_TOKEN_LIFETIME_SECONDS: '10' });
    run = await runSimulation(topology, SEED, OPERATION_COUNT);
    appliedOperations = await listAppliedOperations(topology);
    appliedIds = new Set(appliedOperations.map(({ id }) => id));
    freshPhone = await startLeadPhone(topology.url);
    freshProjects = await freshPhone.loadProjectViews();
  });

  after(async () => {
    freshPhone?.app.killProcess();
    await topology?.stopTopology();
  });

  test('the run saves every type of operation', (context) => {
    const { savedOperations } = run.runLog;
    const simulatedMinutes = Math.round(run.simulatedMs / 60_000);
    context.diagnostic(`saved=${savedOperations.length} simulatedMinutes=${simulatedMinutes}`);

    assert.deepEqual(new Set(savedOperations.map(({ type }) => type)), new Set(OPERATION_TYPES));
  });

  test('the run injects every kind of fault', (context) => {
    context.diagnostic(JSON.stringify(run.runLog.faultCounts));

    assert.deepEqual(new Set(Object.keys(run.runLog.faultCounts)), new Set(FAULT_NAMES));
  });

  test('the queues drain without a tap', () => {
    assert.deepEqual(run.remainingItems, []);
  });

  test('each saved operation is either applied or shown as refused', (context) => {
    const { savedOperations, refusalCodes } = run.runLog;
    context.diagnostic(`applied=${appliedIds.size} refused=${refusalCodes.size}`);

    const mismatches = savedOperations
      .filter(({ id }) => appliedIds.has(id) === refusalCodes.has(id))
      .map(({ id, type }) => `${type} ${id} has refusalCode=${refusalCodes.get(id)}`);

    assert.deepEqual(mismatches, []);
  });

  test('only a conflict with a change from another queue is refused', () => {
    const otherRefusals = [...run.runLog.refusalCodes].filter(
      ([, code]) => code !== 'record_deleted' && code !== 'version_conflict',
    );

    assert.deepEqual(otherRefusals, []);
  });

  test('each applied operation was saved, and by the user that it was applied for', () => {
    const authorIds = new Map(run.runLog.savedOperations.map(({ id, userId }) => [id, userId]));

    const mismatches = appliedOperations.filter(({ id, userId }) => authorIds.get(id) !== userId);

    assert.deepEqual(mismatches, []);
  });

  test('each record exists once, with its author and its last saved content', (context) => {
    const { savedOperations, refusalCodes } = run.runLog;
    const acceptedOperations = savedOperations.filter(({ id }) => !refusalCodes.has(id));
    const expectedRecords = buildExpectedRecords(acceptedOperations);
    context.diagnostic(`records=${expectedRecords.size}`);

    assert.deepEqual(listRecordMismatches(expectedRecords, freshProjects), []);
  });

  test('each file that a record refers to has the hash of the captured file', async (context) => {
    const { mediaHashes } = run.runLog;
    const mediaIds = freshProjects
      .flatMap(listReferencedMediaIds)
      .filter((id) => mediaHashes.has(id));
    context.diagnostic(`files=${mediaIds.length}`);

    assert.notEqual(mediaIds.length, 0);
    for (const mediaId of mediaIds) {
      assert.equal(await downloadMediaHash(freshPhone, mediaId), mediaHashes.get(mediaId));
    }
  });

  test('each phone equals a fresh pull', () => {
    for (const view of run.projectViewsByQueue.flat()) {
      const freshProject = freshProjects.find(({ id }) => id === view.id)!;

      assert.deepEqual(sortCollections(view), sortCollections(freshProject));
    }
  });

  test('each user has all assigned projects on each phone', () => {
    const projectCounts = run.projectViewsByQueue.map((views) => views.length);

    // The PM, who uses two of the phones, is assigned to three of the four projects.
    assert.deepEqual(projectCounts.sort(), [3, 3, 4, 4, 4, 4]);
  });

  test('no walk is drafted twice', (context) => {
    const walkIds = run.jobs
      .filter(({ kind }) => kind === 'walk_drafting')
      .map((job) => job.subjectId);
    context.diagnostic(`jobs=${run.jobs.length} drafts=${walkIds.length}`);

    assert.equal(new Set(walkIds).size, walkIds.length);
  });
});

function listReferencedMediaIds({ dailyLogs, markerEvents, rfiResponses, walkMedia }: ProjectData) {
  return [
    ...[...dailyLogs, ...markerEvents, ...rfiResponses].flatMap(({ photoKeys }) => photoKeys),
    ...walkMedia.map(({ id }) => id),
  ];
}
