import pytest


@pytest.fixture
async def venue(factory):
    return await factory.create_venue()
