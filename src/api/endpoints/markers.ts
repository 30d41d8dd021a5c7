import type { MarkerEventBatch, MarkerInput, MarkerPositionInput } from '../generated/schema';
import type { OperationRequest } from '../operationRequest';

export function buildMarkerEventsRequest(
  projectId: string,
  data: MarkerEventBatch,
): OperationRequest {
  return { method: 'POST', url: `/projects/${projectId}/marker-events`, data };
}

export function buildNewMarkerRequest(projectId: string, data: MarkerInput): OperationRequest {
  return { method: 'POST', url: `/projects/${projectId}/markers`, data };
}

export function buildMarkerPositionRequest(
  markerId: string,
  data: MarkerPositionInput,
): OperationRequest {
  return { method: 'PUT', url: `/markers/${markerId}/position`, data };
}
