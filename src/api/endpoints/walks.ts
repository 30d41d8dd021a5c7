import type {
  ReportSaveInput,
  ReportSendInput,
  WalkDetail,
  WalkFinishInput,
  WalkInput,
  WalkMediaInput,
} from '../generated/schema';
import type { HttpClient } from '../httpClient';
import type { OperationRequest } from '../operationRequest';

export async function getWalk(http: HttpClient, walkId: string): Promise<WalkDetail> {
  return (await http.get<WalkDetail>(`/walks/${walkId}`)).data;
}

export function buildReportPdfUrl(walkId: string): string {
  return `/walks/${walkId}/report.pdf`;
}

export function buildWalkStartRequest(projectId: string, data: WalkInput): OperationRequest {
  return { method: 'POST', url: `/projects/${projectId}/walks`, data };
}

export function buildWalkMediaRequest(walkId: string, data: WalkMediaInput): OperationRequest {
  return { method: 'POST', url: `/walks/${walkId}/media`, data };
}

export function buildWalkMediaRemovalRequest(walkId: string, mediaId: string): OperationRequest {
  return { method: 'DELETE', url: `/walks/${walkId}/media/${mediaId}` };
}

export function buildWalkFinishRequest(walkId: string, data: WalkFinishInput): OperationRequest {
  return { method: 'POST', url: `/walks/${walkId}/finish`, data };
}

export function buildWalkDeletionRequest(walkId: string): OperationRequest {
  return { method: 'DELETE', url: `/walks/${walkId}` };
}

export function buildReportRetryRequest(walkId: string): OperationRequest {
  return { method: 'POST', url: `/walks/${walkId}/report` };
}

export function buildReportSaveRequest(walkId: string, data: ReportSaveInput): OperationRequest {
  return { method: 'PUT', url: `/walks/${walkId}/report`, data };
}

export function buildReportSendRequest(walkId: string, data: ReportSendInput): OperationRequest {
  return { method: 'POST', url: `/walks/${walkId}/send`, data };
}
