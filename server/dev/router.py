"""The /dev routes. They sign anyone in, so they answer only this machine."""

from ipaddress import ip_address
from typing import Literal
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Request
from sqlalchemy import select

from dev.accounts import OnboardedProfile, complete_onboarding
from dev.demo.accounts import DEMO_ACCOUNTS
from dev.inbox import ReceivedEmail
from setlight.accounts.schemas import EmailAddress
from setlight.accounts.service import get_or_create_user
from setlight.accounts.sessions import create_session
from setlight.brands.models import Brand
from setlight.cities.service import find_cities_by_name
from setlight.core.context import RequestContext
from setlight.core.errors import ForbiddenError, NotFoundError, ServiceUnavailableError
from setlight.core.schemas import ApiModel
from setlight.djs.models import Dj
from setlight.events.models import Event
from setlight.genres.reference_data import get_genre_id
from setlight.notifications.models import Notification
from setlight.venues.models import Venue


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError("The /dev routes answer loopback clients only.")


router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)])


class DevSessionRequest(ApiModel):
    email: EmailAddress
    profile: OnboardedProfile | None = None


class DevSession(ApiModel):
    token: str
    user_id: UUID


class AccountChoice(ApiModel):
    email: str
    label: str


@router.post("/sessions")
async def create_dev_session(context: RequestContext, body: DevSessionRequest) -> DevSession:
    user = await get_or_create_user(context, body.email, "Alex Morgan")
    if body.profile is not None:
        await complete_onboarding(context, user, body.profile)
    return DevSession(token=create_session(context, user), user_id=user.id)


@router.get("/accounts")
async def list_demo_accounts() -> list[AccountChoice]:
    new_fan = AccountChoice(email=f"new-{uuid4().hex[:6]}@example.com", label="New fan")
    return [new_fan, *map(AccountChoice.model_validate, DEMO_ACCOUNTS)]


@router.get("/emails")
async def list_emails(request: Request, recipient: str | None = None) -> list[ReceivedEmail]:
    emails = request.app.state.inbox.list_emails()
    return [email for email in emails if recipient in (None, email.recipient)]


@router.post("/digests/{user_id}")
async def enqueue_digest(context: RequestContext, user_id: UUID) -> None:
    """Send the digest that the user would receive next, without waiting for its time of day."""
    notification_ids = await context.session.scalars(
        select(Notification.id).where(
            Notification.user_id == user_id, Notification.is_digest_pending
        )
    )
    context.task_queue.enqueue(
        "send_digest_email", user_id=user_id, notification_ids=list(notification_ids)
    )


@router.get("/outage")
async def simulate_outage() -> None:
    raise ServiceUnavailableError


@router.get("/ids/{kind}")
async def get_id_by_name(
    context: RequestContext,
    kind: Literal["djs", "brands", "venues", "events", "genres", "cities"],
    name: str,
) -> UUID:
    """For `events`, return the soonest one with the title `name` that has not ended."""
    if kind == "genres":
        return get_genre_id(name)
    if kind == "cities":
        return (await find_cities_by_name(context, name))[0].id
    statements = {
        "djs": select(Dj.id).where(Dj.name == name).order_by(Dj.created_at),
        "brands": select(Brand.id).where(Brand.name == name).order_by(Brand.created_at),
        "venues": select(Venue.id).where(Venue.name == name),
        "events": select(Event.id)
        .where(Event.title == name, Event.ends_at > context.now)
        .order_by(Event.starts_at),
    }
    row_id = await context.session.scalar(statements[kind])
    if row_id is None:
        raise NotFoundError(f"name in {kind}")
    return row_id
