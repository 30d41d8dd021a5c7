import { defineOperation, WALK_MEDIA_TITLES } from './operationDefinition';
import {
  buildReportRetryRequest,
  buildReportSaveRequest,
  buildWalkDeletionRequest,
  buildWalkFinishRequest,
  buildWalkMediaRemovalRequest,
  buildWalkMediaRequest,
  buildWalkStartRequest,
  getWalk,
} from '../../api/endpoints/walks';
import type {
  ReportDocument,
  ReportSaveInput,
  WalkFinishInput,
  WalkInput,
  WalkMediaInput,
  WalkRecord,
} from '../../api/generated/schema';
import { RequestError } from '../../api/RequestError';
import type { ProjectData } from '../../domain/projectData';
import { areReportsEqual } from '../../domain/reports/reportConflicts';
import { formatReportText, formatWalkName } from '../../domain/walks/walks';

interface ReportSavePayload {
  walkId: string;
  edit: ReportSaveInput;
  /** The document of the unsent save that this one follows, which is to become `baseVersion`. */
  unsentBase?: ReportDocument;
}

export const walkOperations = {
  startWalk: defineOperation<{ walk: WalkInput }>({
    isCaptureStep: true,
    buildRequest: ({ walk }, projectId) => buildWalkStartRequest(projectId, walk),
    listEntityIds: ({ walk }) => [walk.id],
    applyChange(builder, { walk }, author) {
      builder.insertRecord('walks', {
        ...walk,
        authorId: author.id,
        authorName: author.name,
        endedAt: null,
        status: 'capturing',
        missingMediaIds: [],
        draftFailureCount: 0,
        report: null,
        reportVersion: 0,
        sendStatus: null,
        recipientName: null,
        sentAt: null,
      });
    },
    buildSummary: ({ walk }, project) => ({ title: `Start ${findWalkName(project, walk.id)}` }),
  }),

  addWalkMedia: defineOperation<{ walkId: string; media: WalkMediaInput }>({
    isCaptureStep: true,
    buildRequest: ({ walkId, media }) => buildWalkMediaRequest(walkId, media),
    listEntityIds: ({ walkId }) => [walkId],
    applyChange(builder, { walkId, media }) {
      const defaults = { durationSeconds: null, lat: null, lng: null, transcript: null };
      builder.insertRecord('walkMedia', { ...defaults, ...media, walkId });
    },
    buildSummary: ({ walkId, media }, project) => ({
      title: `Add ${media.kind === 'photo' ? 'a photo' : 'narration'} to ${findWalkName(project, walkId)}`,
      text: media.locationTag || undefined,
    }),
    listMedia: ({ media: { id, kind } }) => [{ id, kind, title: WALK_MEDIA_TITLES[kind] }],
  }),

  removeWalkMedia: defineOperation<{ walkId: string; mediaId: string }>({
    isCaptureStep: true,
    buildRequest: ({ walkId, mediaId }) => buildWalkMediaRemovalRequest(walkId, mediaId),
    listEntityIds: ({ walkId }) => [walkId],
    applyChange(builder, { walkId, mediaId }) {
      const missingIds = builder.findRecord('walks', walkId)?.missingMediaIds ?? [];
      builder.updateRecord('walks', walkId, {
        missingMediaIds: missingIds.filter((id) => id !== mediaId),
      });
      builder.deleteRecord('walkMedia', mediaId);
    },
    buildSummary: ({ walkId }, project) => ({
      title: `Remove an item from ${findWalkName(project, walkId)}`,
    }),
  }),

  finishWalk: defineOperation<{ walkId: string; finish: WalkFinishInput }>({
    isCaptureStep: true,
    buildRequest: ({ walkId, finish }) => buildWalkFinishRequest(walkId, finish),
    listEntityIds: ({ walkId }) => [walkId],
    applyChange(builder, { walkId, finish: { endedAt } }) {
      if (builder.findRecord('walks', walkId)?.status === 'capturing') {
        builder.updateRecord('walks', walkId, { status: 'uploading', endedAt });
      }
    },
    buildSummary: ({ walkId }, project) => ({ title: `Finish ${findWalkName(project, walkId)}` }),
  }),

  /** `draftFailureCount` tells the failure that was retried from a later one. */
  retryWalkReport: defineOperation<{ walkId: string; draftFailureCount: number }>({
    buildRequest: ({ walkId }) => buildReportRetryRequest(walkId),
    listEntityIds: ({ walkId }) => [walkId],
    applyChange(builder, { walkId, draftFailureCount }) {
      const walk = builder.findRecord('walks', walkId);
      if (walk?.status === 'failed' && walk.draftFailureCount === draftFailureCount) {
        builder.updateRecord('walks', walkId, { status: 'drafting' });
      }
    },
    buildSummary: ({ walkId }, project) => ({
      title: `Draft the report of ${findWalkName(project, walkId)} again`,
    }),
  }),

  saveWalkReport: defineOperation<ReportSavePayload>({
    buildRequest: ({ walkId, edit }) => buildReportSaveRequest(walkId, edit),
    listEntityIds: ({ walkId }) => [walkId],
    applyChange(builder, payload) {
      const { walkId, edit } = payload;
      const walk = builder.findRecord('walks', walkId);
      if (
        walk?.reportVersion === edit.baseVersion &&
        walk.status !== 'sent' &&
        !hasBaseMismatch(walk, payload)
      ) {
        builder.updateRecord('walks', walkId, {
          status: 'ready',
          report: edit.document,
          reportVersion: edit.baseVersion + 1,
        });
      }
    },
    async checkPrecondition(payload, http) {
      if (payload.unsentBase && hasBaseMismatch(await getWalk(http, payload.walkId), payload)) {
        const detail = `The report at baseVersion=${payload.edit.baseVersion} is not unsentBase`;
        throw new RequestError('version_conflict', detail);
      }
    },
    buildSummary: ({ edit: { document } }) => ({
      title: `Edit “${document.title}”`,
      text: formatReportText(document),
    }),
  }),

  deleteWalk: defineOperation<{ walkId: string }>({
    buildRequest: ({ walkId }) => buildWalkDeletionRequest(walkId),
    listEntityIds: ({ walkId }) => [walkId],
    applyChange: (builder, { walkId }) => builder.deleteRecord('walks', walkId),
    buildSummary: ({ walkId }, project) => ({ title: `Delete ${findWalkName(project, walkId)}` }),
  }),
};

// The server compares only version numbers. If the earlier save is refused and discarded, a
// teammate's edit holds the number that it would have had, and this save would overwrite that edit.
function hasBaseMismatch(
  { report, reportVersion }: WalkRecord,
  { edit, unsentBase }: ReportSavePayload,
): boolean {
  if (!unsentBase || !report || reportVersion !== edit.baseVersion) {
    return false;
  }
  return !areReportsEqual(report, unsentBase);
}

function findWalkName(project: ProjectData | undefined, walkId: string): string {
  return formatWalkName(project?.walks.find(({ id }) => id === walkId));
}
