"""Who may call each route. A new route needs a row here.

A `{name}` in a path or in a request's values is replaced by the id of that name in the
`scenario` fixture, whose rows all belong to the caller named `owner`.
"""

from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Any

from tests.media_files import encode_image


class Access(Enum):
    PUBLIC = auto()
    SIGNED_IN = auto()
    OWNER = auto()
    MODERATOR = auto()


@dataclass(frozen=True)
class Route:
    """`ids` maps a path parameter to another name in the scenario."""

    access: Access
    method_and_path: str
    json: dict[str, Any] | None = None
    params: dict[str, Any] | None = None
    file: bytes | None = None
    ids: dict[str, str] = field(default_factory=dict)


PUBLIC, SIGNED_IN, OWNER, MODERATOR = Access

_REASON = {"reason": "Breaks the terms."}
_CITY = {"cityId": "{city_id}"}
_DJ = {"djId": "{dj_id}"}
_UNCLAIMED_DJ = {"djId": "{unclaimed_dj_id}"}
_TARGET = {"targetType": "dj", "targetId": "{dj_id}"}
_MIX = {"title": "Spring mix", "url": "https://mixes.example.com/spring"}
_START, _END = "2027-01-22T22:00:00Z", "2027-01-23T04:00:00Z"
_EVENT = {"title": "Low Tide", "venueId": "{venue_id}", "startsAt": _START, "endsAt": _END}
_VENUE = {"name": "Tiefbau", "address": "Uferweg 2", "lat": 52.5, "lng": 13.4, **_CITY}
_CALENDAR = b"BEGIN:VCALENDAR\r\nVERSION:2.0\r\nEND:VCALENDAR\r\n"
_DRAFT = {"event_id": "draft_id"}
_CONTENT = "/moderation/content/{target_type}/{target_id}"

_PUBLIC_PAGES = [
    "/",
    "/sign-in",
    "/delete-account/confirm",
    "/terms",
    "/privacy",
    "/e/{event_id}",
    "/d/{dj_id}",
    "/b/{brand_id}",
    "/calendar/feeds/{token}.ics",
    "/media/{media_id}/{variant}",
]

