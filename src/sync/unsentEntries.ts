import { getDefinition, type PendingOp } from './operations/operation';
import { isUnsent, needsAttention, type QueueItem } from './queueItem';
import type { MediaUpload } from './transports';

/** One piece of unsent work, as the user counts it. */
export type UnsentEntry =
  ({ queueName: 'operations' } & PendingOp) | ({ queueName: 'uploads' } & QueueItem<MediaUpload>);

/** A walk of three photos is three entries: its uploads stand for the operations that capture it. */
export function listUnsentEntries(
  pendingOps: PendingOp[],
  uploads: QueueItem<MediaUpload>[],
): UnsentEntry[] {
  const unsentUploads = uploads.filter(isUnsent);
  const uploadingEntityIds = findUploadingEntityIds(pendingOps, unsentUploads);
  const listedOps = pendingOps.filter(isUnsent).filter((item) => {
    const { isCaptureStep, listEntityIds } = getDefinition(item.content);
    const isRepresented =
      isCaptureStep && listEntityIds(item.content.payload).some((id) => uploadingEntityIds.has(id));
    return !isRepresented || needsAttention(item);
  });
  return [
    ...listedOps.map((item) => ({ queueName: 'operations' as const, ...item })),
    ...unsentUploads.map((item) => ({ queueName: 'uploads' as const, ...item })),
  ];
}

function findUploadingEntityIds(
  pendingOps: PendingOp[],
  unsentUploads: QueueItem<MediaUpload>[],
): Set<string> {
  const mediaIds = new Set(unsentUploads.map((upload) => upload.id));
  const entityIds = pendingOps.flatMap(({ content }) => {
    const { listMedia, listEntityIds } = getDefinition(content);
    return listMedia?.(content.payload).some(({ id }) => mediaIds.has(id))
      ? listEntityIds(content.payload)
      : [];
  });
  return new Set(entityIds);
}
