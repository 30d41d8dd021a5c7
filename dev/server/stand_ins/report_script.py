"""What the scripted language model answers to a drafting request."""

import re

from dev.server.switches import Switches
from redloop.integrations.protocols import ChatRequest, IntegrationError
from redloop.walks.drafting.prompts import (
    DraftedCaption,
    DraftedOverview,
    DraftedPart,
    DraftedSection,
    PromptEntry,
)

OVERVIEW = DraftedOverview(
    title="Sample walk report",
    summary="This is a sample draft. Set LANGUAGE_MODEL_URL to have a model write it.",
)
HEADINGS_BY_SPEECH = {
    "Level two, north corridor.": "North corridor",
    "Now in mechanical two oh six.": "Mech. 206",
    "Stair two.": "Stair 2",
}
ATTENTION_PHRASES = re.compile("blocks|still need")


def build_report_json(request: ChatRequest, switches: Switches) -> str:
    if switches.fail_next_report:
        switches.fail_next_report = False
        raise IntegrationError("switch fail_next_report is on")
    if request.response_schema == DraftedOverview.model_json_schema():
        return OVERVIEW.model_dump_json()
    lines = request.messages[-1]["content"].split("\n")
    entries = [PromptEntry.model_validate_json(line) for line in lines]
    return DraftedPart(
        title=OVERVIEW.title,
        summary=OVERVIEW.summary,
        attention_items=[
            entry.speech for entry in entries if ATTENTION_PHRASES.search(entry.speech)
        ],
        sections=_build_sections(entries),
        captions=[
            DraftedCaption(photo=photo_number, caption=entry.location)
            for entry in entries
            for photo_number in entry.photos
        ],
    ).model_dump_json()


def _build_sections(entries: list[PromptEntry]) -> list[DraftedSection]:
    sections: list[DraftedSection] = []
    for entry in entries:
        if heading := HEADINGS_BY_SPEECH.get(entry.speech):
            sections.append(DraftedSection(first_entry=entry.entry, heading=heading, text=""))
        elif sections:
            sections[-1].text += f" {entry.speech}"
        else:
            heading = entry.location or "Site"
            sections.append(
                DraftedSection(first_entry=entry.entry, heading=heading, text=entry.speech)
            )
    return sections
