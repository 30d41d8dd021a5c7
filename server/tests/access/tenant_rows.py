"""One record of each kind that a route can name, by placeholder name and in insertion order."""

from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from PIL import Image

from redloop.models.accounts import Company, User, UserRole
from redloop.models.assistant import CompanyMemory, Conversation, ConversationMessage
from redloop.models.base import CompanyEntity, ProjectEntity
from redloop.models.daily_logs import DailyLog
from redloop.models.device_imports import DeviceImport
from redloop.models.markers import Marker, MarkerEvent
from redloop.models.media import MediaFile
from redloop.models.plans import PlanImport, PlanImportPage, PlanSheet, SheetRevision
from redloop.models.project_tasks import ProjectTask, TaskComment
from redloop.models.projects import Project
from redloop.models.rfis import Rfi, RfiResponse
from redloop.models.walks import SiteWalk, WalkMedia
from redloop.models.wiki import WikiArticle

RECORD_TIME = datetime(2027, 1, 8, 16, 12, tzinfo=UTC)
IMAGE_SIZE = {"width": 8, "height": 8}


def encode_blank_image():
    output = BytesIO()
    Image.new("RGB", tuple(IMAGE_SIZE.values())).save(output, "PNG")
    return output.getvalue()


IMAGE_BYTES = encode_blank_image()


class TenantRows(dict):
    def add_row(self, placeholder, model, /, **values):
        if issubclass(model, CompanyEntity):
            values["company_id"] = self["company_id"].id
        if issubclass(model, ProjectEntity):
            values["project_id"] = self["project_id"].id
        self[placeholder] = model(id=values.pop("id", uuid4()), **values)
        return self[placeholder].id


def build_tenant_rows(role, text):
    """A user with `role` is the author of each record, and `text` fills the typed fields."""
    rows = TenantRows()
    rows.add_row("company_id", Company, name=text, email_footer=text, logo_png=IMAGE_BYTES)
    user_id = rows.add_row("user_id", User, name=text, email=create_email_address(), role=role)
    pm_id = rows.add_row("pm_id", User, name=text, email=create_email_address(), role=UserRole.PM)
    contacts = [{"name": text, "email": "tom@becker.example", "role": text}]
    rows.add_row(
        "project_id", Project, name=text, site_city=text, pm_user_id=pm_id, contacts=contacts
    )
    add_plans(rows, text)
    add_walks(rows, user_id, text)
    add_field_records(rows, user_id, text)
    add_company_records(rows, user_id, text)
    return rows


def create_email_address():
    return f"{uuid4().hex}@northline.example"


def add_plans(rows, text):
    source = {"source_id": uuid4(), "page_index": 0}
    revision_id = rows.add_row("revision_id", SheetRevision, text=text, **source, **IMAGE_SIZE)
    details = {"sheet_number": text, "title": text, "revision_id": revision_id}
    sheet = details | IMAGE_SIZE | {"tile_size": 1024}
    sheet_id = rows.add_row("sheet_id", PlanSheet, **sheet)
    rows.add_row("empty_sheet_id", PlanSheet, **sheet | {"sheet_number": "FA-102"})
    import_id = rows.add_row("plan_import_id", PlanImport, file_names=[text], status="ready")
    page = {"import_id": import_id, "page_number": 1, "file_name": text}
    rows.add_row("page_id", PlanImportPage, **page, **source, **details)
    device = {"label": text, "device_type": text, "location": text, "circuit": text}
    rows.add_row("marker_id", Marker, sheet_id=sheet_id, x=0.5, y=0.5, **device)
    review = {"devices": [device | {"row_number": 2}], "placements": [{"outcome": "not_found"}]}
    rows.add_row("device_import_id", DeviceImport, file_name=text, status="ready", **review)


def add_walks(rows, user_id, text):
    file = {"kind": "photo", "content_type": "image/png", "byte_size": 1, "sha256": "0"}
    media_id = rows.add_row("media_id", MediaFile, uploader_id=user_id, **file)
    photos = [{"mediaId": str(media_id), "caption": text}]
    section = {"id": str(uuid4()), "heading": text, "text": text, "photos": photos}
    report = {"title": text, "summary": text, "attentionItems": [text], "sections": [section]}
    walk = {"author_id": user_id, "started_at": RECORD_TIME}
    rows.add_row("capturing_walk_id", SiteWalk, **walk)
    walk |= {"status": "ready", "report": report, "report_version": 1}
    walk_id = rows.add_row("walk_id", SiteWalk, **walk)
    metadata = {"walk_id": walk_id, "kind": "photo", "taken_at": RECORD_TIME}
    rows.add_row("walk_media_id", WalkMedia, id=media_id, **metadata)


def add_field_records(rows, user_id, text):
    authorship = {"user_id": user_id, "at": RECORD_TIME}
    marker_id = rows["marker_id"].id
    rows.add_row("event_id", MarkerEvent, marker_id=marker_id, note=text, **authorship)
    rfi = {"number": 1, "subject": text, "question": text, "raised_at": RECORD_TIME}
    rfi |= {"sheet_revision_id": rows["revision_id"].id, "sheet_number": text, "x": 0.5, "y": 0.5}
    rfi_id = rows.add_row("rfi_id", Rfi, author_id=user_id, marker_id=marker_id, **rfi)
    rows.add_row("response_id", RfiResponse, rfi_id=rfi_id, text=text, **authorship)
    task_id = rows.add_row("task_id", ProjectTask, title=text, assignee_id=user_id)
    rows.add_row("comment_id", TaskComment, task_id=task_id, text=text, **authorship)
    log = {"date": RECORD_TIME.date(), "weather": text, "crew_count": 4, "notes": text}
    rows.add_row("log_id", DailyLog, author_id=user_id, **log)


def add_company_records(rows, user_id, text):
    article = {"title": text, "body_markdown": text, "body_html": "", "updated_at": RECORD_TIME}
    rows.add_row("article_id", WikiArticle, **article)
    rows.add_row("memory_id", CompanyMemory, kind="standard", text=text, author_id=user_id)
    conversation_id = rows.add_row("conversation_id", Conversation, user_id=user_id, title=text)
    message = {"conversation_id": conversation_id, "text": text}
    rows.add_row("question_id", ConversationMessage, position=0, role="user", **message)
    sources = [{"title": text, "url": "https://maker.example"}]
    message |= {"status": "failed", "thinking": text, "sources": sources}
    rows.add_row("message_id", ConversationMessage, position=1, role="assistant", **message)
