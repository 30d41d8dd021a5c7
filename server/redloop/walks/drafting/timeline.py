"""Pairs each photo of a walk with the narration spoken around it."""

import textwrap
from bisect import bisect_right
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from operator import attrgetter
from uuid import UUID, uuid4

from redloop.integrations.protocols import TranscriptSegment
from redloop.models.media import MediaKind
from redloop.models.walks import WalkMedia
from redloop.walks.schemas import NarrationRange, ReportPhoto, ReportSection

MAX_PHOTO_TO_SPEECH_GAP = timedelta(seconds=30)
MAX_SPEECH_LENGTH = 1000


@dataclass
class TimelineEntry:
    """A spoken phrase with the photos taken around it, or a photo taken in silence."""

    started_at: datetime
    ended_at: datetime
    speech: str = ""
    location_tag: str = ""
    photo_ids: list[UUID] = field(default_factory=list)


def build_timeline(walk_media: Sequence[WalkMedia]) -> list[TimelineEntry]:
    """Return entries in time order. Each photo is in exactly one."""
    phrases = [phrase for media in walk_media for phrase in _extract_phrases(media)]
    phrases.sort(key=attrgetter("started_at"))
    entries = list(phrases)
    for photo in (media for media in walk_media if media.kind is MediaKind.PHOTO):
        entry = find_nearest_entry(phrases, photo.taken_at)
        if entry is None or not _can_hold_photo(entry, photo):
            entry = TimelineEntry(photo.taken_at, photo.taken_at)
            entries.append(entry)
        entry.location_tag = photo.location_tag
        entry.photo_ids.append(photo.id)
    return sorted(entries, key=attrgetter("started_at"))


def find_nearest_entry(entries: Sequence[TimelineEntry], time: datetime) -> TimelineEntry | None:
    index = bisect_right(entries, time, key=attrgetter("started_at"))
    neighbors = entries[max(0, index - 1) : index + 1]
    return min(neighbors, key=lambda entry: _measure_gap(entry, time), default=None)


def build_section(
    heading: str, text: str, entries: Sequence[TimelineEntry], captions: Mapping[UUID, str]
) -> ReportSection:
    """Create the section that holds the photos and the narration of `entries`."""
    photos = [
        ReportPhoto(media_id=photo_id, caption=captions.get(photo_id, ""))
        for entry in entries
        for photo_id in entry.photo_ids
    ]
    narration = None
    if phrases := [entry for entry in entries if entry.speech]:
        narration = NarrationRange(started_at=phrases[0].started_at, ended_at=phrases[-1].ended_at)
    return ReportSection(id=uuid4(), heading=heading, text=text, photos=photos, narration=narration)


def _extract_phrases(media: WalkMedia) -> Iterator[TimelineEntry]:
    for values in media.transcript_segments:
        segment = TranscriptSegment(**values)
        started_at = media.taken_at + timedelta(seconds=segment.start_seconds)
        ended_at = media.taken_at + timedelta(seconds=segment.end_seconds)
        for speech in textwrap.wrap(segment.text, MAX_SPEECH_LENGTH, break_on_hyphens=False):
            yield TimelineEntry(started_at, ended_at, speech)


def _can_hold_photo(entry: TimelineEntry, photo: WalkMedia) -> bool:
    is_same_location = not entry.photo_ids or entry.location_tag == photo.location_tag
    return is_same_location and _measure_gap(entry, photo.taken_at) <= MAX_PHOTO_TO_SPEECH_GAP


def _measure_gap(entry: TimelineEntry, time: datetime) -> timedelta:
    return max(entry.started_at - time, time - entry.ended_at, timedelta(0))
