import { randomUUID } from 'node:crypto';

import {
  drawRecentRecord,
  drawText,
  type GeneratorContext,
  type OperationGenerators,
} from './generator';
import { canDeleteRecord } from '../../../src/domain/roles';
import { listWalkMedia } from '../../../src/domain/walks/walks';
import { buildWalkMediaInput } from '../../support/sampleMedia';

export const walkGenerators = {
  async startWalk(context) {
    if (findOpenWalk(context)) {
      return undefined;
    }
    const id = randomUUID();
    context.ownWalkIds.add(id);
    return {
      payload: { walk: { id, startedAt: context.at } },
      writes: [{ collection: 'walks', id, fields: { authorId: context.user.id } }],
    };
  },

  async addWalkMedia(context) {
    const walkId = findOpenWalk(context)?.walkId;
    if (!walkId) {
      return undefined;
    }
    const kind = context.random.drawBoolean(0.2) ? 'audio' : 'photo';
    const id = await context.captureMedia(kind);
    return {
      payload: { walkId, media: buildWalkMediaInput(id, kind) },
      writes: [{ collection: 'walkMedia', id, fields: { walkId, kind } }],
    };
  },

  async removeWalkMedia(context) {
    const walk = findOpenWalk(context);
    const mediaId = walk && context.random.drawItem(walk.mediaIds);
    if (!mediaId) {
      return undefined;
    }
    return {
      payload: { walkId: walk.walkId, mediaId },
      writes: [{ collection: 'walkMedia', id: mediaId, fields: null }],
    };
  },

  async finishWalk(context) {
    const walk = findOpenWalk(context);
    if (!walk?.mediaIds.length) {
      return undefined;
    }
    return {
      payload: { walkId: walk.walkId, finish: { endedAt: context.at, mediaIds: walk.mediaIds } },
      writes: [{ collection: 'walks', id: walk.walkId, fields: { status: 'ready' } }],
    };
  },

  // The server treats this like a retry that another phone has already made.
  async retryWalkReport(context) {
    const walk = drawReportedWalk(context);
    return walk && { payload: { walkId: walk.id, draftFailureCount: 1 }, writes: [] };
  },

  async saveWalkReport(context) {
    const walk = drawReportedWalk(context);
    if (!walk?.report) {
      return undefined;
    }
    const document = { ...walk.report, summary: drawText(context.random) };
    return {
      payload: { walkId: walk.id, edit: { baseVersion: walk.reportVersion, document } },
      writes: [{ collection: 'walks', id: walk.id, fields: { report: document } }],
    };
  },

  async deleteWalk(context) {
    const walk = drawReportedWalk(context);
    return (
      walk && {
        payload: { walkId: walk.id },
        writes: [{ collection: 'walks', id: walk.id, fields: null }],
      }
    );
  },
} satisfies Partial<OperationGenerators>;

function findOpenWalk({ project, user, ownWalkIds }: GeneratorContext) {
  const walk = project.walks.find(
    ({ id, status, authorId }) =>
      status === 'capturing' && authorId === user.id && ownWalkIds.has(id),
  );
  return walk && { walkId: walk.id, mediaIds: listWalkMedia(project, walk.id).map(({ id }) => id) };
}

function drawReportedWalk({ random, project, user }: GeneratorContext) {
  const walks = project.walks.filter(
    ({ status, authorId }) => status === 'ready' && canDeleteRecord(user, authorId),
  );
  return drawRecentRecord(random, walks);
}
