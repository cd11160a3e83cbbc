"""Downloads through a `PageFetcher`: redirects, robots.txt, conditional requests, the timeout."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus

import httpx2
from protego import Protego

from setlight.imports.fetching.page_fetcher import (
    FetchError,
    PageFetcher,
    PageResponse,
    SiteRefusedError,
)
from setlight.imports.fetching.urls import parse_https_url

DOWNLOAD_TIMEOUT_SECONDS = 15
MAX_REDIRECT_COUNT = 5
USER_AGENT = "SetlightBot/1.0"

_REDIRECT_STATUSES = {301, 302, 303, 307, 308}
# Bot protection answers with a challenge page under status 202.
_REFUSAL_STATUSES = {202, 401, 403, 406, 451}
_REFUSAL_MESSAGE = (
    "This site doesn’t let Setlight read its pages. "
    "Link a calendar feed or upload an .ics file instead."
)


@dataclass(frozen=True)
class DownloadedPage:
    url: str
    content: bytes
    etag: str | None
    last_modified: str | None


class PageDownloader:
    """Caches each origin's robots.txt, so an instance serves one job."""

    def __init__(
        self, fetcher: PageFetcher, timeout_seconds: float = DOWNLOAD_TIMEOUT_SECONDS
    ) -> None:
        self._fetcher = fetcher
        self._timeout_seconds = timeout_seconds
        self._rules_by_robots_url: dict[str, Protego] = {}

    async def download_page(
        self, url: str, *, etag: str | None = None, last_modified: str | None = None
    ) -> DownloadedPage | None:
        """Return the page, or None if it is unchanged since `etag` or `last_modified`."""
        validators = {"If-None-Match": etag, "If-Modified-Since": last_modified}
        headers = {name: value for name, value in validators.items() if value and value.isascii()}
        try:
            async with asyncio.timeout(self._timeout_seconds):
                final_url, response = await self._follow_redirects(url, headers, obeys_robots=True)
        except TimeoutError as error:
            raise FetchError(
                f"The site didn’t answer within {self._timeout_seconds:g} seconds."
            ) from error
        if response.status_code == HTTPStatus.NOT_MODIFIED and headers:
            return None
        _check_status(response.status_code)
        return DownloadedPage(
            url=final_url,
            content=response.content,
            etag=response.headers.get("etag"),
            last_modified=response.headers.get("last-modified"),
        )

    async def _follow_redirects(
        self, url: str, headers: Mapping[str, str], *, obeys_robots: bool
    ) -> tuple[str, PageResponse]:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            target = parse_https_url(url)
            if obeys_robots and not (await self._load_rules(target)).can_fetch(url, USER_AGENT):
                raise SiteRefusedError(_REFUSAL_MESSAGE)
            response = await self._fetcher.fetch_page(url, {**headers, "User-Agent": USER_AGENT})
            if response.status_code not in _REDIRECT_STATUSES:
                return url, response
            try:
                url = str(target.join(response.headers["location"]))
            except (KeyError, ValueError, httpx2.InvalidURL) as error:
                raise FetchError("The site forwards to a broken link.") from error
        raise FetchError("The site keeps forwarding to other pages.")

    async def _load_rules(self, target: httpx2.URL) -> Protego:
        robots_url = str(target.join("/robots.txt"))
        if robots_url not in self._rules_by_robots_url:
            _, response = await self._follow_redirects(robots_url, {}, obeys_robots=False)
            # RFC 9309: a server error disallows everything, and a missing file allows everything.
            if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
                _check_status(response.status_code)
            content = response.content if response.status_code == HTTPStatus.OK else b""
            rules = Protego.parse(content.decode("utf-8-sig", errors="replace"))
            self._rules_by_robots_url[robots_url] = rules
        return self._rules_by_robots_url[robots_url]


def _check_status(status_code: int) -> None:
    if status_code in _REFUSAL_STATUSES:
        raise SiteRefusedError(_REFUSAL_MESSAGE)
    if status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
        raise FetchError("There is no page at this link any more. Check that it’s still right.")
    if status_code != HTTPStatus.OK:
        raise FetchError("The site answered with an error. We’ll try again later.")
