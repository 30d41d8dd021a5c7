import pytest
from fastapi.testclient import TestClient


@pytest.fixture
def disconnecting_client(app, tech_client):
    """Its connection closes before the application has read any of the body."""

    async def receive_disconnect():
        return {"type": "http.disconnect"}

    async def call_app(scope, _receive, send):
        await app(scope, receive_disconnect, send)

    return TestClient(call_app, base_url="https://testserver", headers=tech_client.headers)


def test_interrupted_upload_is_not_a_server_error(disconnecting_client):
    response = disconnecting_client.post("/media", files={"file": b"photo"})

    assert response.status_code == 400
