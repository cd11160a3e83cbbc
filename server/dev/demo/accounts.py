"""The demo accounts that the preview's panel offers."""

from dataclasses import dataclass, field
from uuid import UUID

from dev.accounts import OnboardedProfile, complete_onboarding
from setlight.accounts.models import Role, User
from setlight.accounts.service import get_or_create_user
from setlight.core.context import Context


@dataclass(frozen=True)
class DemoAccount:
    email: str
    label: str
    display_name: str
    roles: list[Role] = field(default_factory=list)


FAN = DemoAccount("fan@example.com", "Fan", "Lena Kraus")
DJ = DemoAccount("dj@example.com", "DJ", "Madra Vey", [Role.DJ])
PROMOTER = DemoAccount("promoter@example.com", "Promoter", "Jonas Weidt", [Role.PROMOTER])
MODERATOR = DemoAccount("moderator@example.com", "Moderator", "Mira Solberg", [Role.MODERATOR])
DEMO_ACCOUNTS = [FAN, DJ, PROMOTER, MODERATOR]


async def create_demo_user(context: Context, account: DemoAccount) -> User:
    profile = OnboardedProfile(
        city_name="Berlin", genre_names=["Techno", "Dub techno", "Breaks"], roles=account.roles
    )
    user = await get_or_create_user(context, account.email, account.display_name)
    await complete_onboarding(context, user, profile)
    return user


async def get_user_id(context: Context, account: DemoAccount) -> UUID:
    return (await get_or_create_user(context, account.email)).id
