from uuid import UUID

from sqlalchemy.orm import Session

from redloop.models.walks import SiteWalk
from redloop.versioning import begin_project_write


def lock_walk(session: Session, walk_id: UUID) -> SiteWalk:
    """Load a walk under its project's write lock, for a job, which has no actor to authorize."""
    walk = session.get_one(SiteWalk, walk_id)
    begin_project_write(session, walk.project_id)
    session.refresh(walk)
    return walk
