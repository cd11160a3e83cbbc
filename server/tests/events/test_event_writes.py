from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from setlight.djs.models import Dj
from setlight.events.models import Event, EventStatus
from setlight.events.schemas import ManagedEvent
from setlight.media.models import MediaKind
from tests.event_requests import (
    build_event_body,
    build_slot_body,
    format_berlin_time,
    get_berlin_instant,
    list_lineup_names,
    post_event,
)
from tests.factories import get_genre_ids


async def count_rows(context, model):
    return await context.session.scalar(select(func.count()).select_from(model))


async def test_created_event_has_every_field(client, user, factory, venue):
    brand = await factory.create_brand(owner=user)
    flyer = await factory.create_media(owner_id=user.id)
    fields = {
        "brandId": str(brand.id),
        "flyerMediaId": str(flyer.id),
        "genreIds": [str(genre_id) for genre_id in get_genre_ids("Techno")],
        "ticketUrl": "https://tickets.example.com/basement",
        "description": "No photos.",
        "priceText": "€15",
        "minimumAge": 21,
    }

    event = await post_event(client, venue, lineup=[{"name": "Pia Halden"}], **fields)

    assert ManagedEvent.model_validate(event).status is EventStatus.PUBLISHED
    assert fields.items() <= event.items()


async def test_retried_submit_creates_one_event(client, context, venue):
    fields = {"id": str(uuid4()), "lineup": [{"name": "Pia Halden"}]}

    first, second = [await post_event(client, venue, **fields) for _ in range(2)]

    assert first == second
    assert (await count_rows(context, Event), await count_rows(context, Dj)) == (1, 1)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"venueId": str(uuid4())}, "venueId"),
        ({"end": "2027-01-22 23:00"}, "endsAt"),
        ({"end": "2027-01-23 23:01"}, "endsAt"),
        ({"start": "2027-10-30 23:00", "end": "2027-10-31 23:00"}, "endsAt"),
        ({"startsAt": "2027-01-22T23:00:00"}, "startsAt"),
        ({"ticketUrl": "http://tickets.example.com"}, "ticketUrl"),
        ({"genreIds": [str(uuid4())]}, "genreIds"),
        ({"status": "cancelled"}, "status"),
        ({"lineup": [{"name": "Pia"}, {"djId": str(uuid4())}]}, "lineup.1.djId"),
        ({"lineup": [{"name": "Pia", "setStart": "2027-01-23T05:00:00Z"}]}, "lineup.0.setStart"),
        ({"lineup": [{"name": "Pia", "setEnd": "2027-01-23T01:00:00Z"}]}, "lineup.0.setEnd"),
        ({"lineup": [{"name": "Pia"}] * 201}, "lineup"),
    ],
)
async def test_invalid_field_is_named_and_nothing_is_stored(
    client, context, venue, fields, expected_field
):
    response = await client.post("/events", json=build_event_body(venue, **fields))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_field])
    assert (await count_rows(context, Event), await count_rows(context, Dj)) == (0, 0)


async def test_event_of_exactly_24_hours_is_accepted(client, venue):
    event = await post_event(client, venue, end="2027-01-23 23:00")

    assert format_berlin_time(event["endsAt"]) == "2027-01-23 23:00"


async def test_night_of_the_autumn_clock_change_lasts_an_hour_longer(client, venue):
    body = await post_event(client, venue, start="2027-10-30 23:00", end="2027-10-31 06:00")

    event = ManagedEvent.model_validate(body)
    assert event.ends_at - event.starts_at == timedelta(hours=8)


async def test_patch_keeps_omitted_fields_and_clears_null_ones(client, venue):
    event = await post_event(client, venue, priceText="€15", ticketUrl="https://example.com/a")

    response = await client.patch(f"/events/{event['id']}", json={"ticketUrl": None})

    assert response.json() == event | {"ticketUrl": None}


@pytest.mark.parametrize(
    ("status", "next_status", "expected_status_code"),
    [
        ("draft", "published", 200),
        ("published", "cancelled", 200),
        ("cancelled", "published", 200),
        ("draft", "cancelled", 422),
        ("published", "draft", 422),
        ("cancelled", "draft", 422),
    ],
)
async def test_only_the_next_status_is_accepted(
    client, user, factory, status, next_status, expected_status_code
):
    event = await factory.create_event(created_by=user.id, status=EventStatus(status))

    response = await client.patch(f"/events/{event.id}", json={"status": next_status})

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("status", "expected_status_code"), [("draft", 204), ("published", 409)])
async def test_only_a_draft_can_be_deleted(client, venue, status, expected_status_code):
    event = await post_event(client, venue, status=status)

    response = await client.delete(f"/events/{event['id']}")

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(
    ("changes", "expected_sequence"),
    [({"status": "cancelled"}, 1), ({"title": "Attic Hours"}, 1), ({"priceText": "€9"}, 0)],
)
async def test_sequence_is_incremented_when_the_calendar_entry_changes(
    client, user, factory, changes, expected_sequence
):
    event = await factory.create_event(created_by=user.id)

    await client.patch(f"/events/{event.id}", json=changes)

    assert (await factory.reload_row(event)).sequence == expected_sequence


