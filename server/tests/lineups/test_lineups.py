import pytest

from setlight.djs.models import DjRedirect
from setlight.events.models import EventStatus, SlotState
from setlight.lineups.schemas import DjSlot
from tests.event_requests import build_slot_body, list_lineup_names, post_event


@pytest.fixture
async def event(factory, user):
    return await factory.create_event(created_by=user.id)


@pytest.fixture
async def dj_user(factory):
    return await factory.create_user()


@pytest.fixture
async def dj(factory, dj_user):
    return await factory.create_dj("Kaito Brandt", claimed_by=dj_user.id)


@pytest.fixture
async def dj_client(sign_in, dj_user, dj):
    return await sign_in(dj_user)


async def get_slot_states(client, event):
    slots = (await client.get(f"/me/events/{event.id}")).json()["slots"]
    return sorted((slot["dj"]["name"], slot["state"]) for slot in slots)


async def search_dj_names(client, query):
    return [dj["name"] for dj in (await client.get("/djs", params={"q": query})).json()["items"]]


async def send_request(dj_client, event):
    return await dj_client.post("/lineup-requests", json={"eventId": str(event.id)})


async def test_replacing_the_lineup_keeps_requests(client, factory, event, dj):
    await factory.create_slot(event, dj, SlotState.REQUESTED)
    await factory.create_slot(event, await factory.create_dj("Dropped"))

    await client.patch(f"/events/{event.id}", json={"lineup": [{"name": "Pia Halden"}]})

    assert await get_slot_states(client, event) == [
        ("Kaito Brandt", "requested"),
        ("Pia Halden", "confirmed"),
    ]


async def test_adding_a_requesting_dj_confirms_the_request(client, factory, event, dj):
    await factory.create_slot(event, dj, SlotState.REQUESTED)

    await client.patch(f"/events/{event.id}", json={"lineup": [build_slot_body(dj)]})

    assert await get_slot_states(client, event) == [("Kaito Brandt", "confirmed")]


async def test_id_of_a_merged_page_adds_the_kept_page(client, factory, event, dj):
    await factory.insert_row(DjRedirect(merged_dj_id=event.id, dj_id=dj.id))

    response = await client.patch(f"/events/{event.id}", json={"lineup": [{"djId": str(event.id)}]})

    assert list_lineup_names(response.json()) == ["Kaito Brandt"]


async def test_unlisted_dj_with_two_sets_gets_one_page(client, event):
    lineup = [{"name": "Pia Halden"}, {"name": "PIA HALDEN"}]

    response = await client.patch(f"/events/{event.id}", json={"lineup": lineup})

    assert list_lineup_names(response.json()) == ["Pia Halden", "Pia Halden"]


async def test_retried_edit_creates_one_page_for_an_unlisted_dj(client, event):
    for _ in range(2):
        await client.patch(f"/events/{event.id}", json={"lineup": [{"name": "Pia Halden"}]})

    assert await search_dj_names(client, "pia") == ["Pia Halden"]


async def test_page_created_for_a_draft_is_hidden_until_publication(client, dj_client, factory):
    venue = await factory.create_venue()
    draft = await post_event(client, venue, status="draft", lineup=[{"name": "Pia Halden"}])
    names_before = await search_dj_names(dj_client, "pia")

    await client.patch(f"/events/{draft['id']}", json={"status": "published"})

    assert (names_before, await search_dj_names(dj_client, "pia")) == ([], ["Pia Halden"])


async def test_deleting_a_draft_deletes_the_pages_created_for_it(client, factory):
    venue = await factory.create_venue()
    draft = await post_event(client, venue, status="draft", lineup=[{"name": "Pia Halden"}])

    await client.delete(f"/events/{draft['id']}")

    assert await search_dj_names(client, "pia") == []


async def test_page_of_another_accounts_draft_cannot_be_added(client, factory, event, dj_user):
    hidden_dj = await factory.create_dj(draft_owner_id=dj_user.id)

    response = await client.patch(
        f"/events/{event.id}", json={"lineup": [build_slot_body(hidden_dj)]}
    )

    assert list(response.json()["fieldErrors"]) == ["lineup.0.djId"]


