"""The "From the field" list of the Progress tab."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from redloop.models.daily_logs import DailyLog
from redloop.models.rfis import Rfi, RfiResponse
from redloop.models.walks import SiteWalk
from redloop.projects import field_records
from redloop.walks.schemas import ReportDocument

ENTRY_COUNT = 4


@dataclass(frozen=True)
class FieldActivity:
    # Relative to the project's URL.
    path: str
    title: str
    at: datetime
    icon: str
    photo_id: UUID | None = None


def list_recent_activity(session: Session, project_id: UUID) -> list[FieldActivity]:
    responses = field_records.list_latest_responses(session, project_id, ENTRY_COUNT)
    entries = [
        *map(describe_walk, field_records.list_walks(session, project_id, 0, ENTRY_COUNT)),
        *map(_describe_log, field_records.list_daily_logs(session, project_id, 0, ENTRY_COUNT)),
        *map(_describe_rfi, field_records.list_rfis(session, project_id, ENTRY_COUNT)),
        *(_describe_response(response, rfi) for response, rfi in responses),
    ]
    return sorted(entries, key=lambda entry: entry.at, reverse=True)[:ENTRY_COUNT]


def describe_walk(walk: SiteWalk) -> FieldActivity:
    path = f"walks/{walk.id}"
    if walk.report is None:
        return FieldActivity(path, "Site walk", walk.started_at, "camera")
    report = ReportDocument.model_validate(walk.report)
    photo_ids = (photo.media_id for section in report.sections for photo in section.photos)
    title = f"Walk report: {report.title}"
    return FieldActivity(path, title, walk.started_at, "camera", next(photo_ids, None))


def _describe_log(log: DailyLog) -> FieldActivity:
    title = f"Daily log, crew of {log.crew_count}"
    photo_id = next(iter(log.photo_keys), None)
    return FieldActivity(f"logs#log-{log.id}", title, log.created_at, "document", photo_id)


def _describe_rfi(rfi: Rfi) -> FieldActivity:
    return FieldActivity(f"rfis/{rfi.id}", f"RFI {rfi.number}: {rfi.subject}", rfi.raised_at, "pin")


def _describe_response(response: RfiResponse, rfi: Rfi) -> FieldActivity:
    title = f"Response on RFI {rfi.number}"
    photo_id = next(iter(response.photo_keys), None)
    return FieldActivity(f"rfis/{rfi.id}", title, response.at, "chat", photo_id)
