from datetime import timedelta
from uuid import uuid4

import pytest

from setlight.brands.schemas import BrandDetail
from setlight.clips.models import ClipStatus
from setlight.events.models import EventStatus
from setlight.media.models import MediaKind

BRAND_BODY = {"name": "Madhouse Nights", "kind": "series"}


async def test_new_brand_is_public_at_once(client, factory, sign_in):
    brand_id = (await client.post("/brands", json=BRAND_BODY)).json()["id"]
    fan_client = await sign_in(await factory.create_user())

    brand = BrandDetail.model_validate((await fan_client.get(f"/brands/{brand_id}")).json())

    assert (brand.name, brand.is_owner) == ("Madhouse Nights", False)


async def test_retry_creates_one_brand(client, factory):
    await factory.create_brand("Another account’s")
    body = BRAND_BODY | {"id": str(uuid4())}

    for _ in range(2):
        await client.post("/brands", json=body)

    assert [brand["id"] for brand in (await client.get("/me/brands")).json()["items"]] == [
        body["id"]
    ]


async def test_patch_keeps_omitted_fields_and_removes_a_null_logo(client, user, factory):
    logo = await factory.create_media(MediaKind.LOGO, owner_id=user.id)
    brand = await factory.create_brand(owner=user, description="Fridays", logo_media_id=logo.id)

    response = await client.patch(
        f"/brands/{brand.id}", json={"kind": "label", "logoMediaId": None}
    )

    expected_fields = {"kind": "label", "description": "Fridays", "logoUrl": None}
    assert expected_fields.items() <= response.json().items()


async def test_another_account_cannot_change_a_brand(client, factory):
    brand = await factory.create_brand()

    response = await client.patch(f"/brands/{brand.id}", json={"name": "Taken"})

    assert response.status_code == 403


async def test_another_accounts_upload_cannot_be_the_logo(client, factory):
    uploader = await factory.create_user()
    logo = await factory.create_media(MediaKind.LOGO, owner_id=uploader.id)

    response = await client.post("/brands", json=BRAND_BODY | {"logoMediaId": str(logo.id)})

    assert list(response.json()["fieldErrors"]) == ["logoMediaId"]


@pytest.mark.parametrize("suffix", ["", "/events"])
async def test_removed_brand_is_not_found(client, factory, suffix):
    brand = await factory.create_brand(removed_at=factory.now)

    assert (await client.get(f"/brands/{brand.id}{suffix}")).status_code == 404


async def test_brand_events_omit_drafts(client, factory):
    brand = await factory.create_brand()
    await factory.create_event("Published", brand_id=brand.id)
    await factory.create_event("Draft", brand_id=brand.id, status=EventStatus.DRAFT)

    response = await client.get(f"/brands/{brand.id}/events")

    assert [event["title"] for event in response.json()["items"]] == ["Published"]


async def test_cover_is_the_newest_live_clip_of_the_brands_events(client, factory):
    brand, dj = await factory.create_brand(), await factory.create_dj()
    last_week = factory.now - timedelta(days=7)
    event = await factory.create_event(brand_id=brand.id, starts_at=last_week)
    clip = await factory.create_clip(dj, event_id=event.id, posted_at=last_week)
    await factory.create_clip(dj, event_id=event.id, status=ClipStatus.REMOVED)

    response = await client.get(f"/brands/{brand.id}")

    assert response.json()["coverUrl"].endswith(f"{clip.media_id}/thumb.jpg")


async def test_brand_of_a_blocked_account_is_marked(client, user, factory):
    owner = await factory.create_user()
    brand = await factory.create_brand(owner=owner)
    await factory.create_block(user, owner)

    assert (await client.get(f"/brands/{brand.id}")).json()["isBlocked"] is True


async def test_city_is_the_most_frequent_one_of_the_brands_events(client, factory):
    brand = await factory.create_brand()
    for city_name in ["London", "Berlin", "London"]:
        venue = await factory.create_venue(city_name=city_name)
        await factory.create_event(brand_id=brand.id, venue=venue)

    assert (await client.get(f"/brands/{brand.id}")).json()["cityName"] == "London"


async def test_clip_of_a_removed_dj_is_not_the_cover(client, factory):
    brand = await factory.create_brand()
    event = await factory.create_event(brand_id=brand.id, starts_at=factory.now - timedelta(days=7))
    await factory.create_clip(await factory.create_dj(removed_at=factory.now), event_id=event.id)

    assert (await client.get(f"/brands/{brand.id}")).json()["coverUrl"] is None
