from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import RedirectResponse

from redloop.auth.passwords import require_unchanged_password, verify_credentials
from redloop.auth.schemas import SignInForm
from redloop.auth.sessions import revoke_token_session
from redloop.auth.tokens import TokenAudience
from redloop.dependencies import ClientAddress, CurrentRuntime, DatabaseSession
from redloop.forms import CurrentForm
from redloop.html_responses import OFFICE_PATH, is_office_path, render_page
from redloop.office.cookies import SESSION_COOKIE_NAME, issue_session_token, set_session_cookie
from redloop.office.middleware import SIGN_IN_PATH

router = APIRouter()


@router.get("/sign-in")
def show_sign_in_page(form: CurrentForm) -> Response:
    return render_page("auth/sign_in.html", form.status_code, form=form)


@router.post("/sign-in")
def submit_sign_in_form(
    form: CurrentForm,
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    next_url: Annotated[str, Query(alias="next")] = OFFICE_PATH,
) -> Response:
    with form.capture_errors():
        credentials = form.parse_model(SignInForm)
        user = verify_credentials(runtime, credentials.email, credentials.password, client_address)
        require_unchanged_password(session, user)
        token = issue_session_token(session, runtime.settings, user)
        response = RedirectResponse(next_url if is_office_path(next_url) else OFFICE_PATH, 303)
        set_session_cookie(response, runtime.settings, token)
        return response
    return show_sign_in_page(form)


@router.post("/sign-out")
def revoke_session(request: Request, runtime: CurrentRuntime) -> Response:
    token = request.cookies.get(SESSION_COOKIE_NAME, "")
    revoke_token_session(runtime, token, TokenAudience.OFFICE)
    response = RedirectResponse(SIGN_IN_PATH, status_code=303)
    response.delete_cookie(SESSION_COOKIE_NAME, path=OFFICE_PATH)
    return response
