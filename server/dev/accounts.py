"""Accounts that exist without an email or Apple sign-in."""

from pydantic import Field

from setlight.accounts.models import Role, User
from setlight.accounts.schemas import MeUpdate
from setlight.accounts.service import grant_role, update_user
from setlight.cities.service import find_cities_by_name
from setlight.core.context import Context
from setlight.core.schemas import ApiModel
from setlight.genres.reference_data import get_genre_id


class OnboardedProfile(ApiModel):
    city_name: str
    genre_names: list[str]
    roles: list[Role] = Field(default_factory=list)


async def complete_onboarding(context: Context, user: User, profile: OnboardedProfile) -> None:
    city = (await find_cities_by_name(context, profile.city_name))[0]
    genre_ids = [get_genre_id(name) for name in profile.genre_names]
    await update_user(context, user, MeUpdate(home_city_id=city.id, genre_ids=genre_ids))
    for role in profile.roles:
        grant_role(user, role)
