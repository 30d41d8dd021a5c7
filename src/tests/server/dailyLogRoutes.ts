import { findRecord, type RouteTable } from './routeTable';

export const dailyLogRoutes: RouteTable = {
  'POST /projects/:id/daily-logs': ({ server: { project, user }, body }) => {
    project.dailyLogs.push({ ...body, authorId: user.id, authorName: user.name });
  },

  'PUT /daily-logs/:id': ({ server, ids: [logId], body }) => {
    Object.assign(findRecord(server.project.dailyLogs, logId), body);
  },

  'DELETE /daily-logs/:id': ({ server: { project }, ids: [logId] }) => {
    project.dailyLogs = project.dailyLogs.filter(({ id }) => id !== logId);
  },
};
