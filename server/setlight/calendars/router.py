from uuid import UUID

from fastapi import APIRouter, Response

from setlight.accounts.authentication import CurrentUser
from setlight.calendars import service
from setlight.calendars.schemas import CalendarFeed
from setlight.core.context import RequestContext

router = APIRouter(tags=["calendars"])


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("/me/calendar-feed")
async def get_calendar_feed(context: RequestContext, user: CurrentUser) -> CalendarFeed:
    return service.get_feed(context, user)


@router.put("/me/calendar-feed")
async def enable_calendar_feed(context: RequestContext, user: CurrentUser) -> CalendarFeed:
    service.enable_feed(user)
    return service.get_feed(context, user)


@router.delete("/me/calendar-feed")
async def revoke_calendar_feed(context: RequestContext, user: CurrentUser) -> CalendarFeed:
    service.revoke_feed(user)
    return service.get_feed(context, user)


@router.get("/calendar/events/{event_id:uuid}.ics", include_in_schema=False)
async def download_event_calendar(context: RequestContext, event_id: UUID) -> CalendarResponse:
    return CalendarResponse(await service.build_event_calendar(context, event_id))


@router.api_route("/calendar/feeds/{token}.ics", methods=["GET", "HEAD"], include_in_schema=False)
async def download_calendar_feed(context: RequestContext, token: str) -> CalendarResponse:
    calendar = await service.build_feed_calendar(context, token)
    return CalendarResponse(calendar, headers={"Cache-Control": "private, no-cache"})