ROUTES = [
    *(Route(PUBLIC, f"{method} {path}") for path in _PUBLIC_PAGES for method in ("GET", "HEAD")),
    Route(PUBLIC, "GET /health"),
    Route(PUBLIC, "GET /openapi.json"),
    Route(PUBLIC, "GET /.well-known/apple-app-site-association"),
    Route(PUBLIC, "GET /.well-known/assetlinks.json"),
    Route(PUBLIC, "GET /calendar/events/{event_id}.ics"),
    Route(PUBLIC, "GET /moderation/media/{media_id}/{variant}"),
    Route(PUBLIC, "GET /delete-account"),
    Route(PUBLIC, "POST /delete-account"),
    Route(PUBLIC, "POST /delete-account/confirm"),
    Route(PUBLIC, "GET /unsubscribe/{email_list}/{token}"),
    Route(PUBLIC, "POST /unsubscribe/{email_list}/{token}"),
    Route(PUBLIC, "POST /auth/email"),
    Route(PUBLIC, "POST /auth/link"),
    Route(PUBLIC, "POST /auth/code"),
    Route(PUBLIC, "POST /auth/apple"),
    # The caller's own account.
    Route(SIGNED_IN, "DELETE /auth/session"),
    Route(SIGNED_IN, "GET /me"),
    Route(SIGNED_IN, "PATCH /me", {"displayName": "Lena"}),
    Route(SIGNED_IN, "DELETE /me"),
    Route(SIGNED_IN, "GET /me/brands"),
    Route(SIGNED_IN, "GET /me/calendar-feed"),
    Route(SIGNED_IN, "PUT /me/calendar-feed"),
    Route(SIGNED_IN, "DELETE /me/calendar-feed"),
    Route(SIGNED_IN, "GET /me/clips"),
    Route(SIGNED_IN, "GET /me/dj"),
    Route(SIGNED_IN, "POST /me/dj", {"name": "Pia Halden"}),
    Route(SIGNED_IN, "GET /me/events"),
    Route(SIGNED_IN, "GET /me/library"),
    Route(SIGNED_IN, "GET /me/notification-settings"),
    Route(SIGNED_IN, "PATCH /me/notification-settings", {"newEvents": False}),
    Route(SIGNED_IN, "GET /notifications"),
    Route(SIGNED_IN, "GET /notifications/unread-count"),
    Route(SIGNED_IN, "POST /notifications/read"),
    Route(SIGNED_IN, "POST /notifications/{notification_id}/read"),
    Route(SIGNED_IN, "GET /follows/djs"),
    Route(SIGNED_IN, "GET /follows/brands"),
    Route(SIGNED_IN, "POST /follows", _TARGET),
    Route(SIGNED_IN, "DELETE /follows/{target_type}/{target_id}"),
    Route(SIGNED_IN, "GET /saved"),
    Route(SIGNED_IN, "POST /saved", {"eventId": "{event_id}"}),
    Route(SIGNED_IN, "DELETE /saved/{event_id}"),
    Route(SIGNED_IN, "GET /blocks"),
    Route(SIGNED_IN, "POST /blocks", _TARGET),
    Route(SIGNED_IN, "DELETE /blocks/{block_id}"),
    Route(SIGNED_IN, "DELETE /blocks/{target_type}/{target_id}"),
    Route(SIGNED_IN, "POST /reports", {**_TARGET, "reason": "spam"}),
    Route(SIGNED_IN, "GET /claims"),
    Route(SIGNED_IN, "POST /claims/code", _UNCLAIMED_DJ),
    Route(
        SIGNED_IN,
        "POST /claims",
        {**_UNCLAIMED_DJ, "method": "code", "evidenceUrl": "https://social.example.com/nova"},
    ),
    # The catalog.
    Route(SIGNED_IN, "GET /feed"),
    Route(SIGNED_IN, "GET /search", params={"q": "mad"}),
    Route(SIGNED_IN, "GET /genres"),
    Route(SIGNED_IN, "GET /cities"),
    Route(SIGNED_IN, "GET /cities/nearest", params={"lat": 52.5, "lng": 13.4}),
    Route(SIGNED_IN, "GET /events", params=_CITY),
    Route(SIGNED_IN, "GET /events/pins", params={**_CITY, "from": _START, "to": _END}),
    Route(SIGNED_IN, "GET /events/{event_id}"),
    Route(SIGNED_IN, "POST /events", _EVENT),
    Route(SIGNED_IN, "POST /events/{event_id}/ticket-clicks"),
    Route(SIGNED_IN, "POST /lineups/parse", {"text": "Madra Vey"}),
    Route(SIGNED_IN, "GET /djs", params={"q": "mad"}),
    Route(SIGNED_IN, "POST /djs", {"name": "Pia Halden"}),
    Route(SIGNED_IN, "GET /djs/suggestions"),
    Route(SIGNED_IN, "GET /djs/{dj_id}"),
    Route(SIGNED_IN, "GET /djs/{dj_id}/clips"),
    Route(SIGNED_IN, "GET /djs/{dj_id}/events"),
    Route(SIGNED_IN, "GET /djs/{dj_id}/mixes"),
    Route(SIGNED_IN, "GET /djs/{dj_id}/previews"),
    Route(SIGNED_IN, "GET /djs/{dj_id}/similar"),
    Route(SIGNED_IN, "POST /brands", {"name": "Velvet Union", "kind": "label"}),
    Route(SIGNED_IN, "GET /brands/{brand_id}"),
    Route(SIGNED_IN, "GET /brands/{brand_id}/events"),
    Route(SIGNED_IN, "GET /venues"),
    Route(SIGNED_IN, "POST /venues", _VENUE),
    Route(SIGNED_IN, "GET /venues/similar", params={**_CITY, "name": "Kesselwerk"}),
    Route(SIGNED_IN, "GET /venues/{venue_id}"),
    Route(SIGNED_IN, "POST /media", params={"kind": "photo"}, file=encode_image()),
    # Events and brands. Two routes appear again, with an id that only its owner may use.
    Route(OWNER, "GET /events/{event_id}", ids=_DRAFT),
    Route(OWNER, "POST /events", {**_EVENT, "brandId": "{brand_id}"}),
    Route(OWNER, "POST /events", {**_EVENT, "flyerMediaId": "{flyer_id}"}),
    Route(OWNER, "GET /me/events/{event_id}"),
    Route(OWNER, "PATCH /events/{event_id}", {"title": "High Tide"}),
    Route(OWNER, "DELETE /events/{event_id}", ids=_DRAFT),
    Route(OWNER, "POST /events/{event_id}/duplicates", {}),
    Route(OWNER, "POST /events/{event_id}/repeats", {"weekCount": 1}),
    Route(OWNER, "POST /lineup-slots/{slot_id}/confirm", ids={"slot_id": "requested_slot_id"}),
    Route(OWNER, "POST /lineup-slots/{slot_id}/reject", ids={"slot_id": "requested_slot_id"}),
    Route(OWNER, "POST /flyer-readings", {"mediaId": "{flyer_id}"}),
    Route(OWNER, "GET /flyer-readings/{media_id}", ids={"media_id": "flyer_id"}),
    Route(OWNER, "PATCH /brands/{brand_id}", {"name": "Madhouse"}),
    # DJ pages and claims.
    Route(OWNER, "PATCH /djs/{dj_id}", {"bio": "Dub techno."}),
    Route(OWNER, "GET /djs/{dj_id}/joinable-events", params=_CITY),
    Route(OWNER, "GET /djs/{dj_id}/lineup-slots"),
    Route(OWNER, "POST /lineup-requests", {**_DJ, "eventId": "{imported_event_id}"}),
    Route(OWNER, "POST /lineup-slots/{slot_id}/decline"),
    Route(OWNER, "POST /clips", {**_DJ, "mediaId": "{clip_upload_id}"}),
    Route(OWNER, "POST /clips/{clip_id}/retry", ids={"clip_id": "failed_clip_id"}),
    Route(OWNER, "DELETE /clips/{clip_id}"),
    Route(OWNER, "POST /djs/{dj_id}/mixes", _MIX),
    Route(OWNER, "PUT /mixes/{mix_id}", _MIX),
    Route(OWNER, "DELETE /mixes/{mix_id}"),
    Route(OWNER, "POST /djs/{dj_id}/tracks", {"title": "Windfall", "mediaId": "{track_upload_id}"}),
    Route(OWNER, "DELETE /tracks/{track_id}"),
    Route(OWNER, "GET /linked-sources", params=_DJ),
    Route(OWNER, "POST /linked-sources", {**_DJ, "url": "https://listings.example.com/new"}),
    Route(OWNER, "POST /linked-sources/files", params={**_DJ, "fileName": "a.ics"}, file=_CALENDAR),
    Route(OWNER, "PATCH /linked-sources/{source_id}", {"isOwnSchedule": True}),
    Route(OWNER, "DELETE /linked-sources/{source_id}"),
    Route(OWNER, "POST /linked-sources/{source_id}/sync"),
    Route(OWNER, "GET /linked-sources/{source_id}/events", params={"period": "upcoming"}),
    Route(OWNER, "GET /claims/{claim_id}"),
    Route(OWNER, "DELETE /claims/{claim_id}"),
    # Moderation.
    Route(MODERATOR, "GET /moderation/queue"),
    Route(MODERATOR, "GET /moderation/queue/counts"),
    Route(MODERATOR, "GET /moderation/actions"),
    Route(MODERATOR, "GET /moderation/claims/{claim_id}"),
    Route(MODERATOR, "GET /moderation/claims/{claim_id}/evidence"),
    Route(MODERATOR, "POST /moderation/claims/{claim_id}/approve"),
    Route(MODERATOR, "POST /moderation/claims/{claim_id}/reject", _REASON),
    Route(MODERATOR, "POST /moderation/djs/{dj_id}/revoke-claim", _REASON),
    Route(
        MODERATOR,
        "POST /moderation/djs/merge",
        {"keptDjId": "{dj_id}", "mergedDjId": "{unclaimed_dj_id}"},
    ),
    Route(MODERATOR, "POST /moderation/duplicates/{pair_id}/dismiss"),
    Route(MODERATOR, f"GET {_CONTENT}"),
    Route(MODERATOR, f"POST {_CONTENT}/dismiss-reports"),
    Route(MODERATOR, f"POST {_CONTENT}/remove", _REASON),
    Route(MODERATOR, f"POST {_CONTENT}/restore", _REASON),
    Route(MODERATOR, "POST /moderation/accounts/{account_id}/suspend", _REASON),
    Route(MODERATOR, "POST /moderation/accounts/{account_id}/reinstate", _REASON),
]

# The socket authenticates with its first message, which tests/notifications covers.
NON_HTTP_PATHS = {"/socket", "/static/{path}"}
