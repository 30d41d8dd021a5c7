"""Turns every refusal into a `{code, detail}` response."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from redloop.errors import ErrorCode, ServiceError
from redloop.wire import ErrorBody, remove_unstorable_characters

MAX_REPORTED_ERROR_COUNT = 5
ERROR_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


logger = structlog.get_logger()


def build_error_response(code: ErrorCode, detail: str) -> JSONResponse:
    body = ErrorBody(code=code, detail=remove_unstorable_characters(detail))
    return JSONResponse(body.model_dump(), status_code=code.http_status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_request: Request, error: ServiceError) -> JSONResponse:
        return build_error_response(error.code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        messages = [
            f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
            for field_error in error.errors()[:MAX_REPORTED_ERROR_COUNT]
        ]
        return build_error_response(ErrorCode.VALIDATION_FAILED, "; ".join(messages))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.REQUEST_MALFORMED)
        response = build_error_response(code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable")
