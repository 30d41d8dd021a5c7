"""Collects what an RFI email shows. The preview and the job both use it."""

from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from redloop.emails.content import EmailContent, NamedAddress, load_branding
from redloop.errors import ErrorCode, ServiceError
from redloop.media.service import find_photo_paths
from redloop.models.accounts import User
from redloop.models.markers import Marker
from redloop.models.projects import Project
from redloop.models.rfis import Rfi, RfiResponse
from redloop.rfis.snapshots import render_rfi_snapshot
from redloop.settings import Settings


def load_email_content(
    session: Session,
    settings: Settings,
    rfi: Rfi,
    responses: Sequence[RfiResponse],
    sender_id: UUID,
) -> EmailContent:
    project = session.get_one(Project, rfi.project_id)
    sender = session.get_one(User, sender_id)
    photo_paths = require_photo_paths(session, settings, rfi, responses)
    images: dict[str, Path | bytes] = {}
    if snapshot_png := render_rfi_snapshot(session, settings, rfi):
        images["snapshot"] = snapshot_png
    images.update((str(photo_key), path) for photo_key, path in photo_paths.items())
    return EmailContent(
        branding=load_branding(session, project.company_id),
        subject=f"RFI {rfi.number}: {rfi.subject} ({project.name})",
        template_name="rfis/email",
        context={
            "project": project,
            "rfi": rfi,
            "location": describe_location(session, rfi),
            "responses": responses,
            "sender_name": sender.name,
        },
        reply_to=NamedAddress(sender.name, sender.email),
        images=images,
    )


def require_photo_paths(
    session: Session, settings: Settings, rfi: Rfi, responses: Sequence[RfiResponse]
) -> dict[UUID, Path]:
    """Return the photos of `responses` in thread order; refuse if any is still uploading."""
    photo_keys = [photo_key for response in responses for photo_key in response.photo_keys]
    paths = find_photo_paths(session, settings, rfi.project_id, photo_keys)
    if pending_count := len(set(photo_keys) - paths.keys()):
        detail = f"rfi_id={rfi.id} has pending_photo_count={pending_count}"
        raise ServiceError(ErrorCode.MEDIA_PENDING, detail)
    return {photo_key: paths[photo_key] for photo_key in photo_keys}


def describe_location(session: Session, rfi: Rfi) -> str:
    parts = [f"Sheet {rfi.sheet_number}"] if rfi.sheet_number else []
    if rfi.marker_id:
        marker = session.get_one(Marker, rfi.marker_id)
        parts += [marker.label, marker.device_type, marker.location]
    return " · ".join(filter(None, parts))
