from uuid import UUID

from sqlalchemy.orm import Session

from redloop.access import Actor, load_project_record
from redloop.errors import ErrorCode, ServiceError
from redloop.models.plans import SheetRevision
from redloop.models.rfis import Rfi
from redloop.plans.snapshots import render_snapshot
from redloop.runtime import Runtime
from redloop.settings import Settings


def load_rfi_snapshot(runtime: Runtime, actor: Actor, rfi_id: UUID) -> bytes:
    # The session ends before the rendering, since a list requests many snapshots at once.
    with runtime.session_factory() as session:
        rfi = load_project_record(session, actor, Rfi, rfi_id)
        if rfi.x is None or rfi.y is None:
            raise ServiceError(ErrorCode.NOT_FOUND, f"rfi_id={rfi_id} has no position")
        revision = session.get_one(SheetRevision, rfi.sheet_revision_id)
    return render_snapshot(runtime.settings, revision, rfi.x, rfi.y)


def render_rfi_snapshot(session: Session, settings: Settings, rfi: Rfi) -> bytes | None:
    """Return a PNG of the revision that the author saw, or None if `rfi` has no position."""
    if rfi.x is None or rfi.y is None:
        return None
    revision = session.get_one(SheetRevision, rfi.sheet_revision_id)
    return render_snapshot(settings, revision, rfi.x, rfi.y)
