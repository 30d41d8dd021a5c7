"""Changes that the office makes to a project's details, team and contacts."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from redloop.access import MANAGER_ROLES, Actor, load_project_for_write, require_role
from redloop.errors import ErrorCode, ServiceError
from redloop.models.accounts import User, UserRole
from redloop.models.base import JsonObject
from redloop.models.projects import Project, ProjectAssignment
from redloop.projects.schemas import ContactInput, ProjectInput
from redloop.versioning import begin_project_write


def create_project(session: Session, actor: Actor, details: ProjectInput) -> Project:
    require_role(actor, MANAGER_ROLES)
    _lock_pm_account(session, actor, details)
    project = Project(company_id=actor.company_id, name=details.name, site_city=details.site_city)
    session.add(project)
    session.flush()
    begin_project_write(session, project.id)
    _set_team(session, actor, project, details)
    return project


def update_project(session: Session, actor: Actor, project_id: UUID, details: ProjectInput) -> None:
    _lock_pm_account(session, actor, details)
    project = load_managed_project(session, actor, project_id)
    project.name = details.name
    project.site_city = details.site_city
    _set_team(session, actor, project, details)


def load_managed_project(session: Session, actor: Actor, project_id: UUID) -> Project:
    require_role(actor, MANAGER_ROLES)
    return load_project_for_write(session, actor, project_id)


def list_team(session: Session, project_id: UUID) -> list[User]:
    team = select(User).join(ProjectAssignment).where(ProjectAssignment.project_id == project_id)
    return list(session.scalars(team.order_by(func.lower(User.name))))


def is_eligible_pm(user: User) -> bool:
    return user.role in MANAGER_ROLES and not user.is_disabled


def unset_project_manager(session: Session, user_id: UUID) -> None:
    """Leave the user's projects without a PM, so that no further report is emailed to the user."""
    projects = select(Project).where(Project.pm_user_id == user_id).order_by(Project.id)
    for project in session.scalars(projects.with_for_update(key_share=True)).all():
        begin_project_write(session, project.id)
        project.pm_user_id = None


def find_contact(project: Project, email: str) -> JsonObject | None:
    """A contact is identified by its address, without regard to case."""
    matches = (contact for contact in project.contacts if contact["email"].lower() == email.lower())
    return next(matches, None)


def save_contact(
    session: Session, actor: Actor, project_id: UUID, previous_email: str, details: ContactInput
) -> None:
    """Replace the contact at `previous_email`, or add a contact if there is none."""
    project = remove_contact(session, actor, project_id, previous_email)
    if find_contact(project, details.email):
        raise ServiceError(ErrorCode.EMAIL_CONFLICT, f"email={details.email} is already a contact")
    contacts = [*project.contacts, details.model_dump()]
    project.contacts = sorted(contacts, key=lambda contact: contact["name"].casefold())


def remove_contact(session: Session, actor: Actor, project_id: UUID, email: str) -> Project:
    project = load_managed_project(session, actor, project_id)
    removed_contact = find_contact(project, email)
    project.contacts = [contact for contact in project.contacts if contact is not removed_contact]
    return project


def _lock_pm_account(session: Session, actor: Actor, details: ProjectInput) -> None:
    """Keep the PM's role and state until the commit. A user is always locked before a project."""
    pm = select(User.id).filter_by(id=details.pm_user_id, company_id=actor.company_id)
    session.execute(pm.with_for_update(read=True))


def _set_team(session: Session, actor: Actor, project: Project, details: ProjectInput) -> None:
    """The team always includes the PM, and an actor who would otherwise lose access."""
    user_ids = set(details.team_user_ids)
    if details.pm_user_id:
        user_ids.add(details.pm_user_id)
    if actor.role is not UserRole.ADMIN:
        user_ids.add(actor.id)
    team = select(User).where(User.company_id == actor.company_id, User.id.in_(user_ids))
    users_by_id = {user.id: user for user in session.scalars(team)}
    if foreign_ids := user_ids - users_by_id.keys():
        detail = f"user_id={min(foreign_ids)} is not in company_id={actor.company_id}"
        raise ServiceError(ErrorCode.COMPANY_FORBIDDEN, detail)
    if details.pm_user_id and not is_eligible_pm(users_by_id[details.pm_user_id]):
        detail = f"pm_user_id={details.pm_user_id} is not an enabled pm or admin"
        raise ServiceError(ErrorCode.VALIDATION_FAILED, detail)

    project.pm_user_id = details.pm_user_id
    session.execute(delete(ProjectAssignment).where(ProjectAssignment.project_id == project.id))
    session.add_all(
        ProjectAssignment(project_id=project.id, user_id=user_id) for user_id in user_ids
    )
