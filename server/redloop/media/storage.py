"""Paths in the media directory, and writes that a crash cannot leave incomplete."""

import asyncio
import os
import time
from contextlib import suppress
from enum import StrEnum, auto
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from redloop.models.media import MediaFile
from redloop.settings import Settings

PARTIAL_FILE_LIFETIME_SECONDS = 60 * 60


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


async def write_file_atomically(settings: Settings, path: Path, content: bytes) -> None:
    """Create or replace `path` and its parent directories. The file is durable on return."""
    await _create_directory(path.parent)
    temporary_path = _get_partial_directory(settings) / f"{uuid4()}.tmp"
    await _create_directory(temporary_path.parent)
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


def write_file_atomically_sync(settings: Settings, path: Path, content: bytes) -> None:
    """The blocking form, for jobs and other code that runs outside the event loop."""
    asyncio.run(write_file_atomically(settings, path, content))


def delete_partial_files(settings: Settings) -> None:
    """Delete the files of writes whose process was killed."""
    cutoff_time = time.time() - PARTIAL_FILE_LIFETIME_SECONDS
    for path in _get_partial_directory(settings).glob("*.tmp"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_time:
                path.unlink()


def _get_partial_directory(settings: Settings) -> Path:
    return settings.media_directory / "partial"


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
