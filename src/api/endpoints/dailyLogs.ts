import type { DailyLogContent, DailyLogInput } from '../generated/schema';
import type { OperationRequest } from '../operationRequest';

export function buildLogCreationRequest(projectId: string, data: DailyLogInput): OperationRequest {
  return { method: 'POST', url: `/projects/${projectId}/daily-logs`, data };
}

export function buildLogUpdateRequest(logId: string, data: DailyLogContent): OperationRequest {
  return { method: 'PUT', url: `/daily-logs/${logId}`, data };
}

export function buildLogDeletionRequest(logId: string): OperationRequest {
  return { method: 'DELETE', url: `/daily-logs/${logId}` };
}
