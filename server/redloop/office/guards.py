"""Route dependencies. They run before a form is read, so a refused upload is never received."""

from uuid import UUID

from redloop.access import ADMIN_ROLES, MANAGER_ROLES, load_project, require_role
from redloop.dependencies import CurrentRuntime
from redloop.office.page import OfficeActor


def authorize_project(
    runtime: CurrentRuntime, actor: OfficeActor, project_id: UUID | None = None
) -> None:
    """Check the project in the URL, also for a route that loads a record by its own id."""
    if project_id:
        with runtime.session_factory() as session:
            load_project(session, actor, project_id)


async def require_manager(actor: OfficeActor) -> None:
    require_role(actor, MANAGER_ROLES)


async def require_admin(actor: OfficeActor) -> None:
    require_role(actor, ADMIN_ROLES)
