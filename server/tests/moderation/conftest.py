import pytest

from setlight.accounts.models import Role


@pytest.fixture
async def moderator(factory):
    return await factory.create_user(display_name="Mo Derra", roles=[Role.FAN, Role.MODERATOR])


@pytest.fixture
async def moderator_client(sign_in, moderator):
    return await sign_in(moderator)


@pytest.fixture
async def dj(factory):
    return await factory.create_dj("Selva Marr")


@pytest.fixture
async def owner(factory):
    return await factory.create_user()


@pytest.fixture
async def owned_content(factory, owner):
    """One item of each reportable type, all of which belong to `owner`."""
    dj = await factory.create_dj("Madra Vey", claimed_by=owner.id)
    return {
        "dj": dj,
        "clip": await factory.create_clip(dj),
        "event": await factory.create_event(created_by=owner.id),
        "brand": await factory.create_brand(owner=owner),
    }
