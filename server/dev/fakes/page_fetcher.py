"""A `PageFetcher` that serves demo sites and opens no connection.

https://giglist.example/NAME   upcoming gigs of the DJ NAME, such as /madra-vey
https://refusing.example/...   status 403
https://failing.example/...    status 500
"""

import json
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, timedelta
from urllib.parse import unquote, urlsplit

from setlight.core.clock import Clock
from setlight.imports.fetching.page_fetcher import FetchError, PageResponse

_DEMO_HOST = "giglist.example"
_STATUS_CODES_BY_HOST = {"refusing.example": 403, "failing.example": 500}
_FRIDAY = 4


@dataclass
class FakePageFetcher:
    clock: Clock
    # Tests add responses here, which take precedence over the demo sites.
    responses_by_url: dict[str, PageResponse] = field(default_factory=dict)
    requests: list[tuple[str, Mapping[str, str]]] = field(default_factory=list)

    async def fetch_page(self, url: str, headers: Mapping[str, str]) -> PageResponse:
        self.requests.append((url, headers))
        parts = urlsplit(url)
        if url in self.responses_by_url:
            return self.responses_by_url[url]
        if parts.path == "/robots.txt":
            return PageResponse(404)
        if parts.hostname in _STATUS_CODES_BY_HOST:
            return PageResponse(_STATUS_CODES_BY_HOST[parts.hostname])
        if parts.hostname != _DEMO_HOST:
            raise FetchError(f"The development server reaches only {_DEMO_HOST}/your-dj-name.")
        dj_name = unquote(parts.path).strip("/").replace("-", " ").title()
        return PageResponse(200, _render_listing(dj_name, self.clock.get_current_time().date()))


def _render_listing(dj_name: str, today: date) -> bytes:
    next_friday = today + timedelta(days=(_FRIDAY - today.weekday()) % 7 + 7)
    gigs = [
        ("Basement Hours", "Schacht 7", "Leipzig", [dj_name, "Pia Halden"]),
        ("Low Orbit", "Werfthalle", "Hamburg", [dj_name]),
        ("Signal Path", "The Brine Rooms", "Bristol", [f"{dj_name} b2b Wren Calloway"]),
        ("Paper Moon", "Schacht 7", "Leipzig", ["Pia Halden"]),
        ("Somewhere Outside", "TBA", "Berlin", [dj_name]),
    ]
    events = [
        {
            "@context": "https://schema.org",
            "@type": "MusicEvent",
            "name": title,
            "startDate": f"{next_friday + timedelta(weeks=index)}T23:00",
            "url": f"https://{_DEMO_HOST}/events/{index}",
            "location": {"@type": "Place", "name": venue, "address": {"addressLocality": city}},
            "performer": [{"@type": "Person", "name": name} for name in names],
        }
        for index, (title, venue, city, names) in enumerate(gigs)
    ]
    return f'<script type="application/ld+json">{json.dumps(events)}</script>'.encode()
