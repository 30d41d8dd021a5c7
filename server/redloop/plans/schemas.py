from uuid import UUID

from redloop.models.plans import SheetKind
from redloop.wire import RequiredShortText, ShortText, WireModel


class SheetRecord(WireModel):
    id: UUID
    sheet_number: str
    title: str
    kind: SheetKind
    revision_id: UUID
    image_url: str
    width: int
    height: int
    tile_size: int


class SheetDetails(WireModel):
    sheet_number: RequiredShortText
    title: ShortText = ""
    kind: SheetKind


class PlanReview(WireModel):
    # The pages to publish, by page number.
    pages: dict[int, SheetDetails]
