import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from setlight.accounts.models import User
from setlight.core.context import open_context
from setlight.events.models import EventStatus, SlotState
from setlight.imports.fetching.page_fetcher import PageResponse
from setlight.imports.models import LinkedSource
from setlight.imports.parsers import calendar as calendar_parser
from setlight.imports.source_sync import enqueue_periodic_syncs
from setlight.notifications.models import Notification
from setlight.saved_events.models import SavedEvent
from tests.imports.listings import build_calendar, build_entry, build_event_node, build_page

STARTS_AT = datetime(2027, 2, 5, 22, tzinfo=UTC)
CALENDAR = build_calendar(build_entry())


async def upload_file(driver, content):
    return await driver.client.post(
        "/linked-sources/files",
        params={"djId": str(driver.dj.id), "fileName": "tour.ics"},
        files={"file": ("tour.ics", content)},
    )


async def list_notified_user_ids(context):
    return (await context.session.scalars(select(Notification.user_id))).all()


async def test_sync_reports_its_result(driver):
    source = await driver.sync_content(CALENDAR)

    assert (source["state"], source["eventCount"], source["isSyncing"]) == ("ok", 1, False)


async def test_source_lists_its_events(driver):
    source = await driver.sync_content(build_page(build_event_node()))

    response = await driver.client.get(f"/linked-sources/{source['id']}/events?period=upcoming")

    assert [event["title"] for event in response.json()["items"]] == ["Low Orbit"]


async def test_event_without_the_dj_is_skipped_with_the_reason(driver):
    other_event = build_event_node(name="Other", performer="Røza", startDate="2027-02-12")

    source = await driver.sync_content(build_page([build_event_node(), other_event]))

    assert source["eventCount"] == 1
    assert source["skippedItems"] == [
        {"label": "Other, 12 Feb 2027", "reason": "It doesn’t name Madra Vey."}
    ]


async def test_reimport_updates_in_place_and_a_failure_removes_nothing(
    driver, list_events, factory, user, context
):
    async def sync_title(title):
        await driver.sync_content(build_calendar(build_entry(SUMMARY=title)), isOwnSchedule=True)

    await sync_title("A &#038; B")
    [first_version] = await list_events()
    await factory.create_save(user, first_version)
    await sync_title("A & B + guest")
    source = await driver.sync_content(status_code=500)

    [event] = await list_events()
    assert (first_version.title, event.title) == ("A & B", "A & B + guest")
    assert await context.session.scalar(select(SavedEvent.event_id)) == event.id
    assert (source["state"], source["eventCount"], event.lineup) == ("failing", 1, ["Madra Vey"])


async def test_three_djs_share_one_night_and_the_day_party_stays_apart(create_driver, list_events):
    day_party = build_entry(
        UID="day", SUMMARY="Garden", DTSTART="20270205T140000", DTEND="20270205T220000"
    )
    for name, entries in (("Røza", [day_party]), ("Łukasz", []), ("Nova", [])):
        calendar = build_calendar(build_entry(SUMMARY=f"{name} plays"), *entries)
        await (await create_driver(name)).sync_content(calendar, isOwnSchedule=True)

    lineups = [event.lineup for event in await list_events()]
    assert lineups == [["Røza"], ["Røza", "Łukasz", "Nova"]]


async def test_concurrent_syncs_create_one_event(create_driver, list_events):
    drivers = [await create_driver(name) for name in ("Røza", "Nova")]

    await asyncio.gather(*(item.sync_content(CALENDAR, isOwnSchedule=True) for item in drivers))

    assert [sorted(event.lineup) for event in await list_events()] == [["Nova", "Røza"]]


async def test_promoter_event_only_gains_a_request(driver, list_events, factory, user):
    await factory.create_event("Their title", starts_at=STARTS_AT, created_by=user.id)

    await driver.sync_content(build_page(build_event_node(performer=["Madra Vey", "Røza"])))

    [event] = await list_events()
    assert event.title == "Their title"
    assert [(slot.dj_id, slot.state) for slot in event.slots] == [
        (driver.dj.id, SlotState.REQUESTED)
    ]


async def test_linking_dj_is_attached_despite_a_namesake(driver, list_events, factory):
    await factory.create_dj("Madra Vey")

    await driver.sync_content(build_page(build_event_node()))

    assert [event.slots[0].dj_id for event in await list_events()] == [driver.dj.id]


async def test_own_schedule_excludes_an_event_with_other_performers(driver, list_events):
    await driver.sync_content(build_page(build_event_node(performer="Røza")), isOwnSchedule=True)

    assert await list_events() == []


