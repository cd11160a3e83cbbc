from datetime import timedelta
from uuid import uuid4

import pytest

from setlight.djs.models import DjRedirect
from setlight.djs.read_schemas import DjProfile, DjStatus
from setlight.events.card import EventCard
from setlight.events.models import EventStatus, SlotState
from tests.responses import fetch_items, fetch_model


@pytest.fixture
async def dj(factory):
    return await factory.create_dj()


@pytest.fixture
def list_events(client, dj):
    return lambda **params: fetch_items(client, f"/djs/{dj.id}/events", EventCard, **params)


async def test_owner_sees_the_page_as_their_own(client, factory, user):
    dj = await factory.create_dj(claimed_by=user.id)

    profile = await fetch_model(client, f"/djs/{dj.id}", DjProfile)

    assert (profile.status, profile.is_owner) == (DjStatus.CLAIMED, True)


async def test_id_of_a_merged_page_opens_the_kept_page(client, factory, dj):
    redirect = await factory.insert_row(DjRedirect(merged_dj_id=uuid4(), dj_id=dj.id))

    assert (await fetch_model(client, f"/djs/{redirect.merged_dj_id}", DjProfile)).id == dj.id


async def test_page_created_for_another_accounts_draft_is_not_found(client, factory):
    dj = await factory.create_dj(draft_owner_id=(await factory.create_user()).id)

    assert (await client.get(f"/djs/{dj.id}")).status_code == 404


async def test_upcoming_event_count_ignores_past_events(client, factory, dj):
    await factory.create_event(djs=[dj])
    await factory.create_event(djs=[dj], starts_at=factory.now - timedelta(days=2))

    assert (await fetch_model(client, f"/djs/{dj.id}", DjProfile)).upcoming_event_count == 1


async def test_past_events_are_paged_latest_first(list_events, factory, dj):
    for days in (-3, -1, 1, -2):
        starts_at = factory.now + timedelta(days=days)
        await factory.create_event(str(days), djs=[dj], starts_at=starts_at)

    assert [event.title for event in await list_events(period="past", limit=2)] == [
        "-1",
        "-2",
        "-3",
    ]


async def test_event_with_two_sets_is_listed_once(list_events, factory, dj):
    await factory.create_event(djs=[dj, dj])

    assert len(await list_events()) == 1


async def test_drafts_are_not_listed(list_events, factory, dj):
    await factory.create_event(djs=[dj], status=EventStatus.DRAFT)

    assert await list_events() == []


async def test_requested_slots_are_not_listed(list_events, factory, dj):
    await factory.create_slot(await factory.create_event(), dj, SlotState.REQUESTED)

    assert await list_events() == []


async def test_moved_event_moves_on_the_profile(list_events, factory, dj):
    event = await factory.create_event(djs=[dj], starts_at=factory.now - timedelta(days=2))

    await factory.update_row(event, starts_at=factory.now, ends_at=factory.now + timedelta(hours=6))

    assert len(await list_events()) == 1
