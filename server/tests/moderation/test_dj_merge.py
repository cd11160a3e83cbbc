from datetime import timedelta

import pytest
from sqlalchemy import select

from setlight.claims.models import ClaimState
from setlight.dj_merge.references import REFERENCE_HANDLERS
from setlight.djs.read_schemas import DjProfile
from setlight.events.models import LineupSlot, SlotState
from setlight.imports.models import ImportRecord, LinkedSource
from setlight.media.models import MediaKind
from setlight.mixes.models import Mix
from setlight.models import register_models
from setlight.tracks.models import Track
from tests.moderation.helpers import fetch_queue, insert_claim, post_merge, post_report
from tests.responses import fetch_model


@pytest.fixture
async def kept_dj(factory):
    return await factory.create_dj("Oku Lindqvist")


@pytest.fixture
async def merged_dj(factory):
    return await factory.create_dj("Oku Lindquist", aliases=["OKU", "oku lindqvist"])


@pytest.fixture
def merge_pages(moderator_client, kept_dj, merged_dj):
    return lambda: post_merge(moderator_client, kept_dj, merged_dj)


async def list_slot_values(factory, column):
    return list(await factory.session.scalars(select(column).order_by(column)))


def test_every_table_that_references_dj_is_handled():
    referencing_tables = {
        table.name
        for table in register_models().tables.values()
        if any(key.column.table.name == "dj" for key in table.foreign_keys)
    }

    assert referencing_tables - REFERENCE_HANDLERS.keys() == set()


async def test_merged_id_opens_the_combined_page(client, factory, kept_dj, merged_dj, merge_pages):
    first_fan, second_fan = await factory.create_user(), await factory.create_user()
    await factory.create_follow(first_fan, merged_dj)
    await factory.create_follow(second_fan, merged_dj)
    await factory.create_follow(second_fan, kept_dj)
    await factory.create_event(djs=[merged_dj])
    await factory.create_event(djs=[merged_dj, kept_dj])

    await merge_pages()

    profile = await fetch_model(client, f"/djs/{merged_dj.id}", DjProfile)
    assert (profile.id, profile.follower_count, profile.upcoming_event_count) == (kept_dj.id, 2, 2)
    assert await list_slot_values(factory, LineupSlot.dj_id) == [kept_dj.id, kept_dj.id]


async def test_merged_names_become_aliases(factory, kept_dj, merge_pages):
    await merge_pages()

    assert (await factory.reload_row(kept_dj)).aliases == ["Oku Lindquist", "OKU"]


async def test_owner_and_content_move_to_the_kept_page(
    factory, user, kept_dj, merged_dj, merge_pages
):
    await factory.update_row(merged_dj, claimed_by=user.id, bio="Dub techno.")
    media = await factory.create_media(MediaKind.TRACK)
    music = {"dj_id": merged_dj.id, "title": "Harbour Fog", "added_at": factory.now}
    url = "https://oku.example.com/"
    rows = [
        await factory.create_clip(merged_dj),
        await insert_claim(factory, merged_dj, user, state=ClaimState.APPROVED),
        await factory.insert_row(Mix(url=url, **music)),
        await factory.insert_row(Track(media_id=media.id, duration_sec=30, **music)),
        await factory.insert_row(LinkedSource(dj_id=merged_dj.id, url=url, created_at=factory.now)),
    ]

    await merge_pages()

    await factory.reload_row(kept_dj)
    assert (kept_dj.claimed_by, kept_dj.bio) == (user.id, "Dub techno.")
    assert {(await factory.reload_row(row)).dj_id for row in rows} == {kept_dj.id}


async def test_pages_with_different_owners_are_refused(
    factory, user, owner, kept_dj, merged_dj, merge_pages
):
    await factory.update_row(kept_dj, claimed_by=user.id)
    await factory.update_row(merged_dj, claimed_by=owner.id)

    assert (await merge_pages()).json()["code"] == "owners_differ"
    assert await factory.reload_row(merged_dj) is not None


async def test_page_cannot_be_merged_into_itself(moderator_client, kept_dj):
    assert (await post_merge(moderator_client, kept_dj, kept_dj)).status_code == 422


async def test_two_sets_at_different_times_are_both_kept(factory, kept_dj, merged_dj, merge_pages):
    event = await factory.create_event(djs=[kept_dj])
    set_starts = [event.starts_at, event.starts_at + timedelta(hours=3)]
    await factory.create_slot(event, kept_dj, set_start=set_starts[0])
    await factory.create_slot(event, merged_dj, set_start=set_starts[1])

    await merge_pages()

    assert await list_slot_values(factory, LineupSlot.set_start) == set_starts


@pytest.mark.parametrize(
    ("kept_state", "expected_state"),
    [(SlotState.REQUESTED, SlotState.CONFIRMED), (SlotState.DECLINED, SlotState.DECLINED)],
)
async def test_one_slot_state_wins_on_a_shared_lineup(
    factory, kept_dj, merged_dj, merge_pages, kept_state, expected_state
):
    event = await factory.create_event(djs=[merged_dj])
    await factory.create_slot(event, kept_dj, kept_state)

    await merge_pages()

    assert await list_slot_values(factory, LineupSlot.state) == [expected_state]


async def test_claims_and_reports_of_one_user_on_both_pages_become_one(
    client, moderator_client, factory, user, kept_dj, merged_dj, merge_pages
):
    for dj in (kept_dj, merged_dj):
        await client.post("/claims/code", json={"djId": str(dj.id)})
        await insert_claim(factory, dj, user)
        await post_report(client, "dj", dj)

    await merge_pages()

    claim_item, report_item = await fetch_queue(moderator_client)
    assert claim_item.claim.dj.id == report_item.report.target_id == kept_dj.id


async def test_pending_claim_is_rejected_when_the_result_has_an_owner(
    factory, owner, kept_dj, merged_dj, merge_pages
):
    await factory.update_row(kept_dj, claimed_by=owner.id)
    claim = await insert_claim(factory, merged_dj)

    await merge_pages()

    assert (await factory.reload_row(claim)).state is ClaimState.REJECTED


async def test_follower_who_blocked_the_owner_is_not_moved(
    factory, user, owner, kept_dj, merged_dj, merge_pages
):
    await factory.update_row(kept_dj, claimed_by=owner.id)
    await factory.create_follow(user, merged_dj)
    await factory.create_block(user, owner)

    assert (await merge_pages()).status_code == 204
    assert (await factory.reload_row(kept_dj)).follower_count == 0


async def test_redirect_follows_a_second_merge(
    client, moderator_client, dj, kept_dj, merged_dj, merge_pages
):
    await merge_pages()

    await post_merge(moderator_client, dj, kept_dj)

    assert (await fetch_model(client, f"/djs/{merged_dj.id}", DjProfile)).id == dj.id


async def test_import_record_lists_the_kept_page(factory, kept_dj, merged_dj, merge_pages):
    event = await factory.create_event(djs=[merged_dj])
    record = await factory.insert_row(
        ImportRecord(key="a1", event_id=event.id, is_primary=True, dj_ids=[merged_dj.id])
    )

    await merge_pages()

    assert (await factory.reload_row(record)).dj_ids == [kept_dj.id]