async def test_declined_slot_is_not_added_again(driver, list_events):
    await driver.sync_content(CALENDAR)
    [event] = await list_events()
    await driver.client.post(f"/lineup-slots/{event.slots[0].id}/decline")

    await driver.sync_content(CALENDAR)

    assert [slot.state for slot in (await list_events())[0].slots] == [SlotState.DECLINED]


async def test_entry_deleted_from_a_calendar_deletes_its_event(driver, list_events, factory, user):
    await factory.create_follow(user, driver.dj)
    await driver.sync_content(CALENDAR)

    await driver.sync_content(build_calendar())

    assert await list_events() == []


async def test_series_past_the_cpu_budget_keeps_its_events(driver, list_events, monkeypatch):
    calendar = build_calendar(build_entry("RRULE:FREQ=WEEKLY;COUNT=2"))
    await driver.sync_content(calendar)
    monkeypatch.setattr(calendar_parser, "_MAX_EXPANSION_SECONDS", -1)

    await driver.sync_content(calendar)

    assert len(await list_events()) == 2


async def test_deleted_entry_keeps_a_saved_event_without_the_dj(driver, list_events, factory, user):
    await driver.sync_content(CALENDAR)
    await factory.create_save(user, (await list_events())[0])

    await driver.sync_content(build_calendar())

    assert [event.lineup for event in await list_events()] == [[]]


async def test_deleted_entry_keeps_a_past_event(driver, list_events):
    await driver.sync_content(build_calendar(build_entry(DTSTART="20261205T230000")))

    await driver.sync_content(build_calendar())

    assert [event.lineup for event in await list_events()] == [["Madra Vey"]]


async def test_turning_own_schedule_off_withdraws_the_unnamed_events(driver, list_events):
    calendar = build_calendar(build_entry(SUMMARY="Dentist", DTSTART="20261205T100000"))
    source = await driver.sync_content(calendar, isOwnSchedule=True)

    await driver.client.patch(f"/linked-sources/{source['id']}", json={"isOwnSchedule": False})
    await driver.run_pending_tasks()

    assert await list_events() == []


async def test_moved_entry_moves_its_event(driver, list_events):
    await driver.sync_content(CALENDAR)

    await driver.sync_content(build_calendar(build_entry(DTSTART="20270212T230000")))

    assert [event.starts_at for event in await list_events()] == [STARTS_AT + timedelta(weeks=1)]


async def test_reused_id_does_not_move_a_past_event(driver, list_events):
    await driver.sync_content(build_calendar(build_entry(DTSTART="20261205T230000")))

    await driver.sync_content(CALENDAR)

    assert [event.lineup for event in await list_events()] == [["Madra Vey"], ["Madra Vey"]]


async def test_cancellation_by_a_second_dj_removes_only_that_dj(driver, create_driver, list_events):
    await driver.sync_content(CALENDAR)
    second_driver = await create_driver("Røza")
    await second_driver.sync_content(CALENDAR, isOwnSchedule=True)

    cancelled_calendar = build_calendar(build_entry("STATUS:CANCELLED"))
    await second_driver.sync_content(cancelled_calendar, isOwnSchedule=True)

    [event] = await list_events()
    assert (event.status, event.lineup) == (EventStatus.PUBLISHED, ["Madra Vey"])


async def test_follower_is_notified_once_and_only_of_an_upcoming_gig(
    driver, factory, user, context
):
    await factory.create_follow(user, driver.dj)
    calendar = build_calendar(build_entry(), build_entry(UID="old", DTSTART="20261205T230000"))

    await driver.sync_content(calendar)
    await driver.sync_content(calendar)

    assert await list_notified_user_ids(context) == [user.id]


async def test_follower_is_notified_once_of_a_weekly_series(driver, factory, user, context):
    await factory.create_follow(user, driver.dj)

    await driver.sync_content(build_calendar(build_entry("RRULE:FREQ=WEEKLY;COUNT=8")))

    assert await list_notified_user_ids(context) == [user.id]


async def test_follower_is_notified_of_a_gig_that_was_first_listed_as_cancelled(
    driver, factory, user, context
):
    await factory.create_follow(user, driver.dj)
    await driver.sync_content(build_calendar(build_entry("STATUS:CANCELLED")))

    await driver.sync_content(CALENDAR)

    assert (await list_notified_user_ids(context)).count(user.id) == 1


