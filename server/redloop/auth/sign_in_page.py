"""The page that the phone opens in the system browser."""

from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Form, Query, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from redloop.auth import service
from redloop.auth.passwords import verify_credentials
from redloop.auth.schemas import AuthorizationRequest, SignInForm
from redloop.dependencies import ClientAddress, CurrentRuntime, DatabaseSession
from redloop.errors import ErrorCode, ServiceError
from redloop.templating import render_template

# No form-action directive: browsers would apply it to the redirect into the app.
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; frame-ancestors 'none'; base-uri 'none'",
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
}
SIGN_IN_ERROR_MESSAGES = {
    ErrorCode.CREDENTIALS_INVALID: "That email and password don’t match.",
    ErrorCode.RATE_LIMITED: "Too many tries. Wait 15 minutes, then try again.",
}

AuthorizationQuery = Annotated[AuthorizationRequest, Query()]

router = APIRouter(include_in_schema=False)


@router.get("/auth/authorize")
def show_sign_in_page(authorization: AuthorizationQuery, runtime: CurrentRuntime) -> Response:
    service.require_allowed_redirect(runtime.settings, authorization.redirect_uri)
    html = render_template("auth/sign_in.html", email="", error_message=None)
    return HTMLResponse(html, headers=PAGE_HEADERS)


@router.post("/auth/authorize")
def submit_sign_in_form(
    authorization: AuthorizationQuery,
    form: Annotated[SignInForm, Form()],
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> Response:
    service.require_allowed_redirect(runtime.settings, authorization.redirect_uri)
    try:
        user = verify_credentials(runtime, form.email, form.password, client_address)
    except ServiceError as error:
        message = SIGN_IN_ERROR_MESSAGES[error.code]
        html = render_template("auth/sign_in.html", email=form.email, error_message=message)
        return HTMLResponse(html, status_code=error.code.http_status, headers=PAGE_HEADERS)
    code = service.issue_authorization_code(session, user, authorization)
    query = urlencode({"code": code, "state": authorization.state})
    return RedirectResponse(f"{authorization.redirect_uri}?{query}", status_code=303)
