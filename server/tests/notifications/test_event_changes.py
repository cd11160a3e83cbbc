from datetime import UTC, datetime
from uuid import uuid4

import pytest

from setlight.events.models import EventStatus, SlotState
from setlight.notifications.changes import EventChange
from setlight.notifications.push_gateway import PushMessage, Topic
from setlight.notifications.triggers import notify_event_changed

CANCELLATION_TEXT = "Hollow Frequencies on Fri 15 Jan has been cancelled."


def enqueue_cancellation(context, event, change_id):
    context.task_queue.enqueue(
        "announce_event_change", event_id=event.id, change="cancelled", change_id=change_id
    )


async def test_cancellation_gives_one_row_push_and_email_even_when_the_task_is_retried(
    factory, user, saved_event, run_trigger, read_inbox, push_gateway, mailbox
):
    await factory.update_row(saved_event, status=EventStatus.CANCELLED)
    change_id = uuid4()

    await run_trigger(enqueue_cancellation, saved_event, change_id)
    await run_trigger(enqueue_cancellation, saved_event, change_id)

    assert await read_inbox(user) == [CANCELLATION_TEXT]
    [message] = push_gateway.get_messages(user.id)
    assert message.notification.body == CANCELLATION_TEXT
    [email] = mailbox.messages
    assert email["To"] == user.email
    assert CANCELLATION_TEXT in mailbox.get_last_text()


async def test_second_cancellation_after_a_reinstatement_is_reported(
    factory, user, saved_event, run_trigger, read_inbox
):
    for status, change in [
        (EventStatus.CANCELLED, EventChange.CANCELLED),
        (EventStatus.PUBLISHED, EventChange.REINSTATED),
        (EventStatus.CANCELLED, EventChange.CANCELLED),
    ]:
        await factory.update_row(saved_event, status=status)
        await run_trigger(notify_event_changed, saved_event, change)

    assert (await read_inbox(user)).count(CANCELLATION_TEXT) == 2


async def test_cancellation_undone_before_delivery_is_not_reported(
    user, saved_event, run_trigger, read_inbox
):
    await run_trigger(notify_event_changed, saved_event, EventChange.CANCELLED)

    assert await read_inbox(user) == []


async def test_move_gives_the_time_in_the_venues_zone(
    factory, user, run_trigger, read_inbox, mailbox
):
    venue = await factory.create_venue("Arch Nineteen", city_name="London")
    starts_at = datetime(2027, 1, 15, 23, 30, tzinfo=UTC)
    event = await factory.create_event("Quicksilver", venue=venue, starts_at=starts_at)
    await factory.create_save(user, event)

    await run_trigger(notify_event_changed, event, EventChange.MOVED)

    assert await read_inbox(user) == [
        "Quicksilver is now on Fri 15 Jan, 23:30–05:30, at Arch Nineteen."
    ]


async def test_repeated_set_time_edits_share_one_unread_notification(
    user, saved_event, run_trigger, read_inbox, push_gateway
):
    await run_trigger(notify_event_changed, saved_event, EventChange.SET_TIMES)
    await run_trigger(notify_event_changed, saved_event, EventChange.SET_TIMES)

    assert len(await read_inbox(user)) == 1
    assert push_gateway.get_messages(user.id)[-1] == PushMessage(topic=Topic.EVENTS)


async def test_set_time_edit_after_reading_is_reported(
    user, client, saved_event, run_trigger, read_inbox
):
    await run_trigger(notify_event_changed, saved_event, EventChange.SET_TIMES)
    await client.post("/notifications/read")

    await run_trigger(notify_event_changed, saved_event, EventChange.SET_TIMES)

    assert len(await read_inbox(user)) == 2


async def test_switched_off_type_only_invalidates(
    user, client, saved_event, run_trigger, read_inbox, push_gateway, mailbox
):
    await client.patch("/me/notification-settings", json={"savedEventChanges": False})

    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)

    assert await read_inbox(user) == []
    assert mailbox.messages == []
    assert push_gateway.get_messages(user.id) == [PushMessage(topic=Topic.EVENTS)]


@pytest.fixture
async def own_dj(factory, user):
    return await factory.create_dj(claimed_by=user.id)


async def test_cancellation_reaches_a_dj_on_the_lineup(
    factory, user, own_dj, run_trigger, read_inbox
):
    event = await factory.create_event(status=EventStatus.CANCELLED)
    await factory.create_slot(event, own_dj)

    await run_trigger(notify_event_changed, event, EventChange.CANCELLED)

    assert await read_inbox(user) == [CANCELLATION_TEXT]


async def test_dj_who_saved_their_event_is_notified_once(
    factory, user, own_dj, saved_event, run_trigger, read_inbox, mailbox
):
    await factory.create_slot(saved_event, own_dj)

    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)

    assert len(await read_inbox(user)) == 1
    assert len(mailbox.messages) == 1


async def test_dj_with_an_open_request_is_not_notified(
    factory, user, own_dj, run_trigger, read_inbox
):
    event = await factory.create_event()
    await factory.create_slot(event, own_dj, state=SlotState.REQUESTED)

    await run_trigger(notify_event_changed, event, EventChange.MOVED)

    assert await read_inbox(user) == []


async def test_dj_who_owns_the_event_is_not_notified(
    factory, user, own_dj, run_trigger, read_inbox
):
    event = await factory.create_event(created_by=user.id)
    await factory.create_slot(event, own_dj)

    await run_trigger(notify_event_changed, event, EventChange.MOVED)

    assert await read_inbox(user) == []


async def test_dj_who_blocks_the_promoter_is_not_notified(
    factory, user, own_dj, run_trigger, read_inbox
):
    promoter = await factory.create_user()
    await factory.create_block(user, promoter)
    event = await factory.create_event(created_by=promoter.id)
    await factory.create_slot(event, own_dj)

    await run_trigger(notify_event_changed, event, EventChange.MOVED)

    assert await read_inbox(user) == []
