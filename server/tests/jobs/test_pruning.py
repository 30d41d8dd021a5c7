from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from redloop.auth.sessions import REFRESH_TOKEN_LIFETIME
from redloop.jobs.pruning import RETENTION_PERIOD, prune_expired_rows
from redloop.models.auth import AuthorizationCode, PasswordLink, UserSession
from redloop.models.base import get_current_time
from redloop.models.device_imports import DeviceImport
from redloop.models.jobs import Job, JobStatus
from redloop.models.rate_limits import RateLimitCounter

EXPIRED_TIME = get_current_time() - 2 * RETENTION_PERIOD
FUTURE_TIME = get_current_time() + timedelta(days=1)
EXPIRED_ISSUE_TIME = EXPIRED_TIME - REFRESH_TOKEN_LIFETIME
VALUE_BUILDERS = {
    AuthorizationCode: lambda key, user: {
        "code_hash": key,
        "user_id": user.id,
        "code_challenge": "",
        "redirect_uri": "",
    },
    PasswordLink: lambda key, user: {"token_hash": key, "user_id": user.id},
    RateLimitCounter: lambda key, _user: {"key": key, "attempt_count": 1},
}


@pytest.mark.parametrize("model", VALUE_BUILDERS)
def test_only_the_expired_row_is_deleted(runtime, insert_row, tech, model):
    insert_row(model(expires_at=EXPIRED_TIME, **VALUE_BUILDERS[model]("expired", tech)))
    insert_row(model(expires_at=FUTURE_TIME, **VALUE_BUILDERS[model]("current", tech)))

    prune_expired_rows(runtime)

    with runtime.session_factory() as session:
        assert session.scalars(select(model.expires_at)).all() == [FUTURE_TIME]


def test_session_is_deleted_after_its_tokens_expire(runtime, insert_row, list_rows, tech):
    insert_row(UserSession(user_id=tech.id, tokens_issued_at=EXPIRED_ISSUE_TIME))

    prune_expired_rows(runtime)

    assert list_rows(UserSession) == []


def test_session_is_kept_while_its_refresh_token_is_valid(runtime, insert_row, list_rows, tech):
    issue_time = FUTURE_TIME - REFRESH_TOKEN_LIFETIME
    insert_row(UserSession(user_id=tech.id, tokens_issued_at=issue_time))

    prune_expired_rows(runtime)

    assert len(list_rows(UserSession)) == 1


def test_old_session_is_kept_after_a_refresh(
    runtime, anonymous_client, issue_tokens, list_rows, update_row, tech
):
    refresh_token = issue_tokens(tech).refresh_token
    [user_session] = list_rows(UserSession)
    update_row(user_session, created_at=EXPIRED_ISSUE_TIME, tokens_issued_at=EXPIRED_ISSUE_TIME)
    anonymous_client.post("/auth/refresh", json={"refreshToken": refresh_token})

    prune_expired_rows(runtime)

    assert len(list_rows(UserSession)) == 1


def test_old_job_is_deleted_only_if_finished(runtime, insert_row, list_rows):
    for status in JobStatus:
        insert_row(
            Job(kind="example", subject_id=uuid4(), status=status, lease_renewed_at=EXPIRED_TIME)
        )

    prune_expired_rows(runtime)

    assert {job.status for job in list_rows(Job)} == {JobStatus.QUEUED, JobStatus.RUNNING}


def test_recently_finished_job_is_kept(runtime, insert_row, list_rows):
    insert_row(Job(kind="example", subject_id=uuid4(), status=JobStatus.FAILED))

    prune_expired_rows(runtime)

    assert len(list_rows(Job)) == 1


def test_old_device_imports_are_deleted_except_the_latest_saved(
    runtime, insert_row, list_rows, project
):
    values = {"project_id": project.id, "devices": [], "created_at": EXPIRED_TIME}
    for file_name, status in [("first", "saved"), ("second", "saved"), ("third", "ready")]:
        insert_row(DeviceImport(file_name=file_name, status=status, **values))

    prune_expired_rows(runtime)

    assert [device_import.file_name for device_import in list_rows(DeviceImport)] == ["second"]
