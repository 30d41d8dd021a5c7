import { randomUUID } from 'node:crypto';

import { drawText, type OperationGenerators } from './generator';

export const taskGenerators = {
  async setTaskCompletion({ random, project, at }) {
    const task = random.drawItem(project.tasks);
    return (
      task && {
        payload: { taskId: task.id, completion: { done: !task.done, at } },
        writes: [{ collection: 'tasks', id: task.id, fields: { done: !task.done } }],
      }
    );
  },

  async addTaskComment({ random, project, user, at }) {
    const task = random.drawItem(project.tasks);
    const [id, text] = [randomUUID(), drawText(random)];
    return (
      task && {
        payload: { taskId: task.id, comment: { id, text, at } },
        writes: [{ collection: 'taskComments', id, fields: { text, userId: user.id } }],
      }
    );
  },
} satisfies Partial<OperationGenerators>;
