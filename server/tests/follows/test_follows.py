import asyncio
from uuid import uuid4

import pytest

from setlight.brands.summary import BrandSummary
from setlight.djs.models import DjRedirect
from setlight.djs.summary import DjSummary
from setlight.follows.schemas import Library
from tests.responses import fetch_items, fetch_model


@pytest.fixture
async def dj(factory):
    return await factory.create_dj()


def post_follow(client, target_id, target_type="dj"):
    return client.post("/follows", json={"targetType": target_type, "targetId": str(target_id)})


async def test_following_twice_counts_once(client, dj):
    await post_follow(client, dj.id)
    await post_follow(client, dj.id)

    [followed_dj] = await fetch_items(client, "/follows/djs", DjSummary)

    assert followed_dj.follower_count == 1


async def test_unfollowing_twice_counts_once(client, factory, dj):
    await post_follow(client, dj.id)

    await client.delete(f"/follows/dj/{dj.id}")
    await client.delete(f"/follows/dj/{dj.id}")

    assert (await factory.reload_row(dj)).follower_count == 0


async def test_concurrent_follows_keep_the_count_exact(sign_in, factory, dj):
    clients = [await sign_in(await factory.create_user()) for _ in range(12)]

    await asyncio.gather(*(post_follow(client, dj.id) for client in clients * 2))

    assert (await factory.reload_row(dj)).follower_count == 12


async def test_followed_brand_is_listed(client, factory):
    brand = await factory.create_brand()

    await post_follow(client, brand.id, "brand")

    [followed_brand] = await fetch_items(client, "/follows/brands", BrandSummary)
    assert (followed_brand.id, followed_brand.follower_count) == (brand.id, 1)


async def test_unfollowed_brand_leaves_the_library(client, factory, user):
    brand = await factory.create_brand()
    await factory.create_follow(user, brand)

    await client.delete(f"/follows/brand/{brand.id}")

    assert (await fetch_model(client, "/me/library", Library)).followed_brand_ids == []


async def test_follow_of_a_merged_page_reaches_the_kept_page(client, factory, dj):
    redirect = await factory.insert_row(DjRedirect(merged_dj_id=uuid4(), dj_id=dj.id))

    await post_follow(client, redirect.merged_dj_id)

    assert (await fetch_model(client, "/me/library", Library)).followed_dj_ids == [dj.id]


@pytest.mark.parametrize("target_type", ["dj", "brand"])
async def test_unknown_target_is_not_found(client, target_type):
    assert (await post_follow(client, uuid4(), target_type)).status_code == 404


async def test_page_of_a_blocked_account_cannot_be_followed(client, factory, user):
    owner = await factory.create_user()
    dj = await factory.create_dj(claimed_by=owner.id)
    await factory.create_block(user, owner)

    assert (await post_follow(client, dj.id)).status_code == 409
