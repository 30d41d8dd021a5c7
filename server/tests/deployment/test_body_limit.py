import pytest

from redloop.limits import MAX_JSON_BODY_BYTES, MAX_MEDIA_BYTES, MEGABYTE


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_names_limit(anonymous_client, is_chunked):
    body = bytes(MAX_JSON_BODY_BYTES + 1)

    response = anonymous_client.post("/auth/token", content=iter([body]) if is_chunked else body)

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "detail": "request body exceeds the limit of 1 MB",
    }


def test_oversized_upload_names_limit_of_route(upload_media):
    response = upload_media(content=bytes(MAX_MEDIA_BYTES + MEGABYTE))

    assert response.json()["detail"] == "request body exceeds the limit of 25 MB"
