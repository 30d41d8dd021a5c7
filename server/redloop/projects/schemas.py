from uuid import UUID

from redloop.wire import WireModel


class ProjectContact(WireModel):
    name: str
    email: str
    role: str


class ProjectRecord(WireModel):
    id: UUID
    company_id: UUID
    name: str
    site_city: str
    pm_user_id: UUID | None
    pm_name: str | None
    contacts: list[ProjectContact]


class PhaseCounts(WireModel):
    not_started: int
    box_set: int
    wire_run: int
    trimmed: int
    done: int


class ProjectSummary(WireModel):
    """A row of the project list. A phone that already holds `cursor` has nothing to pull."""

    id: UUID
    name: str
    site_city: str
    open_rfi_count: int
    open_task_count: int
    phase_counts: PhaseCounts
    cursor: str
