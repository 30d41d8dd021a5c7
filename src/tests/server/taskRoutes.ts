import { findRecord, type RouteTable } from './routeTable';

export const taskRoutes: RouteTable = {
  'PUT /tasks/:id/completion': ({ server, ids: [taskId], body }) => {
    Object.assign(findRecord(server.project.tasks, taskId), {
      done: body.done,
      doneAt: body.done ? body.at : null,
    });
  },

  'POST /tasks/:id/comments': ({ server: { project, user }, ids: [taskId], body }) => {
    project.taskComments.push({
      ...body,
      taskId: findRecord(project.tasks, taskId).id,
      sequence: project.taskComments.length,
      userId: user.id,
      userName: user.name,
    });
  },
};
