from datetime import datetime
from uuid import UUID

from redloop.models.markers import Phase
from redloop.wire import WireModel


class MarkerRecord(WireModel):
    id: UUID
    label: str
    device_type: str
    location: str
    circuit: str
    sheet_id: UUID | None
    x: float | None
    y: float | None
    phase: Phase | None
    last_rollback_event_id: UUID | None


class MarkerEventRecord(WireModel):
    id: UUID
    marker_id: UUID
    sequence: int
    from_phase: Phase | None
    to_phase: Phase | None
    is_superseded: bool
    note: str
    photo_keys: list[UUID]
    user_id: UUID
    user_name: str
    at: datetime