async def test_fan_who_saved_a_gig_is_notified_of_its_cancellation(
    driver, list_events, factory, user, context
):
    await driver.sync_content(CALENDAR)
    await factory.create_save(user, (await list_events())[0])

    await driver.sync_content(build_calendar(build_entry("STATUS:CANCELLED")))

    assert user.id in await list_notified_user_ids(context)


async def test_periodic_sync_is_conditional(driver, resources, clock):
    await driver.sync_content(CALENDAR, headers={"etag": '"v1"'})
    driver.serve_content(status_code=304)
    clock.current_time += timedelta(hours=6)

    async with open_context(resources) as context:
        await enqueue_periodic_syncs(context)
    await driver.run_pending_tasks()

    source = await driver.get_source()
    assert driver.fetcher.requests[-1][1]["If-None-Match"] == '"v1"'
    assert datetime.fromisoformat(source["lastSyncAt"]) == clock.current_time
    assert (source["state"], source["eventCount"]) == ("ok", 1)


async def test_periodic_sync_skips_a_suspended_account(driver, factory, context, list_events):
    await driver.sync_content(build_calendar())
    driver.serve_content(CALENDAR)
    owner = await context.session.get(User, driver.dj.claimed_by)
    await factory.update_row(owner, suspended_at=factory.now)

    await enqueue_periodic_syncs(context)
    await context.commit()
    await driver.run_pending_tasks()

    assert await list_events() == []


async def test_source_of_a_removed_page_cannot_be_synced(driver, factory):
    source = await driver.sync_content(CALENDAR)
    await factory.update_row(driver.dj, removed_at=factory.now)

    response = await driver.client.post(f"/linked-sources/{source['id']}/sync")

    assert response.status_code == 404


@pytest.mark.parametrize(("content", "status_code"), [(b"", 403), (b"<p>Friday</p>", 200)])
async def test_unreadable_site_gets_the_alternatives(driver, content, status_code):
    source = await driver.sync_content(content, status_code)

    assert source["isUnsupported"]
    assert "upload an .ics file" in source["errorMessage"]


async def test_list_page_is_followed_to_its_own_host_only(driver):
    urls = ["https://gigs.example/e/1", "https://other.example/e/2"]
    driver.fetcher.responses_by_url[urls[0]] = PageResponse(200, build_page(build_event_node()))

    source = await driver.sync_content(
        build_page([{"@type": "ListItem", "url": url} for url in urls])
    )

    assert source["eventCount"] == 1
    assert urls[1] not in dict(driver.fetcher.requests)


async def test_uploaded_file_is_imported_and_then_deleted(driver, context):
    await upload_file(driver, CALENDAR)
    await driver.run_pending_tasks()

    assert (await driver.get_source())["eventCount"] == 1
    assert await context.session.scalar(select(LinkedSource.file_content)) is None


@pytest.mark.parametrize(
    ("content", "status_code", "expected_message"),
    [(b"hello", 422, "isn’t a calendar"), (CALENDAR.ljust(5 * 2**20 + 1), 413, "5 MB")],
    ids=["text", "oversized"],
)
async def test_unusable_file_is_refused(driver, content, status_code, expected_message):
    response = await upload_file(driver, content)

    assert response.status_code == status_code
    assert expected_message in response.json()["message"]


async def test_invalid_link_gets_a_field_error(driver):
    body = {"djId": str(driver.dj.id), "url": "my gigs"}

    response = await driver.client.post("/linked-sources", json=body)

    assert "web or calendar link" in response.json()["fieldErrors"]["url"]


async def test_eleventh_source_is_refused(driver):
    for index in range(11):
        body = {"djId": str(driver.dj.id), "url": f"gigs.example/{index}"}
        response = await driver.client.post("/linked-sources", json=body)

    assert "up to 10 sources" in response.json()["message"]


async def test_removing_a_source_keeps_its_gigs(driver, list_events):
    source = await driver.sync_content(CALENDAR)

    response = await driver.client.delete(f"/linked-sources/{source['id']}")

    assert response.status_code == 204
    assert [event.lineup for event in await list_events()] == [["Madra Vey"]]


async def test_another_account_cannot_access_a_source(driver, client):
    path = f"/linked-sources/{(await driver.sync_content(CALENDAR))['id']}"

    responses = [
        await client.get("/linked-sources", params={"djId": str(driver.dj.id)}),
        await client.post("/linked-sources", json={"djId": str(driver.dj.id), "url": driver.url}),
        await client.post(f"{path}/sync"),
        await client.patch(path, json={"isOwnSchedule": True}),
        await client.get(f"{path}/events?period=past"),
        await client.delete(path),
    ]

    assert [response.status_code for response in responses] == [403, 403, 404, 404, 404, 404]
