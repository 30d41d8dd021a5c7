"""The job that turns a finished walk into a report."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from redloop.jobs.service import JobClaim, complete_job
from redloop.models.walks import SiteWalk, TranscriptionStatus, WalkMedia, WalkStatus
from redloop.runtime import Runtime
from redloop.versioning import lock_record
from redloop.walks.drafting.model_based import draft_with_model
from redloop.walks.drafting.rule_based import draft_with_rules
from redloop.walks.drafting.timeline import build_timeline
from redloop.walks.drafting.untranscribed import assign_untranscribed_narration
from redloop.walks.media import list_photo_ids, list_walk_media
from redloop.walks.reports import retain_photos, store_report
from redloop.walks.schemas import ReportDocument
from redloop.walks.transcription import transcribe_deferred_narration

NOTICES_BY_STATUS = {
    TranscriptionStatus.DEFERRED: (
        "The narration was not transcribed, because transcription is not set up. "
        "The recording can be played in the app."
    ),
    TranscriptionStatus.UNREADABLE: "Part of the narration could not be read and is left out.",
}


def draft_report(runtime: Runtime, claim: JobClaim) -> None:
    if runtime.integrations.transcriber:
        transcribe_deferred_narration(runtime, claim)
    with runtime.session_factory() as session:
        walk_media = list_walk_media(session, claim.subject_id)
    document = _build_document(runtime, walk_media)
    with complete_job(runtime, claim) as session:
        walk = lock_record(session, SiteWalk, claim.subject_id)
        # In the meantime a user may have saved a manual report or removed a photo.
        if walk.status is WalkStatus.DRAFTING:
            retain_photos(document, set(list_photo_ids(session, walk.id)))
            store_report(walk, document)


def record_draft_failure(session: Session, walk_id: UUID, _error: Exception) -> None:
    walk = lock_record(session, SiteWalk, walk_id)
    if walk.status is WalkStatus.DRAFTING:
        walk.status = WalkStatus.FAILED
        walk.draft_failure_count += 1


def _build_document(runtime: Runtime, walk_media: Sequence[WalkMedia]) -> ReportDocument:
    timeline = build_timeline(walk_media)
    has_speech = any(entry.speech for entry in timeline)
    model = runtime.integrations.language_model
    # Without speech a model could only invent text.
    if model and has_speech:
        context_tokens = runtime.settings.language_model_context_tokens
        document = asyncio.run(draft_with_model(model, context_tokens, timeline))
    else:
        document = draft_with_rules(timeline)
    if not has_speech:
        assign_untranscribed_narration(document, walk_media)
    statuses = {media.transcription_status for media in walk_media}
    notices = [notice for status, notice in NOTICES_BY_STATUS.items() if status in statuses]
    document.summary = " ".join([document.summary, *notices]).strip()
    return document
