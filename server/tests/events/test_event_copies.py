from datetime import timedelta
from uuid import uuid4

from tests.event_requests import build_slot_body, format_berlin_time, post_event


async def repeat_event(client, event, week_count):
    response = await client.post(f"/events/{event['id']}/repeats", json={"weekCount": week_count})
    return [
        (await client.get(f"/me/events/{event_id}")).json()
        for event_id in response.json()["createdEventIds"]
    ]


async def test_weekly_repeat_keeps_local_times_across_a_clock_change(client, factory, venue):
    slot = build_slot_body(await factory.create_dj(), "2027-03-27 01:00")
    event = await post_event(
        client, venue, start="2027-03-26 23:00", end="2027-03-27 06:00", lineup=[slot]
    )

    (repeat,) = await repeat_event(client, event, 1)

    instants = [repeat["startsAt"], repeat["lineup"][0]["setStart"], repeat["endsAt"]]
    assert [format_berlin_time(instant) for instant in instants] == [
        "2027-04-02 23:00",
        "2027-04-03 01:00",
        "2027-04-03 06:00",
    ]


async def test_repeated_set_in_the_skipped_hour_moves_forward(client, factory, venue):
    slot = build_slot_body(await factory.create_dj(), "2027-03-21 02:30")
    event = await post_event(
        client, venue, start="2027-03-20 23:00", end="2027-03-21 06:00", lineup=[slot]
    )

    (repeat,) = await repeat_event(client, event, 1)

    assert format_berlin_time(repeat["lineup"][0]["setStart"]) == "2027-03-28 03:30"


async def test_repeated_24_hour_event_stays_within_24_hours(client, venue):
    event = await post_event(client, venue, start="2027-10-23 23:00", end="2027-10-24 23:00")

    (repeat,) = await repeat_event(client, event, 1)

    assert format_berlin_time(repeat["endsAt"]) == "2027-10-31 22:00"


async def test_repeats_are_published_in_one_series(client, venue):
    event = await post_event(client, venue)

    repeats = await repeat_event(client, event, 3)

    assert [(item["status"], item["seriesId"]) for item in repeats] == [
        ("published", event["id"])
    ] * 3


async def test_repeating_again_adds_only_the_missing_weeks(client, venue):
    event = await post_event(client, venue)
    await repeat_event(client, event, 2)

    repeats = await repeat_event(client, event, 3)

    assert [repeat["nightDate"] for repeat in repeats] == ["2027-02-12"]


async def test_more_than_12_repeats_are_refused(client, venue):
    event = await post_event(client, venue)

    response = await client.post(f"/events/{event['id']}/repeats", json={"weekCount": 13})

    assert list(response.json()["fieldErrors"]) == ["weekCount"]


async def test_duplicate_of_a_past_event_is_a_draft_on_its_next_weekday(client, venue):
    event = await post_event(client, venue, start="2026-12-05 23:00", end="2026-12-06 06:00")

    duplicate = (await client.post(f"/events/{event['id']}/duplicates", json={})).json()

    assert (duplicate["status"], duplicate["nightDate"]) == ("draft", "2027-01-16")


async def test_retried_duplicate_creates_one_draft(client, user, factory):
    event = await factory.create_event(
        created_by=user.id, starts_at=factory.now + timedelta(days=1)
    )
    body = {"id": str(uuid4())}

    for _ in range(2):
        await client.post(f"/events/{event.id}/duplicates", json=body)

    drafts = (await client.get("/me/events", params={"group": "draft"})).json()["items"]
    assert [draft["id"] for draft in drafts] == [body["id"]]
