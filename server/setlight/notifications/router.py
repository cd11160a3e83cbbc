from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from setlight.core.schemas import Page
from setlight.core.templates import render_page
from setlight.notifications import inbox, preferences
from setlight.notifications.preferences import EmailList
from setlight.notifications.schemas import (
    InboxItem,
    NotificationSettings,
    NotificationSettingsUpdate,
    UnreadCount,
)
from setlight.notifications.socket_router import router as socket_router

router = APIRouter(tags=["notifications"])
router.include_router(socket_router)


@router.get("/notifications", response_model=Page[InboxItem])
async def list_notifications(
    context: RequestContext,
    user_id: CurrentUserId,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await inbox.fetch_inbox_page(context, user_id, cursor, limit)


@router.get("/notifications/unread-count")
async def get_unread_count(context: RequestContext, user_id: CurrentUserId) -> UnreadCount:
    return UnreadCount(count=await inbox.count_unread(context, user_id))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(context: RequestContext, user_id: CurrentUserId) -> None:
    await inbox.mark_read(context, user_id)


@router.post("/notifications/{notification_id:uuid}/read", status_code=204)
async def mark_notification_read(
    context: RequestContext, user_id: CurrentUserId, notification_id: UUID
) -> None:
    await inbox.mark_read(context, user_id, notification_id)


@router.get("/me/notification-settings")
async def get_notification_settings(
    context: RequestContext, user_id: CurrentUserId
) -> NotificationSettings:
    return await preferences.read_settings(context, user_id)


@router.patch("/me/notification-settings")
async def update_notification_settings(
    context: RequestContext, user_id: CurrentUserId, changes: NotificationSettingsUpdate
) -> NotificationSettings:
    return await preferences.update_settings(context, user_id, changes)


@router.get("/unsubscribe/{email_list}/{token}", include_in_schema=False)
async def show_unsubscribe_page(
    context: RequestContext, email_list: EmailList, token: str
) -> HTMLResponse:
    """Changes nothing, because mail scanners open links."""
    row = await preferences.find_preferences_by_token(context, token)
    return render_page(
        context.settings,
        "notifications/unsubscribe_page.html",
        status_code=200 if row else 404,
        email_list=email_list,
        is_link_valid=row is not None,
        is_subscribed=row is not None and preferences.is_subscribed(row, email_list),
    )


@router.post("/unsubscribe/{email_list}/{token}", include_in_schema=False)
async def unsubscribe_from_emails(
    context: RequestContext, email_list: EmailList, token: str
) -> HTMLResponse:
    row = await preferences.find_preferences_by_token(context, token)
    if row is not None:
        preferences.unsubscribe_from_list(row, email_list)
    return await show_unsubscribe_page(context, email_list, token)
