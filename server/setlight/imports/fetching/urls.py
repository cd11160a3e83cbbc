"""Validation of the URLs that users link."""

import re

import httpx2

from setlight.imports.fetching.page_fetcher import FetchError

MAX_URL_LENGTH = 2000

_SCHEME = re.compile(r"^([a-z][a-z0-9+.-]*)://", re.IGNORECASE)
_UPGRADED_SCHEMES = {"http", "https", "webcal", "webcals"}
_INVALID_URL_MESSAGE = "Enter a web or calendar link, such as https://example.com/dates."


def parse_https_url(url: str) -> httpx2.URL:
    """Return `url` parsed. Raise `FetchError` unless it is https, with a host and no user name."""
    try:
        parsed_url = httpx2.URL(url)
        host = parsed_url.host
    except (httpx2.InvalidURL, UnicodeError) as error:
        raise FetchError(_INVALID_URL_MESSAGE) from error
    if parsed_url.scheme != "https":
        raise FetchError("That link leads to a page that isn’t secure (https).")
    is_port_valid = parsed_url.port is None or 0 < parsed_url.port < 2**16
    if not re.fullmatch(r"[\w-]+([.:]+[\w-]+)+\.?", host) or not is_port_valid:
        raise FetchError(_INVALID_URL_MESSAGE)
    if parsed_url.userinfo:
        raise FetchError("Use a link without a user name or password in it.")
    return parsed_url


def normalize_source_url(text: str) -> str:
    """Return the https URL for a typed link, whose scheme may be webcal, http or missing."""
    link = text.strip()
    scheme = _SCHEME.match(link)
    if scheme and scheme[1].lower() not in _UPGRADED_SCHEMES:
        raise FetchError(_INVALID_URL_MESSAGE)
    return str(parse_https_url("https://" + _SCHEME.sub("", link)).copy_with(fragment=None))
