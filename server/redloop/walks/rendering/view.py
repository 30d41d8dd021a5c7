"""The data that the HTML, the email and the PDF of a report show."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from markupsafe import Markup
from sqlalchemy.orm import Session

from redloop.emails.content import CompanyBranding, load_branding
from redloop.errors import ErrorCode, ServiceError
from redloop.markdown import render_markdown
from redloop.media.service import find_photo_paths
from redloop.models.projects import Project
from redloop.models.walks import SiteWalk
from redloop.settings import Settings
from redloop.templating import render_template
from redloop.walks.schemas import ReportDocument

MAX_FILENAME_TITLE_LENGTH = 50


@dataclass(frozen=True)
class ReportView:
    document: ReportDocument
    branding: CompanyBranding
    project_name: str
    # The author, the local date and times, and the photo count.
    byline: str
    pdf_filename: str
    # Keyed by the media id as text.
    photo_paths: Mapping[str, Path]


def load_report_view(session: Session, settings: Settings, walk: SiteWalk) -> ReportView:
    if walk.report is None:
        raise ServiceError(ErrorCode.STATUS_CONFLICT, f"walk_id={walk.id} has no report")
    document = ReportDocument.model_validate(walk.report)
    project = session.get_one(Project, walk.project_id)
    branding = load_branding(session, project.company_id)
    photo_ids = [photo.media_id for section in document.sections for photo in section.photos]
    paths = find_photo_paths(session, settings, project.id, photo_ids)

    started_at = walk.started_at.astimezone(ZoneInfo(branding.time_zone))
    ended_at = (walk.ended_at or started_at).astimezone(started_at.tzinfo)
    byline_parts = [walk.author_name, _format_period(started_at, ended_at)]
    if photo_ids:
        byline_parts.append("1 photo" if len(photo_ids) == 1 else f"{len(photo_ids)} photos")
    title_words = re.findall(r"\w+", document.title[:MAX_FILENAME_TITLE_LENGTH])
    return ReportView(
        document=document,
        branding=branding,
        project_name=project.name,
        byline=" · ".join(byline_parts),
        pdf_filename="-".join([*title_words, f"{started_at:%Y-%m-%d}.pdf"]),
        photo_paths={str(photo_id): paths[photo_id] for photo_id in photo_ids},
    )


def build_template_context(view: ReportView) -> dict[str, object]:
    return {"view": view, "render_markdown": render_markdown}


def render_report_html(view: ReportView, image_urls: Mapping[str, str]) -> Markup:
    """Return a fragment with inline styles. `image_urls` has the keys of `view.photo_paths`."""
    context = build_template_context(view)
    return Markup(render_template("walks/report.html", image_urls=image_urls, **context))


def _format_period(started_at: datetime, ended_at: datetime) -> str:
    end_date = "" if ended_at.date() == started_at.date() else f"{ended_at:%b %-d}, "
    return f"{started_at:%a, %b %-d, %Y · %-I:%M %p} to {end_date}{ended_at:%-I:%M %p}"
