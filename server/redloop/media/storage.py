"""Paths in the media directory, and writes that a crash cannot leave incomplete."""

import asyncio
import os
from contextlib import suppress
from enum import StrEnum, auto
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from redloop.models.media import MediaFile
from redloop.settings import Settings


class MediaVariant(StrEnum):
    """Audio has only the original. The other variants are upright JPEG files."""

    ORIGINAL = auto()
    DISPLAY = auto()
    THUMBNAIL = auto()


def get_media_directory(settings: Settings, media_file: MediaFile) -> Path:
    # The digest keeps concurrent uploads that reuse an id from overwriting each other.
    directory_name = f"{media_file.id}-{media_file.sha256}"
    return settings.media_directory / "uploads" / str(media_file.project_id) / directory_name


def get_media_path(settings: Settings, media_file: MediaFile, variant: MediaVariant) -> Path:
    return get_media_directory(settings, media_file) / variant


async def write_file_atomically(path: Path, content: bytes) -> None:
    """Create or replace `path` and its parent directories. The file is durable on return."""
    await _create_directory(path.parent)
    temporary_path = path.with_name(f".{uuid4()}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(temporary_path)
    await asyncio.to_thread(fsync_directory, path.parent)


def write_file_atomically_sync(path: Path, content: bytes) -> None:
    """The blocking form, for jobs and other code that runs outside the event loop."""
    asyncio.run(write_file_atomically(path, content))


async def _create_directory(directory: Path) -> None:
    if not await aiofiles.os.path.isdir(directory):
        await _create_directory(directory.parent)
        await aiofiles.os.makedirs(directory, exist_ok=True)
        await asyncio.to_thread(fsync_directory, directory.parent)


def fsync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
