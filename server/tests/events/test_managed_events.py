from datetime import timedelta

import pytest

from setlight.events.models import EventStatus, SlotState
from setlight.events.schemas import ManagedEventCard


@pytest.mark.parametrize(
    ("group", "expected_titles"),
    [("draft", ["Draft"]), ("upcoming", ["Tonight", "Cancelled"]), ("past", ["Last week"])],
)
async def test_group_lists_the_callers_events(client, user, factory, group, expected_titles):
    for title, day_offset, status in [
        ("Draft", 1, EventStatus.DRAFT),
        ("Tonight", 0, EventStatus.PUBLISHED),
        ("Cancelled", 2, EventStatus.CANCELLED),
        ("Last week", -7, EventStatus.PUBLISHED),
    ]:
        starts_at = factory.now + timedelta(days=day_offset)
        await factory.create_event(title, starts_at=starts_at, status=status, created_by=user.id)
        await factory.create_event("Another account’s", starts_at=starts_at, status=status)

    response = await client.get("/me/events", params={"group": group})

    assert [event["title"] for event in response.json()["items"]] == expected_titles


async def test_card_counts_saves_ticket_clicks_and_requests(client, user, factory, sign_in):
    event = await factory.create_event(created_by=user.id)
    await factory.create_slot(event, await factory.create_dj(), SlotState.REQUESTED)
    fan = await factory.create_user()
    await factory.create_save(fan, event)
    fan_client = await sign_in(fan)
    for _ in range(2):
        await fan_client.post(f"/events/{event.id}/ticket-clicks")

    (item,) = (await client.get("/me/events")).json()["items"]

    card = ManagedEventCard.model_validate(item)
    assert (card.save_count, card.ticket_click_count, card.request_count) == (1, 2, 1)


async def test_ticket_click_on_a_draft_is_refused(client, factory):
    draft = await factory.create_event(status=EventStatus.DRAFT)

    response = await client.post(f"/events/{draft.id}/ticket-clicks")

    assert response.status_code == 404
