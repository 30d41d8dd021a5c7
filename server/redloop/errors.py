"""The catalog of error codes. Clients map a code to the user's words; `detail` is technical."""

from enum import StrEnum
from typing import Self


class ErrorCode(StrEnum):
    http_status: int

    def __new__(cls, code: str, http_status: int = 500) -> Self:
        member = str.__new__(cls, code)
        member._value_ = code
        member.http_status = http_status
        return member

    REQUEST_MALFORMED = "request_malformed", 400
    AUTHORIZATION_CODE_INVALID = "authorization_code_invalid", 400

    ACCESS_TOKEN_INVALID = "access_token_invalid", 401
    CREDENTIALS_INVALID = "credentials_invalid", 401
    REFRESH_TOKEN_REJECTED = "refresh_token_rejected", 401

    COMPANY_FORBIDDEN = "company_forbidden", 403
    COMPANY_INACTIVE = "company_inactive", 403
    ORIGIN_FORBIDDEN = "origin_forbidden", 403
    PROJECT_FORBIDDEN = "project_forbidden", 403
    ROLE_FORBIDDEN = "role_forbidden", 403

    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405

    EMAIL_CONFLICT = "email_conflict", 409
    ID_CONFLICT = "id_conflict", 409
    LABEL_CONFLICT = "label_conflict", 409
    LAST_ADMIN_REQUIRED = "last_admin_required", 409
    MEDIA_PENDING = "media_pending", 409
    PM_MISSING = "pm_missing", 409
    REPORT_READ_ONLY = "report_read_only", 409
    STATUS_CONFLICT = "status_conflict", 409
    VERSION_CONFLICT = "version_conflict", 409

    LINK_EXPIRED = "link_expired", 410
    RECORD_DELETED = "record_deleted", 410
    BODY_TOO_LARGE = "body_too_large", 413

    FILE_DAMAGED = "file_damaged", 422
    FILE_ENCRYPTED = "file_encrypted", 422
    LIMIT_EXCEEDED = "limit_exceeded", 422
    MEDIA_INVALID = "media_invalid", 422
    PHASE_TRANSITION_INVALID = "phase_transition_invalid", 422
    VALIDATION_FAILED = "validation_failed", 422

    RATE_LIMITED = "rate_limited", 429

    ASSISTANT_NOT_CONFIGURED = "assistant_not_configured", 409
    MAIL_NOT_CONFIGURED = "mail_not_configured", 409
    SERVICE_UNAVAILABLE = "service_unavailable", 503


class ServiceError(Exception):
    """A refusal. Raising it rolls back the request's transaction."""

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
