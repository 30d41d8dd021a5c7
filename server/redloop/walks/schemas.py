from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from redloop.limits import MAX_WALK_MEDIA_COUNT, MAX_WALK_NARRATION_SECONDS
from redloop.models.media import MediaKind
from redloop.models.walks import ReportSendStatus, WalkStatus
from redloop.wire import (
    LongText,
    RequiredLongText,
    RequiredShortText,
    ShortText,
    Timestamp,
    WireModel,
)


class ReportPhoto(WireModel):
    media_id: UUID
    caption: ShortText


class NarrationRange(WireModel):
    """On the same clock as `takenAt` of the walk's audio segments; it may span several."""

    started_at: Timestamp
    ended_at: Timestamp


class ReportSection(WireModel):
    id: UUID
    heading: ShortText
    text: LongText
    photos: list[ReportPhoto]
    narration: NarrationRange | None = None


class ReportDocument(WireModel):
    title: RequiredShortText
    summary: LongText
    attention_items: list[RequiredLongText]
    sections: list[ReportSection]


class WalkRecord(WireModel):
    id: UUID
    author_id: UUID
    author_name: str
    started_at: datetime
    ended_at: datetime | None
    status: WalkStatus
    missing_media_ids: list[UUID]
    draft_failure_count: int
    report: ReportDocument | None
    report_version: int
    send_status: ReportSendStatus | None
    recipient_name: str | None
    sent_at: datetime | None


class WalkDetail(WalkRecord):
    report_html: str | None


class WalkMediaRecord(WireModel):
    id: UUID
    walk_id: UUID
    kind: MediaKind
    taken_at: datetime
    duration_seconds: float | None
    lat: float | None
    lng: float | None
    location_tag: str
    transcript: str | None


class WalkInput(WireModel):
    id: UUID
    started_at: Timestamp


class WalkMediaInput(WireModel):
    """For audio, `takenAt` is the start of the segment and `durationSeconds` is required."""

    id: UUID
    kind: MediaKind
    taken_at: Timestamp
    duration_seconds: Annotated[float, Field(ge=0, le=MAX_WALK_NARRATION_SECONDS)] | None = None
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    location_tag: ShortText = ""

    @model_validator(mode="after")
    def require_audio_duration(self) -> Self:
        if self.kind is MediaKind.AUDIO and self.duration_seconds is None:
            raise ValueError("durationSeconds is required when kind=audio")
        return self


class WalkFinishInput(WireModel):
    ended_at: Timestamp
    media_ids: Annotated[list[UUID], Field(max_length=MAX_WALK_MEDIA_COUNT)]


class ReportSaveInput(WireModel):
    base_version: int
    document: ReportDocument


class ReportSendInput(WireModel):
    report_version: int
