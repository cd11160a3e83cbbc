from types import SimpleNamespace

import pytest

from setlight.claims.models import Claim, ClaimMethod, ClaimState
from setlight.clips.models import ClipStatus
from setlight.events.models import EventStatus
from setlight.notifications import triggers
from setlight.notifications.changes import SlotChange
from setlight.notifications.push_gateway import PushMessage, Topic


@pytest.fixture
async def dj(factory, user):
    return await factory.create_dj(claimed_by=user.id)


@pytest.fixture
async def promoter(factory):
    return await factory.create_user()


@pytest.mark.parametrize(
    ("change", "expected_dj_texts", "expected_promoter_texts"),
    [
        (SlotChange.ADDED, ["You were added to Low Tide on Fri 15 Jan."], []),
        (SlotChange.CONFIRMED, ["You’re on the lineup of Low Tide on Fri 15 Jan."], []),
        (SlotChange.REJECTED, ["Your request to join Low Tide was declined."], []),
        (SlotChange.REQUESTED, [], ["Madra Vey asked to join Low Tide."]),
        (SlotChange.DECLINED, [], ["Madra Vey won’t be playing Low Tide."]),
    ],
)
async def test_slot_change_reaches_the_other_party(
    factory,
    user,
    dj,
    promoter,
    run_trigger,
    read_inbox,
    change,
    expected_dj_texts,
    expected_promoter_texts,
):
    event = await factory.create_event("Low Tide", created_by=promoter.id)

    await run_trigger(triggers.notify_slot_changed, await factory.create_slot(event, dj), change)

    assert await read_inbox(user) == expected_dj_texts
    assert await read_inbox(promoter) == expected_promoter_texts


async def test_slot_on_a_draft_stays_secret(factory, user, dj, promoter, run_trigger, push_gateway):
    event = await factory.create_event(created_by=promoter.id, status=EventStatus.DRAFT)
    slot = await factory.create_slot(event, dj)

    await run_trigger(triggers.notify_slot_changed, slot, SlotChange.ADDED)

    assert push_gateway.get_messages(user.id) == []


@pytest.mark.parametrize(
    ("state", "expected_text"),
    [
        (ClaimState.APPROVED, "The Madra Vey page is now yours to edit."),
        (ClaimState.REJECTED, "Your claim for Madra Vey was rejected."),
        (ClaimState.REVOKED, "Your claim for Madra Vey was revoked."),
    ],
)
async def test_claim_result_is_stored_and_emailed(
    factory, user, dj, run_trigger, read_inbox, mailbox, state, expected_text
):
    claim = await factory.insert_row(
        Claim(
            dj_id=dj.id,
            user_id=user.id,
            method=ClaimMethod.CODE,
            state=state,
            created_at=factory.now,
        )
    )

    await run_trigger(triggers.notify_claim_decided, claim)

    assert await read_inbox(user) == [expected_text]
    assert expected_text in mailbox.get_last_text()


async def test_failed_clip_gives_its_reason(factory, user, dj, run_trigger, read_inbox):
    clip = await factory.create_clip(dj, status=ClipStatus.FAILED, failure_reason="It is damaged.")

    await run_trigger(triggers.notify_clip_processed, clip)

    assert await read_inbox(user) == ["Your clip couldn’t be posted. It is damaged."]


async def test_clip_state_reaches_the_app_with_its_switch_off(
    factory, user, client, dj, run_trigger, push_gateway
):
    await client.patch("/me/notification-settings", json={"clipResults": False})

    await run_trigger(triggers.notify_clip_processed, await factory.create_clip(dj))

    assert push_gateway.get_messages(user.id) == [PushMessage(topic=Topic.CLIPS)]


async def test_source_sync_only_invalidates(user, dj, run_trigger, push_gateway):
    await run_trigger(triggers.notify_source_synced, SimpleNamespace(dj_id=dj.id))

    assert push_gateway.get_messages(user.id) == [PushMessage(topic=Topic.SOURCES)]
