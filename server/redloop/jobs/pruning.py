"""Deletes the rows that nothing reads any more.

Applied operations are kept, because a phone may replay an operation at any later time.
"""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import aliased

from redloop.auth.sessions import REFRESH_TOKEN_LIFETIME
from redloop.models.auth import AuthorizationCode, PasswordLink, UserSession
from redloop.models.base import Base
from redloop.models.device_imports import DeviceImport, DeviceImportStatus
from redloop.models.jobs import Job, JobStatus
from redloop.models.rate_limits import RateLimitCounter
from redloop.runtime import Runtime

RETENTION_PERIOD = timedelta(days=30)


def prune_expired_rows(runtime: Runtime) -> None:
    for model, is_expired in _build_expiry_conditions().items():
        [primary_key] = model.__mapper__.primary_key
        # Waiting for a locked row while holding others could deadlock with a request.
        expired_keys = select(primary_key).where(is_expired).with_for_update(skip_locked=True)
        with runtime.engine.begin() as connection:
            connection.execute(delete(model).where(primary_key.in_(expired_keys)))


def _build_expiry_conditions() -> dict[type[Base], ColumnElement[bool]]:
    cutoff_time = func.now() - RETENTION_PERIOD
    is_job_finished = Job.status.in_([JobStatus.SUCCEEDED, JobStatus.FAILED])
    return {
        AuthorizationCode: AuthorizationCode.expires_at < func.now(),
        PasswordLink: PasswordLink.expires_at < func.now(),
        RateLimitCounter: RateLimitCounter.expires_at < func.now(),
        UserSession: UserSession.tokens_issued_at < cutoff_time - REFRESH_TOKEN_LIFETIME,
        Job: is_job_finished & (Job.lease_renewed_at < cutoff_time),
        DeviceImport: (DeviceImport.created_at < cutoff_time) & ~_is_latest_saved_import(),
    }


def _is_latest_saved_import() -> ColumnElement[bool]:
    """That import supplies the candidate positions of the project's unplaced devices."""
    other = aliased(DeviceImport)
    newer_imports = select(other.id).where(
        other.project_id == DeviceImport.project_id,
        other.status == DeviceImportStatus.SAVED,
        other.version > DeviceImport.version,
    )
    return (DeviceImport.status == DeviceImportStatus.SAVED) & ~newer_imports.exists()
