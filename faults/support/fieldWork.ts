import { randomUUID } from 'node:crypto';

import { loadMainProject, syncPhone } from './phoneState';
import { buildWalkMediaInput, createSampleMedia } from './sampleMedia';
import type { SimulatedPhone } from '../../dev/topology/SimulatedPhone';
import { buildReportSendRequest, getWalk } from '../../src/api/endpoints/walks';
import { sendOperationRequest } from '../../src/api/operationRequest';
import { getCurrentTimestamp } from '../../src/domain/dates';
import type { Operation } from '../../src/sync/operations/operation';

export async function saveOperation<Type extends Operation['type']>(
  phone: SimulatedPhone,
  type: Type,
  payload: Extract<Operation, { type: Type }>['payload'],
) {
  const projectId = (await loadMainProject(phone)).id;
  return phone.workspace.syncEngine.saveOperation({ type, projectId, payload } as Operation);
}

export function buildLogContent(notes: string, photoKeys: string[] = []) {
  return { date: '2027-01-08', weather: 'Clear', crewCount: 2, notes, photoKeys };
}

export async function saveDailyLog(phone: SimulatedPhone, notes: string, photoKeys: string[] = []) {
  const logId = randomUUID();
  await saveOperation(phone, 'createDailyLog', {
    logId,
    content: buildLogContent(notes, photoKeys),
  });
  return logId;
}

/** Resolves to the id of a finished walk, once the server has its narration and its photo. */
export async function uploadWalk(phone: SimulatedPhone) {
  const walkId = randomUUID();
  const mediaIds = [];
  await saveOperation(phone, 'startWalk', {
    walk: { id: walkId, startedAt: getCurrentTimestamp() },
  });
  for (const kind of ['audio', 'photo'] as const) {
    const mediaId = await phone.storeMedia(kind, createSampleMedia(kind));
    await saveOperation(phone, 'addWalkMedia', {
      walkId,
      media: buildWalkMediaInput(mediaId, kind),
    });
    mediaIds.push(mediaId);
  }
  const finish = { endedAt: getCurrentTimestamp(), mediaIds };
  await saveOperation(phone, 'finishWalk', { walkId, finish });
  await syncPhone(phone);
  return walkId;
}

export async function sendReport({ workspace: { http } }: SimulatedPhone, walkId: string) {
  const { reportVersion } = await getWalk(http, walkId);
  await sendOperationRequest(http, randomUUID(), buildReportSendRequest(walkId, { reportVersion }));
}
