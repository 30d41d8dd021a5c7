import { defineOperation, listPhotoReferences } from './operationDefinition';
import {
  buildRfiCreationRequest,
  buildRfiResponseDeletionRequest,
  buildRfiResponseRequest,
  buildRfiStatusRequest,
} from '../../api/endpoints/rfis';
import type { RfiInput, RfiResponseInput, RfiStatus } from '../../api/generated/schema';
import { PENDING_SEQUENCE, type ProjectData } from '../../domain/projectData';
import { formatRfiName, isRfiNumbered } from '../../domain/rfis/rfiLabels';

export const rfiOperations = {
  createRfi: defineOperation<{ rfi: RfiInput }>({
    buildRequest: ({ rfi }, projectId) => buildRfiCreationRequest(projectId, rfi),
    // The marker may itself have been added offline.
    listEntityIds: ({ rfi }) => (rfi.markerId ? [rfi.id, rfi.markerId] : [rfi.id]),
    applyChange(builder, { rfi: { position, ...fields } }, author) {
      const sheet = position && builder.findRecord('sheets', position.sheetId);
      builder.insertRecord('rfis', {
        ...fields,
        ...(position ?? { sheetId: null, sheetRevisionId: null, x: null, y: null }),
        number: PENDING_SEQUENCE,
        status: 'open',
        sheetNumber: sheet?.sheetNumber ?? null,
        sheetWidth: sheet?.width ?? null,
        sheetHeight: sheet?.height ?? null,
        sheetTileSize: sheet?.tileSize ?? null,
        snapshotUrl: null,
        authorId: author.id,
        authorName: author.name,
      });
    },
    buildSummary: ({ rfi }) => ({ title: `New RFI “${rfi.subject}”`, text: rfi.question }),
  }),

  setRfiStatus: defineOperation<{ rfiId: string; status: RfiStatus }>({
    buildRequest: ({ rfiId, status }) => buildRfiStatusRequest(rfiId, { status }),
    listEntityIds: ({ rfiId }) => [rfiId],
    applyChange: (builder, { rfiId, status }) => builder.updateRecord('rfis', rfiId, { status }),
    buildSummary: ({ rfiId, status }, project) => ({
      title: `Mark ${formatRfiReference(project, rfiId)} ${status}`,
    }),
  }),

  addRfiResponse: defineOperation<{ rfiId: string; response: RfiResponseInput }>({
    buildRequest: ({ rfiId, response }) => buildRfiResponseRequest(rfiId, response),
    listEntityIds: ({ rfiId }) => [rfiId],
    applyChange(builder, { rfiId, response }, author) {
      builder.insertRecord('rfiResponses', {
        ...response,
        rfiId,
        sequence: PENDING_SEQUENCE,
        userId: author.id,
        userName: author.name,
        createdAt: response.at,
      });
    },
    buildSummary: ({ rfiId, response }, project) => ({
      title: `Response to ${formatRfiReference(project, rfiId)}`,
      text: response.text,
    }),
    listMedia: ({ response }) => listPhotoReferences(response.photoKeys, 'RFI photo'),
  }),

  deleteRfiResponse: defineOperation<{ rfiId: string; responseId: string }>({
    buildRequest: ({ responseId }) => buildRfiResponseDeletionRequest(responseId),
    listEntityIds: ({ rfiId }) => [rfiId],
    applyChange: (builder, { responseId }) => builder.deleteRecord('rfiResponses', responseId),
    buildSummary: ({ rfiId }, project) => ({
      title: `Delete a response to ${formatRfiReference(project, rfiId)}`,
    }),
  }),
};

function formatRfiReference(project: ProjectData | undefined, rfiId: string): string {
  const rfi = project?.rfis.find(({ id }) => id === rfiId);
  if (!rfi) {
    return 'an RFI';
  }
  return isRfiNumbered(rfi) ? formatRfiName(rfi) : `“${rfi.subject}”`;
}
