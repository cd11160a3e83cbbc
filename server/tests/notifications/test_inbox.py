from datetime import timedelta

import pytest

from setlight.core.context import open_context
from setlight.notifications.inbox import RETENTION_PERIOD, delete_expired_notifications
from setlight.notifications.schemas import InboxItem
from setlight.notifications.triggers import notify_event_published
from tests.responses import fetch_items


@pytest.fixture
async def events(factory, followed_dj, run_trigger, clock):
    """Three events, announced to `user` a minute apart."""
    events = [await factory.create_event(title, djs=[followed_dj]) for title in "ABC"]
    for event in events:
        clock.current_time += timedelta(minutes=1)
        await run_trigger(notify_event_published, event)
    return events


async def fetch_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["count"]


async def test_inbox_pages_newest_first(client, events):
    items = await fetch_items(client, "/notifications", InboxItem, limit=2)

    assert [item.event.title for item in items] == ["C", "B", "A"]


async def test_marking_one_read_leaves_the_others_unread(client, events):
    [newest, *_] = await fetch_items(client, "/notifications", InboxItem)

    await client.post(f"/notifications/{newest.id}/read")

    items = await fetch_items(client, "/notifications", InboxItem)
    assert [item.is_read for item in items] == [True, False, False]
    assert await fetch_unread_count(client) == 2


async def test_marking_all_read_clears_the_count(client, events):
    await client.post("/notifications/read")

    assert await fetch_unread_count(client) == 0


async def test_another_user_can_neither_see_nor_mark_a_notification(
    factory, sign_in, client, events
):
    other_client = await sign_in(await factory.create_user())
    [newest, *_] = await fetch_items(client, "/notifications", InboxItem)

    await other_client.post(f"/notifications/{newest.id}/read")

    assert await fetch_items(other_client, "/notifications", InboxItem) == []
    assert await fetch_unread_count(client) == 3


async def test_removed_event_leaves_the_inbox_and_the_count(factory, client, events):
    await factory.update_row(events[1], removed_at=factory.now)

    items = await fetch_items(client, "/notifications", InboxItem)

    assert [item.event.title for item in items] == ["C", "A"]
    assert await fetch_unread_count(client) == 2


async def test_only_expired_notifications_are_deleted(resources, clock, user, events, sign_in):
    clock.current_time += RETENTION_PERIOD - timedelta(seconds=30)
    async with open_context(resources) as context:
        await delete_expired_notifications(context)
    clock.current_time -= RETENTION_PERIOD

    items = await fetch_items(await sign_in(user), "/notifications", InboxItem)

    assert [item.event.title for item in items] == ["C"]


async def test_settings_update_changes_only_the_given_switch(client):
    await client.patch("/me/notification-settings", json={"newEvents": False})

    settings = (await client.get("/me/notification-settings")).json()

    assert [name for name, is_on in settings.items() if not is_on] == ["newEvents"]
