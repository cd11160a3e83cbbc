from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock
from uuid import uuid4

import extruct
import pytest
from bs4 import BeautifulSoup

from setlight.core.prepared_queries import ReadPool
from setlight.djs.models import DjRedirect
from setlight.events.models import EventStatus, SlotState

MARKUP = '"></script><img src=x>'
BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


def extract_json_ld(page):
    return extruct.extract(page.text, syntaxes=["json-ld"])["json-ld"][0]


def extract_open_graph(page):
    return dict(extruct.extract(page.text, syntaxes=["opengraph"])["opengraph"][0]["properties"])


async def test_event_page_has_open_graph_data(anonymous_client, factory, settings):
    flyer = await factory.create_media()
    event = await factory.create_event(djs=[await factory.create_dj()], flyer_media_id=flyer.id)

    properties = extract_open_graph(await anonymous_client.get(f"/e/{event.id}"))

    assert properties["og:title"] == "Hollow Frequencies"
    assert properties["og:description"] == "Fri 15 Jan 2027 · Kesselwerk, Berlin · Madra Vey"
    assert properties["og:image"] == f"{settings.public_base_url}/media/{flyer.id}/full.jpg"


async def test_event_page_has_schema_org_data(anonymous_client, factory):
    event = await factory.create_event(djs=[await factory.create_dj()])

    data = extract_json_ld(await anonymous_client.get(f"/e/{event.id}"))

    assert (data["@type"], data["startDate"]) == ("MusicEvent", "2027-01-15T23:00:00+01:00")
    assert (data["location"]["name"], data["performer"][0]["name"]) == ("Kesselwerk", "Madra Vey")


async def test_event_page_shows_the_time_in_the_venue_zone(anonymous_client, factory):
    event = await factory.create_event(
        venue=await factory.create_venue(city_name="New York"),
        starts_at=datetime(2027, 1, 16, 4, 30, tzinfo=UTC),
    )

    page = await anonymous_client.get(f"/e/{event.id}")

    assert "Fri 15 Jan 2027" in page.text
    assert "23:30–05:30" in page.text


async def test_event_after_midnight_names_its_night_and_its_day(anonymous_client, factory):
    event = await factory.create_event(starts_at=datetime(2027, 1, 15, 23, tzinfo=UTC))

    page = await anonymous_client.get(f"/e/{event.id}")

    assert "Fri 15 Jan 2027" in page.text
    assert "Sat 00:00–06:00" in page.text


async def test_cancelled_event_has_a_banner_and_no_ticket_link(anonymous_client, factory):
    event = await factory.create_event(
        status=EventStatus.CANCELLED, ticket_url="https://tickets.example.com/"
    )

    page = await anonymous_client.get(f"/e/{event.id}")

    assert "This event is cancelled" in page.text
    assert "tickets.example.com" not in page.text


async def test_each_page_links_to_its_screen_in_the_app(anonymous_client, factory):
    for prefix, screen, row in [
        ("e", "events", await factory.create_event()),
        ("d", "djs", await factory.create_dj()),
        ("b", "brands", await factory.create_brand()),
    ]:
        page = await anonymous_client.get(f"/{prefix}/{row.id}")

        assert f'href="setlight://{screen}/{row.id}">Open in Setlight' in page.text


async def test_text_from_users_stays_text(anonymous_client, factory):
    dj = await factory.create_dj(MARKUP, bio=MARKUP)
    brand = await factory.create_brand(MARKUP, description=MARKUP)
    venue = await factory.create_venue(MARKUP, address=MARKUP)
    event = await factory.create_event(
        MARKUP, venue=venue, djs=[dj], brand_id=brand.id, description=MARKUP, price_text=MARKUP
    )

    for path in (f"/e/{event.id}", f"/d/{dj.id}", f"/b/{brand.id}"):
        page = await anonymous_client.get(path)

        assert "<img src=x>" not in page.text
        assert extract_open_graph(page)["og:title"] == extract_json_ld(page)["name"] == MARKUP


