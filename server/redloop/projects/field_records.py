"""Reads what the crew of an authorized project recorded, newest first."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from redloop.media.service import list_uploaded_photos
from redloop.models.base import ProjectEntity
from redloop.models.daily_logs import DailyLog
from redloop.models.markers import MarkerEvent
from redloop.models.rfis import Rfi, RfiEmail, RfiResponse
from redloop.models.walks import SiteWalk


def count_records(session: Session, project_id: UUID, model: type[ProjectEntity]) -> int:
    record_count = select(func.count()).where(model.project_id == project_id, ~model.is_deleted)
    return session.execute(record_count).scalar_one()


def list_walks(session: Session, project_id: UUID, offset: int, limit: int) -> Sequence[SiteWalk]:
    walks = select(SiteWalk).where(SiteWalk.project_id == project_id, ~SiteWalk.is_deleted)
    walks = walks.order_by(SiteWalk.started_at.desc(), SiteWalk.id)
    return session.scalars(walks.offset(offset).limit(limit)).all()


def list_daily_logs(
    session: Session, project_id: UUID, offset: int, limit: int
) -> Sequence[DailyLog]:
    logs = select(DailyLog).where(DailyLog.project_id == project_id, ~DailyLog.is_deleted)
    logs = logs.order_by(DailyLog.date.desc(), DailyLog.created_at.desc())
    return session.scalars(logs.offset(offset).limit(limit)).all()


def list_marker_events(session: Session, marker_id: UUID) -> Sequence[MarkerEvent]:
    events = select(MarkerEvent).where(MarkerEvent.marker_id == marker_id)
    return session.scalars(events.order_by(MarkerEvent.sequence.desc())).all()


def list_rfis(session: Session, project_id: UUID, limit: int | None = None) -> Sequence[Rfi]:
    rfis = select(Rfi).where(Rfi.project_id == project_id, ~Rfi.is_deleted)
    return session.scalars(rfis.order_by(Rfi.number.desc()).limit(limit)).all()


def list_latest_responses(
    session: Session, project_id: UUID, limit: int
) -> Sequence[tuple[RfiResponse, Rfi]]:
    responses = select(RfiResponse, Rfi).join(Rfi, Rfi.id == RfiResponse.rfi_id)
    responses = responses.where(RfiResponse.project_id == project_id, ~RfiResponse.is_deleted)
    return session.execute(responses.order_by(RfiResponse.sequence.desc()).limit(limit)).all()


def list_rfi_emails(session: Session, rfi_id: UUID) -> Sequence[RfiEmail]:
    emails = select(RfiEmail).where(RfiEmail.rfi_id == rfi_id)
    return session.scalars(emails.order_by(RfiEmail.created_at.desc())).all()


def filter_uploaded_photos(
    session: Session, project_id: UUID, photo_ids: Iterable[UUID | None]
) -> set[UUID]:
    """A record may refer to a photo that is still uploading."""
    return {photo.id for photo in list_uploaded_photos(session, project_id, list(photo_ids))}
