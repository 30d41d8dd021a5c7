"""Checks the origin and the session of every office request, before its body is read."""

from urllib.parse import urlencode, urlsplit

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import RedirectResponse
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from redloop.access import require_active_company
from redloop.auth.sessions import authenticate_token
from redloop.auth.tokens import TokenAudience
from redloop.database import DATABASE_UNAVAILABLE_ERRORS
from redloop.dependencies import get_runtime
from redloop.error_handlers import handle_database_error
from redloop.errors import ErrorCode, ServiceError
from redloop.html_responses import PAGE_HEADERS, is_office_path, render_error_page
from redloop.office.cookies import SESSION_COOKIE_NAME

SIGN_IN_PATH = "/office/sign-in"
ANONYMOUS_PATHS = (SIGN_IN_PATH, "/office/sign-out")
SAFE_METHODS = ("GET", "HEAD")


class OfficeGuardMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not is_office_path(scope["path"]):
            await self.app(scope, receive, send)
            return

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in PAGE_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        refusal = await _find_refusal(Request(scope))
        await (refusal or self.app)(scope, receive, send_with_headers)


async def _find_refusal(request: Request) -> Response | None:
    path = request.scope["path"]
    if request.method not in SAFE_METHODS and not _is_same_origin(request):
        return render_error_page(path, ErrorCode.ORIGIN_FORBIDDEN)
    if path in ANONYMOUS_PATHS:
        return None
    runtime = await get_runtime(request)
    token = request.cookies.get(SESSION_COOKIE_NAME, "")
    try:
        user = await run_in_threadpool(authenticate_token, runtime, token, TokenAudience.OFFICE)
        require_active_company(user)
    except ServiceError as error:
        if error.code is ErrorCode.ACCESS_TOKEN_INVALID:
            return _redirect_to_sign_in(request)
        return render_error_page(path, error.code)
    except DATABASE_UNAVAILABLE_ERRORS as error:
        return await handle_database_error(request, error)
    request.state.office_user = user
    return None


def _is_same_origin(request: Request) -> bool:
    """The CSRF check. Browsers set both headers, and a page cannot forge either."""
    if fetch_site := request.headers.get("Sec-Fetch-Site"):
        return fetch_site == "same-origin"
    # Sec-Fetch-Site is absent over plain HTTP and in browsers from before 2023.
    public_url = urlsplit(request.app.state.runtime.settings.public_url)
    return request.headers.get("Origin") == f"{public_url.scheme}://{public_url.netloc}"


def _redirect_to_sign_in(request: Request) -> Response:
    if request.method not in SAFE_METHODS:
        return RedirectResponse(SIGN_IN_PATH, status_code=303)
    next_url = request.url.replace(scheme="", netloc="")
    return RedirectResponse(f"{SIGN_IN_PATH}?{urlencode({'next': next_url})}", status_code=303)
