from datetime import timedelta

import pytest

from setlight.moderation.duplicates import flag_duplicate
from setlight.moderation.schemas import ContentReview, QueueCounts
from setlight.notifications.push_gateway import PushMessage, Topic
from tests.moderation.helpers import (
    REASON,
    TARGET_TYPES,
    fetch_log,
    fetch_queue,
    insert_claim,
    post_report,
)
from tests.responses import fetch_model


def post_content_action(client, action, target_type, target):
    return client.post(f"/moderation/content/{target_type}/{target.id}/{action}", json=REASON)


def post_account_action(client, action, user):
    return client.post(f"/moderation/accounts/{user.id}/{action}", json=REASON)


async def is_visible(client, content, target_type):
    if target_type == "clip":
        return bool((await client.get(f"/djs/{content['dj'].id}/clips")).json()["items"])
    return (await client.get(f"/{target_type}s/{content[target_type].id}")).is_success


@pytest.fixture
async def queued_claims(client, context, factory, dj):
    """Queues a duplicate, a report and two claims, which it returns oldest first."""
    await flag_duplicate(context, dj.id, (await factory.create_dj()).id)
    await post_report(client, "dj", dj)
    return [
        await insert_claim(factory, dj, created_at=factory.now + timedelta(hours=hour_count))
        for hour_count in (1, 2)
    ]


async def test_queue_pages_through_claims_then_reports_then_duplicates(
    moderator_client, queued_claims
):
    first, second, third, fourth = await fetch_queue(moderator_client, limit=1)

    assert [first.claim.id, second.claim.id] == [claim.id for claim in queued_claims]
    assert (third.report.name, fourth.duplicate.basis) == ("Selva Marr", "flagged_by_owner")


async def test_queue_is_filtered_by_kind(moderator_client, dj, queued_claims):
    assert [item.id for item in await fetch_queue(moderator_client, kind="report")] == [dj.id]


async def test_queue_is_counted_by_kind(moderator_client, queued_claims):
    counts = await fetch_model(moderator_client, "/moderation/queue/counts", QueueCounts)

    assert (counts.claim, counts.report, counts.duplicate) == (2, 1, 1)


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_removal_hides_content_until_it_is_restored(
    client, moderator_client, owned_content, target_type
):
    target = owned_content[target_type]

    await post_content_action(moderator_client, "remove", target_type, target)
    assert not await is_visible(client, owned_content, target_type)

    await post_content_action(moderator_client, "restore", target_type, target)
    assert await is_visible(client, owned_content, target_type)


@pytest.mark.parametrize("action", ["remove", "dismiss-reports"])
async def test_decision_closes_the_reports(client, moderator_client, dj, action):
    await post_report(client, "dj", dj)

    await post_content_action(moderator_client, action, "dj", dj)

    review = await fetch_model(moderator_client, f"/moderation/content/dj/{dj.id}", ContentReview)
    assert (review.report_count, review.is_removed) == (0, action == "remove")


async def test_new_report_reopens_dismissed_content(client, moderator_client, dj):
    await post_report(client, "dj", dj)
    await post_content_action(moderator_client, "dismiss-reports", "dj", dj)

    await post_report(client, "dj", dj)

    [item] = await fetch_queue(moderator_client)
    assert item.report.report_count == 1


async def test_moderator_cannot_dismiss_reports_of_their_own_content(
    client, moderator_client, moderator, factory
):
    brand = await factory.create_brand(owner=moderator)
    await post_report(client, "brand", brand)

    response = await post_content_action(moderator_client, "dismiss-reports", "brand", brand)

    assert response.status_code == 403


async def test_suspension_refuses_the_session_until_reinstatement(client, moderator_client, user):
    await post_account_action(moderator_client, "suspend", user)
    assert (await client.get("/me")).status_code == 401

    await post_account_action(moderator_client, "reinstate", user)
    assert (await client.get("/me")).status_code == 200


async def test_moderator_cannot_be_suspended(moderator_client, moderator):
    assert (await post_account_action(moderator_client, "suspend", moderator)).status_code == 409


async def test_log_names_the_moderator_the_target_and_the_reason(moderator_client, dj):
    await post_content_action(moderator_client, "remove", "dj", dj)

    [entry] = await fetch_log(moderator_client)

    assert (entry.moderator_name, entry.target_name) == ("Mo Derra", "Selva Marr")
    assert entry.reason == REASON["reason"]


async def test_log_lists_actions_newest_first_and_marks_the_undone(
    client, moderator_client, factory, clock, user, dj
):
    claim = await insert_claim(factory, dj)
    await post_report(client, "dj", dj)
    for path in [
        f"claims/{claim.id}/reject",
        *(f"content/dj/{dj.id}/{action}" for action in ("dismiss-reports", "remove", "restore")),
        *(f"accounts/{user.id}/{action}" for action in ("suspend", "reinstate")),
    ]:
        clock.current_time += timedelta(minutes=1)
        await moderator_client.post(f"/moderation/{path}", json=REASON)

    assert [(entry.kind, entry.is_undone) for entry in await fetch_log(moderator_client)] == [
        ("reinstate_account", False),
        ("suspend_account", True),
        ("restore_content", False),
        ("remove_content", True),
        ("dismiss_reports", False),
        ("reject_claim", False),
    ]


async def test_log_entry_outlives_a_deleted_account(client, moderator_client, factory, user, dj):
    claim = await insert_claim(factory, dj, user)
    await moderator_client.post(f"/moderation/claims/{claim.id}/reject", json=REASON)

    await client.delete("/me")

    [entry] = await fetch_log(moderator_client)
    assert (entry.kind, entry.account) == ("reject_claim", None)


async def test_clip_removal_makes_its_owners_app_refetch(
    moderator_client, factory, user, dependencies, run_pending_tasks
):
    clip = await factory.create_clip(await factory.create_dj(claimed_by=user.id))

    await post_content_action(moderator_client, "remove", "clip", clip)
    await run_pending_tasks()

    assert dependencies.push_gateway.get_messages(user.id) == [PushMessage(topic=Topic.CLIPS)]
