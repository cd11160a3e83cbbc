"""Reads the caller's own account."""

from uuid import UUID

from sqlalchemy import select

from setlight.accounts.models import User
from setlight.accounts.schemas import Me
from setlight.cities.models import City
from setlight.core.context import Context
from setlight.core.json_queries import (
    USER_ID,
    RawJsonResponse,
    build_json_object,
    execute_query,
    fetch_json_object,
    serialize_json,
)
from setlight.core.prepared_queries import PreparedQuery
from setlight.djs.models import Dj

_CITY = build_json_object(
    id=City.id, name=City.name, country=City.country, lat=City.lat, lng=City.lng, tz=City.tz
)
_ME = build_json_object(
    id=User.id,
    email=User.email,
    displayName=User.display_name,
    roles=User.roles,
    genreIds=User.genre_ids,
    homeCityId=User.home_city_id,
    homeCity=select(_CITY).where(City.id == User.home_city_id).scalar_subquery(),
    isOnboarded=User.onboarded_at.is_not(None),
    djId=select(Dj.id).where(Dj.claimed_by == User.id).scalar_subquery(),
)
_SELECT_ME = select(serialize_json(_ME)).where(User.id == USER_ID)
_SELECT_COMMITTED_ME = PreparedQuery(_SELECT_ME)


async def fetch_me(context: Context, user_id: UUID) -> RawJsonResponse:
    return await fetch_json_object(context, _SELECT_COMMITTED_ME, "account", user_id=user_id)


async def build_me(context: Context, user: User) -> Me:
    """Unlike `fetch_me`, this includes the changes of the current transaction."""
    result = await execute_query(context, _SELECT_ME, user_id=user.id)
    return Me.model_validate_json(result.scalar_one())
