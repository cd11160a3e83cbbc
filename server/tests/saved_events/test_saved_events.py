from datetime import timedelta

import pytest

from setlight.events.card import EventCard
from setlight.events.models import EventStatus
from setlight.follows.schemas import Library
from tests.responses import fetch_items, fetch_model


def post_save(client, event):
    return client.post("/saved", json={"eventId": str(event.id)})


async def test_saving_twice_stores_one_save(client, factory):
    event = await factory.create_event()

    await post_save(client, event)
    await post_save(client, event)

    assert (await fetch_model(client, "/me/library", Library)).saved_event_ids == [event.id]


async def test_unsaved_event_leaves_the_list(client, factory, user):
    event = await factory.create_event()
    await factory.create_save(user, event)

    await client.delete(f"/saved/{event.id}")

    assert await fetch_items(client, "/saved", EventCard) == []


async def test_draft_cannot_be_saved(client, factory):
    draft = await factory.create_event(status=EventStatus.DRAFT)

    assert (await post_save(client, draft)).status_code == 404


async def test_cancelled_event_stays_saved(client, factory, user):
    await factory.create_save(user, await factory.create_event(status=EventStatus.CANCELLED))

    [event] = await fetch_items(client, "/saved", EventCard)

    assert event.status is EventStatus.CANCELLED


@pytest.mark.parametrize(
    ("period", "expected_titles"), [("upcoming", ["0", "1", "2"]), ("past", ["-1", "-2"])]
)
async def test_period_lists_the_nearest_event_first(client, factory, user, period, expected_titles):
    for days in (2, -2, 0, 1, -1):
        event = await factory.create_event(str(days), starts_at=factory.now + timedelta(days=days))
        await factory.create_save(user, event)

    events = await fetch_items(client, "/saved", EventCard, period=period, limit=1)

    assert [event.title for event in events] == expected_titles
