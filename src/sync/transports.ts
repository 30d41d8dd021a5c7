import { uploadMedia } from '../api/endpoints/media';
import type { HttpClient } from '../api/httpClient';
import { sendOperationRequest } from '../api/operationRequest';
import { RequestError } from '../api/RequestError';
import type { FileStore } from '../services/fileStore';
import { buildMediaPath, MEDIA_FORMATS } from '../storage/storagePaths';
import { getDefinition, type Operation } from './operations/operation';
import type { MediaReference } from './operations/operationDefinition';
import type { QueueTransport } from './SendQueue';
import type { SyncStore } from './syncStore';

export interface MediaUpload extends MediaReference {
  projectId: string;
  byteCount: number;
}

export function createOperationTransport(http: HttpClient): QueueTransport<Operation> {
  return {
    async sendItem({ id, content: operation }) {
      const { buildRequest, checkPrecondition } = getDefinition(operation);
      await checkPrecondition?.(operation.payload, http);
      await sendOperationRequest(http, id, buildRequest(operation.payload, operation.projectId));
    },
    listEntityIds: (operation) => getDefinition(operation).listEntityIds(operation.payload),
  };
}

export function createUploadTransport(
  http: HttpClient,
  fileStore: FileStore,
  userId: string,
  syncStore: SyncStore,
): QueueTransport<MediaUpload> {
  return {
    async sendItem({ content: { id, kind, projectId } }) {
      const path = buildMediaPath(userId, id, kind);
      const file = await fileStore.createFormPart(path, MEDIA_FORMATS[kind].contentType);
      if (!file) {
        throw new RequestError('local_file_missing', `path=${path} does not exist`);
      }
      try {
        await uploadMedia(http, { id, projectId, kind, file }, (fraction) =>
          syncStore.setState({ activeUpload: { id, fraction } }),
        );
      } finally {
        syncStore.setState({ activeUpload: null });
      }
    },
    listEntityIds: () => [],
  };
}
