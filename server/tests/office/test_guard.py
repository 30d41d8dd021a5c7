import pytest

from redloop.auth.passwords import hash_password
from redloop.office.cookies import SESSION_COOKIE_NAME

CREDENTIALS = {"email": "alex@northline.example", "password": "correct horse battery"}


@pytest.fixture
def user(create_user):
    password_hash = hash_password(CREDENTIALS["password"])
    return create_user(email=CREDENTIALS["email"], password_hash=password_hash)


def test_anonymous_request_leads_to_sign_in(browser_client):
    assert browser_client.get("/office/projects").url.path == "/office/sign-in"


def test_sign_in_returns_to_requested_page(browser_client, user):
    sign_in_url = browser_client.get("/office/projects?q=cedar").url

    response = browser_client.post(sign_in_url, data=CREDENTIALS)

    assert response.url == "https://testserver/office/projects?q=cedar"


def test_sign_in_ignores_next_url_of_another_site(browser_client, user):
    response = browser_client.post(
        "/office/sign-in?next=//other.example/office", data=CREDENTIALS, follow_redirects=False
    )

    assert response.headers["Location"] == "/office"


def test_session_cookie_is_restricted(browser_client, user):
    response = browser_client.post("/office/sign-in", data=CREDENTIALS, follow_redirects=False)

    attributes = set(response.headers["Set-Cookie"].split("; "))
    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/office"} <= attributes


def test_wrong_password_keeps_typed_email(browser_client, user):
    response = browser_client.post("/office/sign-in", data=CREDENTIALS | {"password": "wrong"})

    assert response.status_code == 401
    assert f'value="{user.email}"' in response.text


def test_sign_out_revokes_session_token(pm_office_client, browser_client):
    browser_client.cookies.set(SESSION_COOKIE_NAME, pm_office_client.cookies[SESSION_COOKIE_NAME])

    pm_office_client.post("/office/sign-out")

    assert browser_client.get("/office/projects").url.path == "/office/sign-in"


def test_phone_token_is_not_an_office_session(browser_client, issue_tokens, admin):
    browser_client.cookies.set(SESSION_COOKIE_NAME, issue_tokens(admin).access_token)

    assert browser_client.get("/office/projects").url.path == "/office/sign-in"


@pytest.mark.parametrize(
    "headers",
    [
        {},
        {"Sec-Fetch-Site": "cross-site"},
        {"Sec-Fetch-Site": "same-site"},
        {"Origin": "https://other.example"},
        {"Origin": "null"},
    ],
)
def test_post_from_unproven_origin_is_refused(pm_office_client, headers):
    del pm_office_client.headers["Sec-Fetch-Site"]

    assert pm_office_client.post("/office/sign-out", headers=headers).status_code == 403


def test_own_origin_passes_without_fetch_metadata(pm_office_client):
    del pm_office_client.headers["Sec-Fetch-Site"]

    response = pm_office_client.post("/office/sign-out", headers={"Origin": "https://testserver"})

    assert response.url.path == "/office/sign-in"


def test_anonymous_upload_is_not_read(browser_client):
    chunks = iter([b"first chunk"])

    browser_client.post("/office/company/logo", content=chunks, follow_redirects=False)

    assert list(chunks) == [b"first chunk"]


def test_inactive_company_sees_no_content(pm_office_client, project, company, update_row):
    update_row(company, active=False)

    response = pm_office_client.get("/office/projects")

    assert "Your company account is not active" in response.text
    assert project.name not in response.text


def test_pages_forbid_inline_script_and_style(pm_office_client, project):
    policy = pm_office_client.get("/office/projects").headers["Content-Security-Policy"]

    assert "default-src 'self'" in policy
    assert "unsafe-inline" not in policy


def test_unknown_office_path_gives_error_page(pm_office_client):
    response = pm_office_client.get("/office/unknown")

    assert response.status_code == 404
    assert "There’s no page at this address." in response.text


def test_incomplete_phone_sign_in_link_gives_error_page(browser_client):
    assert "Go back and start again." in browser_client.get("/auth/authorize").text
