"""The pages that both sign-in pages and the emailed links lead to. They use no cookie."""

from fastapi import APIRouter, Request, Response

from redloop.accounts import password_links
from redloop.accounts.password_links import SET_PASSWORD_PATH
from redloop.accounts.schemas import NewPasswordInput, PasswordResetInput
from redloop.dependencies import ClientAddress, CurrentRuntime, DatabaseSession
from redloop.emails.service import is_mail_configured
from redloop.forms import CurrentForm, FormRejectedError
from redloop.html_responses import render_page

router = APIRouter(include_in_schema=False)


@router.get("/auth/forgot-password")
def show_forgot_password_page(
    request: Request, form: CurrentForm, runtime: CurrentRuntime
) -> Response:
    return render_page(
        "auth/forgot_password.html",
        form.status_code,
        form=form,
        can_send_email=is_mail_configured(runtime),
        sign_in_url=_build_sign_in_url(request),
    )


@router.post("/auth/forgot-password")
def request_password_reset(
    request: Request, form: CurrentForm, client_address: ClientAddress, runtime: CurrentRuntime
) -> Response:
    with form.capture_errors():
        reset_input = form.parse_model(PasswordResetInput)
        password_links.request_password_reset(runtime, reset_input, client_address)
        return render_page(
            "auth/reset_requested.html",
            email=reset_input.email,
            sign_in_url=_build_sign_in_url(request),
        )
    return show_forgot_password_page(request, form, runtime)


@router.get(SET_PASSWORD_PATH)
def show_set_password_page(token: str, form: CurrentForm, session: DatabaseSession) -> Response:
    return render_page(
        "auth/set_password.html",
        form.status_code,
        form=form,
        user=password_links.load_link_user(session, token),
    )


@router.post(SET_PASSWORD_PATH)
def set_password(
    token: str, form: CurrentForm, session: DatabaseSession, runtime: CurrentRuntime
) -> Response:
    with form.capture_errors(), runtime.session_factory.begin() as write_session:
        new_password = form.parse_model(NewPasswordInput)
        if form.values.get("repeated_password") != new_password.password:
            raise FormRejectedError("The two passwords don’t match.", "repeated_password")
        user = password_links.set_password(write_session, token, new_password)
        return render_page("auth/password_saved.html", user=user)
    return show_set_password_page(token, form, session)


def _build_sign_in_url(request: Request) -> str:
    """Only the phone's sign-in page passes a query, which is its authorization request."""
    return f"/auth/authorize?{request.url.query}" if request.url.query else "/office/sign-in"