async def test_drafts_and_removed_content_are_not_found(anonymous_client, factory, user):
    now = factory.now
    for prefix, row in [
        ("e", await factory.create_event(status=EventStatus.DRAFT)),
        ("e", await factory.create_event(removed_at=now)),
        ("d", await factory.create_dj(draft_owner_id=user.id)),
        ("d", await factory.create_dj(removed_at=now)),
        ("b", await factory.create_brand(removed_at=now)),
    ]:
        page = await anonymous_client.get(f"/{prefix}/{row.id}", headers=BROWSER_HEADERS)

        assert (page.status_code, "Page not found" in page.text) == (404, True)


@pytest.mark.parametrize("path", ["/e/3f2a", "/unsubscribe/digest", "/calendar/feeds/revoked.ics"])
async def test_broken_link_shows_the_not_found_page(anonymous_client, path):
    page = await anonymous_client.get(path, headers=BROWSER_HEADERS)

    assert (page.status_code, "Page not found" in page.text) == (404, True)


async def test_outage_shows_a_page_that_says_to_try_again(anonymous_client, monkeypatch):
    monkeypatch.setattr(ReadPool, "fetch_rows", AsyncMock(side_effect=ConnectionRefusedError))

    page = await anonymous_client.get(f"/e/{uuid4()}", headers=BROWSER_HEADERS)

    assert (page.status_code, "Try again" in page.text) == (503, True)


async def test_error_page_keeps_the_headers_of_its_error(anonymous_client):
    page = await anonymous_client.post("/terms", headers=BROWSER_HEADERS)

    assert (page.status_code, "GET" in page.headers["Allow"]) == (405, True)


async def test_back_to_back_djs_share_a_set(anonymous_client, factory):
    event = await factory.create_event()
    for sort_index, (name, b2b_group) in enumerate([("Juno", 1), ("Tamsin", 1), ("Nova", None)]):
        dj = await factory.create_dj(name)
        await factory.create_slot(event, dj, sort_index=sort_index, b2b_group=b2b_group)

    page = BeautifulSoup((await anonymous_client.get(f"/e/{event.id}")).text, "html.parser")

    set_names = [" ".join(element.text.split()) for element in page.select(".set-names")]
    assert set_names == ["Juno b2b Tamsin", "Nova"]


async def test_profiles_list_only_upcoming_public_events(anonymous_client, factory):
    dj, brand = await factory.create_dj(), await factory.create_brand()
    shared_values = {"djs": [dj], "brand_id": brand.id}
    await factory.create_event("Upcoming", **shared_values)
    await factory.create_event("Draft", status=EventStatus.DRAFT, **shared_values)
    await factory.create_event("Past", starts_at=factory.now - timedelta(days=1), **shared_values)
    await factory.create_slot(await factory.create_event("Requested"), dj, SlotState.REQUESTED)

    for path in (f"/d/{dj.id}", f"/b/{brand.id}"):
        data = extract_json_ld(await anonymous_client.get(path))

        assert [event["name"] for event in data["event"]] == ["Upcoming"]


async def test_merged_dj_redirects_to_the_surviving_page(anonymous_client, factory, settings):
    dj, merged_id = await factory.create_dj(), "00000000-0000-4000-8000-000000000001"
    await factory.insert_row(DjRedirect(merged_dj_id=merged_id, dj_id=dj.id))

    response = await anonymous_client.get(f"/d/{merged_id}")

    assert response.status_code == 301
    assert response.headers["Location"] == f"{settings.public_base_url}/d/{dj.id}"


@pytest.mark.parametrize(
    "path", ["/", "/terms", "/privacy", "/delete-account", "/static/pages.css"]
)
async def test_static_page_needs_no_account(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 200


async def test_apple_association_names_the_app(anonymous_client, settings):
    settings.apple_team_id = "TEAM1"

    response = await anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"][0]["appIDs"] == ["TEAM1.app.setlight"]


async def test_android_association_names_the_certificates(anonymous_client, settings):
    settings.android_certificate_fingerprints = ["AA:BB"]

    response = await anonymous_client.get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
