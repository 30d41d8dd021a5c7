import { type FailureCode, getFailureCode } from './RequestError';

const FORBIDDEN_MESSAGE = 'Not available to your company.';
const SIGNED_OUT_MESSAGE = 'Sign in again to continue.';
const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

const FAILURE_MESSAGES: Partial<Record<FailureCode, string>> = {
  access_token_invalid: SIGNED_OUT_MESSAGE,
  assistant_not_configured: 'Your office has not set up the assistant yet.',
  authorization_code_invalid: 'Signing in took too long. Try again.',
  body_too_large: 'This is too large to send.',
  company_forbidden: FORBIDDEN_MESSAGE,
  company_inactive: 'Your company account is not active.',
  label_conflict: 'This job already has a device with that label.',
  limit_exceeded: 'This is over the limit that the server accepts.',
  local_file_missing: 'The file is no longer on this phone.',
  mail_not_configured: 'Your office has not set up email yet.',
  media_invalid: 'The file is damaged and can’t be opened.',
  media_pending: 'Some photos are still uploading. Try again when they finish.',
  not_found: 'The server no longer has this.',
  pm_missing: 'This project has no PM. Ask your office to set one.',
  project_forbidden: FORBIDDEN_MESSAGE,
  rate_limited: 'That was a lot at once. Wait a few minutes and try again.',
  record_deleted: 'Someone removed this from the project.',
  refresh_token_rejected: SIGNED_OUT_MESSAGE,
  report_read_only: 'This report was already sent, so it can’t change.',
  role_forbidden: FORBIDDEN_MESSAGE,
  service_unavailable: 'The server is down for the moment. Try again soon.',
  status_conflict: 'Someone changed this in the meantime.',
  unreachable: 'Can’t reach the server. Check your signal.',
  validation_failed: 'The server did not accept this as written.',
  version_conflict: 'Someone else edited this at the same time.',
};

export function getFailureMessage(code: FailureCode | null): string {
  return (code && FAILURE_MESSAGES[code]) ?? DEFAULT_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return getFailureMessage(getFailureCode(error));
}
