"""Drafts a report with a language model.

The model chooses section boundaries and writes text. Photos follow their timeline entries, so no
output can drop, repeat or invent a photo, or separate it from its narration.
"""

from collections.abc import Sequence
from itertools import count, islice, pairwise
from typing import TypeVar

from pydantic import ValidationError

from redloop.assistant.budget import BYTES_PER_TOKEN
from redloop.integrations.protocols import (
    ChatRequest,
    ContentDelta,
    IntegrationError,
    LanguageModel,
)
from redloop.limits import MAX_TEXT_LENGTH
from redloop.walks.drafting.prompts import (
    DRAFT_INSTRUCTIONS,
    OVERVIEW_INSTRUCTIONS,
    DraftedOverview,
    DraftedPart,
    ModelOutput,
    PromptEntry,
)
from redloop.walks.drafting.rule_based import DEFAULT_TITLE
from redloop.walks.drafting.timeline import TimelineEntry, build_section
from redloop.walks.schemas import ReportDocument, ReportSection

OutputT = TypeVar("OutputT", bound=ModelOutput)

# The remainder holds the instructions, the reasoning and an answer as long as the input.
INPUT_SHARE_OF_CONTEXT = 0.3


async def draft_with_model(
    model: LanguageModel, context_tokens: int, timeline: Sequence[TimelineEntry]
) -> ReportDocument:
    """Draft a timeline that exceeds the context in consecutive parts."""
    # The second bound keeps the text of a part with one section within a section's limit.
    max_input_bytes = min(
        int(context_tokens * INPUT_SHARE_OF_CONTEXT * BYTES_PER_TOKEN), MAX_TEXT_LENGTH
    )
    lines = _serialize_timeline(timeline)
    parts = []
    sections = []
    for indexes in _partition_lines(lines, max_input_bytes):
        prompt = "\n".join(lines[indexes.start : indexes.stop])
        part = await _request_output(model, DRAFT_INSTRUCTIONS, prompt, DraftedPart)
        parts.append(part)
        sections += _build_sections(part, timeline, indexes)
    overview = await _summarize_parts(model, parts, max_input_bytes)
    attention_items = dict.fromkeys(item for part in parts for item in part.attention_items if item)
    return ReportDocument(
        title=overview.title or DEFAULT_TITLE,
        summary=overview.summary,
        attention_items=list(attention_items),
        sections=_merge_continued_sections(sections),
    )


def _serialize_timeline(timeline: Sequence[TimelineEntry]) -> list[str]:
    """Number entries and photos from 1, since models copy UUIDs unreliably."""
    photo_numbers = count(1)
    return [
        PromptEntry(
            entry=entry_number,
            location=entry.location_tag,
            speech=entry.speech,
            photos=list(islice(photo_numbers, len(entry.photo_ids))),
        ).model_dump_json(exclude_defaults=True)
        for entry_number, entry in enumerate(timeline, start=1)
    ]


def _partition_lines(lines: list[str], max_byte_count: int) -> list[range]:
    start_indexes = [0]
    byte_count = 0
    for index, line in enumerate(lines):
        line_byte_count = len(line.encode()) + 1
        if byte_count and byte_count + line_byte_count > max_byte_count:
            start_indexes.append(index)
            byte_count = 0
        byte_count += line_byte_count
    return [range(start, stop) for start, stop in pairwise([*start_indexes, len(lines)])]


def _build_sections(
    part: DraftedPart, timeline: Sequence[TimelineEntry], indexes: range
) -> list[ReportSection]:
    """Divide the entries at `indexes` among the sections of `part`, with no gap or overlap."""
    drafts = sorted(part.sections, key=lambda draft: draft.first_entry)
    boundaries = [draft.first_entry - 1 for draft in drafts[1:]]
    if any(boundary not in indexes for boundary in boundaries):
        raise IntegrationError(f"first_entry is outside {indexes.start + 1}..{indexes.stop}")
    photo_ids = (photo_id for entry in timeline for photo_id in entry.photo_ids)
    captions_by_number = {caption.photo: caption.caption for caption in part.captions}
    captions = {
        photo_id: captions_by_number.get(photo_number, "")
        for photo_number, photo_id in enumerate(photo_ids, start=1)
    }
    index_ranges = pairwise([indexes.start, *boundaries, indexes.stop])
    return [
        build_section(draft.heading, draft.text, timeline[start:stop], captions)
        for draft, (start, stop) in zip(drafts, index_ranges, strict=True)
    ]


def _merge_continued_sections(sections: list[ReportSection]) -> list[ReportSection]:
    """Join an area that the boundary between two parts divided."""
    merged_sections = sections[:1]
    for section in sections[1:]:
        previous = merged_sections[-1]
        text = f"{previous.text}\n\n{section.text}".strip()
        if section.heading != previous.heading or len(text) > MAX_TEXT_LENGTH:
            merged_sections.append(section)
            continue
        previous.text = text
        previous.photos += section.photos
        if previous.narration and section.narration:
            previous.narration.ended_at = section.narration.ended_at
        previous.narration = previous.narration or section.narration
    return merged_sections


async def _summarize_parts(
    model: LanguageModel, parts: list[DraftedPart], max_input_bytes: int
) -> DraftedOverview:
    if len(parts) == 1:
        return parts[0]
    max_line_length = max_input_bytes // len(parts)
    prompt = "\n".join(f"{part.title}: {part.summary}"[:max_line_length] for part in parts)
    return await _request_output(model, OVERVIEW_INSTRUCTIONS, prompt, DraftedOverview)


async def _request_output(
    model: LanguageModel, instructions: str, prompt: str, output_type: type[OutputT]
) -> OutputT:
    request = ChatRequest(
        messages=[{"role": "system", "content": instructions}, {"role": "user", "content": prompt}],
        response_schema=output_type.model_json_schema(),
    )
    events = model.stream_chat(request)
    content = "".join([event.text async for event in events if isinstance(event, ContentDelta)])
    try:
        return output_type.model_validate_json(content)
    except ValidationError as error:
        raise IntegrationError(f"the model's output is not a {output_type.__name__}") from error
