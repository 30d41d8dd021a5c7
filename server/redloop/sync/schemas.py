from uuid import UUID

from redloop.daily_logs.schemas import DailyLogRecord
from redloop.markers.schemas import MarkerEventRecord, MarkerRecord
from redloop.media.schemas import MediaFileRecord
from redloop.plans.schemas import SheetRecord
from redloop.project_tasks.schemas import TaskCommentRecord, TaskRecord
from redloop.projects.schemas import ProjectRecord
from redloop.rfis.schemas import RfiEmailRecord, RfiRecord, RfiResponseRecord
from redloop.walks.schemas import WalkMediaRecord, WalkRecord
from redloop.wire import WireModel


class ProjectCollections(WireModel):
    sheets: list[SheetRecord]
    markers: list[MarkerRecord]
    marker_events: list[MarkerEventRecord]
    walks: list[WalkRecord]
    walk_media: list[WalkMediaRecord]
    rfis: list[RfiRecord]
    rfi_responses: list[RfiResponseRecord]
    rfi_emails: list[RfiEmailRecord]
    tasks: list[TaskRecord]
    task_comments: list[TaskCommentRecord]
    daily_logs: list[DailyLogRecord]
    media_files: list[MediaFileRecord]


class ProjectChanges(WireModel):
    """What changed after the request's cursor. `project` is null if its details did not."""

    cursor: str
    is_full_reload: bool
    project: ProjectRecord | None
    collections: ProjectCollections
    deleted_ids: dict[str, list[UUID]]
