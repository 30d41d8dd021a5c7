from datetime import datetime
from uuid import UUID

from redloop.models.media import MediaKind
from redloop.models.walks import WalkStatus
from redloop.wire import LongText, RequiredLongText, RequiredShortText, ShortText, WireModel


class ReportPhoto(WireModel):
    media_id: UUID
    caption: ShortText


class ReportSection(WireModel):
    id: UUID
    heading: ShortText
    text: LongText
    photos: list[ReportPhoto]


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
    sent_at: datetime | None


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
