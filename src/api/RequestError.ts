import type { ErrorCode } from './generated/schema';

/** The server's error codes, and the failures that only the phone can detect. */
export type FailureCode = ErrorCode | 'unreachable' | 'local_file_missing';

const TRANSIENT_CODES: FailureCode[] = [
  'unreachable',
  'service_unavailable',
  'rate_limited',
  'access_token_invalid',
  'refresh_token_rejected',
  'company_inactive',
];

export class RequestError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, detail: string) {
    super(detail);
    this.name = 'RequestError';
    this.code = code;
  }
}

export function getFailureCode(error: unknown): FailureCode | null {
  return error instanceof RequestError ? error.code : null;
}

/** A refusal concerns the request itself, so repeating it automatically would not help. */
export function isRefusal(error: unknown): boolean {
  return error instanceof RequestError && !TRANSIENT_CODES.includes(error.code);
}
