from datetime import datetime
from uuid import UUID

from pydantic import Field

from redloop.limits import MAX_MARKER_EVENT_BATCH_SIZE
from redloop.models.markers import Phase
from redloop.sync.idempotency import OperationReceipt
from redloop.wire import (
    LongText,
    PhotoKeys,
    RequiredShortText,
    SheetFraction,
    ShortText,
    Timestamp,
    WireModel,
)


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


class MarkerEventInput(WireModel):
    """An advance, a step-back with its reason in `note`, or a note when both phases are equal."""

    id: UUID
    marker_id: UUID
    from_phase: Phase | None
    to_phase: Phase | None
    last_rollback_event_id: UUID | None
    note: LongText
    photo_keys: PhotoKeys
    at: Timestamp


class MarkerEventBatch(WireModel):
    events: list[MarkerEventInput] = Field(min_length=1, max_length=MAX_MARKER_EVENT_BATCH_SIZE)


class MarkerEventResult(WireModel):
    id: UUID
    is_superseded: bool


class MarkerEventBatchReceipt(OperationReceipt):
    results: list[MarkerEventResult]


class MarkerPositionInput(WireModel):
    sheet_id: UUID
    x: SheetFraction
    y: SheetFraction


class MarkerInput(MarkerPositionInput):
    id: UUID
    label: RequiredShortText
    device_type: ShortText
    location: ShortText
    circuit: ShortText
