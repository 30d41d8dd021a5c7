import type { TaskCommentInput, TaskCompletionInput } from '../generated/schema';
import type { OperationRequest } from '../operationRequest';

export function buildTaskCompletionRequest(
  taskId: string,
  data: TaskCompletionInput,
): OperationRequest {
  return { method: 'PUT', url: `/tasks/${taskId}/completion`, data };
}

export function buildTaskCommentRequest(taskId: string, data: TaskCommentInput): OperationRequest {
  return { method: 'POST', url: `/tasks/${taskId}/comments`, data };
}