async def test_sets_are_ordered_by_time_across_midnight(client, venue):
    lineup = [
        {"name": name, "setStart": get_berlin_instant(local_start)}
        for name, local_start in [
            ("Second", "2027-01-23 01:00"),
            ("First", "2027-01-22 23:00"),
            ("Third", "2027-01-23 03:00"),
        ]
    ]

    event = await post_event(client, venue, lineup=lineup)

    assert list_lineup_names(event) == ["First", "Second", "Third"]


async def test_set_times_move_with_the_event_across_a_clock_change(client, factory, venue):
    slot = build_slot_body(await factory.create_dj(), "2027-01-23 04:00")
    event = await post_event(client, venue, lineup=[slot])

    response = await client.patch(
        f"/events/{event['id']}",
        json=build_event_body(venue, start="2027-03-27 23:00", end="2027-03-28 06:00"),
    )

    assert format_berlin_time(response.json()["lineup"][0]["setStart"]) == "2027-03-28 04:00"


async def test_set_that_moves_into_the_skipped_hour_never_ends_before_it_starts(client, venue):
    slot = {"name": "Pia", "setStart": "2027-01-23T02:30+01:00", "setEnd": "2027-01-23T03:15+01:00"}
    event = await post_event(client, venue, lineup=[slot])

    response = await client.patch(
        f"/events/{event['id']}",
        json=build_event_body(venue, start="2027-03-27 23:00", end="2027-03-28 06:00"),
    )

    assert response.json()["lineup"][0]["setEnd"] is None


async def test_new_end_keeps_a_set_in_the_repeated_hour(client, venue):
    slot = {"name": "Pia", "setStart": "2027-10-31T02:30+01:00"}
    event = await post_event(
        client, venue, start="2027-10-30 23:00", end="2027-10-31 06:00", lineup=[slot]
    )

    response = await client.patch(
        f"/events/{event['id']}", json={"endsAt": get_berlin_instant("2027-10-31 08:00")}
    )

    assert response.json()["lineup"] == event["lineup"]


async def test_end_before_a_set_is_refused(client, factory, venue):
    slot = build_slot_body(await factory.create_dj(), "2027-01-23 04:00")
    event = await post_event(client, venue, lineup=[slot])

    response = await client.patch(
        f"/events/{event['id']}", json={"endsAt": get_berlin_instant("2027-01-23 03:00")}
    )

    assert list(response.json()["fieldErrors"]) == ["endsAt"]


async def test_own_gig_has_the_dj_on_its_lineup(client, user, factory, venue):
    await factory.create_dj("Selva Marr", claimed_by=user.id)

    event = await post_event(client, venue, source="dj")

    assert (event["source"], list_lineup_names(event)) == ("dj", ["Selva Marr"])


async def test_own_gig_needs_a_dj_page(client, venue):
    response = await client.post("/events", json=build_event_body(venue, source="dj"))

    assert response.status_code == 403


@pytest.mark.parametrize("path", ["/events/{id}", "/me/events/{id}"])
async def test_another_account_cannot_read_a_draft(client, factory, path):
    owner = await factory.create_user()
    draft = await factory.create_event(created_by=owner.id, status=EventStatus.DRAFT)

    response = await client.get(path.format(id=draft.id))

    assert response.status_code == 404


@pytest.mark.parametrize(("status", "expected_status_code"), [("draft", 404), ("published", 403)])
async def test_another_account_cannot_change_an_event(
    client, factory, venue, status, expected_status_code
):
    owner = await factory.create_user()
    event = await factory.create_event(created_by=owner.id, status=EventStatus(status))
    path = f"/events/{event.id}"

    responses = [
        await client.patch(path, json={"title": "Taken"}),
        await client.patch(path, json={"lineup": []}),
        await client.delete(path),
        await client.post(f"{path}/duplicates", json={}),
        await client.post(f"{path}/repeats", json={"weekCount": 1}),
        await client.post("/events", json=build_event_body(venue, id=str(event.id))),
    ]

    assert {response.status_code for response in responses} == {expected_status_code}


async def test_another_accounts_brand_cannot_be_attached(client, factory, venue):
    brand = await factory.create_brand()

    response = await client.post("/events", json=build_event_body(venue, brandId=str(brand.id)))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (403, ["brandId"])


@pytest.mark.parametrize(("kind", "is_own"), [(MediaKind.FLYER, False), (MediaKind.EVIDENCE, True)])
async def test_flyer_must_be_the_callers_flyer_upload(client, user, factory, kind, is_own):
    event = await factory.create_event(created_by=user.id)
    owner = user if is_own else await factory.create_user()
    media = await factory.create_media(kind, owner_id=owner.id)

    response = await client.patch(f"/events/{event.id}", json={"flyerMediaId": str(media.id)})

    assert list(response.json()["fieldErrors"]) == ["flyerMediaId"]
