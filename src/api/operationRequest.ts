import type { OperationReceipt } from './generated/schema';
import type { HttpClient } from './httpClient';
import { RequestError } from './RequestError';

export interface OperationRequest {
  method: 'POST' | 'PUT' | 'DELETE';
  url: string;
  data?: object;
}

/** Sends a write that the server applies at most once for each `operationId`. */
export async function sendOperationRequest(
  http: HttpClient,
  operationId: string,
  request: OperationRequest,
): Promise<void> {
  const { data } = await http.request<OperationReceipt | null>({
    ...request,
    headers: { 'Idempotency-Key': operationId },
  });
  if (data?.operationId !== operationId) {
    throw new RequestError('unreachable', `Response does not echo operationId=${operationId}`);
  }
}
