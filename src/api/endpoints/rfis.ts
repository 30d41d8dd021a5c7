import type {
  RfiEmailInput,
  RfiEmailPreview,
  RfiEmailRecord,
  RfiInput,
  RfiResponseInput,
  RfiStatusInput,
} from '../generated/schema';
import type { HttpClient } from '../httpClient';
import type { OperationRequest } from '../operationRequest';

export function buildRfiCreationRequest(projectId: string, data: RfiInput): OperationRequest {
  return { method: 'POST', url: `/projects/${projectId}/rfis`, data };
}

export function buildRfiStatusRequest(rfiId: string, data: RfiStatusInput): OperationRequest {
  return { method: 'PUT', url: `/rfis/${rfiId}/status`, data };
}

export function buildRfiResponseRequest(rfiId: string, data: RfiResponseInput): OperationRequest {
  return { method: 'POST', url: `/rfis/${rfiId}/responses`, data };
}

export function buildRfiResponseDeletionRequest(responseId: string): OperationRequest {
  return { method: 'DELETE', url: `/rfi-responses/${responseId}` };
}

export async function getRfiEmailPreview(
  http: HttpClient,
  rfiId: string,
): Promise<RfiEmailPreview> {
  return (await http.get<RfiEmailPreview>(`/rfis/${rfiId}/email-preview`)).data;
}

/** Repeating an `emailId` sends nothing, and returns the email of the first request. */
export async function sendRfiEmail(
  http: HttpClient,
  rfiId: string,
  emailId: string,
  data: RfiEmailInput,
): Promise<RfiEmailRecord> {
  const headers = { 'Idempotency-Key': emailId };
  return (await http.post<RfiEmailRecord>(`/rfis/${rfiId}/email`, data, { headers })).data;
}
