"""The cost of a write does not grow with the number of slots."""

from contextlib import contextmanager

import pytest
from sqlalchemy import event as sqlalchemy_event
from sqlalchemy import func, select

from setlight.core.task_queue import PendingTask
from setlight.lineups.schemas import MAX_SLOT_COUNT
from setlight.notifications.models import Notification
from tests.event_requests import build_event_body, build_slot_body, post_event

MAX_STATEMENT_COUNT = 15
UNLISTED_LINEUP = [{"name": f"DJ {index}"} for index in range(MAX_SLOT_COUNT)]


@contextmanager
def record_statements(resources):
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    listener = (resources.engine.sync_engine, "before_cursor_execute", append_statement)
    sqlalchemy_event.listen(*listener, named=True)
    try:
        yield statements
    finally:
        sqlalchemy_event.remove(*listener)


@pytest.fixture
async def venue(factory):
    return await factory.create_venue()


@pytest.fixture
async def claimed_djs(factory):
    owners = [await factory.create_user() for _ in range(5)]
    return [await factory.create_dj(claimed_by=owner.id) for owner in owners]


async def test_unlisted_djs_are_created_in_a_batch(client, resources, venue):
    with record_statements(resources) as statements:
        await post_event(client, venue, lineup=UNLISTED_LINEUP)

    assert 0 < len(statements) <= MAX_STATEMENT_COUNT


async def test_edited_slots_are_updated_in_a_batch(client, resources, venue):
    event = await post_event(client, venue, lineup=UNLISTED_LINEUP)
    lineup = [
        {"djId": slot["djId"], "room": "Hall" if index % 2 else None}
        for index, slot in enumerate(reversed(event["lineup"]))
    ]

    with record_statements(resources) as statements:
        (await client.patch(f"/events/{event['id']}", json={"lineup": lineup})).raise_for_status()

    assert 0 < len(statements) <= MAX_STATEMENT_COUNT


async def test_publishing_stores_one_task_for_the_djs_and_one_for_their_followers(
    client, context, venue, claimed_djs
):
    await post_event(client, venue, lineup=[build_slot_body(dj) for dj in claimed_djs])

    assert await context.session.scalar(select(func.count(PendingTask.id))) == 2


async def test_every_added_dj_is_notified(client, context, venue, claimed_djs, run_pending_tasks):
    await post_event(client, venue, lineup=[build_slot_body(dj) for dj in claimed_djs])

    await run_pending_tasks()

    notified_user_ids = await context.session.scalars(select(Notification.user_id))
    assert set(notified_user_ids) == {dj.claimed_by for dj in claimed_djs}


async def test_each_unlisted_dj_counts_against_the_rate_limit(client, venue):
    await post_event(client, venue, lineup=UNLISTED_LINEUP)

    response = await client.post("/events", json=build_event_body(venue, lineup=UNLISTED_LINEUP))

    assert response.status_code == 429


async def test_refused_lineup_does_not_count_against_the_rate_limit(client, venue):
    invalid_lineup = [*UNLISTED_LINEUP[1:], {"name": "Pia", "setStart": "2027-01-01T00:00Z"}]
    await client.post("/events", json=build_event_body(venue, lineup=invalid_lineup))

    response = await client.post("/events", json=build_event_body(venue, lineup=UNLISTED_LINEUP))

    assert response.status_code == 201
