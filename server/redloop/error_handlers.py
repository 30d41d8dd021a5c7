"""Turns every refusal into a `{code, detail}` response, or into an error page."""

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.requests import ClientDisconnect

from redloop.database import DATABASE_UNAVAILABLE_ERRORS
from redloop.errors import ErrorCode, ServiceError
from redloop.html_responses import is_page_path, render_error_page
from redloop.limits import MEGABYTE
from redloop.wire import ErrorBody, remove_unstorable_characters

MAX_REPORTED_ERROR_COUNT = 5
ERROR_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
}


logger = structlog.get_logger()


def build_error_response(code: ErrorCode, detail: str) -> JSONResponse:
    body = ErrorBody(code=code, detail=remove_unstorable_characters(detail))
    return JSONResponse(body.model_dump(), status_code=code.http_status)


def build_body_limit_response(request: Request) -> Response:
    path = request.scope["path"]
    megabyte_count = request.scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
    if is_page_path(path):
        message = f"That’s over the limit of {megabyte_count} MB, so nothing was changed."
        return render_error_page(path, ErrorCode.BODY_TOO_LARGE, message)
    detail = f"request body exceeds the limit of {megabyte_count} MB"
    return build_error_response(ErrorCode.BODY_TOO_LARGE, detail)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ServiceError)(handle_service_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)


async def handle_service_error(request: Request, error: ServiceError) -> Response:
    return _build_refusal(request, error.code, error.detail)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    messages = [
        f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
        for field_error in error.errors()[:MAX_REPORTED_ERROR_COUNT]
    ]
    return _build_refusal(request, ErrorCode.VALIDATION_FAILED, "; ".join(messages))


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    if error.status_code == ErrorCode.BODY_TOO_LARGE.http_status:
        return build_body_limit_response(request)
    code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.REQUEST_MALFORMED)
    response = _build_refusal(request, code, error.detail)
    response.headers.update(error.headers or {})
    return response


async def handle_client_disconnect(request: Request, _error: ClientDisconnect) -> Response:
    """A phone often loses signal during an upload, which the log must not show as a crash."""
    return _build_refusal(request, ErrorCode.REQUEST_MALFORMED, "request body is incomplete")


async def handle_database_error(request: Request, error: SQLAlchemyError) -> Response:
    logger.error("database_unavailable", exc_info=error)
    return _build_refusal(request, ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable")


async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
    """Starlette raises the error again after this response, and the ASGI server logs it."""
    response = _build_refusal(request, ErrorCode.SERVICE_UNAVAILABLE, "unexpected server error")
    response.status_code = 500
    return response


def _build_refusal(request: Request, code: ErrorCode, detail: str) -> Response:
    path = request.scope["path"]
    if is_page_path(path):
        return render_error_page(path, code)
    return build_error_response(code, detail)
