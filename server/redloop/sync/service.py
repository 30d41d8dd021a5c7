"""The project pull. PostgreSQL serializes the rows, which skips the ORM and Pydantic."""

import json
from functools import cache
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ScalarSelect,
    Select,
    Text,
    and_,
    bindparam,
    cast,
    func,
    select,
    text,
)
from sqlalchemy.orm import Session

from redloop.access import Actor, load_project
from redloop.daily_logs.schemas import DailyLogRecord
from redloop.markers.schemas import MarkerEventRecord, MarkerRecord
from redloop.media.schemas import MediaFileRecord
from redloop.models.base import ProjectEntity
from redloop.models.daily_logs import DailyLog
from redloop.models.markers import Marker, MarkerEvent
from redloop.models.media import MediaFile
from redloop.models.plans import PlanSheet
from redloop.models.project_tasks import ProjectTask, TaskComment
from redloop.models.rfis import Rfi, RfiEmail, RfiResponse
from redloop.models.walks import SiteWalk, WalkMedia
from redloop.plans.schemas import SheetRecord
from redloop.project_tasks.schemas import TaskCommentRecord, TaskRecord
from redloop.projects.schemas import ProjectRecord
from redloop.rfis.schemas import RfiEmailRecord, RfiRecord, RfiResponseRecord
from redloop.sync.cursor import format_cursor, parse_cursor_version, read_epoch
from redloop.walks.schemas import WalkMediaRecord, WalkRecord
from redloop.wire import WireModel

# The fields of ProjectCollections. Each field of a record is a mapped attribute of its model.
COLLECTIONS: dict[str, tuple[type[ProjectEntity], type[WireModel]]] = {
    "sheets": (PlanSheet, SheetRecord),
    "markers": (Marker, MarkerRecord),
    "markerEvents": (MarkerEvent, MarkerEventRecord),
    "walks": (SiteWalk, WalkRecord),
    "walkMedia": (WalkMedia, WalkMediaRecord),
    "rfis": (Rfi, RfiRecord),
    "rfiResponses": (RfiResponse, RfiResponseRecord),
    "rfiEmails": (RfiEmail, RfiEmailRecord),
    "tasks": (ProjectTask, TaskRecord),
    "taskComments": (TaskComment, TaskCommentRecord),
    "dailyLogs": (DailyLog, DailyLogRecord),
    "mediaFiles": (MediaFile, MediaFileRecord),
}


def read_changes_json(session: Session, actor: Actor, project_id: UUID, cursor: str) -> str:
    """Return ProjectChanges as JSON. This must be the first use of `session`."""
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    project = load_project(session, actor, project_id)
    epoch = read_epoch(session)
    known_version = parse_cursor_version(cursor, epoch, project.version)
    parameters = {"project_id": project_id, "known_version": known_version or 0}

    record_arrays = session.execute(_build_records_query(), parameters).one()
    has_new_details = known_version is None or project.details_version > known_version
    project_json = ProjectRecord.model_validate(project).model_dump_json()
    deleted_ids_json = "{}"
    if known_version is not None:
        deleted_ids_json = session.execute(_build_tombstones_query(), parameters).scalar_one()

    return _join_json_object(
        {
            "cursor": json.dumps(format_cursor(epoch, project.version)),
            "isFullReload": json.dumps(known_version is None),
            "project": project_json if has_new_details else "null",
            "collections": _join_json_object(dict(zip(COLLECTIONS, record_arrays, strict=True))),
            "deletedIds": deleted_ids_json,
        }
    )


@cache
def _build_records_query() -> Select[*tuple[str, ...]]:
    return select(*[_select_records_json(model, schema) for model, schema in COLLECTIONS.values()])


def _select_records_json(model: type[ProjectEntity], schema: type[WireModel]) -> ScalarSelect[str]:
    columns = [
        getattr(model, name).label(field.alias) for name, field in schema.model_fields.items()
    ]
    records = select(*columns).where(_is_changed(model), ~model.is_deleted).subquery()
    json_array = func.coalesce(func.json_agg(records.table_valued()), text("'[]'"))
    return select(cast(json_array, Text)).scalar_subquery()


@cache
def _build_tombstones_query() -> Select[str]:
    id_arrays = [
        select(func.json_agg(model.id)).where(_is_changed(model), model.is_deleted).label(name)
        for name, (model, _schema) in COLLECTIONS.items()
    ]
    row = select(*id_arrays).subquery().table_valued()
    return select(cast(func.json_strip_nulls(func.to_json(row)), Text))


def _is_changed(model: type[ProjectEntity]) -> ColumnElement[bool]:
    return and_(
        model.project_id == bindparam("project_id"),
        model.version > bindparam("known_version", type_=BigInteger),
    )


def _join_json_object(json_by_key: dict[str, str]) -> str:
    """Build a JSON object from values that are already serialized."""
    # One join copies each value once; a value can be several megabytes.
    parts = [part for key, value in json_by_key.items() for part in (",", f'"{key}":', value)]
    return "".join(["{", *parts[1:], "}"])
