from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Query, Request

PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
PageNumber = Annotated[int, Query(alias="page", ge=1)]


@dataclass(frozen=True)
class ItemPage(Generic[ItemT]):
    items: Sequence[ItemT]
    offset: int
    total_count: int
    previous_url: str | None
    next_url: str | None


def paginate_items(request: Request, items: Sequence[ItemT], page_number: int) -> ItemPage[ItemT]:
    """A `page_number` past the end gives the last page."""
    offsets = range(0, max(len(items), 1), PAGE_SIZE)
    page_number = min(page_number, len(offsets))
    offset = offsets[page_number - 1]

    def build_url(number: int) -> str | None:
        query = request.url.include_query_params(page=number).query
        return f"?{query}" if 1 <= number <= len(offsets) else None

    return ItemPage(
        items=items[offset : offset + PAGE_SIZE],
        offset=offset,
        total_count=len(items),
        previous_url=build_url(page_number - 1),
        next_url=build_url(page_number + 1),
    )
