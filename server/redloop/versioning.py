"""The per-project change counter that the pull reads.

The counter's row lock serializes a project's writers, so versions commit in order and a cursor
never skips a row. Never hold that lock across an upload, an SMTP call or a model call.
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import event, update
from sqlalchemy.orm import Session, SessionTransaction, sessionmaker

from redloop.models.base import ProjectEntity
from redloop.models.projects import Project

ProjectEntityT = TypeVar("ProjectEntityT", bound=ProjectEntity)

WRITE_VERSIONS_KEY = "write_versions"


def begin_project_write(session: Session, project_id: UUID) -> int:
    """Lock the project until the transaction ends, and return the version of its changes.

    ORM changes are stamped on flush. A bulk statement must set `version` to the result itself.
    """
    write_versions: dict[UUID, int] = session.info.setdefault(WRITE_VERSIONS_KEY, {})
    if project_id not in write_versions:
        write_versions[project_id] = session.execute(
            update(Project)
            .where(Project.id == project_id)
            .values(version=Project.version + 1)
            .returning(Project.version)
        ).scalar_one()
    return write_versions[project_id]


def lock_record(session: Session, model: type[ProjectEntityT], record_id: UUID) -> ProjectEntityT:
    """Load a record in the state that it has under its project's lock. This checks no access."""
    record = session.get_one(model, record_id)
    begin_project_write(session, record.project_id)
    session.flush()
    session.refresh(record)
    return record


def register_version_stamping(session_factory: sessionmaker[Session]) -> None:
    event.listen(session_factory, "before_flush", _stamp_changed_rows)
    event.listen(session_factory, "after_transaction_end", _clear_write_versions)


def _stamp_changed_rows(session: Session, *_flush_arguments: object) -> None:
    modified_rows = [row for row in session.dirty if session.is_modified(row)]
    for row in [*session.new, *modified_rows]:
        if isinstance(row, ProjectEntity):
            row.version = _get_write_version(session, row.project_id)
    for row in modified_rows:
        if isinstance(row, Project):
            row.details_version = _get_write_version(session, row.id)


def _get_write_version(session: Session, project_id: UUID) -> int:
    write_versions: dict[UUID, int] = session.info.get(WRITE_VERSIONS_KEY, {})
    if project_id not in write_versions:
        raise RuntimeError(f"project_id={project_id} was changed before begin_project_write")
    return write_versions[project_id]


def _clear_write_versions(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(WRITE_VERSIONS_KEY, None)
