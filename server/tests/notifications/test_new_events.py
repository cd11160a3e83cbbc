from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from setlight.core.task_queue import PendingTask
from setlight.events.models import EventStatus, SlotState
from setlight.notifications import fan_out
from setlight.notifications.models import Notification
from setlight.notifications.triggers import notify_event_published


async def test_follower_is_told_of_a_new_event(factory, user, followed_dj, run_trigger, read_inbox):
    await run_trigger(notify_event_published, await factory.create_event(djs=[followed_dj]))

    assert await read_inbox(user) == ["Madra Vey plays Hollow Frequencies on Fri 15 Jan."]


async def test_brand_follower_is_told_of_a_new_event(factory, user, run_trigger, read_inbox):
    brand = await factory.create_brand()
    await factory.create_follow(user, brand)

    await run_trigger(notify_event_published, await factory.create_event(brand_id=brand.id))

    assert await read_inbox(user) == ["Madhouse Nights announced Hollow Frequencies on Fri 15 Jan."]


async def test_braces_in_a_title_stay_text(factory, user, followed_dj, run_trigger, read_inbox):
    event = await factory.create_event("{name} {0.x}", djs=[followed_dj])

    await run_trigger(notify_event_published, event)

    assert await read_inbox(user) == ["Madra Vey plays {name} {0.x} on Fri 15 Jan."]


async def test_weekly_series_with_a_typo_fix_and_a_retry_gives_one_notification(
    factory, user, followed_dj, run_trigger, read_inbox, push_gateway
):
    brand = await factory.create_brand()
    await factory.create_follow(user, brand)
    series = {"series_id": uuid4(), "brand_id": brand.id, "created_by": brand.owner_id}
    events = [
        await factory.create_event(
            djs=[followed_dj], starts_at=factory.now + timedelta(weeks=week, hours=3), **series
        )
        for week in range(8)
    ]

    for event in reversed(events):
        await run_trigger(notify_event_published, event)
    await factory.update_row(events[0], title="Hollow Frequency")
    await run_trigger(notify_event_published, events[0])

    [text] = await read_inbox(user)
    assert text.endswith("Hollow Frequencies on 8 dates, from Fri 15 Jan.")
    assert len(push_gateway.get_messages(user.id)) == 1


async def test_lineup_addition_tells_the_added_djs_followers(
    factory, user, followed_dj, run_trigger, read_inbox
):
    event = await factory.create_event()
    await run_trigger(notify_event_published, event)
    await factory.create_slot(event, followed_dj)

    await run_trigger(notify_event_published, event)

    assert len(await read_inbox(user)) == 1


@pytest.mark.parametrize("status", [EventStatus.DRAFT, EventStatus.CANCELLED])
async def test_unpublished_event_is_not_announced(
    factory, user, followed_dj, run_trigger, read_inbox, status
):
    event = await factory.create_event(djs=[followed_dj], status=status)

    await run_trigger(notify_event_published, event)

    assert await read_inbox(user) == []


async def test_past_event_is_not_announced(factory, user, followed_dj, run_trigger, read_inbox):
    event = await factory.create_event(djs=[followed_dj], starts_at=factory.now - timedelta(days=1))

    await run_trigger(notify_event_published, event)

    assert await read_inbox(user) == []


async def test_event_in_another_city_is_not_announced(
    factory, user, followed_dj, run_trigger, read_inbox
):
    venue = await factory.create_venue(city_name="London")
    event = await factory.create_event(djs=[followed_dj], venue=venue)

    await run_trigger(notify_event_published, event)

    assert await read_inbox(user) == []


async def test_requested_slot_is_not_announced(factory, user, followed_dj, run_trigger, read_inbox):
    event = await factory.create_event()
    await factory.create_slot(event, followed_dj, SlotState.REQUESTED)

    await run_trigger(notify_event_published, event)

    assert await read_inbox(user) == []


async def test_blocked_promoters_event_is_not_announced(
    factory, user, followed_dj, run_trigger, read_inbox
):
    promoter = await factory.create_user()
    await factory.create_block(user, promoter)
    event = await factory.create_event(djs=[followed_dj], created_by=promoter.id)

    await run_trigger(notify_event_published, event)

    assert await read_inbox(user) == []


async def test_publishing_stores_only_one_task(context, factory, followed_dj):
    notify_event_published(context, await factory.create_event(djs=[followed_dj]))

    assert await context.session.scalar(select(func.count(PendingTask.id))) == 1
    assert await context.session.scalar(select(func.count(Notification.id))) == 0


async def test_fan_out_reaches_every_follower_across_batches(
    context, factory, run_trigger, monkeypatch
):
    monkeypatch.setattr(fan_out, "BATCH_SIZE", 2)
    dj = await factory.create_dj()
    followers = [await factory.create_user() for _ in range(5)]
    for follower in followers:
        await factory.create_follow(follower, dj)

    await run_trigger(notify_event_published, await factory.create_event(djs=[dj]))

    recipient_ids = await context.session.scalars(select(Notification.user_id))
    assert sorted(recipient_ids) == sorted(follower.id for follower in followers)
