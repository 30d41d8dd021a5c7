"""Drafts a report without a language model: sections come from location tags and pauses."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta

from redloop.limits import MAX_TEXT_LENGTH
from redloop.walks.drafting.timeline import TimelineEntry, build_section, find_nearest_entry
from redloop.walks.schemas import ReportDocument

DEFAULT_TITLE = "Site walk"
MIN_SPEECH_PAUSE = timedelta(seconds=6)
MIN_PHOTO_PAUSE = timedelta(seconds=60)
MAX_SPOKEN_HEADING_LENGTH = 40
MAX_TITLE_LOCATION_LENGTH = 60
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+")
# Matches the position before each character that Markdown would read as syntax.
MARKDOWN_SYNTAX = re.compile(r"^\d+(?=[.)](?:\s|$))|^(?=[#>+~-])|(?=[\\`*_\[<])")


@dataclass
class SectionOutline:
    location_tag: str
    text: str = ""
    entries: list[TimelineEntry] = field(default_factory=list)


def draft_with_rules(timeline: Sequence[TimelineEntry]) -> ReportDocument:
    outlines: list[SectionOutline] = []
    for passage in _split_at_pauses(timeline):
        _append_passage(outlines, passage)
    sections = [
        build_section(_choose_heading(outline, number), outline.text, outline.entries, captions={})
        for number, outline in enumerate(outlines, start=1)
    ]
    title = _choose_title(outlines)
    return ReportDocument(title=title, summary="", attention_items=[], sections=sections)


def _split_at_pauses(timeline: Sequence[TimelineEntry]) -> list[list[TimelineEntry]]:
    if not timeline:
        return []
    passages = [[timeline[0]]]
    ended_at = timeline[0].ended_at
    for entry in timeline[1:]:
        min_pause = MIN_SPEECH_PAUSE if entry.speech or passages[-1][-1].speech else MIN_PHOTO_PAUSE
        if entry.started_at - ended_at >= min_pause:
            passages.append([])
        passages[-1].append(entry)
        ended_at = max(ended_at, entry.ended_at)
    return passages


def _append_passage(outlines: list[SectionOutline], passage: list[TimelineEntry]) -> None:
    """The pause before `passage` starts a paragraph under the same tag, and otherwise a section."""
    photo_entries = [entry for entry in passage if entry.photo_ids]
    for entry in passage:
        midpoint = entry.started_at + (entry.ended_at - entry.started_at) / 2
        tagged_entry = entry if entry.photo_ids else find_nearest_entry(photo_entries, midpoint)
        location_tag = tagged_entry.location_tag if tagged_entry else ""
        text = MARKDOWN_SYNTAX.sub(r"\g<0>\\", entry.speech)
        follows_pause = entry is passage[0]
        if (
            not outlines
            or outlines[-1].location_tag.casefold() != location_tag.casefold()
            or (follows_pause and not location_tag)
            or len(outlines[-1].text) + len("\n\n") + len(text) > MAX_TEXT_LENGTH
        ):
            outlines.append(SectionOutline(location_tag))
        outlines[-1].entries.append(entry)
        if text:
            outlines[-1].text += ("\n\n" if follows_pause else " ") + text


def _choose_heading(outline: SectionOutline, section_number: int) -> str:
    """Crews tend to open with where they are, so a short first sentence serves as a heading."""
    if outline.location_tag:
        return outline.location_tag
    speech = " ".join(entry.speech for entry in outline.entries).strip()
    first_sentence = SENTENCE_BOUNDARY.split(speech, maxsplit=1)[0].rstrip(".")
    if 0 < len(first_sentence) <= MAX_SPOKEN_HEADING_LENGTH:
        return first_sentence
    return f"Area {section_number}"


def _choose_title(outlines: list[SectionOutline]) -> str:
    tags = list(dict.fromkeys(outline.location_tag for outline in outlines if outline.location_tag))
    if not tags or len(tags[0]) > MAX_TITLE_LOCATION_LENGTH:
        return DEFAULT_TITLE
    return tags[0] if len(tags) == 1 else f"{tags[0]} and {len(tags) - 1} more"
