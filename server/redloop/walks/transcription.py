"""Transcribes narration segments, normally while the walk is still being captured."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass, replace
from uuid import UUID

from sqlalchemy.orm import Session

from redloop.integrations.protocols import TranscriptSegment
from redloop.jobs.service import JobClaim, begin_job_transaction, complete_job
from redloop.media.audio import decode_speech_samples, encode_wav, is_silent
from redloop.media.storage import MediaVariant, get_media_path
from redloop.models.media import MediaFile
from redloop.models.walks import SiteWalk, TranscriptionStatus, WalkMedia, WalkStatus
from redloop.runtime import Runtime
from redloop.versioning import lock_record
from redloop.walks.media import list_walk_media
from redloop.walks.progress import start_drafting
from redloop.wire import remove_unstorable_characters


@dataclass(frozen=True)
class TranscriptionResult:
    status: TranscriptionStatus
    segments: Sequence[TranscriptSegment] = ()


def transcribe_narration(runtime: Runtime, claim: JobClaim) -> None:
    result = _transcribe_file(runtime, claim.subject_id)
    with complete_job(runtime, claim) as session:
        _finish_transcription(session, claim.subject_id, result)


def record_transcription_failure(session: Session, media_id: UUID, _error: Exception) -> None:
    _finish_transcription(session, media_id, TranscriptionResult(TranscriptionStatus.DEFERRED))


def transcribe_deferred_narration(runtime: Runtime, drafting_claim: JobClaim) -> None:
    """Store each result at once, so that a retry after a failure repeats no finished segment."""
    with runtime.session_factory() as session:
        walk_media = list_walk_media(session, drafting_claim.subject_id)
    for media in walk_media:
        if media.transcription_status is TranscriptionStatus.DEFERRED:
            result = _transcribe_file(runtime, media.id)
            with begin_job_transaction(runtime, drafting_claim) as session:
                _store_result(session, media.id, result)


def _transcribe_file(runtime: Runtime, media_id: UUID) -> TranscriptionResult:
    with runtime.session_factory() as session:
        media_file = session.get_one(MediaFile, media_id)
    transcriber = runtime.integrations.transcriber
    if transcriber is None or media_file.is_deleted:
        return TranscriptionResult(TranscriptionStatus.DEFERRED)
    path = get_media_path(runtime.settings, media_file, MediaVariant.ORIGINAL)
    samples = decode_speech_samples(path)
    if not samples:
        return TranscriptionResult(TranscriptionStatus.UNREADABLE)
    # Whisper invents text for silent audio.
    segments = [] if is_silent(samples) else transcriber.transcribe_audio(encode_wav(samples))
    storable_segments = [
        replace(segment, text=" ".join(words))
        for segment in segments
        if (words := remove_unstorable_characters(segment.text).split())
    ]
    return TranscriptionResult(TranscriptionStatus.DONE, storable_segments)


def _finish_transcription(session: Session, media_id: UUID, result: TranscriptionResult) -> None:
    walk = _store_result(session, media_id, result)
    if walk.status is WalkStatus.DRAFTING:
        start_drafting(session, walk)


def _store_result(session: Session, media_id: UUID, result: TranscriptionResult) -> SiteWalk:
    media = session.get_one(WalkMedia, media_id)
    walk = lock_record(session, SiteWalk, media.walk_id)
    media.transcription_status = result.status
    if result.status is TranscriptionStatus.DONE:
        media.transcript = " ".join(segment.text for segment in result.segments)
        media.transcript_segments = [asdict(segment) for segment in result.segments]
    return walk
