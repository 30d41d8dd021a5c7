from uuid import UUID

from sqlalchemy.orm import Session

from redloop.access import (
    Actor,
    load_project_for_write,
    load_record_for_delete,
    load_record_for_write,
    require_author,
    require_author_or_supervisor,
    require_project_media,
    require_unused_id,
)
from redloop.daily_logs.schemas import DailyLogContent, DailyLogInput
from redloop.models.daily_logs import DailyLog


def create_daily_log(session: Session, actor: Actor, project_id: UUID, log: DailyLogInput) -> None:
    load_project_for_write(session, actor, project_id)
    require_unused_id(session, DailyLog, log.id)
    require_project_media(session, project_id, log.photo_keys)
    session.add(DailyLog(project_id=project_id, author_id=actor.id, **dict(log)))


def update_daily_log(
    session: Session, actor: Actor, log_id: UUID, content: DailyLogContent
) -> None:
    log = load_record_for_write(session, actor, DailyLog, log_id)
    require_author(actor, log.author_id)
    require_project_media(session, log.project_id, content.photo_keys)
    log.date = content.date
    log.weather = content.weather
    log.crew_count = content.crew_count
    log.notes = content.notes
    log.photo_keys = content.photo_keys


def delete_daily_log(session: Session, actor: Actor, log_id: UUID) -> None:
    log = load_record_for_delete(session, actor, DailyLog, log_id)
    require_author_or_supervisor(actor, log.author_id)
    log.is_deleted = True
