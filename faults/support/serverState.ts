import type { Topology } from '../../dev/topology/Topology';
import { waitUntil } from '../../dev/topology/waitUntil';

interface JobRow {
  kind: string;
  subjectId: string;
  status: 'queued' | 'running' | 'succeeded' | 'failed';
  attempt: number;
}

function listJobs(topology: Topology) {
  return topology.queryDatabase<JobRow>(
    'SELECT kind, subject_id AS "subjectId", status, attempt FROM jobs',
  );
}

/** Resolves to all jobs once each has succeeded or failed. */
export async function waitForJobs(topology: Topology) {
  await waitUntil('every job has ended', async () =>
    (await listJobs(topology)).every(({ status }) => status === 'succeeded' || status === 'failed'),
  );
  return listJobs(topology);
}

export function listAppliedOperations(topology: Topology) {
  return topology.queryDatabase<{ id: string; userId: string }>(
    'SELECT operation_id AS id, user_id AS "userId" FROM applied_operations',
  );
}
