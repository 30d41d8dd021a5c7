"""The resolver and the transport are injected, so no test opens a connection."""

import asyncio
import gzip

import httpx
import pytest

from redloop.integrations.page_reader import MAX_PAGE_BYTES, PublicPageReader
from redloop.integrations.protocols import IntegrationError
from tests.plan_files import PageText, build_pdf

PUBLIC_ADDRESS = "93.184.215.14"


class FakeNetwork:
    """Serves `responses` in order, and never responds once they have run out."""

    def __init__(self, *responses, addresses=(PUBLIC_ADDRESS,)):
        self.responses = list(responses)
        self.addresses_by_host = {"maker.example": addresses, "intranet.example": ["10.0.0.5"]}
        self.requests = []

    async def resolve_host(self, host):
        return self.addresses_by_host.get(host, [host])

    async def handle_request(self, request):
        self.requests.append(request)
        return self.responses.pop(0) if self.responses else await asyncio.Future()

    def read_page(self, **options):
        transport = httpx.MockTransport(self.handle_request)
        reader = PublicPageReader(self.resolve_host, transport, **options)
        return asyncio.run(reader.read_page("https://maker.example/mm-1"))


def build_redirect(location):
    return httpx.Response(302, headers={"Location": location})


def build_response(content, media_type="text/html", encoding="identity"):
    headers = {"Content-Type": media_type, "Content-Encoding": encoding}
    return httpx.Response(200, headers=headers, stream=httpx.ByteStream(content))


def test_html_keeps_table_rows_and_drops_scripts():
    html = (
        "<script>x()</script><h1>MM-1</h1><table><tr><td>Standby</td>\n<td>350 µA</td></tr></table>"
    )
    network = FakeNetwork(build_response(html.encode("latin-1"), "text/html; charset=iso-8859-1"))

    assert network.read_page() == "MM-1\nStandby | 350 µA |"


def test_pdf_text_is_extracted():
    pdf_bytes = build_pdf([[PageText("MM-1", 50, 50)], [PageText("47 kilohms", 50, 50)]])

    assert (
        FakeNetwork(build_response(pdf_bytes, "application/pdf")).read_page() == "MM-1\n47 kilohms"
    )


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2606:2800:21f::1"])
def test_connection_is_pinned_to_the_checked_address(address):
    network = FakeNetwork(build_response(b"MM-1"), addresses=[address])

    network.read_page()

    [request] = network.requests
    assert request.url.host == address
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "maker.example"


@pytest.mark.parametrize(
    "address",
    [
        *["127.0.0.1", "0.0.0.0", "10.0.0.5", "172.16.0.1", "192.168.1.1", "169.254.1.1"],
        *["100.64.0.1", "192.0.0.100", "224.0.0.1", "::1", "fe80::1", "fd00::1", "ff0e::1"],
        *["::ffff:10.0.0.5", "64:ff9b::a00:5", "2002:a00:5::1"],
    ],
)
def test_host_with_any_non_public_address_is_refused(address):
    network = FakeNetwork(addresses=[PUBLIC_ADDRESS, address])

    with pytest.raises(IntegrationError, match="not a public address"):
        network.read_page()

    assert network.requests == []


@pytest.mark.parametrize(
    "location", ["http://intranet.example/", "http://[::1]/", "ftp://maker.example/mm-1"]
)
def test_redirect_target_is_checked_before_it_is_requested(location):
    network = FakeNetwork(build_redirect(location))

    with pytest.raises(IntegrationError, match="is not"):
        network.read_page()

    assert len(network.requests) == 1


def test_relative_redirect_keeps_the_host_name():
    network = FakeNetwork(build_redirect("/v2"), build_response(b"MM-1"))

    network.read_page()

    request = network.requests[1]
    assert (request.headers["Host"], request.url.path) == ("maker.example", "/v2")


def test_redirect_loop_is_refused():
    with pytest.raises(IntegrationError, match="MAX_REDIRECT_COUNT"):
        FakeNetwork(*[build_redirect("/mm-1") for _ in range(10)]).read_page()


def test_size_limit_applies_after_decompression():
    response = build_response(gzip.compress(b" " * (MAX_PAGE_BYTES + 1)), encoding="gzip")

    with pytest.raises(IntegrationError, match="MAX_PAGE_BYTES"):
        FakeNetwork(response).read_page()


def test_unresponsive_server_times_out():
    with pytest.raises(IntegrationError, match="TimeoutError"):
        FakeNetwork().read_page(timeout_seconds=0.01)


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (httpx.Response(404), "status=404"),
        (build_response(b"", "video/mp4"), "not HTML or PDF"),
        (build_response(b"", encoding="gzip, gzip"), "Content-Encoding"),
        (build_response(b"%PDF-1.7 damaged", "application/pdf"), "extraction failed"),
    ],
)
def test_unreadable_page_raises_with_its_cause(response, expected_message):
    with pytest.raises(IntegrationError, match=expected_message):
        FakeNetwork(response).read_page()
