"""Loads records on behalf of a user. Every id from a path, body or socket goes through here."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from redloop.errors import ErrorCode, ServiceError
from redloop.models.accounts import User, UserRole
from redloop.models.base import CompanyEntity, Entity, ProjectEntity
from redloop.models.media import MediaFile
from redloop.models.projects import Project, ProjectAssignment
from redloop.versioning import ProjectEntityT, begin_project_write, lock_record

EntityT = TypeVar("EntityT", bound=Entity)
CompanyEntityT = TypeVar("CompanyEntityT", bound=CompanyEntity)


SUPERVISOR_ROLES = (UserRole.LEAD, UserRole.PM, UserRole.ADMIN)
MANAGER_ROLES = (UserRole.PM, UserRole.ADMIN)
ADMIN_ROLES = (UserRole.ADMIN,)

IS_ASSIGNED = exists().where(
    ProjectAssignment.project_id == Project.id, ProjectAssignment.user_id == bindparam("user_id")
)
# Statements of the most frequent requests are built once, since building costs as much as running.
PROJECT_ACCESS_QUERY = select(Project, IS_ASSIGNED).where(Project.id == bindparam("project_id"))


@dataclass(frozen=True)
class Actor:
    """An authenticated user, with the role that applies on the interface in use."""

    id: UUID
    company_id: UUID
    name: str
    email: str
    role: UserRole


def create_office_actor(user: User) -> Actor:
    return Actor(user.id, user.company_id, user.name, user.email, user.role)


def create_phone_actor(user: User) -> Actor:
    """On the phone an admin has the rights of a tech."""
    role = UserRole.TECH if user.role is UserRole.ADMIN else user.role
    return Actor(user.id, user.company_id, user.name, user.email, role)


def require_active_company(user: User) -> None:
    if not user.company.active:
        raise ServiceError(ErrorCode.COMPANY_INACTIVE, f"company_id={user.company_id} is inactive")


def require_role(actor: Actor, allowed_roles: Collection[UserRole]) -> None:
    if actor.role not in allowed_roles:
        detail = f"role={actor.role} is not one of {', '.join(allowed_roles)}"
        raise ServiceError(ErrorCode.ROLE_FORBIDDEN, detail)


def require_author(actor: Actor, author_id: UUID) -> None:
    if actor.id != author_id:
        detail = f"user_id={actor.id} is not author_id={author_id}"
        raise ServiceError(ErrorCode.ROLE_FORBIDDEN, detail)


def require_author_or_supervisor(actor: Actor, author_id: UUID) -> None:
    if actor.id != author_id:
        require_role(actor, SUPERVISOR_ROLES)


def load_company_record(
    session: Session, actor: Actor, model: type[CompanyEntityT], record_id: UUID
) -> CompanyEntityT:
    record = _load_record(session, model, record_id)
    _require_same_company(actor, record)
    return record


def load_company_record_for_write(
    session: Session, actor: Actor, model: type[CompanyEntityT], record_id: UUID
) -> CompanyEntityT:
    """Load a record and lock its row until the transaction ends."""
    session.get(model, record_id, with_for_update=True, populate_existing=True)
    return load_company_record(session, actor, model, record_id)


def load_project(session: Session, actor: Actor, project_id: UUID) -> Project:
    parameters = {"project_id": project_id, "user_id": actor.id}
    row = session.execute(PROJECT_ACCESS_QUERY, parameters).one_or_none()
    if row is None:
        raise _build_not_found_error(Project, project_id)
    project, is_assigned = row
    _require_same_company(actor, project)
    if not is_assigned and actor.role is not UserRole.ADMIN:
        detail = f"user_id={actor.id} is not assigned to project_id={project_id}"
        raise ServiceError(ErrorCode.PROJECT_FORBIDDEN, detail)
    return project


def load_project_for_write(session: Session, actor: Actor, project_id: UUID) -> Project:
    project = load_project(session, actor, project_id)
    begin_project_write(session, project_id)
    session.refresh(project)
    return project


def load_project_record(
    session: Session, actor: Actor, model: type[ProjectEntityT], record_id: UUID
) -> ProjectEntityT:
    record = _load_record(session, model, record_id)
    load_project(session, actor, record.project_id)
    _require_not_deleted(record)
    return record


def load_record_for_write(
    session: Session, actor: Actor, model: type[ProjectEntityT], record_id: UUID
) -> ProjectEntityT:
    """Load a record in the state that it has under its project's write lock."""
    record = load_record_for_delete(session, actor, model, record_id)
    _require_not_deleted(record)
    return record


def load_record_for_delete(
    session: Session, actor: Actor, model: type[ProjectEntityT], record_id: UUID
) -> ProjectEntityT:
    """Like `load_record_for_write`, but accept a tombstone: a second delete succeeds."""
    record = _load_record(session, model, record_id)
    load_project(session, actor, record.project_id)
    return lock_record(session, model, record_id)


def load_referenced_record(
    session: Session, project_id: UUID, model: type[ProjectEntityT], record_id: UUID
) -> ProjectEntityT:
    """Load a record that a request body names; it must belong to the authorized `project_id`."""
    record = load_referenced_record_or_tombstone(session, project_id, model, record_id)
    _require_not_deleted(record)
    return record


def load_referenced_record_or_tombstone(
    session: Session, project_id: UUID, model: type[ProjectEntityT], record_id: UUID
) -> ProjectEntityT:
    record = _load_record(session, model, record_id)
    if record.project_id != project_id:
        detail = f"{model.__name__} id={record_id} is not in project_id={project_id}"
        raise ServiceError(ErrorCode.PROJECT_FORBIDDEN, detail)
    return record


def require_project_media(session: Session, project_id: UUID, media_ids: Collection[UUID]) -> None:
    """Refuse media of another project. An unknown id passes, since its upload may follow."""
    if not media_ids:
        return
    foreign_id = session.scalar(
        select(MediaFile.id).where(MediaFile.id.in_(media_ids), MediaFile.project_id != project_id)
    )
    if foreign_id is not None:
        detail = f"media_id={foreign_id} is not in project_id={project_id}"
        raise ServiceError(ErrorCode.PROJECT_FORBIDDEN, detail)


def require_unused_id(session: Session, model: type[Entity], record_id: UUID) -> None:
    if session.get(model, record_id) is not None:
        raise ServiceError(ErrorCode.ID_CONFLICT, f"{model.__name__} id={record_id} already exists")


def _load_record(session: Session, model: type[EntityT], record_id: UUID) -> EntityT:
    record = session.get(model, record_id)
    if record is None:
        raise _build_not_found_error(model, record_id)
    return record


def _build_not_found_error(model: type[Entity], record_id: UUID) -> ServiceError:
    return ServiceError(ErrorCode.NOT_FOUND, f"{model.__name__} id={record_id} does not exist")


def _require_same_company(actor: Actor, record: CompanyEntity) -> None:
    if record.company_id != actor.company_id:
        detail = f"{type(record).__name__} id={record.id} belongs to another company"
        raise ServiceError(ErrorCode.COMPANY_FORBIDDEN, detail)


def _require_not_deleted(record: ProjectEntity) -> None:
    if record.is_deleted:
        detail = f"{type(record).__name__} id={record.id} was deleted"
        raise ServiceError(ErrorCode.RECORD_DELETED, detail)
