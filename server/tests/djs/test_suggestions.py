import pytest

from setlight.djs.read_schemas import DjSuggestions
from setlight.djs.summary import DjSummary
from tests.factories import get_genre_ids
from tests.responses import fetch_items, fetch_model


@pytest.fixture
async def popular_dj(factory):
    return await factory.create_dj("Popular", follower_count=900)


@pytest.fixture
def list_names(client, popular_dj):
    async def list_suggested_names(**params):
        suggestions = await fetch_model(client, "/djs/suggestions", DjSuggestions, **params)
        return [dj.name for dj in suggestions.items]

    return list_suggested_names


async def test_more_shared_genres_rank_first(list_names, factory, user):
    await factory.update_row(user, genre_ids=get_genre_ids("Techno", "Acid"))
    await factory.create_dj("One", genre_ids=get_genre_ids("Acid", "Disco"), follower_count=5)
    await factory.create_dj("Two", genre_ids=get_genre_ids("Techno", "Acid"))

    assert await list_names() == ["Two", "One", "Popular"]


async def test_dj_on_a_saved_event_outranks_followers(list_names, factory, user):
    event = await factory.create_event(djs=[await factory.create_dj("Saved")])
    await factory.create_save(user, event)

    assert await list_names() == ["Saved", "Popular"]


async def test_dj_on_a_lineup_with_a_followed_dj_outranks_followers(list_names, factory, user):
    followed_dj = await factory.create_dj("Followed")
    await factory.create_follow(user, followed_dj)
    await factory.create_event(djs=[followed_dj, await factory.create_dj("Related")])

    assert await list_names() == ["Related", "Popular"]


async def test_dj_with_a_clip_outranks_followers(list_names, factory):
    await factory.create_clip(await factory.create_dj("With clip"))

    assert await list_names() == ["With clip", "Popular"]


async def test_followed_djs_are_included_on_request(list_names, factory, user, popular_dj):
    await factory.create_follow(user, popular_dj)

    assert await list_names(includeFollowed=True) == ["Popular"]


async def test_total_count_covers_the_requested_genres(client, factory, popular_dj):
    [genre_id] = get_genre_ids("Acid")
    await factory.create_dj(genre_ids=[genre_id])

    suggestions = await fetch_model(client, "/djs/suggestions", DjSuggestions, genreIds=genre_id)

    assert suggestions.total_count == 1


async def test_similar_djs_share_a_genre_or_a_lineup(client, factory, popular_dj):
    dj = await factory.create_dj(genre_ids=get_genre_ids("Acid"))
    await factory.create_dj("Same genre", genre_ids=get_genre_ids("Acid"))
    await factory.create_event(djs=[dj, await factory.create_dj("Same lineup")])

    similar_djs = await fetch_items(client, f"/djs/{dj.id}/similar", DjSummary)

    assert [similar_dj.name for similar_dj in similar_djs] == ["Same genre", "Same lineup"]
