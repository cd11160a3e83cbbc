"""Which writes cause which notifications, from the request to the inbox."""

import pytest

from setlight.events.models import SlotState
from tests.event_requests import build_slot_body, get_berlin_instant, post_event


@pytest.fixture
async def recipient(factory):
    return await factory.create_user()


@pytest.fixture
def list_notification_kinds(recipient, sign_in, run_pending_tasks, mailbox):
    async def list_kinds():
        await run_pending_tasks()
        response = await (await sign_in(recipient)).get("/notifications")
        return [notification["kind"] for notification in response.json()["items"]]

    return list_kinds


async def test_weekly_series_and_a_typo_fix_notify_a_follower_once(
    client, factory, venue, recipient, list_notification_kinds
):
    dj = await factory.create_dj()
    await factory.create_follow(recipient, dj)
    event = await post_event(client, venue, lineup=[build_slot_body(dj)])
    await list_notification_kinds()

    await client.post(f"/events/{event['id']}/repeats", json={"weekCount": 7})
    await client.patch(f"/events/{event['id']}", json={"title": "Basement Hours II"})

    assert len(await list_notification_kinds()) == 1


async def test_dj_is_notified_of_a_slot_when_the_draft_is_published(
    client, factory, venue, recipient, list_notification_kinds
):
    dj = await factory.create_dj(claimed_by=recipient.id)
    draft = await post_event(client, venue, status="draft", lineup=[build_slot_body(dj)])
    kinds_before = await list_notification_kinds()

    await client.patch(f"/events/{draft['id']}", json={"status": "published"})

    assert (kinds_before, await list_notification_kinds()) == ([], ["slot_added"])


async def test_dj_whose_request_the_new_lineup_includes_is_notified_of_the_confirmation(
    client, user, factory, recipient, list_notification_kinds
):
    event = await factory.create_event(created_by=user.id)
    dj = await factory.create_dj(claimed_by=recipient.id)
    await factory.create_slot(event, dj, SlotState.REQUESTED)

    await client.patch(f"/events/{event.id}", json={"lineup": [build_slot_body(dj)]})

    assert await list_notification_kinds() == ["slot_confirmed"]


@pytest.mark.parametrize(
    ("changes", "expected_kinds"),
    [
        ({"status": "cancelled"}, ["event_cancelled"]),
        ({"endsAt": get_berlin_instant("2027-01-16 07:00")}, ["event_moved"]),
        (
            {"lineup": [{"name": "Pia", "setStart": get_berlin_instant("2027-01-16 01:00")}]},
            ["set_times_changed"],
        ),
        ({"title": "Hollow Frequencies II"}, []),
    ],
)
async def test_edit_notifies_a_fan_who_saved_the_event(
    client, user, factory, recipient, list_notification_kinds, changes, expected_kinds
):
    event = await factory.create_event(created_by=user.id)
    await factory.create_save(recipient, event)

    await client.patch(f"/events/{event.id}", json=changes)

    assert await list_notification_kinds() == expected_kinds
