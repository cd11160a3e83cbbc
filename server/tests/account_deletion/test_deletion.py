import asyncio
import re
from io import BytesIO

import pytest
from sqlalchemy import Text, cast, select

from setlight.claims.models import Claim, ClaimMethod, ClaimState
from setlight.events.models import EventStatus, SlotState
from setlight.imports.models import LinkedSource
from setlight.media.models import MediaKind
from setlight.media.service import store_media
from setlight.mixes.models import Mix
from setlight.models import register_models
from setlight.tracks.models import Track
from tests.media_files import encode_image

# Rows that outlive the account, with the reference set to NULL. The deletion page lists them.
ANONYMIZED_COLUMNS = {
    "dj.claimed_by",
    "event.created_by",
    "media.owner_id",
    "moderation_action.account_id",
    "moderation_action.moderator_id",
    "report.user_id",
    "venue.created_by",
}
USER_COLUMN_NAME = re.compile(r"(user|owner|moderator)_id$|_by$")


@pytest.fixture
def upload_image(context, user):
    async def store_image(kind):
        media = await store_media(context, user.id, kind, BytesIO(encode_image()))
        await context.commit()
        return media

    return store_image


@pytest.fixture
async def dj(factory, user):
    return await factory.create_dj(claimed_by=user.id, bio="Resident at Kesselwerk.")


def test_every_reference_to_users_is_deleted_or_knowingly_anonymized():
    actions = {
        str(column): next((key.ondelete for key in column.foreign_keys), "no foreign key")
        for table in register_models().tables.values()
        for column in table.columns
        if USER_COLUMN_NAME.search(column.name)
        or any(key.column.table.name == "app_user" for key in column.foreign_keys)
    }

    surviving_references = {name: action for name, action in actions.items() if action != "CASCADE"}

    assert surviving_references == dict.fromkeys(ANONYMIZED_COLUMNS, "SET NULL")


async def test_no_row_keeps_the_id_or_the_email(client, user, dj, factory, context):
    event = await factory.create_event(created_by=user.id)
    await factory.create_save(user, event)
    await factory.create_follow(user, await factory.create_dj())
    await factory.create_block(user, await factory.create_user())
    await factory.create_clip(dj)
    await client.post("/auth/email", json={"email": user.email})

    await client.delete("/me")

    for table in register_models().sorted_tables:
        if table.name not in {"city", "city_name", "place"}:
            row_texts = await context.session.scalars(select(cast(table.table_valued(), Text)))
            assert not re.search(f"{user.id}|{user.email}", "".join(row_texts)), table.name


async def test_session_ends(client):
    await client.delete("/me")

    assert (await client.get("/me")).status_code == 401


async def test_concurrent_deletions_cause_no_server_error(client):
    responses = await asyncio.gather(*(client.delete("/me") for _ in range(4)))

    assert {response.status_code for response in responses} in ({200}, {200, 401})


async def test_djs_who_follow_each_other_can_delete_their_accounts_concurrently(factory, sign_in):
    users = [await factory.create_user() for _ in range(2)]
    djs = [await factory.create_dj(claimed_by=user.id) for user in users]
    await factory.create_follow(users[0], djs[1])
    await factory.create_follow(users[1], djs[0])
    clients = [await sign_in(user) for user in users]

    responses = await asyncio.gather(*(client.delete("/me") for client in clients))

    assert [response.status_code for response in responses] == [200, 200]


async def test_claimed_page_reverts_to_unclaimed_with_its_events(
    client, user, dj, factory, sign_in, upload_image
):
    await factory.update_row(dj, photo_media_id=(await upload_image(MediaKind.PHOTO)).id)
    event = await factory.create_event(djs=[dj], created_by=user.id)
    other_client = await sign_in(await factory.create_user())

    await client.delete("/me")

    profile = (await other_client.get(f"/djs/{dj.id}")).json()
    events = (await other_client.get(f"/djs/{dj.id}/events")).json()["items"]
    assert (profile["status"], profile["bio"], profile["photoUrl"]) == ("unclaimed", "", None)
    assert [item["id"] for item in events] == [str(event.id)]


