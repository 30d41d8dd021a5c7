from dataclasses import dataclass
from typing import Annotated, ClassVar

from fastapi import Depends, Query


@dataclass
class ListWindow:
    page_size: ClassVar[int] = 30

    page_number: Annotated[int, Query(alias="page", ge=1, le=100_000)] = 1

    @property
    def rows(self) -> slice:
        """Includes one row past the page, which shows whether another page follows."""
        offset = (self.page_number - 1) * self.page_size
        return slice(offset, offset + self.page_size + 1)


CurrentListWindow = Annotated[ListWindow, Depends()]
