import pytest

from setlight.events.models import EventStatus
from setlight.follows.schemas import Library
from setlight.moderation.reports import REPORT_LIMIT
from setlight.moderation.schemas import BlockedAccount
from tests.moderation.helpers import TARGET_TYPES, fetch_queue, post_report
from tests.responses import fetch_items, fetch_model


def post_block(client, target_type, target):
    return client.post("/blocks", json={"targetType": target_type, "targetId": str(target.id)})


async def is_dj_blocked(client, dj):
    return (await client.get(f"/djs/{dj.id}")).json()["isBlocked"]


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_report_reaches_the_queue_with_its_owner(
    client, moderator_client, owner, owned_content, target_type
):
    await post_report(client, target_type, owned_content[target_type])

    [item] = await fetch_queue(moderator_client)
    assert (item.report.target_type, item.report.owner.id) == (target_type, owner.id)


async def test_reports_are_grouped_by_target(client, sign_in, moderator_client, factory, dj):
    await post_report(client, "dj", dj, "spam")
    await post_report(await sign_in(await factory.create_user()), "dj", dj, "abuse")
    await post_report(client, "dj", await factory.create_dj("Nova"), "other")

    queue = await fetch_queue(moderator_client)

    assert {
        item.report.name: {report.reason for report in item.report.latest_reports} for item in queue
    } == {"Selva Marr": {"spam", "abuse"}, "Nova": {"other"}}


async def test_later_report_by_the_same_user_replaces_the_first(client, moderator_client, dj):
    await post_report(client, "dj", dj, "spam")
    await post_report(client, "dj", dj, "incorrect", details="She moved to Lisbon.")

    [item] = await fetch_queue(moderator_client)
    assert [report.details for report in item.report.latest_reports] == ["She moved to Lisbon."]


async def test_draft_cannot_be_reported(client, factory):
    draft = await factory.create_event(status=EventStatus.DRAFT)

    assert (await post_report(client, "event", draft)).status_code == 404


async def test_report_of_deleted_content_leaves_the_queue(
    client, sign_in, moderator_client, owner, owned_content
):
    await post_report(client, "clip", owned_content["clip"])

    await (await sign_in(owner)).delete(f"/clips/{owned_content['clip'].id}")

    assert await fetch_queue(moderator_client) == []


async def test_reports_are_rate_limited(client, dj):
    for _ in range(REPORT_LIMIT.max_per_hour):
        await post_report(client, "dj", dj)

    assert (await post_report(client, "dj", dj)).status_code == 429


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_block_reaches_the_account_behind_the_content(client, owned_content, target_type):
    await post_block(client, target_type, owned_content[target_type])

    assert await is_dj_blocked(client, owned_content["dj"])


async def test_block_unfollows_only_that_accounts_page_and_brands(
    client, factory, user, dj, owned_content
):
    for target in (dj, owned_content["dj"], owned_content["brand"]):
        await factory.create_follow(user, target)

    await post_block(client, "event", owned_content["event"])

    library = await fetch_model(client, "/me/library", Library)
    assert (library.followed_dj_ids, library.followed_brand_ids) == ([dj.id], [])


async def test_block_keeps_other_users_follows(client, factory, owned_content):
    await factory.create_follow(await factory.create_user(), owned_content["dj"])

    await post_block(client, "dj", owned_content["dj"])

    assert (await factory.reload_row(owned_content["dj"])).follower_count == 1


async def test_block_list_names_the_content_and_not_the_account(client, owner, owned_content):
    await post_block(client, "event", owned_content["event"])

    body = (await client.get("/blocks")).text

    assert "Hollow Frequencies" in body
    assert not any(value in body for value in (str(owner.id), owner.email, owner.display_name))


async def test_account_is_unblocked_from_the_list(client, owned_content):
    await post_block(client, "clip", owned_content["clip"])
    [block] = await fetch_items(client, "/blocks", BlockedAccount)

    await client.delete(f"/blocks/{block.id}")

    assert not await is_dj_blocked(client, owned_content["dj"])


async def test_account_is_unblocked_through_its_content(client, owned_content):
    await post_block(client, "clip", owned_content["clip"])

    await client.delete(f"/blocks/brand/{owned_content['brand'].id}")

    assert await fetch_items(client, "/blocks", BlockedAccount) == []


async def test_another_user_cannot_delete_a_block(client, sign_in, owner, owned_content):
    await post_block(client, "dj", owned_content["dj"])
    [block] = await fetch_items(client, "/blocks", BlockedAccount)

    await (await sign_in(owner)).delete(f"/blocks/{block.id}")

    assert await is_dj_blocked(client, owned_content["dj"])


async def test_unclaimed_page_has_nobody_to_block(client, dj):
    assert (await post_block(client, "dj", dj)).json()["code"] == "no_owner"


async def test_own_account_cannot_be_blocked(sign_in, owner, owned_content):
    assert (await post_block(await sign_in(owner), "dj", owned_content["dj"])).status_code == 409
