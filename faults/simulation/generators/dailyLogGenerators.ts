import { randomUUID } from 'node:crypto';

import {
  drawPhotoKeys,
  drawRecentRecord,
  drawText,
  type GeneratorContext,
  type OperationGenerators,
} from './generator';
import { canDeleteRecord } from '../../../src/domain/roles';

export const dailyLogGenerators = {
  async createDailyLog(context) {
    const [id, content] = [randomUUID(), await drawLogContent(context)];
    return {
      payload: { logId: id, content },
      writes: [{ collection: 'dailyLogs', id, fields: { ...content, authorId: context.user.id } }],
    };
  },

  async updateDailyLog(context) {
    const ownLogs = context.project.dailyLogs.filter((log) => log.authorId === context.user.id);
    const log = drawRecentRecord(context.random, ownLogs);
    const content = await drawLogContent(context);
    return (
      log && {
        payload: { logId: log.id, content },
        writes: [{ collection: 'dailyLogs', id: log.id, fields: content }],
      }
    );
  },

  async deleteDailyLog({ random, project, user }) {
    const logs = project.dailyLogs.filter((log) => canDeleteRecord(user, log.authorId));
    const log = drawRecentRecord(random, logs);
    return (
      log && {
        payload: { logId: log.id, date: log.date },
        writes: [{ collection: 'dailyLogs', id: log.id, fields: null }],
      }
    );
  },
} satisfies Partial<OperationGenerators>;

async function drawLogContent(context: GeneratorContext) {
  return {
    date: '2027-01-08',
    weather: 'Clear',
    crewCount: context.random.drawInteger(20),
    notes: drawText(context.random),
    photoKeys: await drawPhotoKeys(context),
  };
}
