import errno
import os

import pytest

from redloop.media.storage import write_file_atomically_sync


def test_write_creates_parent_directories(tmp_path):
    path = tmp_path / "uploads" / "project" / "original"

    write_file_atomically_sync(path, b"content")

    assert path.read_bytes() == b"content"


def test_failed_write_leaves_only_the_previous_file(tmp_path, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    (tmp_path / "original").write_bytes(b"previous")
    monkeypatch.setattr(os, "fsync", raise_disk_full)

    with pytest.raises(OSError, match="No space"):
        write_file_atomically_sync(tmp_path / "original", b"next")

    assert [path.read_bytes() for path in tmp_path.iterdir()] == [b"previous"]
