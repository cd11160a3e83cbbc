import asyncio

import pytest
from sqlalchemy import select

from setlight.claims.models import ClaimState
from setlight.claims.schemas import ClaimDetail
from setlight.moderation.schemas import ClaimReview
from setlight.notifications.models import Notification
from tests.moderation.helpers import REASON, fetch_log, insert_claim
from tests.responses import fetch_model


@pytest.fixture
async def claim(factory, dj, user):
    return await insert_claim(factory, dj, user)


def approve_claim(client, claim):
    return client.post(f"/moderation/claims/{claim.id}/approve")


def revoke_claim(client, dj):
    return client.post(f"/moderation/djs/{dj.id}/revoke-claim", json=REASON)


async def test_approval_gives_the_page_and_the_dj_role(client, moderator_client, dj, claim):
    await approve_claim(moderator_client, claim)

    me = (await client.get("/me")).json()
    assert (me["djId"], me["roles"]) == (str(dj.id), ["fan", "dj"])


async def test_approval_rejects_the_other_claims_on_the_page(moderator_client, factory, dj, claim):
    other_claim = await insert_claim(factory, dj)

    await approve_claim(moderator_client, claim)

    assert (await factory.reload_row(other_claim)).state is ClaimState.REJECTED


async def test_approval_rejects_the_claimants_other_claims(moderator_client, factory, user, claim):
    other_claim = await insert_claim(factory, await factory.create_dj(), user)

    await approve_claim(moderator_client, claim)

    assert (await factory.reload_row(other_claim)).state is ClaimState.REJECTED


async def test_every_claimant_is_notified(moderator_client, factory, dj, run_pending_tasks):
    # Accounts without an email address get only the stored notification.
    claim = await insert_claim(factory, dj, await factory.create_user(email=None))
    other_claim = await insert_claim(factory, dj, await factory.create_user(email=None))

    await approve_claim(moderator_client, claim)
    await run_pending_tasks()

    notifications = await factory.session.scalars(select(Notification))
    assert {notification.user_id: notification.kind for notification in notifications} == {
        claim.user_id: "claim_approved",
        other_claim.user_id: "claim_rejected",
    }


async def test_simultaneous_approvals_leave_exactly_one_owner(moderator_client, factory, dj):
    claims = [await insert_claim(factory, dj) for _ in range(4)]

    responses = await asyncio.gather(*(approve_claim(moderator_client, claim) for claim in claims))

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]
    claims = [await factory.reload_row(claim) for claim in claims]
    [approved_claim] = [claim for claim in claims if claim.state is ClaimState.APPROVED]
    assert (await factory.reload_row(dj)).claimed_by == approved_claim.user_id


async def test_simultaneous_approvals_give_one_account_one_page(moderator_client, factory, user):
    claims = [await insert_claim(factory, await factory.create_dj(), user) for _ in range(3)]

    responses = await asyncio.gather(*(approve_claim(moderator_client, claim) for claim in claims))

    assert sorted(response.status_code for response in responses) == [204, 409, 409]


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_moderator_cannot_decide_their_own_claim(
    moderator_client, moderator, factory, dj, decision
):
    claim = await insert_claim(factory, dj, moderator)

    response = await moderator_client.post(f"/moderation/claims/{claim.id}/{decision}", json=REASON)

    assert response.status_code == 403


async def test_claimant_who_has_since_created_a_page_is_not_approved(
    moderator_client, factory, user, claim
):
    await factory.create_dj(claimed_by=user.id)

    assert (await approve_claim(moderator_client, claim)).json()["code"] == "dj_already_owned"


async def test_suspended_claimant_is_not_approved(moderator_client, factory, user, claim):
    await factory.update_row(user, suspended_at=factory.now)

    assert (await approve_claim(moderator_client, claim)).status_code == 409


async def test_approval_unfollows_for_those_who_blocked_the_claimant(
    moderator_client, factory, user, dj, claim
):
    fan = await factory.create_user()
    await factory.create_follow(fan, dj)
    await factory.create_block(fan, user)

    await approve_claim(moderator_client, claim)

    assert (await factory.reload_row(dj)).follower_count == 0


async def test_claimant_sees_the_reason_of_a_rejection(client, moderator_client, claim):
    await moderator_client.post(f"/moderation/claims/{claim.id}/reject", json=REASON)

    detail = await fetch_model(client, f"/claims/{claim.id}", ClaimDetail)
    assert (detail.state, detail.decision_reason) == ("rejected", REASON["reason"])


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_rejection_email_gives_the_reason(
    moderator_client, claim, run_pending_tasks, mailbox, subtype
):
    await moderator_client.post(f"/moderation/claims/{claim.id}/reject", json=REASON)
    await run_pending_tasks()

    assert REASON["reason"] in mailbox.messages[0].get_body([subtype]).get_content()


async def test_rejection_needs_a_reason(moderator_client, claim):
    path = f"/moderation/claims/{claim.id}/reject"

    response = await moderator_client.post(path, json={"reason": "  "})

    assert list(response.json()["fieldErrors"]) == ["reason"]


async def test_review_counts_competing_and_failed_claims(
    moderator_client, factory, user, dj, claim
):
    await insert_claim(factory, dj)
    await insert_claim(factory, dj)
    await insert_claim(factory, await factory.create_dj(), user, state=ClaimState.REJECTED)

    review = await fetch_model(moderator_client, f"/moderation/claims/{claim.id}", ClaimReview)

    assert (review.competing_claim_count, review.rejected_claim_count) == (2, 1)


async def test_page_can_be_given_to_another_claimant_after_a_revocation(
    moderator_client, factory, dj, claim
):
    await approve_claim(moderator_client, claim)
    await revoke_claim(moderator_client, dj)

    response = await approve_claim(moderator_client, await insert_claim(factory, dj))

    assert response.status_code == 204
    assert (await factory.reload_row(claim)).state is ClaimState.REVOKED


async def test_revocation_marks_the_logged_approval_as_undone(moderator_client, dj, claim):
    await approve_claim(moderator_client, claim)

    await revoke_claim(moderator_client, dj)

    log = await fetch_log(moderator_client)
    assert {entry.kind: entry.is_undone for entry in log} == {
        "approve_claim": True,
        "revoke_claim": False,
    }
