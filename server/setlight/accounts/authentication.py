"""Route dependencies that identify the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from setlight.accounts.models import Role, User
from setlight.accounts.sessions import find_session_user_id
from setlight.core.context import RequestContext
from setlight.core.errors import ForbiddenError, UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_client_address(request: Request) -> str:
    """Behind a reverse proxy, uvicorn's `--forwarded-allow-ips` makes this the caller's address."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_bearer_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user_id(context: RequestContext, token: BearerToken) -> UUID:
    user_id = await find_session_user_id(context, token)
    if user_id is None:
        raise UnauthorizedError
    return user_id


# Reads use this one, which saves the query that loads the `User`.
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


async def get_current_user(context: RequestContext, user_id: CurrentUserId) -> User:
    user = await context.session.get(User, user_id)
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_moderator(user: CurrentUser) -> None:
    if Role.MODERATOR not in user.roles:
        raise ForbiddenError("Only moderators can do that.")
