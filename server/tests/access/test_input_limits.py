"""The documented limits, written as numbers so that a changed constant fails here."""

import asyncio
import struct
import tracemalloc
import zlib
from contextlib import contextmanager
from dataclasses import replace

import httpx
import pytest

from redloop.limits import MEGABYTE
from redloop.models.accounts import UserRole
from tests.access.api_routes import API_ROUTES
from tests.access.office_routes import OFFICE_ROUTES, PROJECT_URL
from tests.access.tenant_rows import IMAGE_BYTES
from tests.plan_files import build_pdf

ROUTES_BY_LINE = {route.request_line: route for route in API_ROUTES + OFFICE_ROUTES}
MEDIA_UPLOAD = ROUTES_BY_LINE["POST /media"]
LOGO_UPLOAD = ROUTES_BY_LINE["POST /office/company/logo"]
PLAN_UPLOAD = ROUTES_BY_LINE[f"POST {PROJECT_URL}/plans/import"]
DEVICE_UPLOAD = ROUTES_BY_LINE[f"POST {PROJECT_URL}/devices/import"]
RFI_PHOTO_UPLOAD = ROUTES_BY_LINE[f"POST {PROJECT_URL}/rfis/{{rfi_id}}"]
MEGABYTE_LIMITS = [
    pytest.param(ROUTES_BY_LINE["POST /projects/{project_id}/rfis"], 1, id="json"),
    pytest.param(ROUTES_BY_LINE["POST /office/wiki/new"], 1, id="form"),
    pytest.param(DEVICE_UPLOAD, 10, id="device_list"),
    pytest.param(MEDIA_UPLOAD, 25, id="media"),
    pytest.param(LOGO_UPLOAD, 25, id="logo"),
    pytest.param(PLAN_UPLOAD, 200, id="plan"),
    pytest.param(RFI_PHOTO_UPLOAD, 500, id="rfi_photos"),
]
PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
CHUNK = bytes(MEGABYTE // 4)


class EndlessUpload:
    byte_count = 0

    async def __aiter__(self):
        yield PART_HEADER
        while True:
            self.byte_count += len(CHUNK)
            yield CHUNK


def build_oversized_png():
    """Its header declares 100.01 megapixels; decoding its 64 pixels would give another error."""
    header = b"IHDR" + struct.pack(">II", 10_001, 10_000) + IMAGE_BYTES[24:29]
    return IMAGE_BYTES[:12] + header + struct.pack(">I", zlib.crc32(header)) + IMAGE_BYTES[33:]


@contextmanager
def trace_memory():
    tracemalloc.start()
    try:
        yield
    finally:
        tracemalloc.stop()


@pytest.fixture
def upload():
    return EndlessUpload()


@pytest.fixture
def stream_upload(app, upload):
    """TestClient would read the whole body before it calls the application."""

    async def post_upload(url, headers):
        transport = httpx.ASGITransport(app)
        async with httpx.AsyncClient(transport=transport, base_url="https://testserver") as client:
            return await client.post(url, headers=headers, content=upload)

    def stream_upload(tenant, route, content_length=None):
        request = tenant.build_request(route)
        headers = request["headers"] | {"Content-Type": "multipart/form-data; boundary=boundary"}
        if content_length:
            headers["Content-Length"] = str(content_length)
        return asyncio.run(post_upload(request["url"], headers))

    return stream_upload


@pytest.mark.parametrize(("route", "megabyte_count"), MEGABYTE_LIMITS)
def test_body_with_an_excessive_declared_length_is_not_read(
    stream_upload, upload, get_authorized_tenant, route, megabyte_count
):
    response = stream_upload(get_authorized_tenant(route), route, (megabyte_count + 1) * MEGABYTE)

    assert f"limit of {megabyte_count} MB" in response.text
    assert (response.status_code, upload.byte_count) == (413, 0)


@pytest.mark.parametrize(("route", "megabyte_count"), MEGABYTE_LIMITS)
def test_chunked_body_is_refused_at_the_limit_in_bounded_memory(
    stream_upload, upload, get_authorized_tenant, route, megabyte_count
):
    with trace_memory():
        response = stream_upload(get_authorized_tenant(route), route)
        _, peak_byte_count = tracemalloc.get_traced_memory()

    assert f"limit of {megabyte_count} MB" in response.text
    assert upload.byte_count // MEGABYTE == megabyte_count
    assert peak_byte_count < 8 * MEGABYTE


@pytest.mark.parametrize("route", [LOGO_UPLOAD, PLAN_UPLOAD, DEVICE_UPLOAD])
def test_upload_of_a_forbidden_role_is_not_read(stream_upload, upload, create_tenant, route):
    response = stream_upload(create_tenant(UserRole.TECH), route)

    assert (response.status_code, upload.byte_count) == (403, 0)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    ("route", "build_file", "limit_text"),
    [
        (MEDIA_UPLOAD, build_oversized_png, "MAX_PHOTO_PIXEL_COUNT=100000000"),
        (LOGO_UPLOAD, build_oversized_png, "100 megapixels"),
        (PLAN_UPLOAD, build_oversized_png, "100 megapixels"),
        (PLAN_UPLOAD, lambda: build_pdf([[]] * 301), "the limit is 300"),
        (PLAN_UPLOAD, lambda: build_pdf([[]], page_size=(61 * 72, 72)), "the limit is 60 × 60 in"),
        (DEVICE_UPLOAD, lambda: b"Label\n" + b"SD-1\n" * 20_001, "up to 20,000 rows"),
    ],
)
def test_file_past_a_limit_is_refused_by_name(
    send_request, get_authorized_tenant, route, build_file, limit_text
):
    oversized_route = replace(route, files=dict.fromkeys(route.files, build_file()))

    response = send_request(get_authorized_tenant(route), oversized_route)

    assert response.status_code == 422
    assert limit_text in response.text


@pytest.mark.parametrize(("placeholder", "max_length"), [("title", 200), ("text", 10_000)])
def test_text_past_its_limit_is_refused_by_name(
    send_request, get_authorized_tenant, placeholder, max_length
):
    values = {placeholder: "a" * (max_length + 1)}
    routes = [route for route in ROUTES_BY_LINE.values() if placeholder in route.placeholders]

    responses = [send_request(get_authorized_tenant(route), route, **values) for route in routes]

    message = f"at most {max_length} characters"
    assert [
        response.url for response in responses if message not in response.text.replace(",", "")
    ] == []
