from uuid import UUID

from redloop.emails.recipients import RecipientAddress
from redloop.wire import RequiredShortText, ShortText, WireModel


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

    @property
    def marker_count(self) -> int:
        return self.not_started + self.box_set + self.wire_run + self.trimmed + self.done

    @property
    def progress_percent(self) -> int:
        return self.done * 100 // self.marker_count if self.marker_count else 0


class ProjectSummary(WireModel):
    """A row of the project list. A phone that already holds `cursor` has nothing to pull."""

    id: UUID
    name: str
    site_city: str
    open_rfi_count: int
    open_task_count: int
    phase_counts: PhaseCounts
    cursor: str


class ProjectInput(WireModel):
    name: RequiredShortText
    site_city: RequiredShortText
    pm_user_id: UUID | None = None
    team_user_ids: list[UUID]


class ContactInput(WireModel):
    name: RequiredShortText
    email: RecipientAddress
    role: ShortText = ""
