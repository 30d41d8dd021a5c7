"""Keeps narration playable from a report that was drafted without a transcript."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import pairwise

from redloop.models.media import MediaKind
from redloop.models.walks import WalkMedia
from redloop.walks.drafting.timeline import build_section
from redloop.walks.schemas import NarrationRange, ReportDocument


def assign_untranscribed_narration(
    document: ReportDocument, walk_media: Sequence[WalkMedia]
) -> None:
    """Divide the recording among sections of photos, halfway between adjacent sections."""
    segments = [media for media in walk_media if media.kind is MediaKind.AUDIO]
    if not segments:
        return
    if not document.sections:
        document.sections.append(build_section("Narration", "", entries=[], captions={}))
    started_at = segments[0].taken_at
    ended_at = segments[-1].taken_at + timedelta(seconds=segments[-1].duration_seconds or 0)
    times_by_id = {media.id: media.taken_at for media in walk_media}
    boundaries = []
    for section, next_section in pairwise(document.sections):
        last_photo_time = times_by_id[section.photos[-1].media_id]
        gap = times_by_id[next_section.photos[0].media_id] - last_photo_time
        boundaries.append(min(max(started_at, last_photo_time + gap / 2), ended_at))
    time_ranges = pairwise([started_at, *boundaries, ended_at])
    for section, (start, end) in zip(document.sections, time_ranges, strict=True):
        if start < end:
            section.narration = NarrationRange(started_at=start, ended_at=end)
