import { type AxiosResponse, isAxiosError } from 'axios';

import type { ErrorBody } from '../generated/schema';
import { RequestError } from '../RequestError';

/** A Wi-Fi login page answers any request with 200. The API never answers with text. */
export function rejectPortalPage(response: AxiosResponse): AxiosResponse {
  // axios returns an empty or malformed JSON body as a string.
  const isUnparsed = typeof response.data === 'string' && response.status !== 204;
  if (isUnparsed || String(response.headers['content-type']).startsWith('text/')) {
    throw new RequestError('unreachable', `url=${response.config.url} answered with text`);
  }
  return response;
}

export function throwRequestError(error: unknown): never {
  if (!isAxiosError<Partial<ErrorBody> | ArrayBuffer | undefined>(error)) {
    throw error;
  }
  const data = error.response?.data;
  const body = data instanceof ArrayBuffer ? decodeErrorBody(data) : data;
  if (body?.code && body.detail) {
    throw new RequestError(body.code, body.detail);
  }
  // Any other response comes from a proxy or a crash, and only its size limit is permanent.
  const code = error.response?.status === 413 ? 'body_too_large' : 'unreachable';
  throw new RequestError(code, error.message);
}

/** A download asks for bytes, so its error arrives as bytes too. */
function decodeErrorBody(bytes: ArrayBuffer): Partial<ErrorBody> | undefined {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}
