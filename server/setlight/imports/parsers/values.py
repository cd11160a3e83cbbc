"""Parsers for the values that listing pages and calendars have in common."""

import re
from urllib.parse import parse_qsl, urljoin, urlsplit

import httpx2

from setlight.imports.fetching.urls import MAX_URL_LENGTH
from setlight.imports.parsers.text import clean_name, clean_text
from setlight.imports.parsers.types import ParsedVenue

_COORDINATE_PAIR = re.compile(r"\(?(-?\d{1,2}\.\d{3,}), ?(-?\d{1,3}\.\d{3,})\)?")
_BRACKETED_ADDRESS = re.compile(r"^([^,(\n]+) \(([^()]+)\)$")
_NAME_SEPARATOR = re.compile(r",|\n| // | \| | [-–—] ")
_TRACKING_PARAMETER = re.compile(r"utm_\w+|fbclid|gclid|igshid|mc_[ce]id")


def parse_coordinates(latitude: object, longitude: object) -> tuple[float, float] | None:
    """Return None for values that are not a position, and for the placeholder (0, 0)."""
    try:
        coordinates = float(str(latitude)), float(str(longitude))
    except ValueError:
        return None
    is_in_range = abs(coordinates[0]) <= 90 and abs(coordinates[1]) <= 180
    return coordinates if is_in_range and any(coordinates) else None


def parse_location_text(text: str) -> ParsedVenue:
    """Split free text of the form "Venue, street, city" or "Venue (address)", with any position."""
    pair = _COORDINATE_PAIR.search(text)
    coordinates = parse_coordinates(pair[1], pair[2]) if pair else None
    text = _BRACKETED_ADDRESS.sub(r"\1, \2", _COORDINATE_PAIR.sub("", text).strip(" ,\n"))
    name, *address_parts = _NAME_SEPARATOR.split(text)
    address = ", ".join(filter(None, map(clean_text, address_parts)))
    is_meeting_link = "://" in name
    return ParsedVenue(
        name=None if is_meeting_link else clean_name(name),
        address=clean_name(address),
        coordinates=coordinates,
    )


def clean_url(text: str, base_url: str | None = None) -> str | None:
    """Return `text` as an absolute https URL without tracking parameters, if it is a web link."""
    link = re.sub(r"(?<=[?&]) ", "", clean_text(text, MAX_URL_LENGTH + 1))
    try:
        parts = urlsplit(urljoin(base_url or "", link))
        if not link or parts.scheme not in ("http", "https") or not parts.hostname:
            return None
        query = "&".join(
            parameter
            for parameter in parts.query.split("&")
            if not any(_TRACKING_PARAMETER.fullmatch(name) for name, _ in parse_qsl(parameter))
        )
        url = str(httpx2.URL(parts._replace(scheme="https", query=query).geturl()))
    except (ValueError, httpx2.InvalidURL):
        return None
    return url if len(url) <= MAX_URL_LENGTH else None
