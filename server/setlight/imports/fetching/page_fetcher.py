"""The interface through which the server requests pages of other sites."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Protocol


class FetchError(Exception):
    """A page could not be fetched. The message is written for the user who linked it."""


class SiteRefusedError(FetchError):
    """The site does not allow automated requests, so a retry will not help."""


@dataclass(frozen=True)
class PageResponse:
    status_code: int
    content: bytes = b""
    # Header names are lowercase.
    headers: Mapping[str, str] = field(default_factory=dict)


class PageFetcher(Protocol):
    async def fetch_page(self, url: str, headers: Mapping[str, str]) -> PageResponse:
        """Send one GET request without following redirects. Raise `FetchError` on failure."""
        ...
