"""Recent actions that fill the demo accounts' notifications and the moderator's queue."""

from uuid import UUID

from sqlalchemy import select

from dev.demo.accounts import DJ, FAN, get_user_id
from dev.demo.catalog import upload_files
from dev.demo.djs import DemoDjs
from dev.demo.schedule import get_event_id
from setlight.accounts.models import Role
from setlight.accounts.service import get_or_create_user, grant_role
from setlight.brands.models import Brand
from setlight.claims.models import ClaimMethod
from setlight.claims.schemas import ClaimCreate
from setlight.claims.service import issue_claim_code, submit_claim
from setlight.clips.models import Clip
from setlight.core.context import Context
from setlight.events.models import Event, EventStatus
from setlight.events.schemas import EventUpdate
from setlight.events.service import update_event
from setlight.lineups.requests import request_slot
from setlight.media.models import MediaKind
from setlight.moderation.duplicates import suggest_duplicates
from setlight.moderation.models import ReportReason, ReportTargetType
from setlight.moderation.reports import create_report
from setlight.moderation.schemas import ReportCreate
from setlight.notifications.triggers import notify_event_published

_ANNOUNCED_TITLES = ["Madhouse Turns Five", "Nachtregen", "Low Tide"]
_EVIDENCE_PATH = "portraits/cass-delorme.jpg"


async def create_event_activity(context: Context, djs: DemoDjs, brands: dict[str, Brand]) -> None:
    for title in _ANNOUNCED_TITLES:
        notify_event_published(context, await context.session.get_one(Event, get_event_id(title)))
    await update_event(
        context,
        brands["Gridlock Audio"].owner_id,
        get_event_id("Acid Orchard"),
        EventUpdate(status=EventStatus.CANCELLED),
    )
    await request_slot(context, djs.owner_ids["Selva Marr"], get_event_id("Madhouse Turns Five"))
    await request_slot(context, djs.owner_ids[DJ.display_name], get_event_id("Tiefdruck"))


async def create_moderation_queue(context: Context, djs: DemoDjs) -> None:
    await _submit_code_claim(context, djs.ids["Søren Halvik"])
    await _submit_evidence_claim(context, djs.ids["Cass Delorme"])
    await _report_clip(context, djs.ids["Maddox Rhee"])
    await suggest_duplicates(context)


async def _create_claimant(context: Context, email: str, display_name: str) -> UUID:
    claimant = await get_or_create_user(context, email, display_name)
    grant_role(claimant, Role.DJ)
    return claimant.id


async def _submit_code_claim(context: Context, dj_id: UUID) -> None:
    claimant_id = await _create_claimant(context, "soren@example.com", "Søren Halvik")
    await issue_claim_code(context, claimant_id, dj_id)
    request = ClaimCreate(
        dj_id=dj_id, method=ClaimMethod.CODE, evidence_url="https://social.example.com/sorenhalvik"
    )
    await submit_claim(context, claimant_id, request)


async def _submit_evidence_claim(context: Context, dj_id: UUID) -> None:
    claimant_id = await _create_claimant(context, "cass@example.com", "Cass Delorme")
    media_ids = await upload_files(context, MediaKind.EVIDENCE, {_EVIDENCE_PATH: claimant_id})
    request = ClaimCreate(
        dj_id=dj_id,
        method=ClaimMethod.EVIDENCE,
        evidence_media_id=media_ids[_EVIDENCE_PATH],
        note="This is the press photo that Low End Society uses for me.",
    )
    await submit_claim(context, claimant_id, request)


async def _report_clip(context: Context, dj_id: UUID) -> None:
    clip_ids = await context.session.scalars(select(Clip.id).where(Clip.dj_id == dj_id))
    request = ReportCreate(
        target_type=ReportTargetType.CLIP,
        target_id=clip_ids.one(),
        reason=ReportReason.OTHER,
        details="I’m in this clip and didn’t agree to be filmed.",
    )
    await create_report(context, await get_user_id(context, FAN), request)
