import asyncio

import pytest

from setlight.claims.schemas import ClaimDetail
from setlight.media.models import MediaKind
from setlight.mixes.models import Mix
from setlight.notifications.schemas import InboxItem
from setlight.tracks.models import Track
from tests.moderation.helpers import REASON, insert_claim, post_merge
from tests.responses import fetch_items, fetch_model

POSTED_CONTENT = {"bio": "Resident.", "clips": 1, "previews": 1, "mixes": 1}
NO_CONTENT = {"bio": "", "clips": 0, "previews": 0, "mixes": 0}


@pytest.fixture
async def dj(factory, owner):
    return await factory.create_dj(claimed_by=owner.id, bio="Resident.")


@pytest.fixture
async def withheld_rows(factory, owner, dj, moderator_client):
    audio = await factory.create_media(MediaKind.TRACK, owner_id=owner.id)
    values = {"dj_id": dj.id, "title": "Winter", "added_at": factory.now}
    rows = [
        await factory.create_clip(dj),
        await factory.insert_row(Track(media_id=audio.id, duration_sec=30, **values)),
        await factory.insert_row(Mix(url="https://example.com/mix", **values)),
        audio,
    ]
    await moderator_client.post(f"/moderation/djs/{dj.id}/revoke-claim", json=REASON)
    return rows


@pytest.fixture
def give_page(factory, dj, moderator_client):
    async def approve_new_claim(user):
        claim = await insert_claim(factory, dj, user)
        (await moderator_client.post(f"/moderation/claims/{claim.id}/approve")).raise_for_status()

    return approve_new_claim


async def fetch_content(client, dj):
    content = {"bio": (await client.get(f"/djs/{dj.id}")).json()["bio"]}
    for name in ("clips", "previews", "mixes"):
        content[name] = len((await client.get(f"/djs/{dj.id}/{name}")).json()["items"])
    return content


async def test_revocation_releases_the_page(withheld_rows, factory, dj):
    assert (await factory.reload_row(dj)).claimed_by is None


async def test_revocation_hides_the_content(withheld_rows, client, dj):
    assert await fetch_content(client, dj) == NO_CONTENT


async def test_owner_without_a_claim_is_told(withheld_rows, run_pending_tasks, mailbox):
    await run_pending_tasks()

    assert [email["Subject"] for email in mailbox.messages] == [
        "Your claim for Madra Vey was revoked"
    ]


async def test_notification_leads_the_creator_to_the_reason(
    withheld_rows, run_pending_tasks, sign_in, owner
):
    await run_pending_tasks()
    client = await sign_in(owner)
    [notification] = await fetch_items(client, "/notifications", InboxItem)

    claim = await fetch_model(client, f"/claims/{notification.claim_id}", ClaimDetail)

    assert (claim.method, claim.state) == ("created", "revoked")
    assert claim.decision_reason == REASON["reason"]


async def test_mix_added_during_a_revocation_does_not_stay(
    moderator_client, sign_in, client, dj, owner
):
    owner_client = await sign_in(owner)
    mix = {"title": "Winter", "url": "https://example.com/mix"}

    await asyncio.gather(
        moderator_client.post(f"/moderation/djs/{dj.id}/revoke-claim", json=REASON),
        *(owner_client.post(f"/djs/{dj.id}/mixes", json=mix) for _ in range(4)),
    )

    assert await fetch_content(client, dj) == NO_CONTENT


async def test_content_returns_with_its_owner(withheld_rows, give_page, client, dj, owner):
    await give_page(owner)

    assert await fetch_content(client, dj) == POSTED_CONTENT


async def test_another_owner_does_not_get_the_content(withheld_rows, give_page, client, dj, user):
    await give_page(user)

    assert await fetch_content(client, dj) == NO_CONTENT


async def test_content_returns_in_a_merge_with_its_owners_page(
    withheld_rows, moderator_client, factory, client, dj, owner
):
    kept_dj = await factory.create_dj("Madra", claimed_by=owner.id)

    await post_merge(moderator_client, kept_dj, dj)

    assert await fetch_content(client, kept_dj) == POSTED_CONTENT


async def test_account_deletion_deletes_the_content(withheld_rows, sign_in, factory, owner):
    await (await sign_in(owner)).delete("/me")

    assert [await factory.reload_row(row) for row in withheld_rows] == [None] * len(withheld_rows)
