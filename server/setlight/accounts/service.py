"""Creation and editing of accounts."""

import re

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from setlight.accounts.models import Role, User
from setlight.accounts.schemas import MAX_DISPLAY_NAME_LENGTH, MeUpdate, Position
from setlight.cities.models import City
from setlight.core.context import Context
from setlight.core.errors import ForbiddenError, InvalidFieldError
from setlight.genres.service import validate_genre_ids

DEFAULT_DISPLAY_NAME = "Setlight fan"
# Two decimals of a degree are about 1 km.
POSITION_DECIMAL_COUNT = 2


async def find_user_by_email(context: Context, email: str) -> User | None:
    return await context.session.scalar(select(User).where(User.email == email))


async def get_or_create_user(context: Context, email: str, display_name: str | None = None) -> User:
    """Return the account of the verified and normalized `email`."""
    await insert_user(context, display_name or derive_display_name(email), email=email)
    return (await context.session.scalars(select(User).where(User.email == email))).one()


async def insert_user(
    context: Context, display_name: str, email: str | None = None, apple_subject: str | None = None
) -> None:
    """Insert an account with the terms accepted, unless `email` or `apple_subject` has one."""
    await context.session.execute(
        insert(User)
        .values(
            email=email,
            apple_subject=apple_subject,
            display_name=display_name[:MAX_DISPLAY_NAME_LENGTH],
            created_at=context.now,
            terms_accepted_at=context.now,
        )
        .on_conflict_do_nothing()
    )


def derive_display_name(email: str) -> str:
    """Return an initial display name: "lena.kraus+clubs@example.com" gives "Lena Kraus"."""
    local_part = re.split(r"[+@]", email)[0]
    return " ".join(re.findall(r"[^\W\d_]+", local_part)).title() or DEFAULT_DISPLAY_NAME


async def update_user(context: Context, user: User, update: MeUpdate) -> None:
    """Apply `update`. Onboarding is complete once the account has genres and a home city."""
    if update.display_name is not None:
        user.display_name = " ".join(update.display_name.split())
    if update.genre_ids is not None:
        user.genre_ids = await validate_genre_ids(context, update.genre_ids)
    if update.home_city_id is not None:
        if await context.session.get(City, update.home_city_id) is None:
            raise InvalidFieldError("homeCityId", "Choose a city from the list.")
        user.home_city_id = update.home_city_id
    if update.roles is not None:
        _set_roles(user, set(update.roles))
    if "position" in update.model_fields_set:
        _set_position(user, update.position)
    if user.onboarded_at is None and user.genre_ids and user.home_city_id:
        user.onboarded_at = context.now


def grant_role(user: User, role: Role) -> None:
    if role not in user.roles:
        user.roles = [*user.roles, role]


def _set_roles(user: User, requested_roles: set[Role]) -> None:
    """Every account keeps `fan`, and `moderator` is neither gained nor lost here."""
    if Role.MODERATOR in user.roles:
        requested_roles.add(Role.MODERATOR)
    elif Role.MODERATOR in requested_roles:
        raise ForbiddenError("You can’t make yourself a moderator.")
    user.roles = [role for role in Role if role in requested_roles or role is Role.FAN]


def _set_position(user: User, position: Position | None) -> None:
    user.lat = round(position.lat, POSITION_DECIMAL_COUNT) if position else None
    user.lng = round(position.lng, POSITION_DECIMAL_COUNT) if position else None
