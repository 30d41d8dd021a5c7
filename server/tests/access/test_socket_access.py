import pytest

from redloop.models.accounts import UserRole


@pytest.fixture
def get_connection_result(create_socket, server_url):
    """Returns "connect", or the error code of the refusal."""

    def get_connection_result(auth):
        event_name, error = create_socket().open_connection(server_url, auth)
        return error["data"]["code"] if error else event_name

    return get_connection_result


@pytest.mark.parametrize("role", UserRole)
def test_each_role_connects(get_connection_result, issue_tokens, create_user, role):
    auth = {"token": issue_tokens(create_user(role=role)).access_token}

    assert get_connection_result(auth) == "connect"


@pytest.mark.parametrize("auth", [None, {"token": "invalid"}, {"token": 7}, {"other": "key"}])
def test_socket_without_a_valid_token_is_refused(get_connection_result, auth):
    assert get_connection_result(auth) == "access_token_invalid"


def test_refresh_token_is_refused(get_connection_result, issue_tokens, tech):
    auth = {"token": issue_tokens(tech).refresh_token}

    assert get_connection_result(auth) == "access_token_invalid"


def test_disabled_user_is_refused(get_connection_result, issue_tokens, tech, update_row):
    auth = {"token": issue_tokens(tech).access_token}
    update_row(tech, is_disabled=True)

    assert get_connection_result(auth) == "access_token_invalid"


def test_inactive_company_is_refused(
    get_connection_result, issue_tokens, tech, company, update_row
):
    auth = {"token": issue_tokens(tech).access_token}
    update_row(company, active=False)

    assert get_connection_result(auth) == "company_inactive"
