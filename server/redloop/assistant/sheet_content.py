"""Presents a plan sheet to the model: an overview, its text, and crops in which text is legible."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from math import ceil
from uuid import UUID

from PIL import Image
from sqlalchemy import select
from sqlalchemy.orm import Session

from redloop.assistant.budget import estimate_image_tokens, estimate_tokens, excerpt_text
from redloop.integrations.protocols import ChatJson
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet, SheetRevision
from redloop.plans.rendering import TILE_DPI
from redloop.plans.snapshots import crop_revision
from redloop.plans.storage import get_overview_path
from redloop.settings import Settings

OVERVIEW_SIZE = 768
# Model servers downscale larger images, which would undo the crop.
CROP_SIZE = 900
CROP_MARGIN = 24
# At the lower resolution, the 1/8 in lettering of a drawing is still 9 pixels high.
PREFERRED_CROP_DPI = 100
MIN_CROP_DPI = 72
MAX_CROP_COUNT = 12
CAPTION_TOKENS = 40
CROP_TOKENS = CAPTION_TOKENS + estimate_image_tokens(*[CROP_SIZE + 2 * CROP_MARGIN] * 2)

# Left, top, right and bottom, in the pixels of a revision.
CropBox = tuple[int, int, int, int]


@dataclass(frozen=True)
class SheetSource:
    sheet: PlanSheet
    revision: SheetRevision
    markers: list[Marker]


@dataclass(frozen=True)
class ContentPart:
    content: ChatJson
    token_count: int


def load_sheet_sources(session: Session, sheet_ids: Sequence[UUID]) -> list[SheetSource]:
    if not sheet_ids:
        return []
    rows = session.execute(
        select(PlanSheet, SheetRevision)
        .join(SheetRevision, PlanSheet.revision_id == SheetRevision.id)
        .where(PlanSheet.id.in_(sheet_ids))
        .order_by(PlanSheet.sheet_number)
    )
    sources = {sheet.id: SheetSource(sheet, revision, []) for sheet, revision in rows}
    markers = session.execute(
        select(PlanSheet.id, Marker)
        .join(
            Marker, (Marker.project_id == PlanSheet.project_id) & (Marker.sheet_id == PlanSheet.id)
        )
        .where(PlanSheet.id.in_(sheet_ids), ~Marker.is_deleted)
    )
    for sheet_id, marker in markers:
        sources[sheet_id].markers.append(marker)
    return list(sources.values())


def build_sheet_parts(
    settings: Settings, source: SheetSource, question_text: str, token_limit: int
) -> list[ContentPart]:
    sheet, revision = source.sheet, source.revision
    with Image.open(get_overview_path(settings, revision)) as overview:
        overview.thumbnail((OVERVIEW_SIZE, OVERVIEW_SIZE))
        heading = f"Sheet {sheet.sheet_number}, {sheet.title}. Overview:"
        parts = [_build_text_part(heading), _build_image_part(overview)]
    token_limit -= sum(part.token_count for part in parts) + 2 * CAPTION_TOKENS

    text = excerpt_text(
        revision.text, question_text, min(token_limit // 2, token_limit - CROP_TOKENS)
    )
    parts.append(
        _build_text_part(f"Its extracted text:\n{text}" if text else "It has no text layer.")
    )
    crop_count = min((token_limit - estimate_tokens(text)) // CROP_TOKENS, MAX_CROP_COUNT)
    return parts + _build_crop_parts(settings, source, question_text, crop_count)


def _build_crop_parts(
    settings: Settings, source: SheetSource, question_text: str, max_crop_count: int
) -> list[ContentPart]:
    revision = source.revision
    scale = PREFERRED_CROP_DPI / TILE_DPI
    if len(_list_crop_boxes(revision, scale)) > max_crop_count:
        scale = MIN_CROP_DPI / TILE_DPI
    boxes = _list_crop_boxes(revision, scale)
    parts = []
    if len(boxes) > max_crop_count:
        notice = (
            f"Only {max_crop_count} of its {len(boxes)} areas fit; fewer sheets would show more."
        )
        parts.append(_build_text_part(notice))
        boxes.sort(key=lambda box: _score_crop(source, box, question_text), reverse=True)
    for left, top, right, bottom in boxes[:max_crop_count]:
        crop = crop_revision(settings, revision, (left, top, right, bottom))
        crop.thumbnail((ceil(crop.width * scale), ceil(crop.height * scale)))
        caption = (
            f"Enlarged: {left / revision.width:.0%} to {right / revision.width:.0%} from the left, "
            f"{top / revision.height:.0%} to {bottom / revision.height:.0%} from the top."
        )
        parts += [_build_text_part(caption), _build_image_part(crop)]
    return parts


def _list_crop_boxes(revision: SheetRevision, scale: float) -> list[CropBox]:
    return [
        (left, top, right, bottom)
        for top, bottom in _split_axis(revision.height, scale)
        for left, right in _split_axis(revision.width, scale)
    ]


def _split_axis(length: int, scale: float) -> list[tuple[int, int]]:
    """The ranges overlap, so that a label on a boundary is whole in one of them."""
    step = ceil(length / ceil(length * scale / CROP_SIZE))
    margin = int(CROP_MARGIN / scale)
    return [
        (max(start - margin, 0), min(start + step + margin, length))
        for start in range(0, length, step)
    ]


def _score_crop(source: SheetSource, box: CropBox, question_text: str) -> tuple[int, int]:
    """Rank by the devices and rooms that the question names, then by the number of devices."""
    left, top, right, bottom = box
    markers = [
        marker
        for marker in source.markers
        if marker.x is not None and left <= marker.x * source.revision.width <= right
        if marker.y is not None and top <= marker.y * source.revision.height <= bottom
    ]
    question = question_text.casefold()
    names = {name.casefold() for marker in markers for name in (marker.label, marker.location)}
    return sum(name in question for name in names if name), len(markers)


def _build_text_part(text: str) -> ContentPart:
    return ContentPart({"type": "text", "text": text}, estimate_tokens(text))


def _build_image_part(image: Image.Image) -> ContentPart:
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    url = f"data:image/png;base64,{base64.b64encode(output.getvalue()).decode()}"
    content = {"type": "image_url", "image_url": {"url": url}}
    return ContentPart(content, estimate_image_tokens(*image.size))
