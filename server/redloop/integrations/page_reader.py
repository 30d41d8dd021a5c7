"""Fetches pages for the assistant, from public addresses only."""

import asyncio
import socket
import sys
from asyncio.subprocess import DEVNULL, PIPE
from collections.abc import Awaitable, Callable
from ipaddress import IPv6Address, ip_address, ip_network

import httpx

from redloop.integrations.protocols import IntegrationError
from redloop.limits import MEGABYTE

PAGE_TIMEOUT_SECONDS = 30
MAX_PAGE_BYTES = 15 * MEGABYTE
MAX_REDIRECT_COUNT = 5
READABLE_MEDIA_TYPES = ("text/", "application/xhtml", "application/pdf", "application/octet-stream")
REQUEST_HEADERS = {"User-Agent": "Redloop", "Accept-Encoding": "gzip"}
# Excludes the IPv4-mapped and NAT64 ranges, which can embed a private IPv4 address.
GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")
# Python before 3.11.10 reports most of this range as global.
PROTOCOL_ASSIGNMENTS_NETWORK = ip_network("192.0.0.0/24")

HostResolver = Callable[[str], Awaitable[list[str]]]


async def resolve_host(host: str) -> list[str]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address):
        return address in GLOBAL_UNICAST_NETWORK and address.is_global and not address.sixtofour
    is_special = address.is_multicast or address in PROTOCOL_ASSIGNMENTS_NETWORK
    return address.is_global and not is_special


class PublicPageReader:
    def __init__(
        self,
        resolver: HostResolver = resolve_host,
        transport: httpx.AsyncBaseTransport | None = None,
        timeout_seconds: float = PAGE_TIMEOUT_SECONDS,
    ) -> None:
        self._resolver = resolver
        self._transport = transport
        self._timeout_seconds = timeout_seconds
        self._ssl_context = httpx.create_ssl_context()

    async def read_page(self, url: str) -> str:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                content, charset = await self._download_page(httpx.URL(url))
                return await _extract_text(content, charset)
        except (httpx.HTTPError, httpx.InvalidURL, OSError, UnicodeError) as error:
            raise IntegrationError(f"page request failed: {type(error).__name__}") from error

    async def _download_page(self, url: httpx.URL) -> tuple[bytes, str]:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            # A client per hop: a pooled connection to this address was verified for another host.
            async with httpx.AsyncClient(
                timeout=None, verify=self._ssl_context, transport=self._transport, trust_env=False
            ) as client:
                response = await client.send(await self._build_pinned_request(url), stream=True)
                try:
                    if not response.has_redirect_location:
                        return await _read_content(response), response.charset_encoding or ""
                finally:
                    await response.aclose()
            url = url.join(response.headers["Location"])
        raise IntegrationError(f"page exceeds MAX_REDIRECT_COUNT={MAX_REDIRECT_COUNT}")

    async def _build_pinned_request(self, url: httpx.URL) -> httpx.Request:
        """Address the request by IP, so that no second DNS lookup can lead elsewhere."""
        if url.scheme not in ("http", "https"):
            raise IntegrationError(f"scheme={url.scheme} is not http or https")
        host = url.raw_host.decode("ascii")
        addresses = await self._resolver(host)
        if not addresses or not all(map(is_public_address, addresses)):
            raise IntegrationError(f"host={host} is not a public address")
        return httpx.Request(
            "GET",
            url.copy_with(host=addresses[0], userinfo=b""),
            headers={"Host": url.netloc.decode("ascii"), **REQUEST_HEADERS},
            extensions={"sni_hostname": host},
        )


async def _read_content(response: httpx.Response) -> bytes:
    if not response.is_success:
        raise IntegrationError(f"page returned status={response.status_code}")
    media_type = response.headers.get("Content-Type", "text/html").lower()
    if not media_type.startswith(READABLE_MEDIA_TYPES):
        raise IntegrationError(f"Content-Type={media_type} is not HTML or PDF")
    # Stacked encodings could expand a single chunk to gigabytes before the size check.
    encoding = response.headers.get("Content-Encoding", "identity").lower()
    if encoding not in ("identity", "gzip"):
        raise IntegrationError(f"Content-Encoding={encoding} was not requested")
    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > MAX_PAGE_BYTES:
            raise IntegrationError(f"page exceeds MAX_PAGE_BYTES={MAX_PAGE_BYTES}")
    return bytes(content)


async def _extract_text(content: bytes, charset: str) -> str:
    command = [sys.executable, "-m", "redloop.integrations.page_text", charset]
    process = await asyncio.create_subprocess_exec(
        *command, stdin=PIPE, stdout=PIPE, stderr=DEVNULL
    )
    try:
        output, _ = await process.communicate(content)
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()
    if process.returncode != 0:
        raise IntegrationError(f"text extraction failed with exit_code={process.returncode}")
    return output.decode()
