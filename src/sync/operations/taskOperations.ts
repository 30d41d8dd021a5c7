import { defineOperation } from './operationDefinition';
import { buildTaskCommentRequest, buildTaskCompletionRequest } from '../../api/endpoints/tasks';
import type { TaskCommentInput, TaskCompletionInput } from '../../api/generated/schema';
import { PENDING_SEQUENCE, type ProjectData } from '../../domain/projectData';

export const taskOperations = {
  setTaskCompletion: defineOperation<{ taskId: string; completion: TaskCompletionInput }>({
    buildRequest: ({ taskId, completion }) => buildTaskCompletionRequest(taskId, completion),
    listEntityIds: ({ taskId }) => [taskId],
    applyChange(builder, { taskId, completion: { done, at } }) {
      builder.updateRecord('tasks', taskId, { done, doneAt: done ? at : null });
    },
    buildSummary: ({ taskId, completion }, project) => ({
      title: `${completion.done ? 'Check off' : 'Reopen'} ${formatTaskName(project, taskId)}`,
    }),
  }),

  addTaskComment: defineOperation<{ taskId: string; comment: TaskCommentInput }>({
    buildRequest: ({ taskId, comment }) => buildTaskCommentRequest(taskId, comment),
    listEntityIds: ({ taskId }) => [taskId],
    applyChange(builder, { taskId, comment }, author) {
      builder.insertRecord('taskComments', {
        ...comment,
        taskId,
        sequence: PENDING_SEQUENCE,
        userId: author.id,
        userName: author.name,
      });
    },
    buildSummary: ({ taskId, comment }, project) => ({
      title: `Comment on ${formatTaskName(project, taskId)}`,
      text: comment.text,
    }),
  }),
};

function formatTaskName(project: ProjectData | undefined, taskId: string): string {
  const task = project?.tasks.find(({ id }) => id === taskId);
  return task ? `“${task.title}”` : 'a task';
}
