import tomllib
from datetime import timedelta
from uuid import uuid4

from pydantic import BaseModel
from sqlalchemy import select

from dev.server.seed.context import SAMPLES_DIRECTORY, SeedContext, get_past_time
from dev.server.seed.media import store_sample_photo
from redloop.access import create_phone_actor
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet
from redloop.models.projects import Project
from redloop.models.rfis import EmailStatus, Rfi, RfiEmail, RfiResponse, RfiStatus
from redloop.rfis.schemas import RfiInput, RfiPosition
from redloop.rfis.service import create_rfi


class SampleRfiResponse(BaseModel):
    author: str
    day_offset: int
    text: str
    photos: list[str] = []


class SampleRfi(BaseModel):
    project: str = "Cedar Ridge Medical"
    marker: str
    status: RfiStatus
    author: str
    day_offset: int
    subject: str
    question: str
    is_emailed: bool = False
    responses: list[SampleRfiResponse] = []


def seed_rfis(context: SeedContext) -> None:
    document = tomllib.loads((SAMPLES_DIRECTORY / "rfis.toml").read_text(encoding="utf-8"))
    for sample in map(SampleRfi.model_validate, document["rfis"]):
        project = context.projects[sample.project]
        rfi = _insert_rfi(context, project, sample)
        for response in sample.responses:
            _insert_response(context, project, rfi, response)
        if sample.is_emailed:
            _insert_sent_email(context, project, rfi)


def _insert_rfi(context: SeedContext, project: Project, sample: SampleRfi) -> Rfi:
    marker = context.session.scalars(
        select(Marker).where(Marker.project_id == project.id, Marker.label == sample.marker)
    ).one()
    sheet = context.session.get_one(PlanSheet, marker.sheet_id)
    content = RfiInput(
        id=uuid4(),
        subject=sample.subject,
        question=sample.question,
        marker_id=marker.id,
        position=RfiPosition(
            sheet_id=sheet.id, sheet_revision_id=sheet.revision_id, x=marker.x, y=marker.y
        ),
        raised_at=get_past_time(sample.day_offset, 8, 40),
    )
    author = create_phone_actor(context.users[sample.author])
    create_rfi(context.session, author, project.id, content)
    rfi = context.session.get_one(Rfi, content.id)
    rfi.status = sample.status
    return rfi


def _insert_response(
    context: SeedContext, project: Project, rfi: Rfi, sample: SampleRfiResponse
) -> None:
    author = context.users[sample.author]
    at = get_past_time(sample.day_offset, 14, 31)
    response = RfiResponse(
        project_id=project.id,
        rfi_id=rfi.id,
        user_id=author.id,
        text=sample.text,
        photo_keys=[store_sample_photo(context, project, author, name) for name in sample.photos],
        at=at,
        created_at=at,
    )
    context.session.add(response)


def _insert_sent_email(context: SeedContext, project: Project, rfi: Rfi) -> None:
    sent_at = rfi.raised_at + timedelta(minutes=25)
    email = RfiEmail(
        project_id=project.id,
        rfi_id=rfi.id,
        recipients=[contact["email"] for contact in project.contacts[:2]],
        status=EmailStatus.SENT,
        user_id=context.users["luis"].id,
        created_at=sent_at,
        sent_at=sent_at,
    )
    context.session.add(email)
