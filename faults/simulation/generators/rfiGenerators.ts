import { randomUUID } from 'node:crypto';

import {
  drawPhotoKeys,
  drawPoint,
  drawRecentRecord,
  drawText,
  type OperationGenerators,
} from './generator';
import { canDeleteRecord, isSupervisor } from '../../../src/domain/roles';

export const rfiGenerators = {
  async createRfi({ random, project, user, at }) {
    const sheet = random.drawItem(project.sheets)!;
    const position = { sheetId: sheet.id, sheetRevisionId: sheet.revisionId, ...drawPoint(random) };
    const content = {
      id: randomUUID(),
      subject: drawText(random),
      question: drawText(random),
      markerId: random.drawBoolean() ? drawRecentRecord(random, project.markers)!.id : null,
    };
    const fields = { ...content, ...position, authorId: user.id };
    return {
      payload: { rfi: { ...content, position, raisedAt: at } },
      writes: [{ collection: 'rfis', id: content.id, fields }],
    };
  },

  async setRfiStatus({ random, project, user }) {
    const rfi = drawRecentRecord(random, isSupervisor(user) ? project.rfis : []);
    const status = random.drawItem(['open', 'answered', 'closed'] as const)!;
    return (
      rfi && {
        payload: { rfiId: rfi.id, status },
        writes: [{ collection: 'rfis', id: rfi.id, fields: { status } }],
      }
    );
  },

  async addRfiResponse(context) {
    const { random, project, user, at } = context;
    const rfi = drawRecentRecord(random, project.rfis);
    const id = randomUUID();
    const content = { text: drawText(random), photoKeys: await drawPhotoKeys(context) };
    return (
      rfi && {
        payload: { rfiId: rfi.id, response: { ...content, id, at } },
        writes: [{ collection: 'rfiResponses', id, fields: { ...content, userId: user.id } }],
      }
    );
  },

  async deleteRfiResponse({ random, project, user }) {
    const responses = project.rfiResponses.filter(({ userId }) => canDeleteRecord(user, userId));
    const response = drawRecentRecord(random, responses);
    return (
      response && {
        payload: { rfiId: response.rfiId, responseId: response.id },
        writes: [{ collection: 'rfiResponses', id: response.id, fields: null }],
      }
    );
  },
} satisfies Partial<OperationGenerators>;
