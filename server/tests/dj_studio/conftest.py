import pytest


@pytest.fixture
async def dj(factory, user):
    """The page that the signed-in `client` owns."""
    return await factory.create_dj(claimed_by=user.id)


@pytest.fixture
async def other_client(factory, sign_in):
    """A client that owns another page."""
    other_user = await factory.create_user()
    await factory.create_dj("Juno Akande", claimed_by=other_user.id)
    return await sign_in(other_user)
