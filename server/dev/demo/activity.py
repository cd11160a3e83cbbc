"""Recent actions that fill the demo accounts' notifications and the moderator's queue."""

from datetime import timedelta

from sqlalchemy import select

from dev.demo.accounts import DJ, FAN, get_user_id
from dev.demo.catalog import upload_files
from dev.demo.djs import DemoDjs
from dev.demo.schedule import get_event_id
from setlight.accounts.models import Role
from setlight.accounts.service import get_or_create_user, grant_role
from setlight.brands.models import Brand
from setlight.claims.models import Claim, ClaimMethod, ClaimState
from setlight.clips.models import Clip
from setlight.core.context import Context
from setlight.events.models import Event, EventStatus
from setlight.events.schemas import EventUpdate
from setlight.events.service import update_event
from setlight.lineups.requests import request_slot
from setlight.media.models import MediaKind
from setlight.moderation.models import Report, ReportTargetType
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
    code_claimant = await get_or_create_user(context, "soren-halvik@example.com", "Søren Halvik")
    evidence_claimant = await get_or_create_user(context, "cass@example.com", "Cass Delorme")
    grant_role(code_claimant, Role.DJ)
    grant_role(evidence_claimant, Role.DJ)
    evidence_ids = await upload_files(
        context, MediaKind.EVIDENCE, {_EVIDENCE_PATH: evidence_claimant.id}
    )
    reported_clip_id = await context.session.scalar(
        select(Clip.id).where(Clip.dj_id == djs.ids["Maddox Rhee"])
    )
    context.session.add_all(
        [
            Claim(
                dj_id=djs.ids["Søren Halvik"],
                user_id=code_claimant.id,
                method=ClaimMethod.CODE,
                code="SET-7K4Q-92",
                evidence_url="https://social.example.com/sorenhalvik",
                state=ClaimState.PENDING,
                created_at=context.now - timedelta(hours=20),
            ),
            Claim(
                dj_id=djs.ids["Cass Delorme"],
                user_id=evidence_claimant.id,
                method=ClaimMethod.EVIDENCE,
                evidence_media_id=evidence_ids[_EVIDENCE_PATH],
                state=ClaimState.PENDING,
                created_at=context.now - timedelta(hours=3),
            ),
            Report(
                user_id=await get_user_id(context, FAN),
                target_type=ReportTargetType.CLIP,
                target_id=reported_clip_id,
                reason="I’m in this clip and didn’t agree to be filmed.",
                created_at=context.now - timedelta(hours=1),
            ),
        ]
    )
