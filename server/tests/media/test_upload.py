from uuid import uuid4

import pytest

from redloop.limits import MAX_MEDIA_BYTES
from redloop.models.media import MediaFile
from tests.samples import SAMPLES_DIRECTORY

PHOTO = (SAMPLES_DIRECTORY / "photos" / "box-set.jpg").read_bytes()
NARRATION = (SAMPLES_DIRECTORY / "narration.m4a").read_bytes()


@pytest.mark.parametrize(
    ("kind", "content"), [("photo", PHOTO), ("audio", NARRATION)], ids=["photo", "audio"]
)
def test_original_bytes_are_kept(upload_media, lead_client, kind, content):
    remote_key = upload_media(kind=kind, content=content).json()["remoteKey"]

    assert lead_client.get(f"/media/{remote_key}/original").content == content


def test_replayed_upload_succeeds_and_stores_one_file(upload_media, list_rows):
    media_id = uuid4()
    upload_media(media_id)

    response = upload_media(media_id)

    assert response.json() == {"remoteKey": str(media_id)}
    assert len(list_rows(MediaFile)) == 1


def test_reused_id_does_not_replace_the_file(upload_media, create_photo, tech_client):
    photo = create_photo(PHOTO)

    response = upload_media(photo.id)

    assert response.json()["code"] == "id_conflict"
    assert tech_client.get(f"/media/{photo.id}/original").content == PHOTO


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("photo", b"", id="empty photo"),
        pytest.param("photo", b"<svg></svg>", id="markup"),
        pytest.param("photo", PHOTO[:20_000], id="truncated photo"),
        pytest.param("photo", NARRATION, id="audio as photo"),
        pytest.param("audio", b"", id="empty audio"),
        pytest.param("audio", PHOTO, id="photo as audio"),
    ],
)
def test_invalid_file_is_refused_and_not_stored(upload_media, settings, kind, content):
    response = upload_media(kind=kind, content=content)

    assert response.json()["code"] == "media_invalid"
    assert not settings.media_directory.exists()


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (10**6, 413)])
def test_file_size_is_limited(upload_media, excess_bytes, expected_status):
    response = upload_media(content=PHOTO.ljust(MAX_MEDIA_BYTES + excess_bytes, b"\0"))

    assert response.status_code == expected_status


def test_body_is_not_read_before_authentication(anonymous_client):
    chunks = iter([b"first chunk"])

    response = anonymous_client.post(
        "/media", content=chunks, headers={"Content-Type": "multipart/form-data; boundary=x"}
    )

    assert response.status_code == 401
    assert list(chunks) == [b"first chunk"]


def test_other_company_cannot_upload_to_the_project(upload_media, other_company_client, settings):
    response = upload_media(client=other_company_client)

    assert response.json()["code"] == "company_forbidden"
    assert not settings.media_directory.exists()


def test_malformed_field_is_named(upload_media):
    response = upload_media(project_id="cedar-ridge")

    assert response.status_code == 422
    assert "projectId" in response.json()["detail"]