async def test_content_of_the_claimed_page_is_deleted(client, user, dj, factory):
    now = factory.now
    audio = await factory.create_media(MediaKind.TRACK, owner_id=user.id)
    rows = [
        await factory.create_clip(dj),
        Track(dj_id=dj.id, media_id=audio.id, title="Glass Lung", duration_sec=30, added_at=now),
        Mix(dj_id=dj.id, title="Mix", url="https://example.com/mix", added_at=now),
        LinkedSource(dj_id=dj.id, url="https://example.com/gigs", created_at=now),
    ]
    for row in rows:
        await factory.insert_row(row)

    await client.delete("/me")

    assert [await factory.reload_row(row) for row in rows] == [None] * len(rows)


async def test_drafts_and_their_dj_pages_are_deleted(client, user, factory):
    draft_dj = await factory.create_dj(draft_owner_id=user.id)
    draft = await factory.create_event(created_by=user.id, status=EventStatus.DRAFT, djs=[draft_dj])

    await client.delete("/me")

    assert [await factory.reload_row(row) for row in (draft, draft_dj)] == [None, None]


async def test_published_event_stays_without_its_owner_and_brand(client, user, factory):
    brand = await factory.create_brand(owner=user)
    event = await factory.create_event(created_by=user.id, brand_id=brand.id)

    await client.delete("/me")

    await factory.reload_row(event)
    assert (event.status, event.created_by, event.brand_id) == (EventStatus.PUBLISHED, None, None)
    assert await factory.reload_row(brand) is None


async def test_open_lineup_request_is_confirmed(client, user, factory):
    event = await factory.create_event(created_by=user.id)
    slot = await factory.create_slot(event, await factory.create_dj(), SlotState.REQUESTED)

    await client.delete("/me")

    assert (await factory.reload_row(slot)).state is SlotState.CONFIRMED


async def test_only_the_flyers_of_published_events_stay_on_disk(
    client, user, dj, factory, settings, upload_image
):
    kinds = [MediaKind.FLYER] * 3 + [MediaKind.PHOTO, MediaKind.LOGO, MediaKind.EVIDENCE]
    flyer, draft_flyer, _, photo, logo, evidence = [await upload_image(kind) for kind in kinds]
    await factory.create_event(created_by=user.id, flyer_media_id=flyer.id)
    await factory.create_event(
        created_by=user.id, flyer_media_id=draft_flyer.id, status=EventStatus.DRAFT
    )
    await factory.update_row(dj, photo_media_id=photo.id)
    await factory.create_brand(owner=user, logo_media_id=logo.id)
    await factory.insert_row(
        Claim(
            dj_id=dj.id,
            user_id=user.id,
            method=ClaimMethod.EVIDENCE,
            evidence_media_id=evidence.id,
            state=ClaimState.APPROVED,
            created_at=factory.now,
        )
    )

    await client.delete("/me")

    assert [path.name for path in settings.media_directory.glob("*/*")] == [str(flyer.id)]


async def test_follower_counts_stay_exact(client, user, factory):
    targets = [await factory.create_dj(), await factory.create_brand()]
    for follower in (user, await factory.create_user()):
        for target in targets:
            await factory.create_follow(follower, target)

    await client.delete("/me")

    assert [(await factory.reload_row(target)).follower_count for target in targets] == [1, 1]


async def test_content_of_other_accounts_stays(client, factory):
    other_user = await factory.create_user()
    clip = await factory.create_clip(await factory.create_dj(claimed_by=other_user.id))
    draft = await factory.create_event(created_by=other_user.id, status=EventStatus.DRAFT)

    await client.delete("/me")

    assert None not in [await factory.reload_row(row) for row in (clip, draft)]
