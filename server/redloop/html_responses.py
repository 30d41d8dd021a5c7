"""The response headers and error pages of everything that a browser displays."""

from fastapi.responses import HTMLResponse

from redloop.errors import ErrorCode
from redloop.templating import render_template

OFFICE_PATH = "/office"
ACCOUNT_PAGE_PATHS = ("/auth/authorize", "/auth/forgot-password", "/auth/set-password")

PAGE_HEADERS = {
    # No form-action directive: browsers would apply it to the sign-in redirect into the app.
    "Content-Security-Policy": (
        "default-src 'self'; object-src 'none'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Cache-Control": "no-store",
    # With no-referrer, browsers would send `Origin: null` and fail the CSRF check.
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

DEFAULT_ERROR_MESSAGE = "That didn’t work, and nothing was changed. Go back and try again."
ERROR_MESSAGES = {
    ErrorCode.ASSISTANT_NOT_CONFIGURED: "The assistant isn’t set up on this server yet.",
    ErrorCode.COMPANY_FORBIDDEN: "Not available to your company.",
    ErrorCode.COMPANY_INACTIVE: "Your company account is not active.",
    ErrorCode.CREDENTIALS_INVALID: "That email and password don’t match.",
    ErrorCode.FILE_DAMAGED: "That file is damaged and can’t be read.",
    ErrorCode.FILE_ENCRYPTED: "That file is protected by a password. Save a copy without one.",
    ErrorCode.LINK_EXPIRED: "This link has already been used, or has expired.",
    ErrorCode.MAIL_NOT_CONFIGURED: "Email isn’t set up on this server yet.",
    ErrorCode.METHOD_NOT_ALLOWED: "There’s no page at this address.",
    ErrorCode.NOT_FOUND: "There’s no page at this address.",
    ErrorCode.ORIGIN_FORBIDDEN: "That form came from another site, so nothing was changed.",
    ErrorCode.PROJECT_FORBIDDEN: "You’re not on this project’s team. Ask its PM to add you.",
    ErrorCode.RATE_LIMITED: "Too many tries. Wait 15 minutes, then try again.",
    ErrorCode.RECORD_DELETED: "This has been deleted.",
    ErrorCode.REQUEST_MALFORMED: "This link isn’t valid. Go back and start again.",
    ErrorCode.ROLE_FORBIDDEN: "Your role can’t do this. Ask your company’s admin.",
    ErrorCode.SERVICE_UNAVAILABLE: "Redloop is having trouble right now. Try again in a minute.",
    ErrorCode.VALIDATION_FAILED: "This link or form isn’t complete. Go back and start again.",
    ErrorCode.VERSION_CONFLICT: "Someone else changed this while you had it open.",
}


def is_office_path(path: str) -> bool:
    return path == OFFICE_PATH or path.startswith(f"{OFFICE_PATH}/")


def is_page_path(path: str) -> bool:
    return is_office_path(path) or path in ACCOUNT_PAGE_PATHS


def get_error_message(code: ErrorCode) -> str:
    return ERROR_MESSAGES.get(code, DEFAULT_ERROR_MESSAGE)


def render_page(template_name: str, status_code: int = 200, /, **context: object) -> HTMLResponse:
    return HTMLResponse(render_template(template_name, **context), status_code, PAGE_HEADERS)


def render_error_page(path: str, code: ErrorCode, message: str | None = None) -> HTMLResponse:
    return render_page(
        "auth/error.html",
        code.http_status,
        code=code,
        message=message or get_error_message(code),
        is_office=is_office_path(path),
    )
