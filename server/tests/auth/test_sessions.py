import pytest
from pydantic import ValidationError

from redloop.settings import Settings


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def rotate_token(client, refresh_token):
    return refresh_tokens(client, refresh_token).json()["refreshToken"]


def get_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def test_previous_refresh_token_is_valid_until_successor_is_used(
    anonymous_client, issue_tokens, tech
):
    first_token = issue_tokens(tech).refresh_token
    rotate_token(anonymous_client, first_token)

    assert refresh_tokens(anonymous_client, first_token).status_code == 200


def test_older_refresh_token_revokes_session(anonymous_client, issue_tokens, tech):
    first_token = issue_tokens(tech).refresh_token
    third_token = rotate_token(anonymous_client, rotate_token(anonymous_client, first_token))

    refresh_tokens(anonymous_client, first_token)

    assert refresh_tokens(anonymous_client, third_token).json()["code"] == "refresh_token_rejected"


def test_revocation_invalidates_access_token(anonymous_client, issue_tokens, tech):
    tokens = issue_tokens(tech)

    anonymous_client.post("/auth/revoke", json={"refreshToken": tokens.refresh_token})

    assert get_profile(anonymous_client, tokens.access_token).status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous_client, issue_tokens, tech):
    assert get_profile(anonymous_client, issue_tokens(tech).refresh_token).status_code == 401


def test_expired_access_token_is_refused(anonymous_client, settings, issue_tokens, tech):
    settings.access_token_lifetime_seconds = -5

    assert get_profile(anonymous_client, issue_tokens(tech).access_token).status_code == 401


def test_inactive_company_can_read_profile(tech_client, company, update_row):
    update_row(company, active=False)

    assert tech_client.get("/me").json()["company"]["active"] is False


def test_inactive_company_cannot_list_projects(tech_client, company, update_row):
    update_row(company, active=False)

    assert tech_client.get("/projects").json()["code"] == "company_inactive"


def test_short_secret_key_is_refused(settings):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump() | {"secret_key": "short"})
