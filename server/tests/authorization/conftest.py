import pytest

from setlight.accounts.models import Role
from tests.scenario import Scenario


@pytest.fixture
async def accounts(factory):
    """`other_owner` has a DJ page and a brand too, but not those of the scenario."""
    roles = [Role.FAN, Role.DJ, Role.PROMOTER]
    other_owner = await factory.create_user(roles=roles)
    await factory.create_dj("Kaito Brandt", claimed_by=other_owner.id)
    await factory.create_brand("Gridlock Audio", owner=other_owner)
    return {
        "fan": await factory.create_user(),
        "other_owner": other_owner,
        "moderator": await factory.create_user(roles=[Role.FAN, Role.MODERATOR]),
        "owner": await factory.create_user(roles=roles),
    }


@pytest.fixture
def scenario(factory, accounts):
    return Scenario(factory, accounts["owner"])
