"""Queries over the devices of an authorized project."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.models.markers import Marker, Phase
from redloop.natural_order import build_natural_sort_key
from redloop.wire import ShortText


class DeviceFilter(BaseModel):
    query: ShortText = ""
    phase: Phase | Literal["not_started"] | None = None
    sheet_id: UUID | None = None
    is_placed: bool | None = None


def search_marker_ids(session: Session, project_id: UUID, criteria: DeviceFilter) -> list[UUID]:
    """Return the ids in the natural order of their labels."""
    statement = select(Marker.id, Marker.label).filter_by(project_id=project_id, is_deleted=False)
    text = func.concat_ws(" ", Marker.label, Marker.device_type, Marker.location, Marker.circuit)
    for word in criteria.query.split():
        statement = statement.where(text.icontains(word, autoescape=True))
    if criteria.phase:
        phase = criteria.phase if isinstance(criteria.phase, Phase) else None
        statement = statement.where(Marker.phase == phase)
    if criteria.sheet_id:
        statement = statement.where(Marker.sheet_id == criteria.sheet_id)
    if criteria.is_placed is not None:
        statement = statement.where(Marker.x.is_not(None) == criteria.is_placed)
    rows = sorted(session.execute(statement), key=lambda row: build_natural_sort_key(row.label))
    return [row.id for row in rows]


def load_markers(session: Session, marker_ids: list[UUID]) -> list[Marker]:
    markers = session.scalars(select(Marker).where(Marker.id.in_(marker_ids)))
    return sorted(markers, key=lambda marker: build_natural_sort_key(marker.label))


def find_next_unplaced_id(session: Session, marker: Marker) -> UUID | None:
    """Return the unplaced marker after the unplaced `marker`, wrapping around at the end."""
    marker_ids = search_marker_ids(session, marker.project_id, DeviceFilter(is_placed=False))
    if marker.id not in marker_ids or len(marker_ids) == 1:
        return None
    return marker_ids[(marker_ids.index(marker.id) + 1) % len(marker_ids)]
