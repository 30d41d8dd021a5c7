def test_download_requires_a_token(anonymous_client, create_photo):
    response = anonymous_client.get(f"/media/{create_photo().id}/thumbnail")

    assert response.status_code == 401


def test_other_company_cannot_download(other_company_client, create_photo):
    response = other_company_client.get(f"/media/{create_photo().id}/thumbnail")

    assert response.json()["code"] == "company_forbidden"


def test_shared_caches_may_not_store_a_photo(tech_client, create_photo):
    response = tech_client.get(f"/media/{create_photo().id}/display")

    assert response.headers["Cache-Control"].startswith("private")


def test_audio_supports_range_requests(tech_client, upload_media):
    remote_key = upload_media(kind="audio").json()["remoteKey"]

    response = tech_client.get(f"/media/{remote_key}/original", headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
    assert response.headers["Content-Type"] == "audio/mp4"


def test_audio_has_no_thumbnail(tech_client, upload_media):
    remote_key = upload_media(kind="audio").json()["remoteKey"]

    response = tech_client.get(f"/media/{remote_key}/thumbnail")

    assert response.json()["code"] == "not_found"
