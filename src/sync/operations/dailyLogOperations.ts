import { defineOperation, listPhotoReferences, type OperationSummary } from './operationDefinition';
import {
  buildLogCreationRequest,
  buildLogDeletionRequest,
  buildLogUpdateRequest,
} from '../../api/endpoints/dailyLogs';
import type { DailyLogContent } from '../../api/generated/schema';
import { formatLogConditions } from '../../domain/dailyLogs/dailyLogs';
import { formatDay } from '../../domain/dates';

interface LogPayload {
  logId: string;
  content: DailyLogContent;
}

const PHOTO_TITLE = 'Log photo';

export const dailyLogOperations = {
  createDailyLog: defineOperation<LogPayload>({
    buildRequest: ({ logId, content }, projectId) =>
      buildLogCreationRequest(projectId, { ...content, id: logId }),
    listEntityIds: ({ logId }) => [logId],
    applyChange(builder, { logId, content }, author) {
      builder.insertRecord('dailyLogs', {
        ...content,
        id: logId,
        authorId: author.id,
        authorName: author.name,
      });
    },
    buildSummary: ({ content }) => summarizeLog('Daily log', content),
    listMedia: ({ content }) => listPhotoReferences(content.photoKeys, PHOTO_TITLE),
  }),

  updateDailyLog: defineOperation<LogPayload>({
    buildRequest: ({ logId, content }) => buildLogUpdateRequest(logId, content),
    listEntityIds: ({ logId }) => [logId],
    applyChange: (builder, { logId, content }) => builder.updateRecord('dailyLogs', logId, content),
    buildSummary: ({ content }) => summarizeLog('Edit the log', content),
    listMedia: ({ content }) => listPhotoReferences(content.photoKeys, PHOTO_TITLE),
  }),

  deleteDailyLog: defineOperation<{ logId: string; date: string }>({
    buildRequest: ({ logId }) => buildLogDeletionRequest(logId),
    listEntityIds: ({ logId }) => [logId],
    applyChange: (builder, { logId }) => builder.deleteRecord('dailyLogs', logId),
    buildSummary: ({ date }) => ({ title: `Delete the log for ${formatDay(date)}` }),
  }),
};

function summarizeLog(titlePrefix: string, content: DailyLogContent): OperationSummary {
  return {
    title: `${titlePrefix} for ${formatDay(content.date)}`,
    text: `${formatLogConditions(content)}\n\n${content.notes}`.trim(),
  };
}
