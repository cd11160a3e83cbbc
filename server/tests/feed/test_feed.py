from datetime import timedelta

import pytest

from setlight.clips.models import ClipStatus
from setlight.events.models import EventStatus
from setlight.feed.schemas import FeedItem
from tests.responses import fetch_items


@pytest.fixture
def list_feed(client):
    return lambda **params: fetch_items(client, "/feed", FeedItem, **params)


@pytest.fixture
def create_followed_dj(factory, user):
    async def create():
        dj = await factory.create_dj()
        await factory.create_follow(user, dj)
        return dj

    return create


@pytest.fixture
async def dj(create_followed_dj):
    return await create_followed_dj()


@pytest.fixture
async def london_event(factory, dj):
    return await factory.create_event(
        venue=await factory.create_venue(city_name="London"), djs=[dj]
    )


async def test_feed_omits_djs_that_are_not_followed(list_feed, factory):
    await factory.create_clip(await factory.create_dj())

    assert await list_feed() == []


@pytest.mark.parametrize("status", [ClipStatus.PROCESSING, ClipStatus.FAILED, ClipStatus.REMOVED])
async def test_feed_omits_clips_that_are_not_live(list_feed, factory, dj, status):
    await factory.create_clip(dj, status=status)

    assert await list_feed() == []


async def test_clips_and_flyer_pages_sort_together_across_pages(
    list_feed, factory, dj, create_followed_dj
):
    old_clip = await factory.create_clip(dj, posted_at=factory.now - timedelta(days=3))
    new_clip = await factory.create_clip(dj, posted_at=factory.now - timedelta(days=1))
    event = await factory.create_event(
        djs=[await create_followed_dj()], published_at=factory.now - timedelta(days=2)
    )

    assert [item.id for item in await list_feed(limit=1)] == [new_clip.id, event.id, old_clip.id]


async def test_event_of_two_djs_without_clips_is_one_flyer_page(
    list_feed, factory, dj, create_followed_dj
):
    event = await factory.create_event(djs=[dj, await create_followed_dj()])

    assert [(item.clip, item.upcoming_event.id) for item in await list_feed()] == [(None, event.id)]


async def test_clip_names_its_source_event(list_feed, factory, dj):
    event = await factory.create_event("Null Signal", starts_at=factory.now - timedelta(days=9))
    await factory.create_clip(dj, event_id=event.id)

    [item] = await list_feed()

    assert item.clip.source_event.title == "Null Signal"


async def test_event_in_the_home_city_precedes_a_sooner_one_elsewhere(
    list_feed, factory, dj, london_event
):
    await factory.create_clip(dj)
    berlin_event = await factory.create_event(djs=[dj], starts_at=factory.now + timedelta(days=9))

    [item] = await list_feed()

    assert item.upcoming_event.id == berlin_event.id


async def test_selected_city_replaces_the_home_city(list_feed, factory, dj, london_event):
    await factory.create_event(djs=[dj], starts_at=factory.now + timedelta(hours=1))

    [item] = await list_feed(cityId=str(london_event.city_id))

    assert item.upcoming_event.id == london_event.id


async def test_event_elsewhere_is_shown_when_the_city_has_none(list_feed, london_event):
    [item] = await list_feed()

    assert item.upcoming_event.venue.city_name == "London"


async def test_cancelled_event_is_not_shown_under_a_clip(list_feed, factory, dj):
    await factory.create_clip(dj)
    await factory.create_event(djs=[dj], status=EventStatus.CANCELLED)

    [item] = await list_feed()

    assert item.upcoming_event is None


async def test_clips_of_a_dj_are_listed_without_a_follow(client, factory):
    dj = await factory.create_dj()
    clip = await factory.create_clip(dj)

    items = await fetch_items(client, f"/djs/{dj.id}/clips", FeedItem)

    assert [item.id for item in items] == [clip.id]
