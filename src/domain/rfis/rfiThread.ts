import { parseISO } from 'date-fns';

import type { RfiEmailRecord, RfiResponseRecord } from '../../api/generated/schema';
import {
  isPendingRecord,
  PENDING_SEQUENCE,
  type ProjectData,
  sortBySequence,
} from '../projectData';

type ThreadEntry = RfiResponseRecord | RfiEmailRecord;

export function isEmailEntry(entry: ThreadEntry): entry is RfiEmailRecord {
  return 'recipients' in entry;
}

export function listRfiResponses(project: ProjectData, rfiId: string): RfiResponseRecord[] {
  return sortBySequence(project.rfiResponses.filter((response) => response.rfiId === rfiId));
}

/** Responses and emails in the order that the server received them; pending responses come last. */
export function listThreadEntries(project: ProjectData, rfiId: string): ThreadEntry[] {
  const emails = project.rfiEmails.filter((email) => email.rfiId === rfiId);
  return [...listRfiResponses(project, rfiId), ...emails].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
}

/** Counts the thread's photos that the server lacks, whichever phone holds them. */
export function countMissingPhotos(project: ProjectData, rfiId: string): number {
  const uploadedIds = new Set(project.mediaFiles.map(({ id }) => id));
  const photoKeys = listRfiResponses(project, rfiId).flatMap((response) => response.photoKeys);
  return photoKeys.filter((photoKey) => !uploadedIds.has(photoKey)).length;
}

function getSortKey(entry: ThreadEntry): number {
  const isPending = !isEmailEntry(entry) && isPendingRecord(entry);
  return isPending ? PENDING_SEQUENCE : parseISO(entry.createdAt).getTime();
}
