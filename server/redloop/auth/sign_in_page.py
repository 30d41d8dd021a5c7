"""The page that the phone opens in the system browser."""

from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Query, Response
from fastapi.responses import RedirectResponse

from redloop.auth import service
from redloop.auth.passwords import require_unchanged_password, verify_credentials
from redloop.auth.schemas import AuthorizationRequest, SignInForm
from redloop.dependencies import ClientAddress, CurrentRuntime, DatabaseSession
from redloop.forms import CurrentForm
from redloop.html_responses import render_page

AuthorizationQuery = Annotated[AuthorizationRequest, Query()]

router = APIRouter(include_in_schema=False)


@router.get("/auth/authorize")
def show_sign_in_page(
    authorization: AuthorizationQuery, form: CurrentForm, runtime: CurrentRuntime
) -> Response:
    service.require_allowed_redirect(runtime.settings, authorization.redirect_uri)
    query = urlencode(authorization.model_dump())
    return render_page("auth/sign_in.html", form.status_code, form=form, authorization_query=query)


@router.post("/auth/authorize")
def submit_sign_in_form(
    authorization: AuthorizationQuery,
    form: CurrentForm,
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> Response:
    service.require_allowed_redirect(runtime.settings, authorization.redirect_uri)
    with form.capture_errors():
        credentials = form.parse_model(SignInForm)
        user = verify_credentials(runtime, credentials.email, credentials.password, client_address)
        require_unchanged_password(session, user)
        code = service.issue_authorization_code(session, user, authorization)
        query = urlencode({"code": code, "state": authorization.state})
        return RedirectResponse(f"{authorization.redirect_uri}?{query}", status_code=303)
    return show_sign_in_page(authorization, form, runtime)
