from datetime import timedelta

import pytest

from setlight.events.models import EventStatus
from setlight.search.schemas import SearchResults
from setlight.search.service import archive_ended_events
from tests.responses import fetch_model


@pytest.fixture
def search(client):
    return lambda query, **params: fetch_model(client, "/search", SearchResults, q=query, **params)


@pytest.fixture
def search_dj_names(search):
    async def list_names(query, **params):
        return [dj.name for dj in (await search(query, **params)).djs]

    return list_names


async def test_results_are_grouped(search, factory):
    await factory.create_dj("Madra Vey")
    await factory.create_brand("Madhouse Nights")
    await factory.create_event("Nomadic")

    results = await search("mad")

    assert (
        results.djs[0].name,
        results.events[0].title,
        results.genres[0].name,
        results.brands[0].name,
    ) == ("Madra Vey", "Nomadic", "Madchester", "Madhouse Nights")


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("roza", ["Røza"]),
        ("luk", ["Łukasz"]),
        ("RUFUS", ["RÜFÜS"]),
        ("asap", ["A$AP Nova"]),
        ("no", ["A$AP Nova"]),
        ("!!", ["!!!"]),
        ("%%", []),
        ("__", []),
        ("(((\\", []),
    ],
)
async def test_query_ignores_case_and_accents_and_is_never_a_pattern(
    search_dj_names, factory, query, expected_names
):
    for name in ["Røza", "Łukasz", "RÜFÜS", "!!!", "A$AP Nova"]:
        await factory.create_dj(name)

    assert await search_dj_names(query) == expected_names


async def test_exact_precedes_prefix_precedes_substring(search_dj_names, factory):
    for name, follower_count in [("Nomad", 900), ("Maddox", 10), ("Madra", 50), ("Mad", 0)]:
        await factory.create_dj(name, follower_count=follower_count)

    assert await search_dj_names("mad") == ["Mad", "Madra", "Maddox", "Nomad"]


async def test_exact_match_is_kept_when_the_page_is_full(search_dj_names, factory):
    for name, follower_count in [("Maddox", 10), ("Madra", 50), ("Mad", 0)]:
        await factory.create_dj(name, follower_count=follower_count)

    assert await search_dj_names("mad", limit=2) == ["Mad", "Madra"]


async def test_alias_is_found(search_dj_names, factory):
    await factory.create_dj("Oku Lindqvist", aliases=["Tape Echo"])

    assert await search_dj_names("tape") == ["Oku Lindqvist"]


@pytest.mark.parametrize(
    "query", ["madra vei", "nadra vey", "madrra vey", "mdra vey", "mardra", "madar vey", "mxdr"]
)
async def test_one_typo_is_tolerated(search_dj_names, factory, query):
    await factory.create_dj("Madra Vey")

    assert await search_dj_names(query) == ["Madra Vey"]


async def test_two_typos_find_nothing(search_dj_names, factory):
    await factory.create_dj("Madra Vey")

    assert await search_dj_names("nadra vxy") == []


async def test_typo_in_a_genre_is_tolerated(search):
    assert (await search("tehcno")).genres[0].name == "Techno"


async def test_page_created_for_a_draft_is_not_found(search_dj_names, factory, user):
    await factory.create_dj("Madra Vey", draft_owner_id=user.id)

    assert await search_dj_names("madra") == []


async def test_draft_is_not_found(search, factory):
    await factory.create_event("Low Tide", status=EventStatus.DRAFT)

    assert (await search("low tide")).events == []


async def test_past_event_is_not_found(search, factory):
    await factory.create_event("Low Tide", starts_at=factory.now - timedelta(days=1))

    assert (await search("low tide")).events == []


async def test_archiving_keeps_an_event_that_is_in_progress(search, factory, context):
    await factory.create_event("Low Tide", starts_at=factory.now - timedelta(hours=1))

    await archive_ended_events(context)

    assert len((await search("low tide")).events) == 1


async def test_archived_event_is_found_again_after_it_is_postponed(search, factory, context):
    event = await factory.create_event("Low Tide", starts_at=factory.now - timedelta(days=1))
    await archive_ended_events(context)

    event.set_schedule(event.venue, factory.now, factory.now + timedelta(hours=6))
    await context.session.flush()

    assert len((await search("low tide")).events) == 1


async def test_single_character_is_refused(client):
    assert list((await client.get("/search?q=m")).json()["fieldErrors"]) == ["q"]


async def test_exact_brand_does_not_hide_a_dj_with_one_typo(search, factory):
    await factory.create_brand("Selva")
    await factory.create_brand("Selvi Nights")
    await factory.create_dj("Selvo")

    results = await search("selva")

    assert [item.name for item in results.brands + results.djs] == ["Selva", "Selvo"]