async def test_repeated_request_leaves_one_open_request(client, dj_client, event):
    for _ in range(2):
        await send_request(dj_client, event)

    assert await get_slot_states(client, event) == [("Kaito Brandt", "requested")]


async def test_request_to_an_event_without_owner_is_confirmed(dj_client, factory):
    response = await send_request(dj_client, await factory.create_event())

    assert response.json()["state"] == "confirmed"


@pytest.mark.parametrize(("status", "expected_status_code"), [("draft", 404), ("cancelled", 409)])
async def test_request_needs_a_published_event(dj_client, factory, status, expected_status_code):
    event = await factory.create_event(status=EventStatus(status))

    assert (await send_request(dj_client, event)).status_code == expected_status_code


async def test_request_for_another_djs_page_is_refused(client, event, dj):
    response = await client.post(
        "/lineup-requests", json={"eventId": str(event.id), "djId": str(dj.id)}
    )

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("action", "expected_state"), [("confirm", "confirmed"), ("reject", "rejected")]
)
async def test_owner_answers_a_request(client, factory, event, dj, action, expected_state):
    slot = await factory.create_slot(event, dj, SlotState.REQUESTED)

    await client.post(f"/lineup-slots/{slot.id}/{action}")

    assert await get_slot_states(client, event) == [("Kaito Brandt", expected_state)]


@pytest.mark.parametrize("action", ["confirm", "reject"])
async def test_dj_cannot_answer_their_own_request(dj_client, factory, event, dj, action):
    slot = await factory.create_slot(event, dj, SlotState.REQUESTED)

    assert (await dj_client.post(f"/lineup-slots/{slot.id}/{action}")).status_code == 403


async def test_rejected_dj_cannot_request_again(dj_client, factory, event, dj):
    await factory.create_slot(event, dj, SlotState.REJECTED)

    assert (await send_request(dj_client, event)).status_code == 409


async def test_declining_removes_all_of_the_djs_sets(client, dj_client, factory, event, dj):
    slots = [await factory.create_slot(event, dj) for _ in range(2)]

    await dj_client.post(f"/lineup-slots/{slots[0].id}/decline")

    assert await get_slot_states(client, event) == [("Kaito Brandt", "declined")]


async def test_declining_an_open_request_withdraws_it(client, dj_client, factory, event, dj):
    slot = await factory.create_slot(event, dj, SlotState.REQUESTED)

    await dj_client.post(f"/lineup-slots/{slot.id}/decline")

    assert await get_slot_states(client, event) == []


async def test_only_the_dj_can_decline(client, factory, event, dj):
    slot = await factory.create_slot(event, dj)

    assert (await client.post(f"/lineup-slots/{slot.id}/decline")).status_code == 403


@pytest.mark.parametrize("field", ["djId", "name"])
async def test_declined_dj_cannot_be_added_again(client, factory, event, dj, field):
    await factory.create_slot(event, dj, SlotState.DECLINED)
    slot_body = {field: str(dj.id) if field == "djId" else dj.name}

    response = await client.patch(f"/events/{event.id}", json={"lineup": [slot_body]})

    assert response.status_code == 422


async def test_declined_slot_cannot_be_confirmed(client, factory, event, dj):
    slot = await factory.create_slot(event, dj, SlotState.DECLINED)

    assert (await client.post(f"/lineup-slots/{slot.id}/confirm")).status_code == 409


async def test_dj_sees_their_slots_without_drafts(dj_client, factory, event, dj):
    await factory.create_slot(event, dj, SlotState.REQUESTED)
    await factory.create_event("Secret", status=EventStatus.DRAFT, djs=[dj])

    (item,) = (await dj_client.get(f"/djs/{dj.id}/lineup-slots")).json()["items"]

    assert DjSlot.model_validate(item).event.id == event.id


async def test_another_account_cannot_list_a_djs_slots(client, dj):
    assert (await client.get(f"/djs/{dj.id}/lineup-slots")).status_code == 403
