import type { AxiosAdapter } from 'axios';

import { calculateSha256 } from './sampleMedia';
import { SimulatedPhone } from '../../dev/topology/SimulatedPhone';
import { waitUntil } from '../../dev/topology/waitUntil';
import { buildMediaUrl, downloadFile } from '../../src/api/endpoints/media';
import type { ProjectData } from '../../src/domain/projectData';
import { listUnsentEntries } from '../../src/sync/unsentEntries';

export const LEAD_EMAIL = 'luis@northline.example';
export const TECH_EMAIL = 'sam@northline.example';
export const PM_EMAIL = 'dana@northline.example';

const MAIN_PROJECT_NAME = 'Cedar Ridge Medical';

/** A new phone after its first pull. The lead is assigned to every project of the company. */
export async function startLeadPhone(serverUrl: string, httpAdapter?: AxiosAdapter) {
  const phone = new SimulatedPhone(serverUrl, httpAdapter);
  await phone.signIn(LEAD_EMAIL);
  await syncPhone(phone);
  return phone;
}

/** Repeats "Sync now" until a pull succeeds and only refused items are queued. */
export function syncPhone(phone: SimulatedPhone) {
  const { syncEngine } = phone.workspace;
  return waitUntil('the phone has synced', async () => {
    await syncEngine.syncNow();
    const { pullError } = syncEngine.store.getState();
    return !pullError && listQueueItems(phone).every(({ status }) => status === 'refused');
  });
}

export function listQueueItems({ workspace: { syncEngine } }: SimulatedPhone) {
  return [
    ...syncEngine.operations.store.getState().items,
    ...syncEngine.uploads.store.getState().items,
  ];
}

/** What the Sync screen lists as refused. */
export function listRefusedEntries({ workspace: { syncEngine } }: SimulatedPhone) {
  return listUnsentEntries(
    syncEngine.operations.store.getState().items,
    syncEngine.uploads.store.getState().items,
  ).filter(({ status }) => status === 'refused');
}

export async function loadMainProject(phone: SimulatedPhone) {
  return (await phone.loadProjectViews()).find(({ name }) => name === MAIN_PROJECT_NAME)!;
}

/** The order of a collection depends on the pulls that built it, so comparisons sort it first. */
export function sortCollections(project: ProjectData) {
  const entries = Object.entries(project).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.map((record) => JSON.stringify(record)).sort() : value,
  ]);
  return Object.fromEntries(entries);
}

export async function downloadMediaHash(phone: SimulatedPhone, mediaId: string) {
  const url = buildMediaUrl(mediaId, 'original');
  return calculateSha256(await downloadFile(phone.workspace.http, url));
}
