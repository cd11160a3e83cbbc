"""The production `PageFetcher`, which connects to public addresses only."""

import asyncio
import socket
from collections.abc import Awaitable, Callable, Mapping
from ipaddress import IPv6Address, IPv6Network, ip_address

import httpx2

from setlight.imports.fetching.page_fetcher import FetchError, PageResponse
from setlight.imports.fetching.urls import parse_https_url

MAX_PAGE_MEGABYTES = 5
MAX_PAGE_BYTES = MAX_PAGE_MEGABYTES * 1024 * 1024

_CONNECT_TIMEOUT_SECONDS = 5
_READ_TIMEOUT_SECONDS = 15
# Excludes the ranges that embed an IPv4 address: IPv4-mapped, IPv4-compatible and NAT64.
_GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")

Resolver = Callable[[str], Awaitable[list[str]]]


async def resolve_host(host: str) -> list[str]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(record[4][0]) for record in records]


def is_public_address(address: str) -> bool:
    parsed_address = ip_address(address)
    if isinstance(parsed_address, IPv6Address) and (
        parsed_address not in _GLOBAL_UNICAST_NETWORK or parsed_address.sixtofour
    ):
        return False
    return parsed_address.is_global and not parsed_address.is_multicast


class HttpPageFetcher:
    def __init__(
        self, resolver: Resolver = resolve_host, transport: httpx2.AsyncBaseTransport | None = None
    ) -> None:
        self._resolver = resolver
        self._transport = transport

    async def fetch_page(self, url: str, headers: Mapping[str, str]) -> PageResponse:
        target = parse_https_url(url)
        host = target.raw_host.decode("ascii")
        address = await self._resolve_public_address(host)
        timeout = httpx2.Timeout(_READ_TIMEOUT_SECONDS, connect=_CONNECT_TIMEOUT_SECONDS)
        try:
            # The request names the checked address, so a second DNS answer cannot redirect it.
            # The certificate is still verified against `host`.
            async with (
                httpx2.AsyncClient(
                    transport=self._transport, timeout=timeout, trust_env=False
                ) as client,
                client.stream(
                    "GET",
                    target.copy_with(host=address),
                    headers={**headers, "Host": target.netloc.decode("ascii")},
                    extensions={"sni_hostname": host},
                ) as response,
            ):
                content = await _read_content(response)
        except httpx2.TimeoutException as error:
            raise FetchError("The site took too long to answer.") from error
        except (httpx2.HTTPError, httpx2.InvalidURL) as error:
            raise FetchError("We couldn’t connect to the site.") from error
        return PageResponse(response.status_code, content, dict(response.headers))

    async def _resolve_public_address(self, host: str) -> str:
        try:
            addresses = await self._resolver(host)
        except (OSError, UnicodeError) as error:
            raise FetchError(f"We couldn’t find {host}. Check the link for typos.") from error
        if not addresses or not all(is_public_address(address) for address in addresses):
            raise FetchError("That link doesn’t lead to a public website.")
        return addresses[0]


async def _read_content(response: httpx2.Response) -> bytes:
    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > MAX_PAGE_BYTES:
            raise FetchError(f"The page is larger than {MAX_PAGE_MEGABYTES} MB.")
    return bytes(content)
