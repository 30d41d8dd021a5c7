"""More simultaneous requests than the process has threads and database connections together."""

import asyncio
from uuid import uuid4

import httpx
import pytest

REQUEST_COUNT = 120


@pytest.fixture
def send_concurrently(app, tech_client):
    async def gather_responses(send_request):
        async with httpx.AsyncClient(
            transport=httpx.ASGITransport(app, raise_app_exceptions=False),
            base_url="https://testserver",
            headers=dict(tech_client.headers),
        ) as client:
            return await asyncio.gather(*(send_request(client) for _ in range(REQUEST_COUNT)))

    return lambda send_request: asyncio.run(gather_responses(send_request))


def test_simultaneous_reads_succeed(send_concurrently):
    responses = send_concurrently(lambda client: client.get("/projects"))

    assert {response.status_code for response in responses} == {200}


def test_simultaneous_writes_to_one_project_succeed(send_concurrently, project):
    def create_walk(client):
        body = {"id": str(uuid4()), "startedAt": "2027-01-08T16:12:00Z"}
        headers = {"Idempotency-Key": body["id"]}
        return client.post(f"/projects/{project.id}/walks", json=body, headers=headers)

    responses = send_concurrently(create_walk)

    assert {response.status_code for response in responses} == {200}
