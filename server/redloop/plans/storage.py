"""The paths of a stored PDF and of the images rendered from its pages."""

from pathlib import Path
from uuid import UUID

from redloop.models.plans import SheetRevision
from redloop.settings import Settings

SHEET_MEDIA_TYPE = "image/webp"
TILE_SIZE = 1024


def get_source_directory(settings: Settings, source_id: UUID) -> Path:
    return settings.media_directory / "plans" / str(source_id)


def get_source_path(settings: Settings, source_id: UUID) -> Path:
    return get_source_directory(settings, source_id) / "source.pdf"


def get_source_image_path(settings: Settings, source_id: UUID) -> Path:
    """An uploaded image, from which the import job makes the source PDF."""
    return get_source_directory(settings, source_id) / "source-image"


def get_overview_path(settings: Settings, revision: SheetRevision) -> Path:
    return get_page_directory(settings, revision) / "overview.webp"


def get_thumbnail_path(settings: Settings, revision: SheetRevision) -> Path:
    return get_page_directory(settings, revision) / "thumbnail.webp"


def get_tile_path(settings: Settings, revision: SheetRevision, column: int, row: int) -> Path:
    return get_page_directory(settings, revision) / f"tile-{column}-{row}.webp"


def get_page_directory(settings: Settings, revision: SheetRevision) -> Path:
    return get_source_directory(settings, revision.source_id) / str(revision.page_index)
