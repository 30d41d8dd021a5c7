import errno
import os
import time

import pytest

from redloop.media.storage import delete_partial_files, write_file_atomically_sync


def test_write_creates_parent_directories(settings):
    path = settings.media_directory / "uploads" / "project" / "original"

    write_file_atomically_sync(settings, path, b"content")

    assert path.read_bytes() == b"content"


def test_failed_write_leaves_only_the_previous_file(settings, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    write_file_atomically_sync(settings, settings.media_directory / "original", b"previous")
    monkeypatch.setattr(os, "fsync", raise_disk_full)

    with pytest.raises(OSError, match="No space"):
        write_file_atomically_sync(settings, settings.media_directory / "original", b"next")

    paths = settings.media_directory.rglob("*")
    assert [path.read_bytes() for path in paths if path.is_file()] == [b"previous"]


@pytest.mark.parametrize(("age_minutes", "is_kept"), [(50, True), (70, False)])
def test_partial_file_is_deleted_after_an_hour(settings, age_minutes, is_kept):
    path = settings.media_directory / "partial" / "upload.tmp"
    write_file_atomically_sync(settings, path, b"partial")
    modified_time = time.time() - age_minutes * 60
    os.utime(path, (modified_time, modified_time))

    delete_partial_files(settings)

    assert path.exists() is is_kept
