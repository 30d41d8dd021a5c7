from urllib.parse import parse_qs, urlsplit

import pytest
from bs4 import BeautifulSoup

from redloop.auth.passwords import ACCOUNT_SIGN_IN_LIMIT, hash_password

PASSWORD = "correct horse battery"
PASSWORD_HASH = hash_password(PASSWORD)
# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
QUERY = {
    "redirect_uri": "redloop://sign-in",
    "state": "state-1",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    "code_challenge_method": "S256",
}


@pytest.fixture
def user(create_user):
    return create_user(email="alex@northline.example", password_hash=PASSWORD_HASH)


def submit_form(client, email, password=PASSWORD, query=QUERY):
    return client.post("/auth/authorize", params=query, data={"email": email, "password": password})


def exchange_code(client, redirect, code_verifier=CODE_VERIFIER):
    [code] = parse_qs(urlsplit(redirect.headers["Location"]).query)["code"]
    grant = {"code": code, "codeVerifier": code_verifier, "redirectUri": QUERY["redirect_uri"]}
    return client.post("/auth/token", json=grant)


def follow_link(client, response, text):
    return client.get(BeautifulSoup(response.text, "html.parser").find("a", string=text)["href"])


@pytest.mark.parametrize(("path", "query"), [("/auth/authorize", QUERY), ("/office/sign-in", {})])
def test_forgot_password_page_links_to_previous_sign_in_page(anonymous_client, path, query):
    sign_in_page = anonymous_client.get(path, params=query)
    forgot_password_page = follow_link(anonymous_client, sign_in_page, "Forgot password")

    response = follow_link(anonymous_client, forgot_password_page, "Back to sign in")

    assert (response.url.path, dict(response.url.params)) == (path, query)


def test_code_exchange_gives_token_of_user(anonymous_client, user):
    tokens = exchange_code(anonymous_client, submit_form(anonymous_client, user.email)).json()

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert anonymous_client.get("/me", headers=headers).json()["id"] == str(user.id)


def test_email_case_is_ignored(anonymous_client, user):
    assert submit_form(anonymous_client, " Alex@Northline.example").status_code == 303


def test_code_is_single_use(anonymous_client, user):
    redirect = submit_form(anonymous_client, user.email)
    exchange_code(anonymous_client, redirect)

    assert exchange_code(anonymous_client, redirect).json()["code"] == "authorization_code_invalid"


def test_wrong_code_verifier_is_refused(anonymous_client, user):
    redirect = submit_form(anonymous_client, user.email)

    response = exchange_code(anonymous_client, redirect, code_verifier="x" * 43)

    assert response.json()["code"] == "authorization_code_invalid"


def test_unlisted_redirect_uri_is_refused(anonymous_client, user):
    query = QUERY | {"redirect_uri": "other://sign-in"}

    assert submit_form(anonymous_client, user.email, query=query).status_code == 400


def test_wrong_password_shows_error(anonymous_client, user):
    assert "don’t match" in submit_form(anonymous_client, user.email, "wrong").text


def test_typed_email_is_escaped(anonymous_client):
    assert "<script>" not in submit_form(anonymous_client, '"><script>').text


def test_disabled_user_cannot_sign_in(anonymous_client, user, update_row):
    update_row(user, is_disabled=True)

    assert submit_form(anonymous_client, user.email).status_code == 401


def test_failed_attempts_are_rate_limited(anonymous_client, user):
    for _ in range(ACCOUNT_SIGN_IN_LIMIT.max_attempt_count):
        submit_form(anonymous_client, user.email, "wrong")

    assert submit_form(anonymous_client, user.email).status_code == 429


def test_successful_attempts_are_not_rate_limited(anonymous_client, user):
    for _ in range(ACCOUNT_SIGN_IN_LIMIT.max_attempt_count):
        submit_form(anonymous_client, user.email)

    assert submit_form(anonymous_client, user.email).status_code == 303
