from uuid import UUID

from redloop.access import Actor, load_project_record
from redloop.errors import ErrorCode, ServiceError
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet, SheetRevision
from redloop.plans.snapshots import render_snapshot
from redloop.runtime import Runtime


def load_marker_snapshot(runtime: Runtime, actor: Actor, marker_id: UUID) -> bytes:
    """Return a PNG of the sheet's current revision around the marker."""
    with runtime.session_factory() as session:
        marker = load_project_record(session, actor, Marker, marker_id)
        if marker.x is None or marker.y is None:
            raise ServiceError(ErrorCode.NOT_FOUND, f"marker_id={marker_id} has no position")
        sheet = session.get_one(PlanSheet, marker.sheet_id)
        revision = session.get_one(SheetRevision, sheet.revision_id)
    return render_snapshot(runtime.settings, revision, marker.x, marker.y)
